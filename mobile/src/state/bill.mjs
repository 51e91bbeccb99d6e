import { fareLines, finalFare, waitingAt } from "../../../rules/final-fare.mjs";

/**
 * What a booking costs, as `{ lines, due, full, isCapped }`. Until the server has opened the payment, this is worked
 * out from what the phone holds, with the server's own rules, so a driver with no signal asks for the same sum.
 */
export function billOf(booking, now) {
  const { payment } = booking;
  if (booking.status === "cancelled") {
    const [fee, due] = [booking.cancelFee, payment?.amount ?? booking.cancelFee];
    const lines = [
      { kind: "cancelFee", amount: fee },
      { kind: "waived", amount: due - fee }
    ];
    return { lines: lines.filter(({ amount }) => amount), due, full: fee, isCapped: false };
  }

  // The rate comes only with an arrival that the server acknowledged, and goes once it has fixed the charge.
  const waitingCharge = booking.waitPerMin
    ? waitingAt(booking, booking.startedAt ?? now).charge
    : booking.waitingCharge;
  const trip = { ...booking, waitingCharge };
  const { payable, full, approvable } = finalFare(trip);
  const dues = (payment ?? booking).previousDues ?? 0;
  const lines = [...fareLines(trip), ...(dues ? [{ kind: "previousDues", amount: dues }] : [])];
  return { lines, due: payable + dues, full, isCapped: approvable };
}

export const isUnpaidTrip = ({ status, payment, collected }) =>
  status === "completed" && !collected && (payment?.status ?? "pending") === "pending";

/** "returned" is money that came for a sum that was no longer the one due, and is on its way back. */
export const hasAttemptFailed = ({ attempt }) => attempt === "failed" || attempt === "returned";
