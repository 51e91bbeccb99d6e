import { instantOf, MINUTE, SECOND } from "./india-time.mjs";
import { OFFERS_LEAD } from "./schedule.mjs";

const NEXT_STATUSES = {
  requested: ["searching", "assigned", "no_driver", "cancelled"],
  searching: ["assigned", "no_driver", "cancelled"],
  assigned: ["arrived", "cancelled"],
  arrived: ["in_progress", "cancelled"],
  in_progress: ["completed"],
  completed: [],
  cancelled: [],
  no_driver: []
};

// Only an operator closing a stuck trip may skip steps.
const STUCK_EXITS = { assigned: ["completed"], arrived: ["completed"], in_progress: ["cancelled"] };

export const BOOKING_STATUSES = Object.keys(NEXT_STATUSES);

export const SEARCH_DURATION = 3 * MINUTE;
export const OFFER_DURATION = 30 * SECOND;

export const canBecome = (from, to, { stuck = false } = {}) =>
  NEXT_STATUSES[from].includes(to) || (stuck && Boolean(STUCK_EXITS[from]?.includes(to)));

export const isFinished = ({ status }) => NEXT_STATUSES[status]?.length === 0;

export const needsDriver = ({ status }) => status === "requested" || status === "searching";

/** From assignment until the trip ends or is cancelled. */
export const hasLiveDriver = ({ status }) => status === "assigned" || status === "arrived" || status === "in_progress";

/** A driver has one such trip at most: an instant ride from assignment, an advance one from arrival. */
export const isUnderWay = (booking) =>
  hasLiveDriver(booking) && !(booking.status === "assigned" && booking.scheduledAt);

/** Searching or with a driver, other than an advance booking that is still over an hour away. */
export function isActive(booking, now) {
  if (booking.status === "searching" || isUnderWay(booking)) return true;
  return booking.status === "assigned" && instantOf(booking.scheduledAt) - now <= OFFERS_LEAD;
}
