import { discardPhoto } from "@/services/photos";
import { tollsPath } from "./actions/payment-actions.mjs";
import { cachedBooking, storeBooking } from "./booking-cache";
import { refresh, setRead } from "./query-client";

/** A trip's tolls after a queued change. It may be applied twice. */
export function withTollChange(tolls, { type, payload: { tollId, amount, photos } }) {
  if (type === "removeToll") return tolls.filter(({ id }) => id !== tollId);
  const isNew = type === "toll" && !tolls.some(({ id }) => id === tollId);
  return isNew ? [...tolls, { id: tollId, amount, proofUrl: photos?.proof.uri }] : tolls;
}

export function keepTollChange(type, { photos, ...payload }) {
  const path = tollsPath(payload.bookingId);
  setRead(path, (read) => ({ items: withTollChange(read?.items ?? [], { type, payload }) }));
  refresh(path);
  if (photos) discardPhoto(photos.proof);
}

export function storePayment({ checkout, ...payment }) {
  const booking = cachedBooking(payment.bookingId);
  if (booking) storeBooking({ ...booking, payment });
  refresh("/payments/unpaid", "/earnings");
}
