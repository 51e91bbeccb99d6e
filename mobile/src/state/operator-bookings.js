import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { isFinished } from "@rules/booking-states.mjs";
import { api } from "@/services/api";
import { usePagedList, useRead, useWrite } from "./reads";

const SLOW_POLL_MS = 15_000;

/** The three lists by name. Those that are not `shown` are read less often, for their counts and for an SOS. */
export function useBookingLists(shown) {
  const optionsOf = (view) => ({ params: { view }, poll: view === shown || SLOW_POLL_MS });
  return {
    unassigned: usePagedList("/operator/bookings", optionsOf("unassigned")),
    live: usePagedList("/operator/bookings", optionsOf("live")),
    flagged: usePagedList("/operator/bookings", optionsOf("flagged"))
  };
}

export const useOperatorBooking = (id) =>
  useRead(`/bookings/${encodeURIComponent(id)}`, { poll: (booking) => Boolean(booking) && !isFinished(booking) });

// Whatever adds to the history also changes the booking, so its poll says when to read again.
export const useBookingHistory = ({ id, updatedAt }) =>
  useQuery({
    queryKey: [`/operator/bookings/${id}/events`, updatedAt],
    queryFn: () => api.get(`/operator/bookings/${id}/events`),
    placeholderData: keepPreviousData
  });

export const useCandidates = (id, q) =>
  useQuery({
    queryKey: [`/operator/bookings/${id}/drivers`, q],
    queryFn: () => api.get(`/operator/bookings/${id}/drivers`, { q: q || undefined }),
    placeholderData: keepPreviousData,
    refetchInterval: SLOW_POLL_MS
  });

/** `run(action, body)`, where the action is assign, close or review. Gives the booking, or its replacement. */
export const useBookingAction = (id) =>
  useWrite((action, body) => api.post(`/operator/bookings/${id}/${action}`, body), {
    refreshes: ["/operator/", "/bookings/"]
  });
