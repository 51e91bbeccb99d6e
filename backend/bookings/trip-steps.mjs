import { NEARBY_KM } from "../../rules/cancellation.mjs";
import { withoutSeparators } from "../../rules/digits.mjs";
import { straightKm } from "../../rules/distance.mjs";
import { MINUTE, SECOND } from "../../rules/india-time.mjs";
import { isUnderWay } from "../../rules/booking-states.mjs";
import { withdrawOffer } from "../dispatch/offer-store.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { afterTripEnd, afterTripStart } from "../payments/booking-hooks.mjs";
import { refusals } from "./refusals.mjs";
import { dropOf, openBookingsOf, pickupOf, recordEvent, saveBooking } from "./store.mjs";
import { tellOperators, tellRider } from "./telling.mjs";
import { moveBooking } from "./transitions.mjs";

const MOST_WRONG_CODES = 5;
const START_LOCK = MINUTE;

/** Judges by where the driver was at the tap or, if the phone did not say, by the last position. */
async function isDriverNear(ctx, booking, place, tap) {
  const driver = await lockDriver(ctx, booking.driverId);
  const told = typeof tap.lat === "number" && typeof tap.lng === "number";
  const position = told ? tap : ctx.positions.latest(driver.userId, driver);
  return Boolean(position) && straightKm(position, place) <= NEARBY_KM;
}

export async function markArrived(ctx, booking, tap = {}) {
  const { driverId } = booking;
  const isNear = await isDriverNear(ctx, booking, pickupOf(booking), tap);
  const jobs = await openBookingsOf(ctx, { id: driverId, role: "driver" });
  if (jobs.some((job) => job.id !== booking.id && isUnderWay(job))) throw refusals.invalid_state();

  const now = ctx.now();
  const changes = { arrivedAt: now, waitingFrom: isNear ? Math.max(now, booking.scheduledAt ?? now) : null };
  await moveBooking(ctx, booking, "arrived", { changes, actorId: driverId });
  await withdrawOffer(ctx, { driverId });
  await tellRider(ctx, booking, "driver_arrived", { regNo: booking.regNo });
}

/** Returns, not throws, the refusal of a wrong code, so that the try is counted. */
export async function startTrip(ctx, booking, { startCode, ageMs }) {
  const now = ctx.now();
  if (booking.status !== "arrived") throw refusals.invalid_state();
  if (now < booking.startLockedUntil) {
    throw refusals.start_code_locked({ retryInSec: Math.ceil((booking.startLockedUntil - now) / SECOND) });
  }
  if (withoutSeparators(startCode) !== booking.startCode) {
    const wrongCodes = (booking.wrongCodes + 1) % MOST_WRONG_CODES;
    await saveBooking(ctx, booking, { wrongCodes, startLockedUntil: wrongCodes === 0 ? now + START_LOCK : null });
    return refusals.wrong_start_code({ field: "startCode" });
  }

  const changes = { startedAt: Math.max(booking.arrivedAt, now - Math.round(ageMs ?? 0)), startLockedUntil: null };
  const started = await moveBooking(ctx, booking, "in_progress", { changes, actorId: booking.driverId });
  await tellRider(ctx, booking, "trip_started");
  await afterTripStart(ctx, started);
}

/** `options` are those of `moveBooking`. */
export async function completeTrip(ctx, booking, options) {
  const completed = await moveBooking(ctx, booking, "completed", options);
  await tellRider(ctx, booking, "trip_completed");
  await afterTripEnd(ctx, completed);
  await ctx.db
    .updateTable("drivers")
    .set((eb) => ({ tripCount: eb("tripCount", "+", 1) }))
    .where("userId", "=", booking.driverId)
    .execute();
}

export async function endTrip(ctx, booking, tap = {}) {
  if (booking.status !== "in_progress") throw refusals.invalid_state();
  const isNear = await isDriverNear(ctx, booking, dropOf(booking), tap);
  const changes = isNear ? {} : { endedFar: 1, flaggedAt: ctx.now() };
  await completeTrip(ctx, booking, { changes, actorId: booking.driverId });
}

/** Work that a driver did offline and that the booking could no longer take goes to the operator. */
export async function reportLostWork(ctx, booking, { reason, steps }) {
  const now = ctx.now();
  await saveBooking(ctx, booking, { reportedAt: now, flaggedAt: now });
  const report = [reason, steps].filter(Boolean).join("\n");
  await recordEvent(ctx, booking, "reported", { actorId: booking.driverId, reason: report });
  await tellOperators(ctx, booking, "driver_report");
}
