import { AppState } from "react-native";
import Toast from "react-native-toast-message";

import { errorText, translate } from "@/locales";
import { dayAndTime, numberPlate } from "@/locales/format";
import { showNotification } from "@/services/local-notifications";
import { refresh } from "./query-client";
import { useSession } from "./session";

const TOAST_MS = 5000;
// Where a type's text may be: here, or beside the other texts of its subject.
const TEXT_SCOPES = ["notices", "verification.notices", "payments.notices", "operator.notices"];
// A trip's own screens say these themselves, and a toast would cover the words.
const SAID_BY_TRIP_SCREENS = [
  "booking_refused",
  "trip_started",
  "no_driver",
  "driver_late",
  "only_cash_drivers",
  "fare_approval",
  "payment_failed",
  "payment_received"
];

let bookingInView;

/** For `useFocusEffect` on a screen about one booking. */
export function whileBookingInView(id) {
  bookingInView = id;
  return () => {
    if (bookingInView === id) bookingInView = undefined;
  };
}

export const showMessage = (text) => Toast.show({ type: "info", text1: text, visibilityTime: TOAST_MS });

export function showError(error) {
  if (error?.code === "session_changed") return;
  Toast.show({ type: "error", text1: errorText(error), visibilityTime: TOAST_MS });
}

/** A toast, and also a notification on the phone while the app is out of sight. */
export function announce(text) {
  if (AppState.currentState === "background") showNotification(text);
  showMessage(text);
}

function noticeText(type, payload) {
  const keys = [payload.cancelCause && `${type}_${payload.cancelCause}`, type].filter(Boolean);
  const [key, ...others] = [...keys.flatMap((name) => TEXT_SCOPES.map((scope) => `${scope}.${name}`)), "notices.other"];
  const why = payload.code && errorText(payload);
  const when = payload.pickupAt && dayAndTime(payload.pickupAt);
  const regNo = payload.regNo && numberPlate(payload.regNo);
  return translate(key, { ...payload, why, when, regNo, defaults: others.map((scope) => ({ scope })) });
}

function isOnScreen(type, { bookingId }) {
  // Pay opens by itself at the end of a trip.
  if (type === "trip_completed") return true;
  return Boolean(bookingId) && bookingId === bookingInView && SAID_BY_TRIP_SCREENS.includes(type);
}

export const refreshNoticed = () => refresh("/bookings", "/drivers/", "/operator/", "/payments/", "/earnings");

/** Tells the user of something that happened, and brings what is on screen up to date with it. */
export function notify(userId, type, payload = {}) {
  if (userId !== useSession.getState().user?.id) return;
  if (!isOnScreen(type, payload) || AppState.currentState === "background") announce(noticeText(type, payload));
  refreshNoticed();
}
