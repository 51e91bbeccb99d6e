import { isActive, isFinished } from "@rules/booking-states.mjs";
import { instantOf } from "@rules/india-time.mjs";
import { OFFERS_LEAD } from "@rules/schedule.mjs";

export const isOpen = (booking) => !isFinished(booking);

/** Happening now, or on its way to the server in order to: it belongs on the trip screen. */
export function isLive(booking, now) {
  const isBeingSent = booking.status === "waiting" || booking.status === "unconfirmed";
  return isBeingSent ? !booking.scheduledAt : isActive(booking, now);
}

/** Liable to change from one moment to the next, and so worth polling. */
export function isChanging(booking, now) {
  if (booking.status === "completed") return booking.payment?.status === "pending";
  if (booking.status === "cancelled") return booking.payment?.attempt === "checking";
  if (booking.status === "requested") return instantOf(booking.scheduledAt) - now <= OFFERS_LEAD;
  return isActive(booking, now);
}
