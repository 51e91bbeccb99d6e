import { create } from "zustand";

/** The payment that the sheet is showing: `{ bookingId, amount, finish(result) }`, or null. */
export const usePaymentRequest = create(() => null);

/**
 * Opens the payment sheet, and resolves with "paid", "failed" or "cancelled". "paid" only ever repeats the server's
 * word: no UPI app or checkout page tells this app anything that it could trust.
 */
export function startPayment(bookingId, amount) {
  usePaymentRequest.getState()?.finish("cancelled");
  return new Promise((resolve) => {
    const finish = (result) => {
      if (usePaymentRequest.getState() === request) usePaymentRequest.setState(null, true);
      resolve(result);
    };
    const request = { bookingId, amount, finish };
    usePaymentRequest.setState(request, true);
  });
}
