import { hasLiveDriver } from "../../rules/booking-states.mjs";
import { ruleOf } from "../bookings/store.mjs";
import { boolean, integer, number, string } from "../http/schemas.mjs";
import { previousDuesOf } from "./dues.mjs";
import { paymentSchema, paymentView } from "./payment-view.mjs";
import { findPayment } from "./store.mjs";
import { fareSoFar } from "./trip-fare.mjs";

export const paymentFieldSchemas = {
  waitPerMin: number,
  waitingCharge: integer,
  tollTotal: integer,
  tollChanges: integer,
  fareAwaitingApproval: integer,
  fareApproved: integer,
  fareDeclined: integer,
  fareWaived: integer,
  previousDues: integer,
  payeeUpiId: string,
  canPayOnline: boolean,
  payment: paymentSchema
};

// Tolls are summed, so that a poll is the same size however many there are. `tollChanges` says when to read the list.
const fareParts = (row) => ({
  waitingCharge: row.waitingCharge || undefined,
  tollTotal: row.tollTotal || undefined,
  tollChanges: row.tollChanges || undefined,
  fareApproved: row.fareApproved || undefined,
  fareDeclined: row.fareDeclined || undefined,
  fareWaived: row.fareWaived || undefined
});

function sumAwaitingApproval(ctx, row) {
  const { asking, full } = fareSoFar(ctx, row);
  return asking ? full : undefined;
}

async function liveFields(ctx, row, user) {
  // The driver's phone gets all that it needs to collect while it still has signal.
  const needsBill = user.id === row.driverId || row.status === "in_progress";
  return Object.assign(fareParts(row), {
    waitPerMin: row.status === "arrived" && row.waitingFrom ? ruleOf(row).waitPerMin : undefined,
    fareAwaitingApproval: sumAwaitingApproval(ctx, row),
    previousDues: (needsBill && (await previousDuesOf(ctx, row.riderId))) || undefined,
    payeeUpiId: (user.id === row.driverId && row.driverUpiId) || undefined
  });
}

async function billedFields(ctx, row) {
  const payment = await findPayment(ctx, row.id);
  const fields = { ...(payment.kind === "trip" && fareParts(row)), payment: paymentView(payment) };
  if (payment.status !== "pending") return fields;
  return {
    ...fields,
    fareAwaitingApproval: payment.kind === "trip" ? sumAwaitingApproval(ctx, row) : undefined,
    payeeUpiId: row.driverUpiId ?? undefined,
    canPayOnline: Boolean(ctx.processor) || undefined
  };
}

/** What a Booking says about money. `row` is the booking with `driverUpiId`. */
export async function paymentFieldsOf(ctx, row, user) {
  if (hasLiveDriver(row)) return liveFields(ctx, row, user);
  return row.status === "completed" || row.cancelFee > 0 ? billedFields(ctx, row) : {};
}
