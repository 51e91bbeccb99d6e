import {
  CANCEL_FEE,
  cancelFeeAt,
  cancellationTimes,
  hasPassed,
  STRIKES_TO_SUSPEND
} from "../../rules/cancellation.mjs";
import { strikeCount } from "../dispatch/strikes.mjs";
import { suspendDriver } from "../drivers/decisions.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { requireReason } from "../http/refusals.mjs";
import { cancelBooking, dropDriver, replaceAndSearch } from "./cancelling.mjs";
import { refusals } from "./refusals.mjs";
import { lockReplacement } from "./store.mjs";
import { tellDriver } from "./telling.mjs";

async function giveUpJob(ctx, booking, audit) {
  await dropDriver(ctx, booking, { cause: "driver", ...audit });
  const strikes = await strikeCount(ctx, booking.driverId);
  await tellDriver(ctx, booking, "strike", { strikes });
  if (strikes >= STRIKES_TO_SUSPEND && (await lockDriver(ctx, booking.driverId)).status === "approved") {
    await suspendDriver(ctx, booking.driverId, { reason: "strikes", operatorId: null });
  }
}

/** A cancellation that a user asks for: it may cost a rider the fee, and costs a driver a strike. */
export async function cancelAs(ctx, user, booking, reason) {
  const audit = { actorId: user.id, reason: reason?.trim() || null };
  if (user.role === "driver") return giveUpJob(ctx, booking, audit);
  if (user.role === "operator") {
    return cancelBooking(ctx, booking, { cause: "operator", ...audit, reason: requireReason(reason), stuck: true });
  }
  // A cancellation that waited for signal may name a booking whose driver has since been replaced.
  const trip = await lockReplacement(ctx, booking);
  const fee = cancelFeeAt(cancellationTimes(trip), ctx.now());
  return cancelBooking(ctx, trip, { cause: "rider", fee, ...audit });
}

function requirePassed(ctx, time) {
  if (!time) throw refusals.invalid_state();
  if (!hasPassed(time, ctx.now())) throw refusals.too_early();
}

export function reportRiderNoShow(ctx, booking) {
  requirePassed(ctx, cancellationTimes(booking).riderNoShowAt);
  return cancelBooking(ctx, booking, { cause: "rider_no_show", fee: CANCEL_FEE, actorId: booking.driverId });
}

/** Gives the replacement. */
export function reportDriverNoShow(ctx, booking) {
  requirePassed(ctx, cancellationTimes(booking).driverLateAt);
  return replaceAndSearch(ctx, booking, { cause: "driver_no_show", actorId: booking.riderId });
}
