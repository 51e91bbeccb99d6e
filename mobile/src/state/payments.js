import { useEffect } from "react";

import { api } from "@/services/api";
import { askDemo } from "@/services/demo-server";
import { newId } from "@/services/ids";
import { tollsPath } from "./actions/payment-actions.mjs";
import { billOf, isUnpaidTrip } from "./bill.mjs";
import { useBookings } from "./bookings";
import { useUnsentSteps } from "./driver-trip";
import { storePayment, withTollChange } from "./payment-cache";
import { enqueue } from "./queue";
import { useRead } from "./reads";

/** A trip's tolls, unsent ones included. The polled booking carries only their sum and a count of changes. */
export function useTolls({ id, tollChanges }) {
  const { data, refetch } = useRead(tollsPath(id), { keep: true, enabled: tollChanges > 0 });
  useEffect(() => {
    if (tollChanges > 0) refetch({ cancelRefetch: false });
  }, [tollChanges, refetch]);
  const unsent = useUnsentSteps(id);
  return unsent.reduce(withTollChange, data?.items ?? []);
}

const tollChange = (booking, tollId, amount) => ({
  bookingId: booking.id,
  tollId,
  amount,
  change: (booking.tollChanges ?? 0) + 1
});

export const addToll = (booking, amount, proof) =>
  enqueue("toll", { ...tollChange(booking, newId(), amount), photos: { proof } });

export const removeToll = (booking, toll) => enqueue("removeToll", tollChange(booking, toll.id, toll.amount));

export const answerFare = (booking, approved, amount) =>
  enqueue("fareAnswer", { bookingId: booking.id, approved, amount });

export const confirmCollected = (booking, method, amount) =>
  enqueue("collect", { bookingId: booking.id, method, amount });

export const reportNotPaid = (booking) => enqueue("notPaid", { bookingId: booking.id });

export const switchToCash = (booking) => enqueue("payCash", { bookingId: booking.id });

/** Starts a digital payment now, or fails in view. Gives its checkout, unless it turns out to be paid already. */
export async function openCheckout(request) {
  const payment = await api.post("/payments", request);
  storePayment(payment);
  return payment.checkout;
}

export async function chooseTestResult(bookingId, result) {
  storePayment(await askDemo("post", `payments/${bookingId}`, { result }));
}

/** `{ id, amount, reported }` for each unpaid trip, newest first. The server's list covers those that are not cached. */
export function useUnpaidTrips() {
  const { bookings } = useBookings();
  const { data } = useRead("/payments/unpaid", { keep: true });
  const known = bookings.filter(isUnpaidTrip).map((booking) => ({
    id: booking.id,
    amount: billOf(booking).due,
    reported: booking.reportedUnpaid ?? booking.payment?.reported
  }));
  const older = (data?.items ?? []).filter(({ id }) => !bookings.some((booking) => booking.id === id));
  return [...known, ...older];
}
