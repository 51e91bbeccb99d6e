import assert from "node:assert/strict";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { startWorld } from "../../testing/world.mjs";
import { importPlacesCommand } from "../import-command.mjs";
import { importPlaces } from "../import-places.mjs";
import { readPlaceFile } from "../place-file.mjs";
import { placeOfRow } from "../place-row.mjs";

const CLEAN = `name,block,district,state,population,lat,lng
Mandi,Bihta,Patna,Bihar,1200,25.55017,84.86391
कुर्मी टोला,Barauli,Gopalganj,Bihar,259,26.40797,84.59756
`;

const folder = await fs.mkdtemp(path.join(os.tmpdir(), "taxi-places-"));
after(() => fs.rm(folder, { recursive: true }));
let files = 0;

async function fileOf(content) {
  const file = path.join(folder, `${++files}.csv`);
  await fs.writeFile(file, content);
  return file;
}

async function placesIn(content) {
  const places = [];
  for await (const row of readPlaceFile(await fileOf(content))) places.push(placeOfRow(row));
  return places;
}

async function run(world, content) {
  const lines = [];
  await importPlacesCommand(world.ctx.db, await fileOf(content), { print: (line) => lines.push(line) });
  return lines;
}

test("a file reads the same however a spreadsheet saved it", async () => {
  const expected = await placesIn(CLEAN);
  assert.deepEqual(
    expected.map(({ place }) => [place.name, place.kind, place.population, place.lat]),
    [
      ["Mandi", "market", 1200, 25.55017],
      ["कुर्मी टोला", "village", 259, 26.40797]
    ]
  );
  const eachLine = (change) => CLEAN.replace(/.+/g, (line) => change(line.split(",")).join(","));
  const variants = {
    "semicolons and decimal commas": CLEAN.replaceAll(",", ";").replaceAll(".", ","),
    "tabs in UTF-16": Buffer.from(`\ufeff${CLEAN.replaceAll(",", "\t")}`, "utf16le"),
    "tabs and an empty first column": eachLine((cells) => ["", ...cells]).replaceAll(",", "\t"),
    "byte-order mark and CRLF": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
    "title and blank rows": `Places, Bihar\n\n${CLEAN.replaceAll("\n", "\n,,,\n\n")}`,
    "other order": eachLine((cells) => cells.toReversed()),
    "quotes and padding": eachLine((cells) => cells.map((cell) => ` " ${cell} " `)),
    "other headers": CLEAN.replace(/.+/, "Village Name,TEHSIL,ज़िला,State,आबादी,Latitude (°N),Longitude (°E)"),
    "headers as phrases": CLEAN.replace("name,block,district", "Name of the Village,Sub-District Name,DISTRICTNAME"),
    "headers of a Hindi list": CLEAN.replace(/.+/, "गाँव का नाम,विकास खण्ड,जनपद,राज्य का नाम,जनसंख्या,अक्षांश,देशान्तर"),
    "the other nasal mark in a header": CLEAN.replace("name", "गांव"),
    "terminal colours": CLEAN.replace("Mandi", "\u001b[32mMandi\u001b[0m"),
    "a kind in full-width letters": CLEAN.replace("name,", "kind,name,")
      .replace("\nMandi", "\nｍａｒｋｅｔ,Mandi")
      .replace("\nकुर्मी", "\n,कुर्मी"),
    "grouped digits": CLEAN.replace("1200", '"1,200"')
  };
  for (const [name, content] of Object.entries(variants)) assert.deepEqual(await placesIn(content), expected, name);
});

test("a Hindi column beside the English one is the Hindi name", async () => {
  const headers = ["name,नाम", "name,nameHi", "name,हिन्दी नाम", "Village Name (In English),Village Name (In Local)"];
  for (const header of headers) {
    const [{ place }] = await placesIn(`${header},lat,lng\nPurwa,पुरवा,26.9,81.2`);
    assert.deepEqual([place.name, place.nameHi], ["Purwa", "पुरवा"], header);
  }
});

test("a mark for no value reads as an empty cell", async () => {
  const filledWith = (mark) =>
    placesIn(`lat,lng,name,name_hi,block,district,state,kind\n26.9,81.2,Purwa${`,${mark}`.repeat(5)}\n27,81,${mark}`);
  const expected = await filledWith("");
  assert.deepEqual([expected[0].place.district, expected[1].problem], [null, "it has no name"]);
  for (const mark of ["-", "NA", "n/a", "N.A.", "Nil", "NULL", "#N/A", "#REF!", "#NAME?"]) {
    assert.deepEqual(await filledWith(mark), expected, mark);
  }
});

