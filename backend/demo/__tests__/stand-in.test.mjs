import assert from "node:assert/strict";
import test from "node:test";
import { HOUR, SECOND } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { tripRequest } from "../../testing/samples.mjs";
import { START, startWorld } from "../../testing/world.mjs";

async function statusesOver(world, rider, { id }, seconds) {
  const seen = new Set();
  for (let passed = 0; passed < seconds; passed += 2) {
    await world.advance(2 * SECOND);
    const { status, payment } = await rider.get(`/bookings/${id}`);
    seen.add(payment?.status === "paid" ? "paid" : status);
  }
  return [...seen];
}

test("the clock switch sets the time, the Date header and the deadlines", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  const { id } = await world.book(rider);
  assert.deepEqual(await world.anonymous.post("/demo/clock", { advanceSec: 180 }), { now: iso(START + 180 * SECOND) });
  const response = await rider.send("GET", `/bookings/${id}`);
  assert.deepEqual([response.json().status, response.headers.date], ["no_driver", "Wed, 10 Mar 2027 04:33:00 GMT"]);
  assert.deepEqual(await world.anonymous.get("/health"), { ok: true });
});

test("the network switch refuses or drops requests, or carries them out and drops the reply", async (t) => {
  const world = await startWorld(t, { listen: true });
  const rider = await world.rider();
  const bookWith = async (trouble) => {
    await world.anonymous.post("/demo/network", trouble);
    const outcome = await fetch(`${world.url}/bookings`, {
      method: "POST",
      headers: { authorization: `Bearer ${rider.token}`, "content-type": "application/json" },
      body: JSON.stringify(tripRequest({ clientRequestId: "one", fareEstimate: 460 }))
    }).then(
      ({ status }) => status,
      () => "no reply"
    );
    await world.anonymous.post("/demo/network", {});
    return [outcome, (await rider.get("/bookings")).items.length];
  };
  assert.deepEqual(await bookWith({ refuse: 503 }), [503, 0]);
  assert.deepEqual(await bookWith({ offline: true }), ["no reply", 0]);
  assert.deepEqual(await bookWith({ dropReplies: true }), ["no reply", 1]);
  assert.deepEqual(await bookWith({ delayMs: 10 }), [200, 1]);
});

test("in the demo a simulated driver plays any trip in about a minute, unless a real one is near", async (t) => {
  const world = await startWorld(t, { demo: true });
  const rider = await world.rider();
  const faraway = { pickup: { lat: 9.9, lng: 78.1, text: "Madurai" }, drop: { lat: 10.3, lng: 78, text: "Dindigul" } };
  const booking = await world.book(rider, { ...faraway, vehicleClass: "large", passengers: 12 });
  const played = await statusesOver(world, rider, booking, 70);
  assert.deepEqual(played, ["searching", "assigned", "arrived", "in_progress", "completed", "paid"]);

  const driver = await world.driver();
  assert.deepEqual(await statusesOver(world, rider, await world.book(rider), 20), ["searching"]);
  assert.ok(await driver.offer());
});

test("the simulated driver can be turned off or held, and the switches outlive a restart", async (t) => {
  const world = await startWorld(t, { demo: true, onDisk: true });
  const rider = await world.rider();
  await world.anonymous.post("/demo/simulation", { simulatedDriver: "off" });
  await world.restart();
  const booking = await world.book(rider);
  assert.deepEqual(await statusesOver(world, rider, booking, 20), ["searching"]);
  await world.anonymous.post("/demo/simulation", { simulatedDriver: "hold" });
  assert.deepEqual(await statusesOver(world, rider, booking, 60), ["assigned"]);
});

test("the simulated driver takes an advance booking an hour before and comes on time", async (t) => {
  const world = await startWorld(t, { demo: true });
  const rider = await world.rider();
  const booking = await world.book(rider, { scheduledAt: iso(START + 2 * HOUR) });
  await world.setTime(START + HOUR);
  assert.deepEqual(await statusesOver(world, rider, booking, 40), ["requested", "assigned"]);
  await world.setTime(START + 2 * HOUR);
  assert.equal((await statusesOver(world, rider, booking, 50)).at(-1), "paid");
});
