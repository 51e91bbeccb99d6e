import { router } from "expo-router";
import { startDraft } from "@/state/trip-draft";

const shownTrips = new Set();

// A booking keeps its clientRequestId when the server gives it an id.
const tripKey = (booking) => booking.clientRequestId ?? booking.id;

/** Rider home opens a live trip by itself, but not one that the rider has seen and stepped out of. */
export const wasShown = (booking) => shownTrips.has(tripKey(booking));
export const markShown = (booking) => shownTrips.add(tripKey(booking));

export const openTrip = (booking) => router.navigate(`/rider/trip/${booking.id}`);

export const openPayment = (booking) => router.navigate(`/rider/pay/${booking.id}`);

export const leaveForHome = () => router.dismissTo("/rider");

/** Shows a booking that has just been made, with nothing of the booking form left behind it. */
export function showNewTrip(id) {
  markShown({ id });
  router.dismissAll();
  openTrip({ id });
}

/** Opens Trip setup with whatever is already known. */
export function planTrip(trip, { schedule } = {}) {
  startDraft(trip);
  router.navigate(schedule ? "/rider/setup?schedule=1" : "/rider/setup");
}
