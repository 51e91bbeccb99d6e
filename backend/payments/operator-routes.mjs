import { indiaDate } from "../../rules/india-time.mjs";
import { requireReason } from "../http/refusals.mjs";
import { read, write } from "../http/routes.mjs";
import {
  array,
  between,
  boolean,
  cursor,
  date,
  instant,
  integer,
  listOf,
  number,
  object,
  oneOf,
  reason,
  rupees,
  string
} from "../http/schemas.mjs";
import { lower, markPassedOn, markReturned, refund, settle, waive } from "./adjusting.mjs";
import { booksAsCsv } from "./books-csv.mjs";
import { BOOK_VIEWS, listBooks, showEntry } from "./books.mjs";
import { PAYMENT_METHODS, PAYMENT_STATUSES, paymentSchemaWith } from "./payment-view.mjs";
import { lockPayment } from "./store.mjs";

const roles = ["operator"];

const filters = {
  view: oneOf(BOOK_VIEWS),
  status: oneOf(PAYMENT_STATUSES),
  method: oneOf(PAYMENT_METHODS),
  from: date,
  to: date
};

const entryFields = {
  kind: oneOf(["trip", "fee"]),
  charge: integer,
  createdAt: instant,
  settledBy: oneOf(["driver", "processor", "operator", "trip", "waiver"]),
  carriedById: string,
  collectorName: string,
  owedToDriver: boolean,
  refundUnderWay: number,
  toReturnByHand: number,
  riderName: string,
  riderPhone: string,
  driverName: string,
  driverPhone: string,
  regNo: string,
  pickupText: string,
  dropText: string
};

const record = object(
  { position: integer, kind: string, amount: number, createdAt: instant },
  { method: string, reference: string, actorName: string, actorRole: string, reason: string }
);

const detailedEntry = paymentSchemaWith({
  ...entryFields,
  records: array(record)
});

const totals = object({ count: integer, cash: integer, digital: integer, unpaid: integer, refunded: integer });

const ADJUSTMENTS = {
  lower: { summary: "Lower an unpaid fare or fee", adjust: lower, required: { charge: rupees } },
  waive: { summary: "Waive an unpaid fare or fee", adjust: waive },
  settle: {
    summary: "Record that the driver has been paid",
    adjust: settle,
    required: { method: oneOf(PAYMENT_METHODS) }
  },
  refund: {
    summary: "Refund a paid fare or fee, in full unless an amount is given",
    adjust: refund,
    optional: { amount: between(integer, 1, rupees.maximum) }
  },
  returned: { summary: "Record that a refund was handed to the rider", adjust: markReturned },
  "passed-on": { summary: "Record that a cancellation fee reached its driver", adjust: markPassedOn }
};

export async function operatorPaymentRoutes(app) {
  read(app, "/operator/payments", {
    summary: "Payments, newest first; the first page has the totals of all that match",
    roles,
    query: object({}, { ...filters, cursor }),
    reply: listOf(paymentSchemaWith(entryFields), { totals }),
    answer: (ctx, { query }) => listBooks(ctx, query)
  });

  read(app, "/operator/payments.csv", {
    summary: "The payments that match, as CSV",
    roles,
    query: object({}, filters),
    reply: null,
    answer: (ctx, { query }, reply) =>
      reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", `attachment; filename="payments-${indiaDate(ctx.now())}.csv"`)
        .send(booksAsCsv(ctx, query))
  });

  read(app, "/operator/payments/:id", {
    summary: "A payment with its history",
    roles,
    reply: detailedEntry,
    answer: (ctx, { params }) => showEntry(ctx, params.id)
  });

  for (const [name, { summary, adjust, required = {}, optional }] of Object.entries(ADJUSTMENTS)) {
    write(app, "POST", `/operator/payments/:id/${name}`, {
      summary,
      roles,
      body: object(required, { ...optional, reason }),
      reply: detailedEntry,
      async act(ctx, { user, params, body }) {
        const locked = await lockPayment(ctx, params.id);
        await adjust(ctx, locked, { actorId: user.id, reason: requireReason(body.reason) }, body);
        return params.id;
      },
      answer: (ctx, _request, id) => showEntry(ctx, id)
    });
  }
}
