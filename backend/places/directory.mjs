import { setImmediate as breathe } from "node:timers/promises";
import { straightKm } from "../../rules/distance.mjs";
import { createAreaLookup } from "./areas.mjs";
import { findBundledPlace, loadBundledList } from "./bundled-list.mjs";
import { createPlaceIndex } from "./place-index.mjs";
import { searchPlaces } from "./search.mjs";
import { rowsAfter } from "./store.mjs";

export const DEFAULT_LIMIT = 8;
const NEARBY_KM = 100;
const TRIP_KM = 300;
// A list this long is for a phone to keep, so it also needs the towns that a trip may go to.
const LIMIT_WITH_TOWNS = 20;

/** A place as the API shows it. */
export function showPlace({ name, nameHi, block, district, kind, lat, lng }) {
  const { state } = district;
  return {
    name,
    nameHi,
    block: block?.name,
    district: district.name,
    districtHi: district.nameHi,
    state: state.name,
    stateHi: state.nameHi,
    kind,
    lat,
    lng
  };
}

function byDistanceFrom(point, places) {
  return [...new Set(places)]
    .map((place) => ({ place, km: straightKm(point, place) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);
}

/**
 * The bundled list with the operator's places laid over it, in memory. Only `refresh` and `ready` read the database,
 * so the rest may be called inside a transaction.
 */
export function createPlaceDirectory(db) {
  const ownIndex = createPlaceIndex();
  const ownById = new Map();
  // Both indexes only grow, so a corrected place is hidden and added anew.
  const hidden = new Set();
  let version = 0;
  let caughtUp = false;
  let refreshing = Promise.resolve();
  let areaOf;

  function take(row, bundled) {
    const earlier = ownById.get(row.id) ?? findBundledPlace(bundled, row.id);
    if (earlier) hidden.add(earlier);
    const { district, block } = areaOf(row);
    const place = {
      id: row.id,
      name: row.name,
      nameHi: row.nameHi ?? undefined,
      aliases: earlier?.aliases,
      block,
      district,
      kind: row.kind,
      lat: row.lat,
      lng: row.lng,
      pins: row.pin ? [row.pin] : earlier?.pins,
      population: row.population ?? earlier?.population ?? 0
    };
    ownById.set(row.id, place);
    ownIndex.add(place);
    version = row.version;
  }

  async function catchUp() {
    for await (const rows of rowsAfter(db, version)) {
      const bundled = await loadBundledList();
      areaOf ??= createAreaLookup(bundled.states);
      for (const row of rows) take(row, bundled);
      await breathe();
    }
    caughtUp = true;
  }

  const indexes = async () => [(await loadBundledList()).index, ownIndex];
  const refresh = () => (refreshing = refreshing.then(catchUp, catchUp));

  async function around(point, { limit, withinKm, towns = false }) {
    const found = (await indexes()).flatMap((index) =>
      (towns ? index.nearestTowns : index.nearest)(point, { limit, withinKm, hidden })
    );
    return byDistanceFrom(point, found).slice(0, limit);
  }

  async function match({ q, lat, lng, limit = DEFAULT_LIMIT }) {
    const rider = lat === undefined ? undefined : { lat, lng };
    return searchPlaces(await indexes(), { text: q, rider, limit, hidden });
  }

  async function nearest(point, limit = DEFAULT_LIMIT) {
    const close = await around(point, { limit, withinKm: NEARBY_KM });
    if (limit < LIMIT_WITH_TOWNS) return close.map(showPlace);
    // Of the towns in reach, the biggest and the nearest.
    const towns = await around(point, { limit, withinKm: TRIP_KM, towns: true });
    const each = Math.floor(limit / 6);
    const biggest = towns.toSorted((a, b) => b.population - a.population).slice(0, each);
    const chosen = [...new Set([...towns.slice(0, each), ...biggest, ...close])].slice(0, limit);
    return byDistanceFrom(point, chosen).map(showPlace);
  }

  return {
    refresh,
    async ready() {
      if (!caughtUp) await Promise.all([refresh(), loadBundledList()]);
    },
    search: async (query) => (await match(query)).map(showPlace),
    nearest,

    // These give the directory's own records, for the operator's work.
    match,
    around,
    find: async (id) => ownById.get(id) ?? findBundledPlace(await loadBundledList(), id)
  };
}
