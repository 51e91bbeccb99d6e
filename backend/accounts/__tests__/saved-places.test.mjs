import assert from "node:assert/strict";
import test from "node:test";
import { startWorld } from "../../testing/world.mjs";

const HOME = { label: "home", lat: 26.6, lng: 81.36, addressText: "हैदरगढ़" };

test("a rider adds, changes and removes their own places, each once", async (t) => {
  const world = await startWorld(t);
  const [rider, other] = [await world.rider(), await world.rider()];
  const add = () => rider.post("/me/places", { ...HOME, clientRequestId: "add" });
  const [{ id }] = await Promise.all([add(), add()]);
  await other.refused("not_found", "PUT", `/me/places/${id}`, HOME);
  await other.refused("not_found", "DELETE", `/me/places/${id}`);

  await rider.put(`/me/places/${id}`, { ...HOME, label: "market" });
  assert.equal((await add()).label, "market");
  assert.deepEqual((await rider.get("/me/places")).items, [{ ...HOME, id, userId: rider.id, label: "market" }]);

  for (let times = 0; times < 2; times++) await rider.delete(`/me/places/${id}?clientRequestId=remove`);
  assert.deepEqual((await rider.get("/me/places")).items, []);
});

test("the 31st place is refused", async (t) => {
  const rider = await (await startWorld(t)).rider();
  for (let saved = 0; saved < 30; saved++) await rider.post("/me/places", HOME);
  await rider.refused("too_many_places", "POST", "/me/places", HOME);
});
