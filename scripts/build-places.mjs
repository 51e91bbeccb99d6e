// Rebuilds the bundled list of places. Usage: node scripts/build-places.mjs [folder for the downloads]
import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { BUNDLED_LIST } from "../backend/places/bundled-list.mjs";
import { plainWords } from "../rules/place-names.mjs";
import { createAreas } from "./build-places/areas.mjs";
import { createHindiSpeller } from "./build-places/hindi-names.mjs";
import { readSources } from "./build-places/sources.mjs";
import { buildTowns } from "./build-places/towns.mjs";
import { buildVillages } from "./build-places/villages.mjs";

const HEADER = `# Towns, villages and markets of India, written by scripts/build-places.mjs. The format is in docs/places.md.
# From GeoNames (https://www.geonames.org), CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/): filtered and
# renamed, with model-written Hindi spellings. Gauriganj's position is from the Countries States Cities Database (ODbL).`;

/** Leaves out the other names that search would fold into one already there. */
function namesCell({ name, nameHi = "", aliases }) {
  const seen = new Set([name, nameHi].map((text) => plainWords(text).join("")));
  const distinct = aliases.filter((alias) => {
    const spelling = plainWords(alias).join("");
    return !seen.has(spelling) && seen.add(spelling);
  });
  return [name, nameHi, ...distinct].join("|").replace(/\|$/, "");
}

function toLines(places) {
  const order = ({ district, name, lat }) => [district.state.name, district.name, name, lat].join("\t");
  const sorted = places.toSorted((a, b) => (order(a) < order(b) ? -1 : 1));
  return sorted.flatMap((place, at) => {
    const { district, kind, lat, lng, pins, population } = place;
    const before = sorted[at - 1]?.district;
    const position = [lat, lng].map((degrees) => Number(degrees.toFixed(4)));
    return [
      ...(district.state === before?.state ? [] : [`state\t${namesCell(district.state)}`]),
      ...(district === before ? [] : [`district\t${namesCell(district)}`]),
      [kind, namesCell(place), ...position, pins.join(" "), population || ""].join("\t").trimEnd()
    ];
  });
}

const downloads = process.argv[2] ?? fileURLToPath(new URL("../node_modules/.cache/place-sources", import.meta.url));
const sources = readSources(downloads);
const areas = createAreas();
const towns = buildTowns(sources, areas);
const villages = buildVillages(sources.postOffices, towns, areas);
const places = [...towns, ...villages];
// Last, so that these spellings have no say in which records count as one place.
const inHindi = createHindiSpeller();
for (const named of places.flatMap((place) => [place, place.district])) named.nameHi ??= inHindi(named.name);
writeFileSync(BUNDLED_LIST, [HEADER, ...toLines(places), ""].join("\n"));
console.log(`Wrote ${towns.length} towns and ${villages.length} villages and markets.`);
