import { read } from "../http/routes.mjs";
import { cursor, instant, integer, listOf, object, oneOf, reason, string } from "../http/schemas.mjs";
import { bookingAction, itsDriver } from "./booking-action.mjs";
import { bookingSchema } from "./booking-schema.mjs";
import { listEvents, listForOperator, OPERATOR_VIEWS } from "./lists.mjs";
import { closeStuckTrip, markReviewed } from "./operating.mjs";
import { findBooking, requireOwn } from "./store.mjs";

const roles = ["operator"];

const eventSchema = object(
  { id: string, kind: string, createdAt: instant },
  { actorName: string, actorRole: string, reason: string }
);

export function operatorBookingRoutes(app) {
  read(app, "/operator/bookings", {
    summary: "Unassigned or live bookings, soonest first, or flagged ones, latest first",
    roles,
    query: object({ view: { ...oneOf(Object.keys(OPERATOR_VIEWS)), default: "unassigned" } }, { cursor }),
    reply: listOf(bookingSchema, { total: integer }),
    answer: (ctx, { user, query }) => listForOperator(ctx, user, query)
  });

  read(app, "/operator/bookings/:id/events", {
    summary: "A booking's history",
    roles,
    query: object({}, { cursor }),
    reply: listOf(eventSchema),
    answer: async (ctx, { user, params, query }) =>
      listEvents(ctx, requireOwn(await findBooking(ctx, params.id), user).id, query.cursor)
  });

  bookingAction(app, "/operator/bookings/:id/close", {
    summary: "Complete or cancel a stuck trip",
    roles,
    body: object({ outcome: oneOf(["completed", "cancelled"]) }, { reason }),
    lockFirst: itsDriver,
    act: (ctx, booking, { user, body }) => closeStuckTrip(ctx, user, booking, body)
  });

  bookingAction(app, "/operator/bookings/:id/review", {
    summary: "Take a booking off the flagged list",
    roles,
    act: (ctx, booking, { user }) => markReviewed(ctx, user, booking)
  });
}
