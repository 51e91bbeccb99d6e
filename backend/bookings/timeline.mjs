import { isFinished, isUnderWay, needsDriver } from "../../rules/booking-states.mjs";
import { cancellationTimes } from "../../rules/cancellation.mjs";
import { waitingPassesLimitAt } from "../../rules/final-fare.mjs";
import {
  AT_RISK_LEAD,
  eveningBefore,
  isOvernightPickup,
  JOB_REMINDER_LEAD,
  OFFERS_LEAD
} from "../../rules/schedule.mjs";

export const pickupTimeOf = (booking) => booking.scheduledAt ?? booking.createdAt;

const hasMet = (booking, kind) => booking.deadlinesMet.split(" ").includes(kind);

export const markMet = (booking, kind) => ({ deadlinesMet: `${booking.deadlinesMet} ${kind}`.trim() });

/** `[kind, at]` for each deadline ahead of a booking. The gravest is first, so that after an outage it acts alone. */
export function deadlinesOf(booking) {
  const { status, scheduledAt, assignedAt } = booking;
  const isJobSince = (lead) => status === "assigned" && scheduledAt && assignedAt < scheduledAt - lead;
  return Object.entries({
    search_over: needsDriver(booking) && booking.searchEndsAt,
    at_risk: status === "requested" && scheduledAt && scheduledAt - AT_RISK_LEAD,
    silent_driver: isJobSince(OFFERS_LEAD) && scheduledAt - AT_RISK_LEAD,
    driver_late: cancellationTimes(booking).driverLateAt,
    long_wait: status === "arrived" && waitingPassesLimitAt({ ...booking, ...JSON.parse(booking.fareRule) }),
    job_reminder: isJobSince(JOB_REMINDER_LEAD) && scheduledAt - JOB_REMINDER_LEAD
  }).filter(([kind, at]) => at && !hasMet(booking, kind));
}

/** The indexed columns by which the sweep, dispatch and the lists find a booking. */
export function derivedColumns(booking) {
  const { status, scheduledAt } = booking;
  const deadlines = deadlinesOf(booking);
  const awaitsAlert =
    status === "requested" && scheduledAt && isOvernightPickup(scheduledAt) && !hasMet(booking, "evening_alert");
  const offersFrom = scheduledAt ? scheduledAt - OFFERS_LEAD : booking.createdAt;
  return {
    dueAt: deadlines.length > 0 ? Math.min(...deadlines.map(([, at]) => at)) : null,
    eveningAlertAt: awaitsAlert ? eveningBefore(scheduledAt) : null,
    offersFrom: needsDriver(booking) ? offersFrom : null,
    openPickupAt: isFinished(booking) ? null : pickupTimeOf(booking),
    underWayDriverId: isUnderWay(booking) ? booking.driverId : null,
    strikeAt: booking.cancelledBy === "driver" ? booking.endedAt : null
  };
}
