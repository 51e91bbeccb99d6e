import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { straightKm } from "@rules/distance.mjs";
import { api } from "@/services/api";
import { useNearbyPlaces } from "./places";

const PLACES_AROUND = 60;
const CELLS_PER_DEGREE = 20;
const NEAR_KM = 20;

// About 5 km, so that a dragged map or a moving car seldom asks again.
const cell = (degrees) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

/** The places around any point, with those kept on the phone. It leaves the kept ones as they are. */
export function usePlacesAround(point) {
  const kept = useNearbyPlaces();
  const params = point && { lat: cell(point.lat), lng: cell(point.lng), limit: PLACES_AROUND };
  const { data } = useQuery({
    queryKey: ["/places", params],
    queryFn: () => api.get("/places", params),
    enabled: Boolean(point),
    placeholderData: keepPreviousData,
    staleTime: Infinity
  });
  return useMemo(() => [...(data?.items ?? []), ...kept], [data, kept]);
}

/** The place that a point can fairly be called near, if there is one. */
export function nearestPlace(point, places) {
  return places
    .map((place) => ({ place, km: straightKm(point, place) }))
    .filter(({ km }) => km <= NEAR_KM)
    .sort((a, b) => a.km - b.km)[0]?.place;
}
