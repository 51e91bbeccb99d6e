import { recordEvent, saveBooking } from "../bookings/store.mjs";
import { notifyOperators } from "../notifications/notify.mjs";

/** Taken in any status: the trip may have been ended against the rider's will. */
export async function raiseSos(ctx, booking) {
  // Until an operator has dealt with one SOS, more taps send no more SMS. A flag for anything else does not count.
  if (booking.sosAt && booking.sosAt === booking.flaggedAt) return;
  await saveBooking(ctx, booking, { sosAt: ctx.now(), flaggedAt: ctx.now() });
  await recordEvent(ctx, booking, "sos", { actorId: booking.riderId });
  await notifyOperators(ctx, "sos", { bookingId: booking.id }, { sms: true });
}
