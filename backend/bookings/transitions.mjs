import { canBecome, isFinished, needsDriver } from "../../rules/booking-states.mjs";
import { withdrawOffer } from "../dispatch/offer-store.mjs";
import { dropOutdatedSms } from "../notifications/sms-outbox.mjs";
import { refusals } from "./refusals.mjs";
import { recordEvent, saveBooking } from "./store.mjs";

/** The one place where a booking's status changes. The caller holds the booking's lock in a transaction. */
export async function moveBooking(ctx, booking, status, { changes, actorId, reason, stuck } = {}) {
  if (!canBecome(booking.status, status, { stuck })) throw refusals.invalid_state();
  const ended = isFinished({ status }) && { endedAt: ctx.now() };
  const moved = await saveBooking(ctx, booking, { ...changes, ...ended, status });
  await recordEvent(ctx, booking, status, { actorId, reason });
  if (needsDriver(booking)) await withdrawOffer(ctx, { bookingId: booking.id });
  if (needsDriver(booking) || ended) await dropOutdatedSms(ctx, booking.id);
  return moved;
}
