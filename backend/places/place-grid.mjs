import { straightKm } from "../../rules/distance.mjs";

// A degree of longitude is at least this long everywhere in India, and one of latitude longer.
const LEAST_KM_PER_DEGREE = 88;

/** Finds the places nearest to a point by searching square rings of cells outward from it. */
export function createPlaceGrid(cellDegrees = 0.05) {
  const cells = new Map();
  const indexOf = (degrees) => Math.floor(degrees / cellDegrees);
  const keyOf = (row, column) => row * 10_000 + column;

  function add(place) {
    const key = keyOf(indexOf(place.lat), indexOf(place.lng));
    if (cells.has(key)) cells.get(key).push(place);
    else cells.set(key, [place]);
  }

  function nearest(point, { limit, withinKm, hidden }) {
    const [row, column] = [indexOf(point.lat), indexOf(point.lng)];
    const found = [];
    for (let ring = 0; ; ring++) {
      for (let down = -ring; down <= ring; down++) {
        const step = Math.abs(down) === ring ? 1 : 2 * ring;
        for (let across = -ring; across <= ring; across += step) {
          for (const place of cells.get(keyOf(row + down, column + across)) ?? []) {
            if (!hidden?.has(place)) found.push({ place, km: straightKm(point, place) });
          }
        }
      }
      const searchedKm = Math.min(ring * cellDegrees * LEAST_KM_PER_DEGREE, withinKm);
      const certain = found.filter(({ km }) => km <= searchedKm);
      if (certain.length >= limit || searchedKm === withinKm) {
        return certain
          .sort((a, b) => a.km - b.km)
          .slice(0, limit)
          .map(({ place }) => place);
      }
    }
  }

  return { add, nearest };
}
