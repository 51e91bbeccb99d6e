import { setTimeout as pause } from "node:timers/promises";
import { straightKm } from "../../rules/distance.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { newId } from "../db/ids.mjs";
import { loadBundledList } from "./bundled-list.mjs";
import { isCalled, SAME_PLACE_KM } from "./names.mjs";
import { readPlaceFile } from "./place-file.mjs";
import { placeOfRow } from "./place-row.mjs";
import { appendPlaces, lockPlaces, rowsAfter } from "./store.mjs";

const ROWS_IN_BATCH = 200;
const BANDS_PER_DEGREE = 100;
const SAME_DISTRICT_KM = 30;

/** Knows every name and position that a place has had, so that an import does not undo a correction. */
function createRegister() {
  const bands = new Map();
  const bandOf = ({ lat }) => Math.floor(lat * BANDS_PER_DEGREE);
  let version = 0;

  function add(key, { lat, lng }) {
    const band = `${key} ${bandOf({ lat })}`;
    if (!bands.has(band)) bands.set(band, []);
    bands.get(band).push({ lat, lng });
  }

  function has(key, place) {
    const isHere = (other) => straightKm(place, other) <= SAME_PLACE_KM;
    return [-1, 0, 1].some((step) => bands.get(`${key} ${bandOf(place) + step}`)?.some(isHere));
  }

  return {
    async catchUp(db) {
      for await (const rows of rowsAfter(db, version)) {
        for (const row of rows) add(phoneticKey(row.name), row);
        version = rows.at(-1).version;
      }
    },

    /** Registers a place that is about to be stored as the next version; false if it is known. */
    claim(key, place) {
      if (has(key, place)) return false;
      add(key, place);
      version++;
      return true;
    }
  };
}

function withDistrict({ place, problem }, bundledIndex) {
  if (problem || (place.district && place.state)) return { place, problem };
  const [neighbour] = bundledIndex.nearest(place, { limit: 1, withinKm: SAME_DISTRICT_KM });
  if (!neighbour) return { problem: "it needs a district and a state: no listed place is near enough to tell" };
  const { name, state } = neighbour.district;
  return { place: { ...place, district: place.district ?? name, state: place.state ?? state.name } };
}

/** Does all that needs no database, so that the lock on it is held briefly. */
function prepare(row, kind, bundledIndex) {
  const { place, problem } = withDistrict(placeOfRow(row, kind), bundledIndex);
  if (problem) return { line: row.line, problem };
  const key = phoneticKey(place.name);
  const neighbours = bundledIndex.nearest(place, { limit: Infinity, withinKm: SAME_PLACE_KM });
  const isBundled = neighbours.some((other) => isCalled(other, key));
  return { line: row.line, place: { id: newId(), ...place }, key, isBundled };
}

/**
 * Adds the places of a CSV file, a batch to a transaction, so that a running server's writes never wait long.
 * Answers `{ added, known, unusable }`, which `onProgress` also gets after each batch.
 */
export async function importPlaces(db, file, { kind, onSkip, onProgress } = {}) {
  const { index } = await loadBundledList();
  const register = createRegister();
  const counts = { added: 0, known: 0, unusable: 0 };
  let batch = [];

  async function store() {
    const skipped = [];
    const started = performance.now();
    await db.transaction().execute(async (db) => {
      const lastVersion = await lockPlaces(db);
      await register.catchUp(db);
      const fresh = [];
      for (const { line, place, key, isBundled, problem } of batch) {
        if (place && !isBundled && register.claim(key, place)) fresh.push(place);
        else skipped.push({ line, known: !problem, problem: problem ?? `${place.name} is already listed there` });
      }
      await appendPlaces(db, lastVersion, fresh);
      counts.added += fresh.length;
    });
    for (const skip of skipped) {
      counts[skip.known ? "known" : "unusable"]++;
      onSkip?.(skip);
    }
    onProgress?.(counts);
    batch = [];
    // A server that waits for SQLite's lock is stalled and only polls for it, so the lock must be free half the time.
    await pause(performance.now() - started);
  }

  // Outside the lock, since it may be long.
  await register.catchUp(db);
  for await (const row of readPlaceFile(file)) {
    batch.push(prepare(row, kind, index));
    if (batch.length === ROWS_IN_BATCH) await store();
  }
  await store();
  return counts;
}
