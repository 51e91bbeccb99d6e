import { useMemo } from "react";

import { useBookingCache } from "./booking-cache";
import { isLive } from "./booking-phases";
import { useBookingPages, useBookingPoll } from "./booking-reads";
import { isOverdue, overlaidBookings } from "./overlays";
import { enqueue, retryAction, usePendingActions, useQueue } from "./queue";
import { useSession } from "./session";
import { useAtServerTime } from "./use-server-now";

// Long enough to outlast a double tap even when the server answers the first one at once.
const DOUBLE_TAP_MS = 2000;

const useIsRider = () => useSession((session) => session.user?.role === "rider");

/** All that the phone knows, with unsent work laid over it. It asks the server for nothing. */
export function useKnownBookings() {
  const bookings = useBookingCache((cache) => cache.bookings);
  const actions = usePendingActions();
  const overdueIds = useAtServerTime((now) =>
    String(actions.filter((each) => isOverdue(each, now)).map(({ id }) => id))
  );
  return useMemo(() => overlaidBookings(bookings, actions, overdueIds), [bookings, actions, overdueIds]);
}

export function useBookings() {
  const known = useKnownBookings();
  const isRider = useIsRider();
  const { error, isLoading, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useBookingPages();
  const bookings = useMemo(() => known.filter((booking) => !(isRider && booking.replacedById)), [known, isRider]);
  return {
    bookings,
    error,
    isLoading: isLoading && bookings.length === 0,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
    isLoadingMore: isFetchingNextPage
  };
}

export function useBooking(id) {
  const known = useKnownBookings();
  const isRider = useIsRider();
  const serverId = useQueue((queue) => queue.serverIds[id]);
  const find = (wanted) => known.find((booking) => booking.id === wanted || booking.clientRequestId === wanted);

  let booking = id ? find(serverId ?? id) : undefined;
  while (isRider && booking?.replacedById && find(booking.replacedById)) booking = find(booking.replacedById);
  const isLocal = booking?.unsent && booking.id === booking.clientRequestId;
  const pollId = (isRider && booking?.replacedById) || (booking?.id ?? serverId ?? id);
  const { error, isLoading, refetch } = useBookingPoll(isLocal ? null : pollId);
  return { booking, error, isLoading: isLoading && !booking, refetch };
}

export function useLiveBooking() {
  const known = useKnownBookings();
  const id = useAtServerTime((now) => {
    const live = known.filter((booking) => isLive(booking, now));
    // A trip that has begun comes before an advance booking that is drawing near.
    return (live.find((booking) => booking.status !== "assigned" || !booking.scheduledAt) ?? live.at(-1))?.id;
  });
  return known.find((booking) => booking.id === id);
}

let lastTap = null;

/** Resolves with the booking's id on this phone once it is stored. `shown` is only for display while it waits. */
export function bookRide(trip, shown) {
  const key = JSON.stringify([useSession.getState().user.id, trip]);
  if (lastTap?.key !== key || performance.now() - lastTap.at > DOUBLE_TAP_MS) {
    // A family may want two cars for the same hour, but nobody can have two instant rides.
    const waiting = !trip.scheduledAt && useQueue.getState().actions.find((action) => isSameTrip(action, trip));
    lastTap = {
      key,
      at: performance.now(),
      id: waiting ? Promise.resolve(waiting.id) : enqueue("book", { ...trip, shown })
    };
  }
  return lastTap.id;
}

function isSameTrip({ id, type, refusal, payload: { shown, ...queued } }, trip) {
  const isCancelled = useQueue.getState().actions.some((action) => action.payload.bookingId === id);
  return type === "book" && !refusal && !isCancelled && JSON.stringify(queued) === JSON.stringify(trip);
}

export const confirmBooking = (id, correction) => retryAction(id, correction);

export function cancelBooking(bookingId, reason) {
  lastTap = null;
  return enqueue("cancel", { bookingId, reason, by: useSession.getState().user.role });
}
