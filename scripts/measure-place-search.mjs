// Scores place search on a CSV file with the columns hindi, lat and lng: a query, and the place that it should find.
// Usage: node scripts/measure-place-search.mjs FILE.csv
import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { createPlaceDirectory } from "../backend/places/directory.mjs";
import { KM_PER_DEGREE, straightKm } from "../rules/distance.mjs";

const RIDER_KM = 45;
const RIGHT_WITHIN_KM = 1;
// Turning by this angle spreads the riders evenly around the compass.
const GOLDEN_ANGLE = 2.4;

const directory = createPlaceDirectory();

async function rankOf(row, number) {
  const target = { lat: Number(row.lat), lng: Number(row.lng) };
  const degrees = RIDER_KM / KM_PER_DEGREE;
  const found = await directory.search({
    q: row.hindi,
    lat: target.lat + degrees * Math.cos(number * GOLDEN_ANGLE),
    lng: target.lng + (degrees * Math.sin(number * GOLDEN_ANGLE)) / Math.cos((target.lat * Math.PI) / 180),
    limit: 5
  });
  return found.findIndex((place) => straightKm(place, target) < RIGHT_WITHIN_KM);
}

function score(ranks) {
  const share = (test) => `${((100 * ranks.filter(test).length) / ranks.length).toFixed(1)}%`;
  return { queries: ranks.length, first: share((rank) => rank === 0), "top five": share((rank) => rank >= 0) };
}

const ranks = await Promise.all(parse(readFileSync(process.argv[2]), { columns: true, bom: true }).map(rankOf));
console.table({
  "odd rows": score(ranks.filter((_, at) => at % 2 === 0)),
  "even rows": score(ranks.filter((_, at) => at % 2 === 1)),
  all: score(ranks)
});
