import { KM_PER_DEGREE } from "@rules/distance.mjs";

// A flat map, which is true enough over a few hundred kilometres.
// A view is `{ lat, lng, kmPerPx }`, the point at the middle of the frame and the scale; a frame is `{ width, height }`.

const KM_PER_PX = { closest: 0.002, fitted: 0.01, lonePoint: 0.09, farthest: 8 };
const MARGIN = { x: 56, y: 44 };
const SCALE_BAR_PX = 72;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const kmPerLngDegree = (lat) => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function project(point, view, frame) {
  return {
    x: frame.width / 2 + ((point.lng - view.lng) * kmPerLngDegree(view.lat)) / view.kmPerPx,
    y: frame.height / 2 - ((point.lat - view.lat) * KM_PER_DEGREE) / view.kmPerPx
  };
}

/** The view after the map is dragged by `dx`, `dy` pixels. */
export function panned(view, dx, dy) {
  return {
    ...view,
    lat: clamp(view.lat + (dy * view.kmPerPx) / KM_PER_DEGREE, -80, 80),
    lng: clamp(view.lng - (dx * view.kmPerPx) / kmPerLngDegree(view.lat), -180, 180)
  };
}

export function zoomed(view, factor) {
  return { ...view, kmPerPx: clamp(view.kmPerPx / factor, KM_PER_PX.closest, KM_PER_PX.farthest) };
}

/** The closest view that shows all the points, with room for their labels. */
export function fitted(points, frame) {
  const [lat, latSpan] = middleAndSpan(points.map((point) => point.lat));
  const [lng, lngSpan] = middleAndSpan(points.map((point) => point.lng));
  if (points.length === 1) return { lat, lng, kmPerPx: KM_PER_PX.lonePoint };
  const across = (lngSpan * kmPerLngDegree(lat)) / Math.max(frame.width - 2 * MARGIN.x, MARGIN.x);
  const down = (latSpan * KM_PER_DEGREE) / Math.max(frame.height - 2 * MARGIN.y, MARGIN.y);
  return { lat, lng, kmPerPx: Math.max(across, down, KM_PER_PX.fitted) };
}

function middleAndSpan(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, high - low];
}

/** A round distance (1, 2 or 5 times a power of ten) and its length on the map. */
export function scaleBar(view) {
  const most = view.kmPerPx * SCALE_BAR_PX;
  const power = 10 ** Math.floor(Math.log10(most));
  const km = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { km, px: km / view.kmPerPx };
}

export function regionOf(view, frame) {
  return {
    latitude: view.lat,
    longitude: view.lng,
    latitudeDelta: (frame.height * view.kmPerPx) / KM_PER_DEGREE,
    longitudeDelta: (frame.width * view.kmPerPx) / kmPerLngDegree(view.lat)
  };
}

export function viewOf(region, frame) {
  return {
    lat: region.latitude,
    lng: region.longitude,
    kmPerPx: (region.latitudeDelta * KM_PER_DEGREE) / frame.height
  };
}
