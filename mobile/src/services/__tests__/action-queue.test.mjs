import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { samplePhoto, tripRequest } from "../../../../backend/testing/samples.mjs";
import { startWorld } from "../../../../backend/testing/world.mjs";
import { DAY, MINUTE } from "../../../../rules/india-time.mjs";
import { createFlakyPhone } from "./flaky-phone.mjs";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

// No SUV is ever online here, so these bookings stay out of the drivers' tests.
const instantRide = (changes) => tripRequest({ vehicleClass: "suv", fareEstimate: 630, ...changes });
const advanceRide = (changes) => instantRide({ scheduledAt: new Date(world.now() + DAY).toISOString(), ...changes });
const statusesOf = async (rider) => (await rider.get("/bookings")).items.map((booking) => booking.status);
const writesOf = (phone) => phone.received.filter(({ method }) => method === "post").map(({ url }) => url);

async function riderWith(faults) {
  const rider = await world.rider();
  return { rider, phone: createFlakyPhone(rider, faults) };
}

test("cancelling a booking that was never sent leaves nothing to send", async () => {
  const { phone } = await riderWith();
  phone.hasSignal = false;
  await phone.tap("cancel", { bookingId: await phone.tap("book", instantRide()) });
  await phone.drain();
  assert.deepEqual([phone.actions(), phone.received], [[], []]);
});

test("cancelling a booking whose reply was lost cancels the real one", async () => {
  const { rider, phone } = await riderWith(["loseReply"]);
  const bookingId = await phone.tap("book", instantRide());
  await phone.queue.flush();
  phone.hasSignal = false;
  assert.equal(await phone.queue.discard(bookingId), false);
  await phone.tap("cancel", { bookingId });
  await phone.drain();
  assert.deepEqual(await statusesOf(rider), ["cancelled"]);
});

test("an instant booking goes by itself for 10 minutes, and after that only when confirmed", async () => {
  for (const [waited, expected] of [
    [10 * MINUTE, ["searching"]],
    [10 * MINUTE + 1, []]
  ]) {
    const { rider, phone } = await riderWith(["drop"]);
    const id = await phone.tap("book", instantRide());
    await phone.queue.flush();
    phone.now += waited;
    await phone.drain();
    assert.deepEqual(await statusesOf(rider), expected);
    await phone.queue.retry(id);
    await phone.drain();
    assert.deepEqual(await statusesOf(rider), ["searching"]);
  }
});

test("an overdue booking that the server already has needs no confirming", async () => {
  const { phone } = await riderWith(["loseReply"]);
  await phone.tap("book", instantRide());
  await phone.queue.flush();
  phone.now += 11 * MINUTE;
  await phone.drain();
  assert.deepEqual([phone.actions(), writesOf(phone)], [[], ["/bookings"]]);
});

test("a refused booking keeps its reason, blocks no other, and can be corrected", async () => {
  const { rider, phone } = await riderWith();
  const cheap = await phone.tap("book", advanceRide({ fareEstimate: 100 }));
  await phone.tap("book", instantRide());
  await phone.drain();
  assert.deepEqual(
    phone.actions().map(({ id, refusal }) => [id, refusal.code]),
    [[cheap, "fare_changed"]]
  );
  assert.deepEqual(await statusesOf(rider), ["searching"]);
  await phone.queue.retry(cheap, { fareEstimate: 630 });
  await phone.drain();
  assert.deepEqual((await statusesOf(rider)).sort(), ["requested", "searching"]);
});

test("retries back off from 1 to 30 seconds", async () => {
  const { phone } = await riderWith([408, 429, 500, 503, "drop", "drop", "drop"]);
  await phone.tap("book", instantRide());
  await phone.drain();
  assert.deepEqual(phone.retryDelays, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("an action that keeps crashing the server lets others pass, and is not dropped", async () => {
  const { phone } = await riderWith(Array(10).fill(500));
  const first = await phone.tap("book", advanceRide());
  const second = await phone.tap("book", advanceRide());
  await phone.drain();
  assert.deepEqual(phone.accepted, [second, first]);
});

test("a tap that cannot be stored fails in view and is not sent", async () => {
  const { phone } = await riderWith();
  phone.isFull = true;
  await assert.rejects(phone.tap("book", instantRide()), { code: "storage_failed" });
  await phone.drain();
  assert.deepEqual(phone.received, []);
});

test("two browser tabs keep each other's actions", async () => {
  const { rider, phone } = await riderWith();
  const otherTab = phone.openQueue();
  await otherTab.load();
  phone.hasSignal = false;
  await phone.tap("book", advanceRide());
  await otherTab.add("book", advanceRide());
  otherTab.stop();
  await phone.drain();
  assert.deepEqual(await statusesOf(rider), ["requested", "requested"]);
});

test("a start that was sent late counts from its tap", async () => {
  const { driver, booking } = await world.trip("arrived");
  const phone = createFlakyPhone(driver);
  const tappedAt = world.now();
  phone.hasSignal = false;
  await phone.tap("start", { bookingId: booking.id, startCode: booking.startCode });
  await world.advance(40 * MINUTE);
  phone.now += 40 * MINUTE;
  await phone.drain();
  assert.equal(Date.parse((await driver.get(`/bookings/${booking.id}`)).startedAt), tappedAt);
});

test("a photo is sent once, though its toll takes several tries and a restart", async () => {
  const { driver, booking } = await world.trip("in_progress");
  const phone = createFlakyPhone(driver, ["none", "drop", "killBefore", "loseReply"]);
  const proof = { id: "proof", bytes: (await samplePhoto()).toString("base64") };
  await phone.tap("toll", { bookingId: booking.id, amount: 45, photos: { proof } });
  await phone.drain();
  assert.equal(writesOf(phone).filter((url) => url.startsWith("/uploads")).length, 1);
  assert.equal((await driver.get(`/bookings/${booking.id}`)).tollTotal, 45);
});

test("an action that the server took leaves the queue even if the app fails to show it", async () => {
  const { phone } = await riderWith();
  phone.onSent = () => assert.fail("A fault in the cache");
  await phone.tap("book", advanceRide());
  await phone.drain();
  assert.deepEqual([phone.actions(), writesOf(phone)], [[], ["/bookings"]]);
});

test("an action that the app itself cannot send is kept, and lets others pass", async () => {
  const { rider, phone } = await riderWith();
  const broken = await phone.tap("report", { bookingId: "b1", steps: null });
  await phone.tap("book", advanceRide());
  for (let tries = 0; tries <= 10; tries++) await phone.settle();
  assert.deepEqual(await statusesOf(rider), ["requested"]);
  assert.deepEqual(
    phone.actions().map(({ id }) => id),
    [broken]
  );
});
