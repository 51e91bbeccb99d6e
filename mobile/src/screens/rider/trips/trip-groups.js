import { isFinished } from "@rules/booking-states.mjs";
import { instantOf } from "@rules/india-time.mjs";

export const pickupTimeOf = (booking) => instantOf(booking.scheduledAt ?? booking.createdAt);

/** Upcoming trips soonest first, unsent and refused ones among them; past ones as the list has them, newest first. */
export function groupTrips(bookings) {
  return {
    upcoming: bookings.filter((booking) => !isFinished(booking)).sort((a, b) => pickupTimeOf(a) - pickupTimeOf(b)),
    past: bookings.filter(isFinished)
  };
}
