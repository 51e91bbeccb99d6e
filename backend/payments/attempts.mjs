import { setTimeout as delay } from "node:timers/promises";
import { DAY, MINUTE, SECOND } from "../../rules/india-time.mjs";
import { prepared, preparedInsert } from "../db/prepared.mjs";
import { transact } from "../db/transact.mjs";
import { notify } from "../notifications/notify.mjs";
import { askProcessor, newReference, nextCheck } from "./processor-work.mjs";
import { notePaidTwice, openRefund } from "./refunds.mjs";
import { refusals } from "./refusals.mjs";
import { markPaid } from "./settling.mjs";
import { addRecord, amountDue, lockPayment, savePayment, toPaise } from "./store.mjs";

export const WEBHOOK_PATH = "/payments/webhook";

const MOST_ATTEMPTS = 20;
const ABANDONED_AFTER = 15 * MINUTE;
// A failed attempt can still turn paid for this long.
const WATCHED_FOR = 3 * DAY;
// Processors send a webhook again unless it is answered within 3 s.
const WEBHOOK_WAIT = 2 * SECOND;

const insertAttempt = preparedInsert("paymentAttempts");
const selectAttempt = prepared((db, arg) => db.selectFrom("paymentAttempts").selectAll().where("id", "=", arg("id")));

export const findAttempt = async (ctx, id) => (await selectAttempt(ctx.db, { id }))[0];

const saveAttempt = (ctx, { id }, changes) =>
  ctx.db.updateTable("paymentAttempts").set(changes).where("id", "=", id).execute();

/** Stores an attempt before the processor hears of it, so that no order can exist that the sweep does not watch. */
export async function startAttempt(ctx, payment, method) {
  const earlier = await ctx.db.selectFrom("paymentAttempts").select("id").where("paymentId", "=", payment.id).execute();
  if (earlier.length >= MOST_ATTEMPTS) throw refusals.too_many_attempts();

  const [id, now] = [newReference(), ctx.now()];
  await insertAttempt(ctx.db, {
    id,
    paymentId: payment.id,
    method,
    amount: amountDue(payment),
    status: "started",
    createdAt: now,
    nextCheckAt: nextCheck(now, now)
  });
  await savePayment(ctx, payment, { method, attemptId: id, attemptState: "checking", providerOrderId: null });
  await addRecord(ctx, payment, "attempt_started", { method, reference: id, actorId: payment.riderId });
}

const isLatest = (payment, attempt) => payment.status === "pending" && payment.attemptId === attempt.id;

async function takeMoney(ctx, payment, attempt, order) {
  const [method, paise] = [order.method ?? attempt.method, order.amountPaise];
  await saveAttempt(ctx, attempt, { status: "paid", nextCheckAt: null });
  await addRecord(ctx, payment, "attempt_paid", { paise, method, reference: attempt.id });

  if (payment.status === "pending" && paise === toPaise(amountDue(payment))) {
    const paidBy = { attemptId: attempt.id, providerOrderId: attempt.orderId };
    return markPaid(ctx, payment, { settledBy: "processor", method, ...paidBy });
  }
  if (payment.status !== "pending") await notePaidTwice(ctx, payment);
  if (isLatest(payment, attempt)) await savePayment(ctx, payment, { attemptState: "returned" });
  return openRefund(ctx, payment, { paise, attemptId: attempt.id });
}

async function noteFailure(ctx, payment, attempt, kind) {
  await saveAttempt(ctx, attempt, { status: "failed" });
  await addRecord(ctx, payment, kind, { paise: toPaise(attempt.amount), reference: attempt.id });
  if (!isLatest(payment, attempt)) return;
  await savePayment(ctx, payment, { attemptState: "failed" });
  await notify(ctx, payment.riderId, "payment_failed", { bookingId: payment.id, amount: attempt.amount });
}

/** Runs `work(ctx, payment, attempt)` on both as they stand under the payment's lock. */
const withAttempt = (ctx, { id, paymentId }, work) =>
  transact(ctx, async (ctx) => {
    const { payment } = await lockPayment(ctx, paymentId);
    return work(ctx, payment, await findAttempt(ctx, id));
  });

/** Asks the processor how an attempt stands, and acts on that. It is safe to run at any time, and again. */
export async function checkAttempt(ctx, asked) {
  const order = await askProcessor(ctx, "getOrder", { reference: asked.id, orderId: asked.orderId });
  if (order.status === "paid" && !(Number.isSafeInteger(order.amountPaise) && order.amountPaise > 0)) {
    throw new TypeError("The processor's adapter reported a paid order without its amountPaise.");
  }
  await withAttempt(ctx, asked, async (ctx, payment, attempt) => {
    if (attempt.status === "paid") return saveAttempt(ctx, attempt, { nextCheckAt: null });
    if (order.status === "paid") return takeMoney(ctx, payment, attempt, order);

    const age = ctx.now() - attempt.createdAt;
    if (age >= WATCHED_FOR) await saveAttempt(ctx, attempt, { nextCheckAt: null });
    if (attempt.status !== "started") return undefined;
    if (order.status !== "pending") return noteFailure(ctx, payment, attempt, "attempt_failed");
    return age >= ABANDONED_AFTER ? noteFailure(ctx, payment, attempt, "attempt_abandoned") : undefined;
  });
}

/** Makes the processor's order for an attempt, once, and gives the address at which the rider pays it. */
export async function checkoutUrlOf(ctx, stored) {
  if (stored.orderId) return stored.checkoutUrl;
  const { orderId, checkoutUrl } = await askProcessor(ctx, "createOrder", {
    reference: stored.id,
    amountPaise: toPaise(stored.amount),
    method: stored.method,
    webhookUrl: `${ctx.publicUrl ?? ""}${WEBHOOK_PATH}`
  }).catch(async (err) => {
    ctx.log.warn({ err, reference: stored.id }, "processor made no order");
    await withAttempt(ctx, stored, async (ctx, payment, attempt) => {
      if (attempt.status === "started") await noteFailure(ctx, payment, attempt, "attempt_failed");
    });
    throw refusals.processor_unavailable();
  });
  await withAttempt(ctx, stored, async (ctx, payment, attempt) => {
    await saveAttempt(ctx, attempt, { orderId, checkoutUrl });
    if (payment.attemptId === attempt.id) await savePayment(ctx, payment, { providerOrderId: orderId });
  });
  return checkoutUrl;
}

/** A webhook only says which attempt to ask about. The hint is stored first, so the sweep acts on it if this cannot. */
export async function receiveWebhook(ctx, webhook) {
  const verified = ctx.processor && (await askProcessor(ctx, "verifyWebhook", webhook));
  if (!verified) throw refusals.invalid_signature();
  const attempt = verified.reference && (await findAttempt(ctx, verified.reference));
  if (!attempt || attempt.status === "paid") return;

  await saveAttempt(ctx, attempt, { nextCheckAt: nextCheck(ctx.now(), ctx.now()) });
  const checked = checkAttempt(ctx, attempt).catch((err) => ctx.log.warn({ err }, "processor check failed"));
  await Promise.race([checked, delay(WEBHOOK_WAIT, undefined, { ref: false })]);
}
