import { hasLiveDriver } from "../../rules/booking-states.mjs";

/**
 * The number that the Call button dials to reach the "rider" or the "driver" of a booking, and only while the trip is
 * live. A number-masking provider plugs in here, by returning its proxy number for the booking.
 */
export async function contactNumber(booking, party) {
  if (!hasLiveDriver(booking)) return undefined;
  return (party === "driver" ? booking.driverPhone : (booking.passengerPhone ?? booking.riderPhone)) ?? undefined;
}
