import { toLatinDigits } from "../../rules/digits.mjs";
import { isInIndia, isSearchable, LONGEST_PLACE_NAME, parseDegrees, PLACE_KINDS } from "../../rules/place-fields.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { cleanName, kindFromName } from "./names.mjs";

const NAME_FIELDS = { name: "name", nameHi: "Hindi name", block: "block", district: "district", state: "state" };
const OTHER_KINDS = {
  गाँव: "village",
  ग्राम: "village",
  मंडी: "market",
  बाज़ार: "market",
  हाट: "market",
  कस्बा: "town",
  शहर: "city"
};
const KINDS = new Map(
  [...PLACE_KINDS.map((kind) => [kind, kind]), ...Object.entries(OTHER_KINDS)].map(([word, kind]) => [
    phoneticKey(word),
    kind
  ])
);

// Escaped, so that a cell cannot drive the terminal.
const quote = (cell) => JSON.stringify(cell.slice(0, 60));

function nameProblem(label, name) {
  if (name.includes("\ufffd")) return `the ${label} ${quote(name)} is not UTF-8 text: save the file as "CSV UTF-8"`;
  if (name.length > LONGEST_PLACE_NAME) return `the ${label} is longer than ${LONGEST_PLACE_NAME} characters`;
}

function positionProblem(cells, { lat, lng }) {
  if (!cells.lat || !cells.lng) return "it has no position";
  if (Number.isNaN(lat)) return `the latitude ${quote(cells.lat)} is not in decimal degrees`;
  if (Number.isNaN(lng)) return `the longitude ${quote(cells.lng)} is not in decimal degrees`;
  if (isInIndia({ lat: lng, lng: lat })) return `latitude ${lat} and longitude ${lng} seem to be swapped`;
  if (!isInIndia({ lat, lng })) return `${lat}, ${lng} is outside India`;
}

/** Digits with or without grouping, as in "1,25,000" or "332 001". */
function digitsIn(cell = "") {
  return toLatinDigits(cell.normalize("NFKC"))
    .replace(/[.,]0{1,2}$/, "")
    .replace(/[\s,.'’]/g, "");
}

/** Turns a row of a file into `{ place }`, or `{ problem }` in words. */
export function placeOfRow({ cells, overflows }, defaultKind) {
  if (overflows)
    return { problem: "it has more cells than the header: put quotes around a cell with a separator in it" };
  const names = {};
  for (const [field, label] of Object.entries(NAME_FIELDS)) {
    const name = cleanName(cells[field] ?? "");
    const problem = nameProblem(label, name);
    if (problem) return { problem };
    names[field] = isSearchable(name) ? name : null;
  }
  const name = cells.name ? names.name : names.nameHi;
  if (!name) {
    return { problem: cells.name ? `the name ${quote(cells.name)} has no Hindi or English letters` : "it has no name" };
  }

  const position = { lat: parseDegrees(cells.lat), lng: parseDegrees(cells.lng) };
  const problem = positionProblem(cells, position);
  if (problem) return { problem };

  const kind = cells.kind ? KINDS.get(phoneticKey(cleanName(cells.kind))) : (defaultKind ?? kindFromName(name));
  if (!kind) return { problem: `the kind ${quote(cells.kind)} is not one of ${PLACE_KINDS.join(", ")}` };

  // These two only help the search, so a cell such as "unknown" does not cost the row.
  const [pin, population] = [digitsIn(cells.pin), digitsIn(cells.population)];
  return {
    place: {
      ...names,
      name,
      kind,
      ...position,
      pin: /^\d{6}$/.test(pin) ? pin : null,
      population: /^\d{1,8}$/.test(population) ? Number(population) : null
    }
  };
}
