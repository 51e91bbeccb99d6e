import { DAY, instantOf, MINUTE } from "./india-time.mjs";
import { OFFERS_LEAD } from "./schedule.mjs";

export const CANCEL_FEE = 50;
export const STRIKES_TO_SUSPEND = 3;
export const STRIKE_WINDOW = 7 * DAY;
/** An arrival or an end further than this from its place is not believed. */
export const NEARBY_KM = 3;

const FREE_CANCEL_WINDOW = 5 * MINUTE;
const RIDER_NO_SHOW_WAIT = 15 * MINUTE;
const DRIVER_NO_SHOW_WAIT = 20 * MINUTE;

/**
 * The moments that decide what leaving a booking costs; null where one does not apply.
 * `waitingFrom` is the later of the pickup time and a believed arrival.
 */
export function cancellationTimes({ status, scheduledAt, assignedAt, promisedAt, waitingFrom }) {
  const beforeStart = status === "assigned" || status === "arrived";
  const countedFrom = scheduledAt ? Math.max(assignedAt, scheduledAt - OFFERS_LEAD) : assignedAt;
  return {
    freeCancelUntil: beforeStart ? countedFrom + FREE_CANCEL_WINDOW : null,
    driverLateAt: beforeStart && !waitingFrom ? promisedAt + DRIVER_NO_SHOW_WAIT : null,
    riderNoShowAt: beforeStart && waitingFrom ? waitingFrom + RIDER_NO_SHOW_WAIT : null
  };
}

export const hasPassed = (time, now) => Boolean(time) && now >= instantOf(time);

/** What the rider pays for cancelling now. Takes a Booking as the API sends it, or `cancellationTimes`. */
export function cancelFeeAt({ freeCancelUntil, driverLateAt }, now) {
  const free = !freeCancelUntil || now <= instantOf(freeCancelUntil) || hasPassed(driverLateAt, now);
  return free ? 0 : CANCEL_FEE;
}
