// The requests that feed the booking cache. Screens read the cache, so these queries hold no bookings of their own.
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { api } from "@/services/api";
import { cachedBooking, cachedBookings, forgetBooking, nextTurn, storeBookings } from "./booking-cache";
import { isChanging, isOpen } from "./booking-phases";
import { pollMs, refresh } from "./query-client";
import { useAtServerTime } from "./use-server-now";

async function readBooking(id) {
  const turn = nextTurn();
  const before = cachedBooking(id);
  try {
    // The places and the note never change, so a booking that the phone has is read without them.
    const unchanging = before && { pickup: before.pickup, drop: before.drop, note: before.note };
    const booking = await api.get(`/bookings/${encodeURIComponent(id)}`, before && { brief: true });
    storeBookings([{ ...unchanging, ...booking }], turn);
    if (before && before.status !== booking.status) refresh("/notifications");
  } catch (error) {
    if (error.status === 404) forgetBooking(id);
    throw error;
  }
  return null;
}

async function readList(params) {
  const turn = nextTurn();
  const page = await api.get("/bookings", params);
  storeBookings(page.items, turn);
  return page;
}

async function readPage({ pageParam: cursor }) {
  const { items, next } = await readList({ cursor });
  if (!cursor) {
    // A job booked a week ahead can be older than the newest page, and a list leaves out what was replaced.
    const listed = next ? [...items, ...(await readList({ view: "open" })).items] : items;
    const unheardOf = cachedBookings().filter((known) => isOpen(known) && !listed.some(({ id }) => id === known.id));
    await Promise.allSettled(unheardOf.map(({ id }) => readBooking(id)));
  }
  return next ?? null;
}

export function useBookingPages() {
  return useInfiniteQuery({
    queryKey: ["/bookings"],
    queryFn: readPage,
    initialPageParam: null,
    getNextPageParam: (next) => next,
    staleTime: 30_000
  });
}

/** Keeps one booking of the server's fresh: it is polled for as long as it can change by itself. */
export function useBookingPoll(id) {
  const changing = useAtServerTime((now) => Boolean(cachedBooking(id)) && isChanging(cachedBooking(id), now));
  return useQuery({
    queryKey: [`/bookings/${id}`, "booking"],
    queryFn: () => readBooking(id),
    enabled: Boolean(id),
    // One that is being polled, or has just been written, needs no read of its own when a screen opens.
    initialData: changing ? null : undefined,
    refetchInterval: () => changing && pollMs()
  });
}
