import { refusals as bookingRefusals } from "../bookings/refusals.mjs";
import { saveBooking } from "../bookings/store.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { lockCarriedFees, unloadFee } from "./dues.mjs";
import { moveRefund, openRefund } from "./refunds.mjs";
import { markPaid, notifyBoth } from "./settling.mjs";
import { addRecord, findPayment, repricePayment, savePayment, toPaise } from "./store.mjs";

// What an operator can do to a payment. Each takes `{ booking, payment }`, locked, and `audit`: `{ actorId, reason }`.

function requireThat(condition) {
  if (!condition) throw bookingRefusals.invalid_state();
}

async function setCharge(ctx, { booking, payment }, charge, kind, audit) {
  requireThat(payment.status === "pending");
  if (payment.kind === "trip") {
    await saveBooking(ctx, booking, { fareFinal: charge, fareWaived: booking.fareWaived + payment.charge - charge });
  }
  return repricePayment(ctx, await unloadFee(ctx, payment, charge), { charge }, kind, audit);
}

/** Closes a payment at nothing. Earlier fees that it carried are still owed, and wait for the next trip. */
export async function waive(ctx, { booking, payment }, audit) {
  requireThat(payment.status === "pending");
  for (const fee of await lockCarriedFees(ctx, payment)) await savePayment(ctx, fee, { carriedById: null });
  const alone = await savePayment(ctx, payment, { previousDues: 0 });
  const waived = await setCharge(ctx, { booking, payment: alone }, 0, "waived", audit);
  const closed = { status: "paid", settledBy: "waiver", paidAt: ctx.now() };
  await savePayment(ctx, waived, { ...closed, attemptId: null, attemptState: null, providerOrderId: null });
  await notifyBoth(ctx, waived, "payment_waived");
}

export async function lower(ctx, locked, audit, { charge }) {
  requireThat(locked.payment.status === "pending");
  if (charge >= locked.payment.charge) {
    throw general.invalid_request({ field: "charge", message: "The new amount must be lower than the present one." });
  }
  if (charge === 0) await waive(ctx, locked, audit);
  else await notifyBoth(ctx, await setCharge(ctx, locked, charge, "lowered", audit), "payment_changed");
}

/** The money has reached the driver some other way. */
export async function settle(ctx, { payment }, audit, { method }) {
  requireThat(payment.status === "pending");
  await addRecord(ctx, payment, "settled", { method, ...audit });
  await markPaid(ctx, payment, { settledBy: "operator", method, collectorId: payment.driverId });
}

/** Returns all or part of a paid fare or fee, by the way that it came. */
export async function refund(ctx, { payment }, audit, { amount }) {
  const left = payment.charge - payment.refunded;
  requireThat(payment.status === "paid" && left > 0);
  const sum = amount ?? left;
  if (sum > left) throw general.invalid_request({ field: "amount", message: `At most ₹${left} can be refunded.` });

  const { attemptId } = payment.carriedById ? await findPayment(ctx, payment.carriedById) : payment;
  const inFull = sum === left && { status: "refunded", owedSince: null };
  await savePayment(ctx, payment, { refunded: payment.refunded + sum, ...inFull });
  await openRefund(ctx, payment, { paise: toPaise(sum), attemptId: ctx.processor ? attemptId : null, ...audit });
}

/** The refunds that no processor makes have been handed to the rider. */
export async function markReturned(ctx, { payment }, audit) {
  const owed = await ctx.db
    .selectFrom("refunds")
    .selectAll()
    .where("paymentId", "=", payment.id)
    .where("status", "=", "by_hand")
    .execute();
  requireThat(owed.length > 0);
  for (const each of owed) await moveRefund(ctx, payment, each, "done", audit);
}

/** A cancellation fee that somebody else collected has reached the driver who earned it. */
export async function markPassedOn(ctx, { payment }, audit) {
  requireThat(payment.owedSince);
  await savePayment(ctx, payment, { owedSince: null });
  await addRecord(ctx, payment, "passed_on", { paise: toPaise(payment.charge - payment.refunded), ...audit });
}
