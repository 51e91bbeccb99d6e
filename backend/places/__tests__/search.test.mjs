import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { straightKm } from "../../../rules/distance.mjs";
import { isInIndia } from "../../../rules/place-fields.mjs";
import { bundledIdOf, loadBundledList } from "../bundled-list.mjs";
import { createPlaceDirectory } from "../directory.mjs";

const SIKAR = { lat: 27.61, lng: 75.14 };
const PATNA = { lat: 25.6, lng: 85.1 };
const BARABANKI = { lat: 26.93, lng: 81.2 };

const directory = createPlaceDirectory();
const { index } = await loadBundledList();
const everyPlace = index.nearest({ lat: 22, lng: 82 }, { limit: Infinity, withinKm: 2200 });

async function first(q, near) {
  const [place] = await directory.search({ q, ...near });
  return place && `${place.name}, ${place.district}, ${place.state}`;
}

test("the list has 35,000 places or more, each in India and with its own id, and markets among them", () => {
  assert.ok(everyPlace.length >= 35_000);
  assert.ok(everyPlace.every((place) => isInIndia(place) && place.name && place.district.name));
  assert.equal(new Set(everyPlace.map(bundledIdOf)).size, everyPlace.length);
  assert.ok(everyPlace.filter(({ kind }) => kind === "market").length > 30);
});

test("every district seat of the Hindi-speaking states is found under each of its names", async () => {
  const table = readFileSync(new URL("../../../scripts/build-places/districts.csv", import.meta.url));
  const rows = parse(table, { columns: true, comment: "#" });
  assert.ok(rows.length > 300);
  const missed = [];
  for (const { state, district, seat } of rows) {
    const names = (seat || district).split("/");
    const isSeat = (place) =>
      place.name === names[0] &&
      place.nameHi === names[1] &&
      place.district === district.split("/")[0] &&
      place.state === state;
    for (const q of names) if (!(await directory.search({ q })).some(isSeat)) missed.push(q);
    if (!isSeat((await directory.search({ q: `${names[0]}, ${district.split("/")[0]}, ${state}` }))[0] ?? {}))
      missed.push(district);
  }
  assert.deepEqual(missed, []);
});

test("a place is found however it is typed", async () => {
  const cases = {
    "Prayagraj, Prayagraj, Uttar Pradesh": ["Allahabad", "इलाहाबाद", "प्रयागराज", "prayag raj"],
    "Varanasi, Varanasi, Uttar Pradesh": ["Banaras", "बनारस", "  VARANASI "],
    "Lucknow, Lucknow, Uttar Pradesh": ["lukhnow", "Luckn", "लखनऊजं.", "lucknow railway station"],
    "Barabanki, Barabanki, Uttar Pradesh": ["bara banki", "बाराबंकी", "barabnki", "225001", "२२५ ००१"],
    "Neemuch, Neemuch, Madhya Pradesh": ["Nimach", "नीमच"],
    "Muzaffarpur, Muzaffarpur, Bihar": ["mujafarpur", "Muzaffarpru", "muzafarour", "muzaffarpur 842001"],
    "Zaidpur, Barabanki, Uttar Pradesh": ["jaidpur", "gram Zaidpur, zila Barabanki, UP", "जैदपुर बाराबंकी"]
  };
  for (const [place, queries] of Object.entries(cases)) {
    for (const q of queries) assert.equal(await first(q, BARABANKI), place, q);
  }
});

test("among namesakes the nearer or bigger comes first, unless a district or state is named", async () => {
  assert.equal(await first("Aurangabad"), "Aurangabad, Aurangabad, Maharashtra");
  assert.equal(await first("Aurangabad", PATNA), "Aurangabad, Aurangabad, Bihar");
  assert.equal(await first("Aurangabad maha", PATNA), "Aurangabad, Aurangabad, Maharashtra");
  assert.equal(await first("फतेहपुर", SIKAR), "Fatehpur, Sikar, Rajasthan");
  assert.equal(await first("फतेहपुर उत्तर प्रदेश", SIKAR), "Fatehpur, Fatehpur, Uttar Pradesh");
  assert.equal(await first("jai", SIKAR), "Jaipur, Jaipur, Rajasthan");
});

test("nonsense finds nothing", async () => {
  const nonsense = [
    "asdfgh",
    "qwerty",
    "xyz",
    "zzzz",
    "aaaa",
    "ढढढढ",
    "lorem ipsum",
    "!!!",
    "999999",
    "%",
    "🚕",
    "' or 1=1 --"
  ];
  for (const q of nonsense) assert.equal(await first(q, SIKAR), undefined, q);
});

test("any text gives a list within its limit, with no place twice", async () => {
  const texts = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: fc.constantFrom(..."abiknprsu कमरपसािु्ं") }));
  const property = fc.asyncProperty(texts, fc.integer({ min: 1, max: 30 }), async (q, limit) => {
    const found = await directory.match({ q, limit, ...PATNA });
    assert.ok(found.length <= limit);
    assert.equal(new Set(found).size, found.length);
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

test("the nearest places are those that measuring every place gives", async () => {
  const degrees = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  const property = fc.asyncProperty(fc.record({ lat: degrees(8, 35), lng: degrees(70, 96) }), async (point) => {
    const kmTo = (places) => places.map((place) => straightKm(point, place));
    const inReach = kmTo(everyPlace).filter((km) => km <= 100);
    assert.deepEqual(kmTo(await directory.nearest(point, 5)), inReach.sort((a, b) => a - b).slice(0, 5));
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test("a long list of nearby places also holds the cities that trips go to", async () => {
  const names = (await directory.nearest(BARABANKI, 200)).map(({ name }) => name);
  assert.equal(names.length, 200);
  assert.equal(names[0], "Barabanki");
  for (const city of ["Lucknow", "Kanpur", "Sitapur"]) assert.ok(names.includes(city), city);
});
