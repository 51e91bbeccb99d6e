import { finalFare, waitingAt } from "../../rules/final-fare.mjs";
import { refusals } from "../bookings/refusals.mjs";
import { ruleOf, saveBooking } from "../bookings/store.mjs";
import { notify } from "../notifications/notify.mjs";
import { lockPaymentOf, repricePayment } from "./store.mjs";

export const waitingChargeAt = (booking, until) =>
  waitingAt({ waitingFrom: booking.waitingFrom, waitPerMin: ruleOf(booking).waitPerMin }, until).charge;

/** The final fare as it stands. While the driver waits at the pickup, it grows with the clock. */
export function fareSoFar(ctx, booking) {
  const isWaiting = booking.status === "arrived" && booking.waitingFrom;
  return finalFare(isWaiting ? { ...booking, waitingCharge: waitingChargeAt(booking, ctx.now()) } : booking);
}

/** Gives whether it asked. */
export async function askRiderIfNeeded(ctx, booking) {
  const { asking, full } = fareSoFar(ctx, booking);
  if (asking) await notify(ctx, booking.riderId, "fare_approval", { bookingId: booking.id, amount: full });
  return asking;
}

/** `amount` is the sum that the rider was shown, so that an answer never covers a toll added after it. */
export async function answerFareApproval(ctx, booking, { approved, amount }) {
  const payment = await lockPaymentOf(ctx, booking);
  const isOpen = !payment || payment.status === "pending";
  const { approvable, full } = fareSoFar(ctx, booking);
  if (booking.status === "cancelled" || !isOpen || !approvable) throw refusals.invalid_state();

  const answer = approved ? "fareApproved" : "fareDeclined";
  const sum = Math.min(amount ?? full, full);
  if (sum <= booking[answer]) return;

  const fareFinal = payment ? finalFare({ ...booking, [answer]: sum }).payable : null;
  await saveBooking(ctx, booking, { [answer]: sum, fareFinal });
  if (payment && fareFinal !== payment.charge) {
    await repricePayment(ctx, payment, { charge: fareFinal }, "approved", { actorId: booking.riderId });
  }
  const news = { bookingId: booking.id, amount: sum };
  await notify(ctx, booking.driverId, approved ? "fare_approved" : "fare_declined", news);
}
