import rateLimit from "@fastify/rate-limit";
import { MINUTE, SECOND } from "../../rules/india-time.mjs";
import { refusals } from "../http/refusals.mjs";
import { takeAllowance } from "./hourly-counts.mjs";

const A_MINUTE_FOR_A_USER = 600;
// A mobile carrier can put a whole district behind one address.
const A_MINUTE_FOR_AN_ADDRESS = 12_000;
const TRIES_FOR_EACH_CODE = 5;

const addressOf = (request) => rateLimit.normalizeIP(request.ip ?? "");

/** Sign-in is limited in the database, so that adding instances does not add guesses or SMS. */
function limitSignIn(app, hourlyLimit) {
  const limits = { "/auth/otp/request": hourlyLimit, "/auth/otp/verify": hourlyLimit * TRIES_FOR_EACH_CODE };
  app.addHook("onRoute", (route) => {
    if (!limits[route.url]) return;
    route.onRequest.push(async (request) => {
      const subject = `${route.url} ${addressOf(request)}`;
      const { granted, hourEndsAt } = await takeAllowance(app.ctx, subject, limits[route.url]);
      if (!granted) throw refusals.rate_limited({ retryInSec: Math.ceil((hourEndsAt - app.ctx.now()) / SECOND) });
    });
  });
}

export async function addRateLimits(app, { signInHourlyLimit }) {
  const noHeaders = { "x-ratelimit-limit": false, "x-ratelimit-remaining": false, "x-ratelimit-reset": false };
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) => request.user?.id ?? addressOf(request),
    max: (request) => (request.user ? A_MINUTE_FOR_A_USER : A_MINUTE_FOR_AN_ADDRESS),
    addHeaders: noHeaders,
    addHeadersOnExceeding: noHeaders,
    errorResponseBuilder: (_request, { ttl }) => refusals.rate_limited({ retryInSec: Math.ceil(ttl / SECOND) })
  });
  limitSignIn(app, signInHourlyLimit);
}
