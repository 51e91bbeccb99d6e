import { transact } from "../db/transact.mjs";
import { notifyOperators } from "../notifications/notify.mjs";
import { notePaidTwice, openRefund } from "./refunds.mjs";
import { refusals } from "./refusals.mjs";
import { markPaid, notifyBoth } from "./settling.mjs";
import { addRecord, amountDue, lockPaymentFor, savePayment, toPaise } from "./store.mjs";

// A driver with no signal cannot see that the rider has paid another way. The second sum is in the driver's hands.
async function acceptSecondPayment(ctx, payment, confirmation) {
  const earlier = await ctx.db
    .selectFrom("paymentRecords")
    .select("position")
    .where("paymentId", "=", payment.id)
    .where("kind", "=", "confirmed")
    .executeTakeFirst();
  if (earlier) return;
  await addRecord(ctx, payment, "confirmed", confirmation);
  await notePaidTwice(ctx, payment);
  await openRefund(ctx, payment, { paise: toPaise(amountDue(payment)) });
  await notifyBoth(ctx, payment, "paid_twice");
  await notifyOperators(ctx, "operator_paid_twice", { bookingId: payment.id, amount: amountDue(payment) });
}

/** The driver's word that the money is in hand, or in their own UPI account. Saying it again changes nothing. */
export function confirmPayment(ctx, driver, paymentId, { method, amount }) {
  return transact(ctx, async (ctx) => {
    const { payment } = await lockPaymentFor(ctx, driver, paymentId);
    if (amount !== amountDue(payment)) throw refusals.amount_changed({ amount: amountDue(payment) });

    const confirmation = { method, actorId: driver.id };
    if (payment.status === "pending") {
      await addRecord(ctx, payment, "confirmed", confirmation);
      await markPaid(ctx, payment, { settledBy: "driver", method, collectorId: driver.id });
    } else if (payment.settledBy === "processor" || payment.settledBy === "trip") {
      await acceptSecondPayment(ctx, payment, confirmation);
    }
    return payment.id;
  });
}

/** Hands an unpaid trip to the operator. One that was paid in the meantime needs no report. */
export async function reportUnpaid(ctx, driver, paymentId, reason) {
  const { payment } = await lockPaymentFor(ctx, driver, paymentId);
  if (payment.status === "pending" && !payment.reportedAt) {
    await savePayment(ctx, payment, { reportedAt: ctx.now() });
    await addRecord(ctx, payment, "reported_unpaid", { actorId: driver.id, reason: reason?.trim() || null });
    await notifyOperators(ctx, "operator_unpaid", { bookingId: payment.id, amount: amountDue(payment) });
  }
  return payment.id;
}
