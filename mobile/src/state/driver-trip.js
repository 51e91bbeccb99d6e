import { instantOf } from "@rules/india-time.mjs";
import { useMemo } from "react";

import { useBookings } from "./bookings";
import { freshPosition } from "./driver-duty";
import { setKept, useKept } from "./kept";
import { discardAction, enqueue, outcomeOf, reportAction, retryAction, usePendingActions, useQueue } from "./queue";

const HANDED_OVER = "tripHandedOver";

// A step is queued once, however often it is tapped.
function takeStep(type, bookingId, payload) {
  const queued = useQueue.getState().actions.find((each) => each.type === type && each.payload.bookingId === bookingId);
  return queued?.id ?? enqueue(type, { bookingId, ...payload });
}

// The position goes with the step, as the step may reach the server from somewhere else, much later.
export const markArrived = (booking) => takeStep("arrive", booking.id, { position: freshPosition() });

export const endTrip = (booking) => takeStep("end", booking.id, { position: freshPosition() });

export const reportNoShow = (booking) => takeStep("noShow", booking.id);

/** The start that was tapped with no signal, if its code has since been refused. */
export const refusedStartOf = ({ held }) => (held?.type === "start" ? held : undefined);

/** Starts the trip, or corrects a start that was refused. Throws the refusal of a code that the server checked at once. */
export async function startTrip(booking, startCode) {
  const held = refusedStartOf(booking);
  if (held) await retryAction(held.id, { startCode });
  const id = held ? held.id : await takeStep("start", booking.id, { startCode });
  const { refusal } = await outcomeOf(id);
  if (!refusal) return;
  // The car has not moved, so waiting goes on until the right code, not until this tap.
  if (!held) await discardAction(id);
  throw refusal;
}

/** Gives a trip whose start code cannot be had to the operator. The server calls it "arrived" until they close it. */
export async function handOver(booking) {
  await Promise.all([setKept(HANDED_OVER, booking.id), reportAction(booking.held.id)]);
}

export const useIsHandedOver = (booking) =>
  useKept(HANDED_OVER)[0] === booking?.id && booking?.status === "arrived" && !refusedStartOf(booking);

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
