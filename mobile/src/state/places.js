import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { straightKm } from "@rules/distance.mjs";
import { HOUR } from "@rules/india-time.mjs";
import { matchPlaces } from "@rules/place-names.mjs";
import { api } from "@/services/api";
import { serverNow } from "@/services/clock";
import { useKnownBookings } from "./bookings";
import { useConnection } from "./connection";
import { keepCopy, useKept } from "./kept";
import { useAfterPause } from "./use-after-pause";

const NEARBY_PLACES = 200;
const MOVED_KM = 5;
const NEARBY_FRESH_MS = 72 * HOUR;
const RECENT_PLACES = 5;
const NONE = [];

// About a kilometre: enough to rank places by, and it keeps a drifting GPS from asking again.
const roughly = (point) => point && { lat: +point.lat.toFixed(2), lng: +point.lng.toFixed(2) };

/** The places around `position`, kept on the phone for searching, naming a pin and drawing the map offline. */
export function useNearbyPlaces(position) {
  const [kept] = useKept("nearby", null);
  const centre = roughly(position);
  useQuery({
    queryKey: ["/places", "nearby", centre],
    async queryFn() {
      const { items } = await api.get("/places", { ...centre, limit: NEARBY_PLACES });
      keepCopy("nearby", { centre, at: serverNow(), items });
      return null;
    },
    enabled: () =>
      Boolean(centre) &&
      (!kept || straightKm(kept.centre, centre) > MOVED_KM || serverNow() - kept.at > NEARBY_FRESH_MS),
    // Two screens that look at different places must not take turns at replacing the list for ever.
    staleTime: Infinity
  });
  return kept?.items ?? NONE;
}

export function usePlaceSearch(text, near) {
  const typed = text.trim();
  const q = useAfterPause(typed);
  const offline = useConnection() === "offline";
  const nearby = useNearbyPlaces();
  const params = { q, ...roughly(near) };
  const { data, error, isFetching } = useQuery({
    queryKey: ["/places", params],
    queryFn: () => api.get("/places", params),
    enabled: q !== "" && !offline,
    placeholderData: keepPreviousData,
    staleTime: HOUR
  });
  const keptMatches = useMemo(() => matchPlaces(nearby, typed), [nearby, typed]);
  if (!typed) return { places: NONE, isLoading: false, error: null, offline };
  if (offline) return { places: keptMatches, isLoading: false, error: null, offline };
  return { places: (q && data?.items) || keptMatches, isLoading: isFetching || q !== typed, error, offline };
}

export function useRecentPlaces() {
  const bookings = useKnownBookings();
  return useMemo(() => {
    const drops = bookings.map((booking) => booking.drop);
    return drops.filter((drop, at) => drops.findIndex(({ text }) => text === drop.text) === at).slice(0, RECENT_PLACES);
  }, [bookings]);
}
