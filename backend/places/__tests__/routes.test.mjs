import assert from "node:assert/strict";
import { test } from "node:test";
import { startWorld } from "../../testing/world.mjs";
import { createPlaceDirectory } from "../directory.mjs";

const MARKET = {
  name: "Navin Galla Mandi",
  district: "barabanki",
  state: "UP",
  kind: "market",
  lat: 26.95,
  lng: 81.21
};

const search = async (caller, query, path = "/places") =>
  (await caller.get(`${path}?${new URLSearchParams(query)}`)).items;

test("GET /places searches, lists the nearest, and refuses what is out of range", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  assert.deepEqual(await search(rider, { q: "सीकर", lat: "", lng: "", limit: 1 }), [
    {
      name: "Sikar",
      nameHi: "सीकर",
      district: "Sikar",
      districtHi: "सीकर",
      state: "Rajasthan",
      stateHi: "राजस्थान",
      kind: "city",
      lat: 27.6121,
      lng: 75.14
    }
  ]);
  const nearest = await search(rider, { lat: 27.61, lng: 75.14 });
  assert.deepEqual([nearest.length, nearest[0].name], [8, "Sikar"]);
  assert.deepEqual(await search(rider, { lat: 0, lng: 0 }), []);
  assert.deepEqual(await search(rider, { q: " " }), []);
  for (const query of ["lat=27", "lat=91&lng=75", "lat=x&lng=75", "q=a&limit=201", `q=${"a".repeat(101)}`]) {
    await rider.refused("invalid_request", "GET", `/places?${query}`);
  }
  await world.anonymous.refused("unauthorized", "GET", "/places?q=sikar");
  await rider.refused("forbidden", "GET", "/operator/places");
  await rider.refused("forbidden", "POST", "/operator/places", MARKET);
});

test("an added place is found at once, by another instance, and after a restart", async (t) => {
  const world = await startWorld(t, { onDisk: true });
  const [operator, rider] = [await world.operator(), await world.rider()];
  const otherInstance = createPlaceDirectory(world.ctx.db);
  await otherInstance.ready();

  const request = { ...MARKET, clientRequestId: "once" };
  const added = await operator.post("/operator/places", request);
  assert.deepEqual([added.district, added.stateHi, added.source], ["Barabanki", "उत्तर प्रदेश", "operator"]);
  assert.deepEqual(await operator.post("/operator/places", request), added);
  assert.deepEqual(await search(operator, {}, "/operator/places"), [added]);
  assert.equal((await search(rider, { q: "नवीन गल्ला" }))[0].name, MARKET.name);

  await otherInstance.refresh();
  assert.equal((await otherInstance.nearest(MARKET, 1))[0].name, MARKET.name);
  await world.restart();
  assert.equal((await search(rider, { lat: MARKET.lat, lng: MARKET.lng }))[0].name, MARKET.name);
});

test("a correction replaces a bundled place, keeps its old names and PIN, and touches no other database", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const [before] = await search(operator, { q: "Varanasi" }, "/operator/places");
  assert.equal(before.source, "bundled");
  for (const lat of [25.33, 25.34]) await operator.put(`/operator/places/${before.id}`, { ...before, lat });

  const latitudes = (places) => places.filter(({ name }) => name === "Varanasi").map(({ lat }) => lat);
  for (const query of [{ q: "Varanasi" }, { q: "Banaras" }, { q: "221001" }, { lat: before.lat, lng: before.lng }]) {
    assert.deepEqual(latitudes(await search(operator, query)), [25.34]);
  }
  assert.deepEqual(latitudes(await search(operator, {}, "/operator/places")), [25.34]);
  assert.deepEqual(latitudes(await createPlaceDirectory().search({ q: "Varanasi" })), [before.lat]);
});

test("a repeat, a position outside India and an unreadable name are refused, and change nothing", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const added = await operator.post("/operator/places", MARKET);
  const refused = (code, changes) => operator.refused(code, "POST", "/operator/places", { ...MARKET, ...changes });
  await refused("place_exists", { name: "नवीन गल्ला मंडी", lat: 26.955 });
  await refused("place_exists", { name: "Sikar", lat: 27.612, lng: 75.14 });
  await refused("place_outside_india", { lat: 81.21, lng: 26.95 });
  await refused("place_name_unreadable", { name: "???" });
  await refused("invalid_request", { kind: "airport" });
  for (const id of ["missing", "b-1-1-x"]) await operator.refused("not_found", "PUT", `/operator/places/${id}`, MARKET);
  assert.deepEqual(await search(operator, {}, "/operator/places"), [added]);
});

test("the operator's list pages from the latest change", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  for (let ward = 1; ward <= 21; ward++) await operator.post("/operator/places", { ...MARKET, name: `Ward ${ward}` });
  const { items, next } = await operator.get("/operator/places");
  assert.equal(items[0].name, "Ward 21");
  const rest = await search(operator, { cursor: next }, "/operator/places");
  assert.deepEqual(
    rest.map(({ name }) => name),
    ["Ward 1"]
  );
});
