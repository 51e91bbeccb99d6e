import { transact } from "../db/transact.mjs";
import { notify, notifyOperators } from "../notifications/notify.mjs";
import { askProcessor, newReference } from "./processor-work.mjs";
import { addRecord, lockPayment, savePayment } from "./store.mjs";

/**
 * Owes the rider `paise`. With an `attemptId` the sweep has the processor send it back; without one it is handed back
 * in person, and stays `by_hand` until the operator records that.
 */
export async function openRefund(ctx, payment, { paise, attemptId = null, actorId, reason }) {
  const refund = {
    id: newReference(),
    paymentId: payment.id,
    attemptId,
    paise,
    status: attemptId ? "pending" : "by_hand",
    createdAt: ctx.now(),
    nextCheckAt: attemptId ? ctx.now() : null
  };
  await ctx.db.insertInto("refunds").values(refund).execute();
  await addRecord(ctx, payment, "refund_opened", { paise, reference: refund.id, actorId, reason });
  if (attemptId) await notify(ctx, payment.riderId, "refund_started", { bookingId: payment.id, amount: paise / 100 });
}

export const notePaidTwice = (ctx, payment) => savePayment(ctx, payment, { paidTwiceAt: ctx.now() });

/** Moves a refund on, unless somebody else just has. */
export async function moveRefund(ctx, payment, refund, status, details) {
  const moved = await ctx.db
    .updateTable("refunds")
    .set({ status, nextCheckAt: null })
    .where("id", "=", refund.id)
    .where("status", "=", refund.status)
    .executeTakeFirst();
  if (!moved.numUpdatedRows) return;

  const done = status === "done";
  const news = { bookingId: payment.id, amount: refund.paise / 100 };
  const record = { paise: refund.paise, reference: refund.id, ...details };
  await addRecord(ctx, payment, done ? "refund_done" : "refund_failed", record);
  await (done ? notify(ctx, payment.riderId, "refund_done", news) : notifyOperators(ctx, "refund_failed", news));
}

// A refund that the processor turns down is the operator's to make.
const STATUS_AFTER = { done: "done", failed: "by_hand" };

export async function checkRefund(ctx, refund) {
  const { orderId } = await ctx.db
    .selectFrom("paymentAttempts")
    .select("orderId")
    .where("id", "=", refund.attemptId)
    .executeTakeFirstOrThrow();
  const request = { reference: refund.attemptId, orderId, refundReference: refund.id, amountPaise: refund.paise };

  // Asking first means that a refund whose answer was lost is never sent again.
  const known = await askProcessor(ctx, "getRefund", request);
  const { status } = known.status === "unknown" ? await askProcessor(ctx, "refund", request) : known;
  if (!STATUS_AFTER[status]) return;
  await transact(ctx, async (ctx) => {
    const { payment } = await lockPayment(ctx, refund.paymentId);
    await moveRefund(ctx, payment, refund, STATUS_AFTER[status]);
  });
}
