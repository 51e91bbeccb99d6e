import { toLatinDigits } from "./digits.mjs";
import { instantOf, MINUTE } from "./india-time.mjs";

export const FREE_WAITING = 10 * MINUTE;
export const TOLL_LIMITS = { amount: 5000, count: 20 };

/** The waiting clock at `until`. Without `waitingFrom` (no arrival that the server believed) nothing is charged. */
export function waitingAt({ waitingFrom, waitPerMin }, until) {
  if (!waitingFrom) return { freeLeft: FREE_WAITING, minutes: 0, charge: 0 };
  const pastFree = instantOf(until) - instantOf(waitingFrom) - FREE_WAITING;
  const minutes = Math.max(0, Math.floor(pastFree / MINUTE));
  const paise = minutes * Math.round(waitPerMin * 100);
  return { freeLeft: Math.max(0, -pastFree), minutes, charge: Math.floor((paise + 50) / 100) };
}

/** The most that may be charged without the rider's approval: 120% of the estimate, rounded down. */
const unapprovedLimit = (fareEstimate) => Math.floor((fareEstimate * 6) / 5);

/** When waiting alone takes the fare past that limit; null if it never will. */
export function waitingPassesLimitAt({ waitingFrom, waitPerMin, fareEstimate }) {
  if (!waitingFrom || !waitPerMin) return null;
  // The charge is rounded half up, so 50 paise over the limit is a rupee over.
  const paise = (unapprovedLimit(fareEstimate) - fareEstimate) * 100 + 50;
  return instantOf(waitingFrom) + FREE_WAITING + Math.ceil(paise / Math.round(waitPerMin * 100)) * MINUTE;
}

/**
 * What a trip costs. `full` is the sum of its parts and `payable` is what may be collected. `approvable` says that
 * an approval would raise it, and `asking` that the rider has not yet answered about this sum.
 */
export function finalFare({ fareEstimate, waitingCharge, tollTotal, fareApproved, fareDeclined, fareWaived }) {
  const full = fareEstimate + (waitingCharge ?? 0) + (tollTotal ?? 0);
  const allowed = Math.min(full, Math.max(unapprovedLimit(fareEstimate), fareApproved ?? 0));
  // Once the operator has lowered a fare, nothing raises it again.
  const approvable = allowed < full && !fareWaived;
  return { full, payable: allowed - (fareWaived ?? 0), approvable, asking: approvable && full > (fareDeclined ?? 0) };
}

/** Lines `{ kind, amount }` that add up to the fare that may be collected. */
export function fareLines(trip) {
  const { full, payable } = finalFare(trip);
  const waived = trip.fareWaived ?? 0;
  const amounts = {
    estimate: trip.fareEstimate,
    waiting: trip.waitingCharge,
    tolls: trip.tollTotal,
    unapproved: payable + waived - full,
    waived: -waived
  };
  return Object.entries(amounts)
    .filter(([, amount]) => amount)
    .map(([kind, amount]) => ({ kind, amount }));
}

/** Whole rupees as people type them ("₹1,250", "Rs. 85/-", "८५", "85.00"), or null. */
export function parseRupees(text) {
  const bare = toLatinDigits(text.trim()).replace(/^(₹|rs\.?|inr|रु\.?)\s*|\s?(\/-|₹|rs\.?|रुपये|रु\.?)$/gi, "");
  const match = /^(\d{1,7}|\d{1,2}(?:,\d\d)?,\d{3})(?:\.00?)?$/.exec(bare);
  return match && Number(match[1].replaceAll(",", ""));
}
