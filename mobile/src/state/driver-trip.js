import { instantOf } from "@rules/india-time.mjs";
import { useMemo } from "react";

import { useBookings } from "./bookings";
import { freshPosition } from "./driver-duty";
import { discardAction, enqueue, outcomeOf, retryAction, usePendingActions, useQueue } from "./queue";

// A step is queued once, however often it is tapped.
function takeStep(type, bookingId, payload) {
  const queued = useQueue.getState().actions.find((each) => each.type === type && each.payload.bookingId === bookingId);
  return queued?.id ?? enqueue(type, { bookingId, ...payload });
}

// The position goes with the step, as the step may reach the server from somewhere else, much later.
export const markArrived = (booking) => takeStep("arrive", booking.id, { position: freshPosition() });

export const endTrip = (booking) => takeStep("end", booking.id, { position: freshPosition() });

export const reportNoShow = (booking) => takeStep("noShow", booking.id);

/** Starts the trip, or corrects a start that was refused. Throws the refusal of a code that the server checked at once. */
export async function startTrip(booking, startCode) {
  const held = booking.held?.type === "start" && booking.held;
  if (held) await retryAction(held.id, { startCode });
  const id = held ? held.id : await takeStep("start", booking.id, { startCode });
  const { refusal } = await outcomeOf(id);
  if (!refusal) return;
  // The car has not moved, so waiting goes on until the right code, not until this tap.
  if (!held) await discardAction(id);
  throw refusal;
}

/** The steps of this trip that the server has not taken yet, oldest first. */
export function useUnsentSteps(bookingId) {
  return usePendingActions().filter((action) => action.payload.bookingId === bookingId);
}

/** The advance bookings that the driver has yet to set out on, soonest first. */
export function useScheduledJobs() {
  const { bookings } = useBookings();
  return useMemo(
    () =>
      bookings
        .filter((booking) => booking.scheduledAt && booking.status === "assigned")
        .sort((a, b) => instantOf(a.scheduledAt) - instantOf(b.scheduledAt)),
    [bookings]
  );
}
