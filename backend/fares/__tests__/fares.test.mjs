import assert from "node:assert/strict";
import test from "node:test";
import { northOfPickup, tripRequest } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

const SEDAN = { baseFare: 100, perKm: 12, minFare: 300, nightMultiplier: 1.25, waitPerMin: 2 };
const faresOf = ({ options }) => options.map(({ seats, fareEstimate }) => [seats, fareEstimate]);

test("the starting fares price four classes, by the pickup time", async (t) => {
  const rider = await (await startWorld(t)).rider();
  const byDay = await rider.post("/fares/estimate", tripRequest());
  assert.equal(byDay.distanceKm, 30);
  assert.deepEqual(faresOf(byDay), [
    [4, 380],
    [4, 460],
    [6, 630],
    [12, 910]
  ]);
  const atNight = await rider.post("/fares/estimate", tripRequest({ scheduledAt: "2027-03-10T17:30:00Z" }));
  assert.equal(atNight.options[1].fareEstimate, 575);
});

test("2 to 300 km is served", async (t) => {
  const rider = await (await startWorld(t)).rider();
  const tripOf = (roadKm) => tripRequest({ drop: northOfPickup(roadKm / 1.25) });
  for (const km of [2, 300]) assert.equal((await rider.post("/fares/estimate", tripOf(km))).distanceKm, km);
  for (const km of [0, 1.9, 300.1]) await rider.refused("route_not_served", "POST", "/fares/estimate", tripOf(km));
});

test("an operator's change takes effect and is recorded; a senseless one is refused", async (t) => {
  const world = await startWorld(t);
  const [rider, operator] = [await world.rider(), await world.operator()];
  for (const [field, value] of Object.entries({ perKm: 0, baseFare: -1, nightMultiplier: 0.9, minFare: 1.5 })) {
    const refusal = await operator.refused("invalid_request", "PUT", "/operator/fares/sedan", {
      ...SEDAN,
      [field]: value
    });
    assert.equal(refusal.field, field);
  }
  await rider.refused("forbidden", "PUT", "/operator/fares/sedan", SEDAN);
  await operator.refused("not_found", "PUT", "/operator/fares/bus", SEDAN);

  assert.equal((await operator.put("/operator/fares/sedan", { ...SEDAN, perKm: 12.5 })).perKm, 12.5);
  await operator.put("/operator/road-factor", { roadFactor: 1.5 });
  assert.equal((await rider.post("/fares/estimate", tripRequest())).options[1].fareEstimate, 550);
  const { items } = await operator.get("/operator/fare-changes");
  assert.deepEqual(
    items.map(({ operatorPhone, vehicleClass, changes }) => [operatorPhone, vehicleClass, changes]),
    [
      ["+919000000001", null, [{ name: "roadFactor", from: 1.25, to: 1.5 }]],
      ["+919000000001", "sedan", [{ name: "perKm", from: 12, to: 12.5 }]]
    ]
  );
});
