import { drivingMs } from "./distance.mjs";
import { DAY, HOUR, indiaDayStart, MINUTE } from "./india-time.mjs";

const SOONEST_SCHEDULE = 30 * MINUTE;
export const FURTHEST_SCHEDULE = 7 * DAY;
/** The server's allowance for the time that confirming takes. */
export const CONFIRM_GRACE = 2 * MINUTE;
export const MOST_UPCOMING_BOOKINGS = 10;

// The timeline of an advance booking, counted back from its pickup.
export const JOB_REMINDER_LEAD = 90 * MINUTE;
export const OFFERS_LEAD = 60 * MINUTE;
export const AT_RISK_LEAD = 30 * MINUTE;

const JOB_MARGIN = 30 * MINUTE;
const EVENING = 20 * HOUR;
const MORNING = 8 * HOUR;

/** The refusal's code, or null when the time can be booked. */
export function scheduleProblem(scheduledAt, now, grace = 0) {
  if (scheduledAt - now < SOONEST_SCHEDULE - grace) return "schedule_too_soon";
  if (scheduledAt - now > FURTHEST_SCHEDULE) return "schedule_too_far";
  return null;
}

/** The last 20:00 at or before a pickup. */
export const eveningBefore = (scheduledAt) => indiaDayStart(scheduledAt - EVENING) + EVENING;

/** Few drivers are online between 20:00 and 08:00. */
export const isOvernightPickup = (scheduledAt) => scheduledAt - eveningBefore(scheduledAt) < DAY - EVENING + MORNING;

/** The time for which a job keeps its driver. Spans that only touch do not overlap. */
export function jobSpan({ scheduledAt, distanceKm }, now) {
  return {
    busyFrom: scheduledAt ? scheduledAt - JOB_MARGIN : now,
    busyUntil: (scheduledAt ?? now) + drivingMs(distanceKm) + JOB_MARGIN
  };
}
