import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { answerWithBooking, bookingAction } from "../bookings/booking-action.mjs";
import { paymentMethod, shownPlace } from "../bookings/booking-schema.mjs";
import { findBooking, requireOwn } from "../bookings/store.mjs";
import { driverSchema, showDriver } from "../drivers/driver-view.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { vehicleClass } from "../fares/schemas.mjs";
import { refusals } from "../http/refusals.mjs";
import { read, route, write } from "../http/routes.mjs";
import {
  boolean,
  coordinates,
  id,
  instant,
  integer,
  listOf,
  number,
  object,
  oneOf,
  reason,
  string,
  text
} from "../http/schemas.mjs";
import { acceptOffer, declineOffer, listOffers } from "./answering.mjs";
import { assignByOperator } from "./assignment.mjs";
import { listCandidates } from "./candidates.mjs";
import { DRIVER_PROBLEMS } from "./eligibility.mjs";
import { goOffline, goOnline, reportPosition } from "./presence.mjs";

const offerSchema = object(
  {
    id: string,
    bookingId: string,
    pickup: shownPlace,
    drop: shownPlace,
    pickupKm: number,
    distanceKm: number,
    fareEstimate: integer,
    vehicleClass,
    passengers: integer,
    paymentMethod,
    expiresAt: instant
  },
  { scheduledAt: instant }
);

const candidateSchema = object(
  { userId: string, name: string, phone: string, regNo: string, vehicleClass, seats: integer, online: boolean },
  { lastSeenAt: instant, distanceKm: number, ratingAvg: number, problem: oneOf(Object.keys(DRIVER_PROBLEMS)) }
);

function ownId({ user, params }) {
  if (params.id !== user.id) throw refusals.not_found();
  return user.id;
}

function driverRoutes(app) {
  const roles = ["driver"];

  write(app, "POST", "/drivers/:id/online", {
    summary: "Go online at a position, or offline",
    roles,
    body: object({ online: boolean }, coordinates),
    reply: driverSchema,
    act: (ctx, request) => (request.body.online ? goOnline : goOffline)(ctx, ownId(request), request.body),
    answer: (ctx, { user }) => showDriver(ctx, user.id)
  });

  route(app, "POST", "/drivers/:id/location", {
    summary: "Report the driver's position",
    roles,
    body: object(coordinates),
    reply: object({ online: boolean }),
    answer: (ctx, request) => reportPosition(ctx, ownId(request), request.body)
  });

  read(app, "/offers", {
    summary: "The driver's open offer, if any",
    roles,
    reply: listOf(offerSchema),
    answer: async (ctx, { user }) => ({ items: await listOffers(ctx, user.id), next: null })
  });

  write(app, "POST", "/offers/:id/accept", {
    ...answerWithBooking,
    summary: "Accept an offer",
    roles,
    act: async (ctx, { user, params }) => (await acceptOffer(ctx, user.id, params.id)).id
  });

  write(app, "POST", "/offers/:id/decline", {
    summary: "Decline an offer",
    roles,
    act: (ctx, { user, params }) => declineOffer(ctx, user.id, params.id)
  });
}

function operatorRoutes(app) {
  const roles = ["operator"];

  read(app, "/operator/bookings/:id/drivers", {
    summary: "Drivers who could take a booking, and why others cannot",
    roles,
    query: object({}, { q: text(TEXT_LIMITS.search) }),
    reply: listOf(candidateSchema),
    answer: async (ctx, { user, params, query }) => {
      const booking = requireOwn(await findBooking(ctx, params.id), user);
      return { items: await listCandidates(ctx, booking, query.q), next: null };
    }
  });

  bookingAction(app, "/operator/bookings/:id/assign", {
    summary: "Assign a driver; reassigning answers with the replacement",
    roles,
    body: object({ driverId: id }, { replacesDriverId: id, reason }),
    lockFirst: (ctx, { body }) => lockDriver(ctx, body.driverId),
    act: (ctx, booking, { user, body }) => assignByOperator(ctx, user, booking, body)
  });
}

export async function dispatchRoutes(app) {
  driverRoutes(app);
  operatorRoutes(app);
}
