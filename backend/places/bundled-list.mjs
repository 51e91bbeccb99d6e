import { readFile } from "node:fs/promises";
import { setImmediate as breathe } from "node:timers/promises";
import { phoneticKey } from "../../rules/place-names.mjs";
import { createPlaceIndex } from "./place-index.mjs";

export const BUNDLED_LIST = new URL("india.tsv", import.meta.url);

const LINES_BETWEEN_BREATHS = 500;

function parseNames(cell) {
  const [name, nameHi, ...aliases] = cell.split("|");
  return { name, nameHi: nameHi || undefined, aliases: aliases.length > 0 ? aliases : undefined };
}

async function load() {
  const index = createPlaceIndex();
  const states = [];
  let district;
  for (const [number, line] of (await readFile(BUNDLED_LIST, "utf8")).split(/\r?\n/).entries()) {
    if (number % LINES_BETWEEN_BREATHS === 0) await breathe();
    if (line === "" || line.startsWith("#")) continue;
    const [kind, names, lat, lng, pins, population = 0] = line.split("\t");
    const { name, nameHi, aliases } = parseNames(names);
    if (kind === "state") {
      states.push({ name, nameHi, aliases, districts: [] });
    } else if (kind === "district") {
      district = { name, nameHi, aliases, state: states.at(-1) };
      district.state.districts.push(district);
    } else {
      index.add({
        id: undefined,
        name,
        nameHi,
        aliases,
        block: undefined,
        district,
        kind,
        lat: Number(lat),
        lng: Number(lng),
        pins: pins?.split(" "),
        population: Number(population)
      });
    }
  }
  return { index, states };
}

/** Made of position and name, so that a correction still finds its place in a rebuilt list. */
export function bundledIdOf({ name, lat, lng }) {
  return `b-${Math.round(lat * 1e4)}-${Math.round(lng * 1e4)}-${phoneticKey(name).slice(0, 40)}`;
}

export function findBundledPlace({ index }, id) {
  const [, lat, lng] = /^b-(\d{1,6})-(\d{1,6})-/.exec(id) ?? [];
  if (!lat) return undefined;
  const here = index.nearest({ lat: lat / 1e4, lng: lng / 1e4 }, { limit: Infinity, withinKm: 0.01 });
  return here.find((place) => bundledIdOf(place) === id);
}

let loading;

/** Read once in a process, and never changed afterwards. */
export function loadBundledList() {
  return (loading ??= load());
}
