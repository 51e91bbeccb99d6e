import { needsDriver } from "../../rules/booking-states.mjs";
import { drivingMinutes, roadKm } from "../../rules/distance.mjs";
import { MINUTE } from "../../rules/india-time.mjs";
import { jobSpan } from "../../rules/schedule.mjs";
import { findUser } from "../accounts/users.mjs";
import { replaceBooking } from "../bookings/cancelling.mjs";
import { refusals as bookingRefusals } from "../bookings/refusals.mjs";
import { pickupOf, ruleOf } from "../bookings/store.mjs";
import { tellDriver, tellRider, textPassenger } from "../bookings/telling.mjs";
import { moveBooking } from "../bookings/transitions.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { findProblem } from "./eligibility.mjs";
import { OFFER_RADIUS_KM } from "./nearest-driver.mjs";
import { withdrawOffer } from "./offer-store.mjs";
import { refusals } from "./refusals.mjs";

function promisedArrival(ctx, booking, driver) {
  if (booking.scheduledAt) return booking.scheduledAt;
  const position = ctx.positions.latest(driver.userId, driver);
  const km = position ? roadKm(position, pickupOf(booking), ruleOf(booking).roadFactor) : OFFER_RADIUS_KM;
  return ctx.now() + drivingMinutes(km) * MINUTE;
}

/** Gives a locked booking to a locked, eligible driver, and tells everyone. */
export async function assignDriver(ctx, booking, driver, actorId) {
  const now = ctx.now();
  const car = { driverName: driver.name, regNo: driver.regNo };
  const changes = {
    ...car,
    ...jobSpan(booking, now),
    driverId: driver.userId,
    vehicleId: driver.vehicleId,
    driverPhotoUrl: driver.photoUrl,
    assignedAt: now,
    promisedAt: promisedArrival(ctx, booking, driver)
  };
  const assigned = await moveBooking(ctx, booking, "assigned", { changes, actorId });
  // Another offer may now clash; if it does not, dispatch makes it again.
  await withdrawOffer(ctx, { driverId: driver.userId });

  await tellRider(ctx, assigned, "driver_assigned", {
    ...car,
    sms: Boolean(booking.scheduledAt ?? booking.replacesId)
  });
  await textPassenger(ctx, assigned, "passenger_ride", { ...car, startCode: booking.startCode });
  if (booking.scheduledAt || actorId !== driver.userId) await tellDriver(ctx, assigned, "job_assigned", { sms: true });
  return assigned;
}

/**
 * Assigns by hand. A booking that has a driver is replaced first, and the replacement is returned. `replacesDriverId`
 * is the driver whom the operator saw on it, or null, so that one who has just accepted is not displaced unseen.
 */
export async function assignByOperator(ctx, operator, booking, { driverId, replacesDriverId, reason }) {
  if (booking.status === "assigned" && booking.driverId === driverId) return booking;
  if (replacesDriverId !== undefined && replacesDriverId !== booking.driverId) throw bookingRefusals.invalid_state();
  const isReassignable = booking.status === "assigned" || booking.status === "arrived";
  if (!isReassignable && !(needsDriver(booking) && ctx.now() < booking.searchEndsAt)) {
    throw bookingRefusals.invalid_state();
  }
  const driver = await lockDriver(ctx, driverId);
  const account = driver && (await findUser(ctx, driverId));
  if (!account?.phone) throw general.not_found({ field: "driverId" });
  if (account.deletionRequestedAt) throw refusals.driver_not_eligible({ reason: "not_approved" });

  const unassigned = isReassignable
    ? await replaceBooking(ctx, booking, { cause: "reassigned", actorId: operator.id, reason })
    : booking;
  const problem = await findProblem(ctx, unassigned, driverId);
  if (problem) throw refusals.driver_not_eligible({ reason: problem });
  return assignDriver(ctx, unassigned, driver, operator.id);
}
