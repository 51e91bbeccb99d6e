import { FARE_LIMITS, priceTrip } from "../../rules/fare.mjs";
import { MOST_UPCOMING_BOOKINGS } from "../../rules/schedule.mjs";
import { CLASS_SEATS } from "../../rules/vehicles.mjs";
import { isFinished } from "../../rules/booking-states.mjs";
import { requirePhone } from "../accounts/users.mjs";
import { prepared } from "../db/prepared.mjs";
import { withdrawOffer } from "../dispatch/offer-store.mjs";
import { offerToNextDriver } from "../dispatch/offering.mjs";
import { estimateTrip, requireFareAsShown, requirePickupTime } from "../fares/estimates.mjs";
import { openBooking } from "./opening.mjs";
import { refusals } from "./refusals.mjs";
import { findBooking, openBookingsOf, recordEvent, requireOwn, ruleOf, saveBooking } from "./store.mjs";

const findByRequest = prepared((db, arg) =>
  db
    .selectFrom("bookings")
    .select("id")
    .where("riderId", "=", arg("riderId"))
    .where("clientRequestId", "=", arg("clientRequestId"))
);

async function requireRoomFor(ctx, rider, { scheduledAt }) {
  const sameKind = (await openBookingsOf(ctx, rider)).filter(
    (open) => Boolean(open.scheduledAt) === Boolean(scheduledAt)
  );
  if (!scheduledAt && sameKind.length > 0) throw refusals.active_booking_exists({ bookingId: sameKind[0].id });
  if (sameKind.length >= MOST_UPCOMING_BOOKINGS) throw refusals.too_many_bookings();
}

async function priceOf(ctx, request) {
  const { distanceKm, options, rules, pickupAt } = await estimateTrip(ctx, request, request.vehicleClass);
  const [{ fareEstimate }] = options;
  requireFareAsShown(fareEstimate, request.fareEstimate);
  const fareRule = JSON.stringify(rules[0], Object.keys(FARE_LIMITS));
  return { distanceKm, fareEstimate, fareRule, pricedAt: pickupAt };
}

/** Gives `{ created }` or, for a repeat of a request, `{ earlierId }`. */
export async function createBooking(ctx, rider, request) {
  const { clientRequestId, vehicleClass, pickup, drop, passengers, paymentMethod, retryOfId } = request;
  const [earlier] = await findByRequest(ctx.db, { riderId: rider.id, clientRequestId });
  if (earlier) return { earlierId: earlier.id };

  if (passengers > CLASS_SEATS[vehicleClass]) throw refusals.too_many_passengers({ field: "passengers" });
  const passengerPhone = request.passengerPhone?.trim() && requirePhone(request.passengerPhone, "passengerPhone");
  const retried = retryOfId && requireOwn(await findBooking(ctx, retryOfId), rider);
  const price = await priceOf(ctx, request);
  await requireRoomFor(ctx, rider, request);

  const terms = {
    riderId: rider.id,
    clientRequestId,
    vehicleClass,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupText: pickup.text.trim(),
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropText: drop.text.trim(),
    scheduledAt: request.scheduledAt ? price.pricedAt : null,
    passengers,
    passengerName: request.passengerName?.trim() || null,
    passengerPhone: passengerPhone || null,
    note: request.note?.trim() || null,
    paymentMethod,
    ...price,
    retryOfId,
    rideId: retried?.rideId
  };
  const booking = await openBooking(ctx, terms, { actorId: rider.id });
  return { created: await offerToNextDriver(ctx, booking) };
}

/** Moves an unassigned advance booking. Its own rule prices the new time. */
export async function rescheduleBooking(ctx, booking, request) {
  if (booking.status !== "requested") throw refusals.invalid_state();
  const scheduledAt = requirePickupTime(ctx, request.scheduledAt);
  const { fareEstimate } = priceTrip(ruleOf(booking), booking.distanceKm, scheduledAt);
  requireFareAsShown(fareEstimate, request.fareEstimate);

  await withdrawOffer(ctx, { bookingId: booking.id });
  await recordEvent(ctx, booking, "rescheduled", { actorId: booking.riderId });
  const changes = { scheduledAt, pricedAt: scheduledAt, searchEndsAt: scheduledAt, fareEstimate, deadlinesMet: "" };
  await offerToNextDriver(ctx, await saveBooking(ctx, booking, changes));
}

export async function switchToCash(ctx, booking) {
  if (isFinished(booking)) throw refusals.invalid_state();
  await recordEvent(ctx, booking, "payment_method", { actorId: booking.riderId });
  await offerToNextDriver(ctx, await saveBooking(ctx, booking, { paymentMethod: "cash", onlyCashDrivers: 0 }));
}
