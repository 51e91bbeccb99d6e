import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { place, vehicleClass } from "../fares/schemas.mjs";
import { read, write } from "../http/routes.mjs";
import {
  boolean,
  coordinates,
  cursor,
  filledText,
  id,
  instant,
  integer,
  listOf,
  number,
  object,
  oneOf,
  reason,
  rupees,
  text
} from "../http/schemas.mjs";
import { bookingAction, itsDriver } from "./booking-action.mjs";
import { bookingSchema, paymentMethod } from "./booking-schema.mjs";
import { showBooking, viewOf } from "./booking-view.mjs";
import { createBooking, rescheduleBooking, switchToCash } from "./booking.mjs";
import { cancelAs, reportDriverNoShow, reportRiderNoShow } from "./leaving.mjs";
import { listOwnBookings } from "./lists.mjs";
import { operatorBookingRoutes } from "./operator-routes.mjs";
import { endTrip, markArrived, reportLostWork, startTrip } from "./trip-steps.mjs";

const bookingRequest = object(
  {
    clientRequestId: filledText(100),
    vehicleClass,
    pickup: place,
    drop: place,
    passengers: { ...integer, minimum: 1 },
    paymentMethod,
    fareEstimate: rupees
  },
  {
    scheduledAt: instant,
    note: text(TEXT_LIMITS.note),
    passengerName: text(TEXT_LIMITS.name),
    passengerPhone: text(40),
    retryOfId: id
  }
);

// A phone that polls has these already, and they are what could take a reply past 900 bytes.
const LEFT_OUT_OF_BRIEF = { pickup: undefined, drop: undefined, note: undefined };

function riderRoutes(app) {
  const roles = ["rider"];

  write(app, "POST", "/bookings", {
    summary: "Book a ride, now or for later",
    roles,
    body: bookingRequest,
    reply: bookingSchema,
    findsOwnRepeats: true,
    act: (ctx, { user, body }) => createBooking(ctx, user, body),
    // A new booking has no driver and no payment, so there is nothing more to read for its view.
    answer: (ctx, { user }, { created, earlierId }) =>
      created ? viewOf(ctx, user, created) : showBooking(ctx, user, earlierId)
  });

  bookingAction(app, "/bookings/:id/reschedule", {
    summary: "Change the time of an unassigned advance booking",
    roles,
    body: object({ scheduledAt: instant, fareEstimate: rupees }),
    act: (ctx, booking, { body }) => rescheduleBooking(ctx, booking, body)
  });

  bookingAction(app, "/bookings/:id/payment-method", {
    summary: "Switch to cash, so that drivers with no UPI ID are asked too",
    roles,
    body: object({ paymentMethod: oneOf(["cash"]) }),
    act: switchToCash
  });

  bookingAction(app, "/bookings/:id/driver-no-show", {
    summary: "Replace a driver who has not come, free",
    roles,
    act: reportDriverNoShow
  });
}

function driverRoutes(app) {
  const roles = ["driver"];

  bookingAction(app, "/bookings/:id/arrive", {
    summary: "Mark the arrival at the pickup",
    roles,
    body: object({}, coordinates),
    lockFirst: itsDriver,
    act: (ctx, booking, { body }) => markArrived(ctx, booking, body)
  });

  bookingAction(app, "/bookings/:id/start", {
    summary: "Start the trip with the rider's code",
    roles,
    body: object({ startCode: text(20) }, { ageMs: { ...number, minimum: 0 } }),
    act: (ctx, booking, { body }) => startTrip(ctx, booking, body)
  });

  bookingAction(app, "/bookings/:id/end", {
    summary: "End the trip",
    roles,
    body: object({}, coordinates),
    lockFirst: itsDriver,
    act: (ctx, booking, { body }) => endTrip(ctx, booking, body)
  });

  bookingAction(app, "/bookings/:id/rider-no-show", {
    summary: "Report that the rider has not come",
    roles,
    act: reportRiderNoShow
  });

  bookingAction(app, "/bookings/:id/report", {
    summary: "Send the operator work that the booking could not take",
    roles,
    body: object({ reason: filledText(TEXT_LIMITS.note) }, { steps: text(4000) }),
    act: (ctx, booking, { body }) => reportLostWork(ctx, booking, body)
  });
}

export async function bookingRoutes(app) {
  read(app, "/bookings", {
    summary: "The caller's bookings, newest first; with view=open the unfinished ones, soonest first",
    query: object({}, { cursor, view: oneOf(["open"]) }),
    reply: listOf(bookingSchema),
    answer: (ctx, { user, query }) => listOwnBookings(ctx, user, query)
  });

  read(app, "/bookings/:id", {
    summary: "One booking, as its rider, its driver or an operator sees it; brief leaves out the places and the note",
    query: object({}, { brief: boolean }),
    reply: { ...bookingSchema, required: bookingSchema.required.filter((field) => !(field in LEFT_OUT_OF_BRIEF)) },
    answer: async (ctx, { user, params, query }) =>
      Object.assign(await showBooking(ctx, user, params.id), query.brief && LEFT_OUT_OF_BRIEF)
  });

  bookingAction(app, "/bookings/:id/cancel", {
    summary: "Cancel a booking",
    roles: ["rider", "driver", "operator"],
    body: object({}, { reason }),
    lockFirst: itsDriver,
    act: async (ctx, booking, { user, body }) => {
      // A replacement that this opens is the rider's, not the caller's to see.
      await cancelAs(ctx, user, booking, body.reason);
    }
  });

  riderRoutes(app);
  driverRoutes(app);
  operatorBookingRoutes(app);
}
