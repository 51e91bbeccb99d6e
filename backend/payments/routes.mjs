import { TOLL_LIMITS } from "../../rules/final-fare.mjs";
import { bookingAction } from "../bookings/booking-action.mjs";
import { findBooking, requireOwn } from "../bookings/store.mjs";
import { PUBLIC, read, route, write } from "../http/routes.mjs";
import {
  array,
  between,
  boolean,
  cursor,
  date,
  id,
  instant,
  integer,
  iso,
  listOf,
  object,
  oneOf,
  reason,
  rupees,
  string,
  text
} from "../http/schemas.mjs";
import { receiveWebhook, WEBHOOK_PATH } from "./attempts.mjs";
import { confirmPayment, reportUnpaid } from "./confirming.mjs";
import { listEarnings, weekOfEarnings } from "./earnings.mjs";
import { operatorPaymentRoutes } from "./operator-routes.mjs";
import { chooseMethod, showWithCheckout, unpaidTripsOf } from "./paying.mjs";
import { PAYMENT_METHODS, paymentSchema, paymentSchemaWith, paymentView } from "./payment-view.mjs";
import { findPayment } from "./store.mjs";
import { addToll, removeToll, tollsOf } from "./tolls.mjs";
import { answerFareApproval } from "./trip-fare.mjs";

async function fareRoutes(app) {
  read(app, "/bookings/:id/tolls", {
    summary: "A trip's tolls, with their proofs",
    roles: ["rider", "driver", "operator"],
    reply: listOf(object({ id: string, amount: integer, createdAt: instant }, { proofUrl: string })),
    async answer(ctx, { user, params }) {
      const tolls = await tollsOf(ctx, requireOwn(await findBooking(ctx, params.id), user));
      return { items: tolls.map((toll) => ({ ...toll, createdAt: iso(toll.createdAt) })) };
    }
  });

  bookingAction(app, "/bookings/:id/tolls", {
    summary: "Add a toll, with a photo of its receipt",
    roles: ["driver"],
    body: object({ amount: between(integer, 1, TOLL_LIMITS.amount) }, { proofUrl: text(200), tollId: id }),
    act: (ctx, booking, { body }) => addToll(ctx, booking, body)
  });

  bookingAction(app, "/bookings/:id/tolls/:tollId/remove", {
    summary: "Remove a mistaken toll before the trip ends",
    roles: ["driver"],
    act: (ctx, booking, { params }) => removeToll(ctx, booking, params.tollId)
  });

  bookingAction(app, "/bookings/:id/fare-approval", {
    summary: "Approve or decline a fare of over 120% of the estimate",
    roles: ["rider"],
    body: object({ approved: boolean }, { amount: rupees }),
    act: (ctx, booking, { body }) => answerFareApproval(ctx, booking, body)
  });
}

const checkout = object(
  { kind: oneOf(["processor", "test", "upi_qr"]) },
  { url: string, upiId: string, payeeName: string, qr: string }
);

async function payingRoutes(app) {
  const answerWithPayment = {
    reply: paymentSchema,
    answer: async (ctx, _request, paymentId) => paymentView(await findPayment(ctx, paymentId))
  };

  write(app, "POST", "/payments", {
    summary: "Start a digital attempt, or switch the way of paying",
    roles: ["rider"],
    body: object({ bookingId: id, method: oneOf(PAYMENT_METHODS) }, { toDriver: boolean, amount: rupees }),
    reply: paymentSchemaWith({ checkout }),
    act: (ctx, { user, body }) => chooseMethod(ctx, user, body),
    answer: (ctx, _request, paymentId) => showWithCheckout(ctx, paymentId)
  });

  write(app, "POST", "/payments/:id/confirm", {
    summary: "Confirm that the cash, or the UPI transfer, has arrived",
    roles: ["driver"],
    body: object({ method: oneOf(["cash", "upi"]), amount: rupees }),
    act: (ctx, { user, params, body }) => confirmPayment(ctx, user, params.id, body),
    ...answerWithPayment
  });

  write(app, "POST", "/payments/:id/not-paid", {
    summary: "Tell the operator that the rider has not paid",
    roles: ["driver"],
    body: object({}, { reason }),
    act: (ctx, { user, params, body }) => reportUnpaid(ctx, user, params.id, body.reason),
    ...answerWithPayment
  });

  read(app, "/payments/unpaid", {
    summary: "The caller's unpaid trips, newest first",
    roles: ["rider", "driver"],
    reply: listOf(paymentSchema),
    answer: async (ctx, { user }) => ({ items: await unpaidTripsOf(ctx, user) })
  });
}

async function webhookRoutes(app) {
  // A signature covers the bytes as they were sent, whatever their type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  route(app, "POST", WEBHOOK_PATH, {
    summary: "The payment processor's signed word that an attempt has changed",
    roles: PUBLIC,
    answer: (ctx, { body, headers }) => receiveWebhook(ctx, { body: body ?? Buffer.alloc(0), headers })
  });
}

async function earningsRoutes(app) {
  const day = object({ date, trips: integer, cash: integer, digital: integer, unpaid: integer });
  const earning = object(
    { id: string, kind: string, amount: integer, moneyKind: string, createdAt: instant },
    { pickupText: string, dropText: string, owedToDriver: boolean }
  );

  read(app, "/earnings", {
    summary: "The driver's earnings for each day of a week",
    roles: ["driver"],
    query: object({}, { date }),
    reply: object({ days: array(day), feesHeld: integer }),
    answer: (ctx, { user, query }) => weekOfEarnings(ctx, user, query.date)
  });

  read(app, "/earnings/trips", {
    summary: "The fares and fees behind the driver's earnings, newest first",
    roles: ["driver"],
    query: object({}, { from: date, to: date, cursor }),
    reply: listOf(earning),
    answer: (ctx, { user, query }) => listEarnings(ctx, user, query)
  });
}

export async function paymentRoutes(app) {
  for (const routes of [fareRoutes, payingRoutes, webhookRoutes, earningsRoutes, operatorPaymentRoutes]) {
    app.register(routes);
  }
}
