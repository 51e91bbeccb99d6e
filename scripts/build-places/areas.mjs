import { namesOf } from "../../backend/places/names.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { readNames, splitNames, tidy } from "./sources.mjs";

/** Gives every state and district one record, whichever way a source spells it. */
export function createAreas() {
  const states = new Map();
  const districts = new Map();

  function stateOf(name) {
    const state = states.get(phoneticKey(name));
    if (!state) throw new Error(`states.csv does not list "${name}".`);
    return state;
  }

  function districtOf(stateName, sourceName) {
    const state = stateOf(stateName);
    const name = tidy(sourceName.replace(/\bdistrict\b/i, ""));
    const key = `${state.name}/${phoneticKey(name)}`;
    if (!districts.has(key)) districts.set(key, { name, aliases: [], state });
    return districts.get(key);
  }

  for (const row of readNames("states.csv")) {
    const state = splitNames(row.state);
    for (const name of namesOf(state)) states.set(phoneticKey(name), state);
  }

  const seats = readNames("districts.csv").map((row) => {
    const district = { ...splitNames(row.district), state: stateOf(row.state) };
    for (const name of namesOf(district)) districts.set(`${row.state}/${phoneticKey(name)}`, district);
    return { ...splitNames(row.seat || row.district), district, at: row.at };
  });

  return { districtOf, seats };
}
