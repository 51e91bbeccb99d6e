import { MINUTE } from "./india-time.mjs";

const EARTH_RADIUS_KM = 6371;
const AVERAGE_SPEED_KMH = 40;

export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
export const SHORTEST_ROUTE_KM = 2;
export const LONGEST_ROUTE_KM = 300;

const radians = (degrees) => (degrees * Math.PI) / 180;

export function straightKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Distances are shown and priced to 0.1 km. */
export const roundKm = (km) => Math.round(km * 10) / 10;

export const roadKm = (from, to, roadFactor) => roundKm(straightKm(from, to) * roadFactor);

export const isRouteServed = (distanceKm) => distanceKm >= SHORTEST_ROUTE_KM && distanceKm <= LONGEST_ROUTE_KM;

export const drivingMs = (distanceKm) => Math.round((distanceKm / AVERAGE_SPEED_KMH) * 60 * MINUTE);

export const drivingMinutes = (distanceKm) => Math.max(1, Math.ceil(drivingMs(distanceKm) / MINUTE));
