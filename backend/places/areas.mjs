import { keyOfSpelling, phoneticKey } from "../../rules/place-names.mjs";
import { namesOf } from "./names.mjs";

const keysOfArea = new WeakMap();

function keysOf(area) {
  if (!keysOfArea.has(area)) keysOfArea.set(area, namesOf(area).map(phoneticKey));
  return keysOfArea.get(area);
}

/** Tells whether `words` name a place's block, district or state, or several in that order. The last may be unfinished. */
export function areaTest(words) {
  // keys[from][count - 1] is the key of `count` words.
  const keys = words.map((_, from) =>
    words.slice(from).map((_, more) => keyOfSpelling(words.slice(from, from + more + 1).join("")))
  );
  function fits([area, ...wider], from) {
    if (!area) return false;
    const names = keysOf(area);
    return (
      names.some((name) => name.startsWith(keys[from].at(-1))) ||
      keys[from].slice(0, -1).some((key, more) => names.includes(key) && fits(wider, from + more + 1)) ||
      fits(wider, from)
    );
  }
  const known = new Map();
  return ({ block, district }) => {
    const area = block ?? district;
    if (!known.has(area)) known.set(area, fits([block, district, district.state].filter(Boolean), 0));
    return known.get(area);
  };
}

/** Gives `{ district, block }` for names as an operator wrote them. A bundled district brings its Hindi name. */
export function createAreaLookup(bundledStates) {
  const areas = new Map();
  const known = new Map();
  const pathOf = (...names) => names.map(phoneticKey).join("/");
  for (const state of bundledStates) {
    for (const stateName of namesOf(state)) areas.set(pathOf(stateName), state);
    for (const district of state.districts) {
      for (const name of namesOf(district)) areas.set(pathOf(state.name, name), district);
    }
  }

  function intern(path, area) {
    if (!areas.has(path)) areas.set(path, area);
    return areas.get(path);
  }

  function find(row) {
    const state = intern(pathOf(row.state), { name: row.state });
    const district = intern(pathOf(state.name, row.district), { name: row.district, state });
    return { district, block: row.block ? { name: row.block } : undefined };
  }

  return (row) => {
    const written = [row.state, row.district, row.block].join("\t");
    if (!known.has(written)) known.set(written, find(row));
    return known.get(written);
  };
}
