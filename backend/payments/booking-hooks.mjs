import { finalFare } from "../../rules/final-fare.mjs";
import { saveBooking } from "../bookings/store.mjs";
import { lockLooseFees, sumOfFees } from "./dues.mjs";
import { openPayment, savePayment } from "./store.mjs";
import { askRiderIfNeeded, waitingChargeAt } from "./trip-fare.mjs";

export async function chargeCancelFee(ctx, booking) {
  await openPayment(ctx, booking, { kind: "fee", charge: booking.cancelFee });
}

export async function afterTripStart(ctx, booking) {
  const waitingCharge = waitingChargeAt(booking, booking.startedAt);
  if (waitingCharge) await askRiderIfNeeded(ctx, await saveBooking(ctx, booking, { waitingCharge }));
}

export async function afterTripEnd(ctx, booking) {
  const fareFinal = finalFare(booking).payable;
  await saveBooking(ctx, booking, { fareFinal });
  const fees = await lockLooseFees(ctx, booking.riderId);
  await openPayment(ctx, booking, { kind: "trip", charge: fareFinal, previousDues: sumOfFees(fees) });
  for (const fee of fees) await savePayment(ctx, fee, { carriedById: booking.id });
}
