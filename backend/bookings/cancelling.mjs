import { offerToNextDriver } from "../dispatch/offering.mjs";
import { passOver } from "../dispatch/offer-store.mjs";
import { chargeCancelFee } from "../payments/booking-hooks.mjs";
import { openBooking } from "./opening.mjs";
import { saveBooking } from "./store.mjs";
import { tellDriver, tellRider, textPassenger } from "./telling.mjs";
import { moveBooking } from "./transitions.mjs";

const TERMS_KEPT = [
  ...["riderId", "rideId", "vehicleClass", "passengers", "passengerName", "passengerPhone", "note", "paymentMethod"],
  ...["pickupLat", "pickupLng", "pickupText", "dropLat", "dropLng", "dropText"],
  ...["distanceKm", "fareRule", "pricedAt", "fareEstimate"]
];

// After these the driver is not asked again for the ride.
const DRIVER_FAULTS = ["driver", "driver_no_show", "reassigned"];

async function cancelAndTellDriver(ctx, booking, { cause, fee = 0, ...audit }) {
  const cancelledBy = cause === "rider" || cause === "driver" ? cause : "system";
  const changes = { cancelledBy, cancelCause: cause, cancelFee: fee };
  const cancelled = await moveBooking(ctx, booking, "cancelled", { changes, ...audit });
  if (DRIVER_FAULTS.includes(cause)) await passOver(ctx, booking, booking.driverId);
  if (booking.driverId && booking.driverId !== audit.actorId) {
    await tellDriver(ctx, booking, "booking_cancelled", { cancelCause: cause, sms: true });
  }
  return cancelled;
}

/** Cancels for good and tells everyone but the one who did it. Options: `cause, fee?, actorId?, reason?, stuck?`. */
export async function cancelBooking(ctx, booking, options) {
  const cancelled = await cancelAndTellDriver(ctx, booking, options);
  if (cancelled.cancelFee > 0) await chargeCancelFee(ctx, cancelled);
  const byRider = options.actorId === booking.riderId;
  if (!byRider) await tellRider(ctx, booking, "booking_cancelled", { cancelCause: options.cause, sms: true });
  if (booking.driverId || !byRider) await textPassenger(ctx, booking, "booking_cancelled");
  return cancelled;
}

/** Cancels, and opens a replacement at the same fare and time; past that time it is an instant search. */
export async function replaceBooking(ctx, booking, options) {
  const cancelled = await cancelAndTellDriver(ctx, booking, options);
  const replacement = await openBooking(ctx, {
    ...Object.fromEntries(TERMS_KEPT.map((column) => [column, booking[column]])),
    scheduledAt: booking.scheduledAt > ctx.now() ? booking.scheduledAt : null,
    replacesId: booking.id
  });
  const link = { replacedById: replacement.id };
  await saveBooking(ctx, cancelled, link);
  await tellRider(ctx, booking, "driver_replaced", { ...link, sms: options.actorId !== booking.riderId });
  await textPassenger(ctx, booking, "driver_replaced", link);
  return replacement;
}

export const replaceAndSearch = async (ctx, booking, options) =>
  offerToNextDriver(ctx, await replaceBooking(ctx, booking, options));

/** The driver falls away. An advance booking is replaced; the rider of an instant one chooses whether to search again. */
export const dropDriver = (ctx, booking, options) =>
  (booking.scheduledAt ? replaceAndSearch : cancelBooking)(ctx, booking, options);
