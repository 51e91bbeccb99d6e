import { upiLink } from "../../rules/upi.mjs";
import { saveBooking } from "../bookings/store.mjs";
import { checkoutUrlOf, findAttempt, startAttempt } from "./attempts.mjs";
import { paymentView } from "./payment-view.mjs";
import { refusals } from "./refusals.mjs";
import { addRecord, amountDue, findPayment, lockPaymentFor, savePayment } from "./store.mjs";

const payeeOf = (ctx, payment) =>
  ctx.db
    .selectFrom("drivers")
    .select(["upiId", "name as payeeName"])
    .where("userId", "=", payment.driverId)
    .executeTakeFirst();

async function payDriverDirectly(ctx, payment, method) {
  const possible = method === "cash" || (method === "upi" && (await payeeOf(ctx, payment)).upiId);
  if (!possible) throw refusals.method_unavailable({ field: "method" });
  if (method === payment.method && !payment.attemptId) return;
  // The sweep goes on watching the attempt that is left behind, and refunds it if it turns paid too late.
  await savePayment(ctx, payment, { method, attemptId: null, attemptState: null, providerOrderId: null });
  await addRecord(ctx, payment, "switched", { method, actorId: payment.riderId });
}

/** The rider says how they will pay. This never marks anything paid, and does nothing to a payment that is. */
export async function chooseMethod(ctx, rider, { bookingId, method, toDriver, amount }) {
  const { booking, payment } = await lockPaymentFor(ctx, rider, bookingId);
  if (payment.status !== "pending") return payment.id;
  if ((amount ?? amountDue(payment)) !== amountDue(payment)) {
    throw refusals.amount_changed({ amount: amountDue(payment) });
  }

  const online = ctx.processor && method !== "cash" && !toDriver;
  await (online ? startAttempt : payDriverDirectly)(ctx, payment, method);
  const paymentMethod = method === "cash" ? "cash" : "digital";
  if (booking.paymentMethod !== paymentMethod) await saveBooking(ctx, booking, { paymentMethod });
  return payment.id;
}

async function checkoutOf(ctx, payment) {
  if (payment.status !== "pending" || payment.method === "cash") return undefined;
  if (payment.attemptId && ctx.processor) {
    const url = await checkoutUrlOf(ctx, await findAttempt(ctx, payment.attemptId));
    return { kind: ctx.processor.isTest ? "test" : "processor", url };
  }
  const payee = await payeeOf(ctx, payment);
  return payee.upiId ? { kind: "upi_qr", ...payee, qr: upiLink({ ...payee, amount: amountDue(payment) }) } : undefined;
}

/** The Payment with the way to pay it. This may call the processor, so it runs outside a transaction. */
export async function showWithCheckout(ctx, paymentId) {
  const checkout = await checkoutOf(ctx, await findPayment(ctx, paymentId));
  return { ...paymentView(await findPayment(ctx, paymentId)), checkout };
}

const MOST_UNPAID_SHOWN = 20;

/** A rider's or a driver's unpaid trips, newest first. A cancellation fee waits for the next trip instead. */
export async function unpaidTripsOf(ctx, user) {
  const payments = await ctx.db
    .selectFrom("payments")
    .selectAll()
    .where(user.role === "driver" ? "driverId" : "riderId", "=", user.id)
    .where("status", "=", "pending")
    .where("kind", "!=", "fee")
    .orderBy("createdAt", "desc")
    .limit(MOST_UNPAID_SHOWN)
    .execute();
  return payments.map(paymentView);
}
