import { keepTollChange, storePayment } from "../payment-cache";
import { documentActions } from "./document-actions";
import { paymentActionsWith } from "./payment-actions.mjs";
import { profileActions } from "./profile-actions";
import { rideActions } from "./ride-actions.mjs";

/** Every kind of write that goes through the queue. docs/weak-networks.md describes the fields of a type. */
export const actionTypes = {
  ...rideActions,
  ...paymentActionsWith({ keepTollChange, storePayment }),
  ...documentActions,
  ...profileActions
};
