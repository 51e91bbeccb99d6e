import { toLatinDigits } from "./digits.mjs";

export const PLACE_KINDS = ["village", "market", "town", "city"];
export const LONGEST_PLACE_NAME = 100;

/** A box around India: it catches swapped and mistyped degrees, not a step across the border. */
const INDIA = { lat: [6, 37.5], lng: [68, 97.5] };

export const isInIndia = (point) =>
  Object.entries(INDIA).every(([axis, [least, most]]) => point[axis] >= least && point[axis] <= most);

/** Decimal degrees as people write them ("26.587", "26,587", "२६.५८७", "26.587° N"), or NaN. */
export function parseDegrees(text) {
  const match = /^'?\+?(-?\d{1,3})(?:[.,](\d+))?(e[+-]\d+)?\s*°?\s*[NE]?$/i.exec(
    toLatinDigits(text.normalize("NFKC")).trim()
  );
  return match ? Number(`${match[1]}.${match[2] ?? 0}${match[3] ?? ""}`) : NaN;
}

/** Whether a name has anything in it that search could find. */
export const isSearchable = (name) => /[a-zअ-ह]/i.test(name.normalize("NFD"));