test("an import takes effect with the next sweep, and a market is found by its block", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  const find = async (q) => (await rider.get(`/places?q=${encodeURIComponent(q)}`)).items[0];
  assert.equal(await find("Kurmi Tola Barauli"), undefined);
  assert.deepEqual(await run(world, CLEAN), ["Added: 2. Already listed: 0. Unusable: 0."]);
  await world.advance(0);
  assert.equal((await find("Kurmi Tola Barauli")).districtHi, "गोपालगंज");
  assert.equal((await find("बिहटा मंडी")).kind, "market");
});

test("each skipped row is reported with its line and cause", async (t) => {
  const world = await startWorld(t);
  const rows = [
    "name,kind,lat,lng",
    "Nayi Basti,गाँव,26.95,81.21",
    "nayi  basti,,26.951,81.21",
    "Sikar,,27.612,75.14",
    ",,26.9,81.2",
    "????,,26.9,81.2",
    "Purwa,,,81.2",
    "Purwa,,north,81.2",
    "Purwa,,81.2,26.9",
    "Purwa,,0,0",
    "Purwa,airport,26.9,81.2",
    "Purwa, East,,26.9,81.2",
    "Purwa,,15,70"
  ];
  assert.deepEqual(await run(world, rows.join("\n")), [
    "Skipped line 3: nayi basti is already listed there.",
    "Skipped line 4: Sikar is already listed there.",
    "Skipped line 5: it has no name.",
    'Skipped line 6: the name "????" has no Hindi or English letters.',
    "Skipped line 7: it has no position.",
    'Skipped line 8: the latitude "north" is not in decimal degrees.',
    "Skipped line 9: latitude 81.2 and longitude 26.9 seem to be swapped.",
    "Skipped line 10: 0, 0 is outside India.",
    'Skipped line 11: the kind "airport" is not one of village, market, town, city.',
    "Skipped line 12: it has more cells than the header: put quotes around a cell with a separator in it.",
    "Skipped line 13: it needs a district and a state: no listed place is near enough to tell.",
    "Added: 1. Already listed: 2. Unusable: 9."
  ]);
  await world.advance(0);
  assert.equal((await world.ctx.places.nearest({ lat: 26.95, lng: 81.21 }))[0].district, "Barabanki");
});

test("a bundled place is already listed under its Hindi name too", async (t) => {
  const world = await startWorld(t);
  const [{ name, nameHi, lat, lng }] = await world.ctx.places.search({ q: "Mhow, Indore" });
  assert.deepEqual([name, nameHi], ["Mhow", "महू"]);
  const [skipped] = await run(world, `नाम,lat,lng\nमहू,${lat},${lng}`);
  assert.equal(skipped, "Skipped line 2: महू is already listed there.");
});

test("nothing is added twice, by imports at the same time or after a correction", async (t) => {
  const world = await startWorld(t);
  const wards = Array.from({ length: 1100 }, (_, ward) => `Ward ${ward},26.95,81.21`);
  const file = await fileOf(["name,lat,lng", ...wards].join("\n"));
  const [one, other] = await Promise.all([importPlaces(world.ctx.db, file), importPlaces(world.ctx.db, file)]);
  assert.equal(one.added + other.added, 1100);

  const operator = await world.operator();
  const [place] = (await operator.get("/operator/places")).items;
  await operator.put(`/operator/places/${place.id}`, { ...place, name: "Nayi Basti", lat: 27.1 });
  assert.deepEqual(await importPlaces(world.ctx.db, file), { added: 0, known: 1100, unusable: 0 });
});

test("a file that cannot be used fails with the reason", async (t) => {
  const world = await startWorld(t);
  await assert.rejects(run(world, ""), /no header row/);
  await assert.rejects(
    run(world, "name,district\nDewa,Barabanki\n"),
    /no header row with the columns name, lat and lng/
  );
  await assert.rejects(run(world, "name,lat,lng\n"), /no usable row/);
  await assert.rejects(run(world, 'name,lat,lng\n"Dewa,27,81\n'), /not valid CSV.*line 2/);
  await assert.rejects(importPlaces(world.ctx.db, path.join(folder, "missing.csv")), /no such file/);
  const [{ problem }] = await placesIn(Buffer.from("name,lat,lng\nDéwa,27,81\n", "latin1"));
  assert.match(problem, /not UTF-8/);
});
