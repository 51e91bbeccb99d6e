import { hasLiveDriver, isActive } from "../../rules/booking-states.mjs";
import { cancellationTimes, hasPassed } from "../../rules/cancellation.mjs";
import { drivingMs } from "../../rules/distance.mjs";
import { MINUTE } from "../../rules/india-time.mjs";
import { AT_RISK_LEAD } from "../../rules/schedule.mjs";

const SILENT_AFTER = 5 * MINUTE;

// Twice the expected time, and half an hour more.
const overdueAt = (booking) => booking.startedAt + 2 * drivingMs(booking.distanceKm) + 30 * MINUTE;

/** What an operator should look at in a booking. */
export function flagsOf(booking, position, now) {
  const flags = {
    sos: booking.sosAt,
    at_risk: booking.status === "requested" && now >= booking.scheduledAt - AT_RISK_LEAD,
    driver_late: hasPassed(cancellationTimes(booking).driverLateAt, now),
    driver_silent: hasLiveDriver(booking) && isActive(booking, now) && now - (position?.seenAt ?? 0) >= SILENT_AFTER,
    overdue: booking.status === "in_progress" && now >= overdueAt(booking),
    ended_far: booking.endedFar,
    reported: booking.reportedAt
  };
  return Object.keys(flags).filter((flag) => flags[flag]);
}
