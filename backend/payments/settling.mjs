import { sql } from "kysely";
import { prepared } from "../db/prepared.mjs";
import { notify } from "../notifications/notify.mjs";
import { lockCarriedFees, unloadFee } from "./dues.mjs";
import { addRecord, amountDue, savePayment } from "./store.mjs";

const takeReceiptNo = prepared((db) =>
  db
    .insertInto("receiptBooks")
    .values({ id: "receipts", lastNo: 1 })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ lastNo: sql`"receiptBooks"."lastNo" + 1` }))
    .returning("lastNo")
);

/** Tells both sides of a payment. */
export async function notifyBoth(ctx, payment, type, amount = amountDue(payment)) {
  for (const userId of [payment.riderId, payment.driverId]) {
    await notify(ctx, userId, type, { bookingId: payment.id, amount });
  }
}

/**
 * The one place where a pending payment becomes paid, together with the fees that it carries. `settledBy` is "driver",
 * "processor" or "operator", and `collectorId` is the driver who has the money, if one has.
 */
export async function markPaid(ctx, pending, { settledBy, method, collectorId = null, ...attempt }) {
  const payment = await unloadFee(ctx, pending);
  const fees = await lockCarriedFees(ctx, payment);
  const [{ lastNo: receiptNo }] = await takeReceiptNo(ctx.db, {});
  const paidAt = ctx.now();
  const paid = ({ kind, driverId }) => ({
    status: "paid",
    method,
    paidAt,
    receiptNo,
    collectorId,
    attemptState: null,
    owedSince: kind === "fee" && collectorId !== driverId ? paidAt : null
  });

  for (const fee of fees) {
    await savePayment(ctx, fee, { ...paid(fee), settledBy: "trip", attemptId: null, providerOrderId: null });
    await addRecord(ctx, fee, "paid_with_trip", { method, reference: payment.id });
  }
  await savePayment(ctx, payment, { ...paid(payment), settledBy, attemptId: null, providerOrderId: null, ...attempt });
  const news = { bookingId: payment.id, amount: amountDue(payment) };
  await notify(ctx, payment.riderId, "payment_received", news);
  if (settledBy !== "driver") await notify(ctx, payment.driverId, "payment_received", news);
}
