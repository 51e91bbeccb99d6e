import { boolean, id, instant, integer, iso, object, oneOf, string } from "../http/schemas.mjs";
import { amountDue } from "./store.mjs";

export const PAYMENT_METHODS = ["cash", "upi", "card", "other"];
export const PAYMENT_STATUSES = ["pending", "paid", "refunded"];

/** A Payment's schema, with further optional fields. */
export const paymentSchemaWith = (extra) =>
  object(
    {
      id,
      bookingId: id,
      amount: integer,
      previousDues: integer,
      method: oneOf(PAYMENT_METHODS),
      status: oneOf(PAYMENT_STATUSES)
    },
    {
      providerOrderId: string,
      paidAt: instant,
      receiptNo: integer,
      attempt: oneOf(["checking", "failed", "returned"]),
      reported: boolean,
      waived: boolean,
      paidTwice: boolean,
      refunded: integer,
      ...extra
    }
  );

export const paymentSchema = paymentSchemaWith();

export const paymentView = (payment) => ({
  id: payment.id,
  bookingId: payment.id,
  amount: amountDue(payment),
  previousDues: payment.previousDues,
  method: payment.method,
  status: payment.status,
  providerOrderId: payment.providerOrderId ?? undefined,
  paidAt: iso(payment.paidAt),
  receiptNo: payment.receiptNo ?? undefined,
  attempt: payment.attemptState ?? undefined,
  reported: (payment.status === "pending" && Boolean(payment.reportedAt)) || undefined,
  waived: payment.settledBy === "waiver" || undefined,
  paidTwice: Boolean(payment.paidTwiceAt) || undefined,
  refunded: payment.refunded || undefined
});
