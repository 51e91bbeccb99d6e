import Fastify from "fastify";
import { accountRoutes } from "./accounts/routes.mjs";
import { bookingRoutes } from "./bookings/routes.mjs";
import { deletionRoutes } from "./deletion/routes.mjs";
import { dispatchRoutes } from "./dispatch/routes.mjs";
import { driverRoutes } from "./drivers/routes.mjs";
import { fareRoutes } from "./fares/routes.mjs";
import { applyConventions, JSON_LIMIT } from "./http/conventions.mjs";
import { answerError } from "./http/errors.mjs";
import { healthRoutes } from "./http/health.mjs";
import { webAppRoutes } from "./http/web-app.mjs";
import { notificationRoutes } from "./notifications/routes.mjs";
import { paymentRoutes } from "./payments/routes.mjs";
import { placeRoutes } from "./places/routes.mjs";
import { ratingRoutes } from "./ratings/routes.mjs";
import { safetyRoutes } from "./safety/routes.mjs";
import { uploadRoutes } from "./uploads/routes.mjs";

const SUBJECTS = [
  healthRoutes,
  accountRoutes,
  notificationRoutes,
  placeRoutes,
  fareRoutes,
  bookingRoutes,
  dispatchRoutes,
  uploadRoutes,
  driverRoutes,
  paymentRoutes,
  ratingRoutes,
  safetyRoutes,
  deletionRoutes
];

/** Builds the server from a context; never listens. `prepare(app)` runs before any route is added. */
export async function createApp(ctx, { webDir, fastify, prepare } = {}) {
  const app = Fastify({ bodyLimit: JSON_LIMIT, frameworkErrors: answerError, ...fastify });
  ctx.log ??= app.log;
  app.decorate("ctx", ctx);
  app.addHook("onClose", () => ctx.positions.flush(ctx));

  await applyConventions(app);
  await prepare?.(app);
  for (const subject of SUBJECTS) app.register(subject);
  if (webDir) app.register(webAppRoutes, { webDir });
  return app;
}
