import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";

import { samplePhoto, tripRequest } from "../../../../backend/testing/samples.mjs";
import { startWorld } from "../../../../backend/testing/world.mjs";
import { DAY, MINUTE } from "../../../../rules/india-time.mjs";
import { createFlakyPhone, FAULTS } from "./flaky-phone.mjs";

const SEED = 20270310;
const FARE = 460;

const faults = fc.array(fc.constantFrom(...FAULTS), { maxLength: 12, size: "max" });

/** What may happen between two taps. */
const INTERLUDES = {
  nothing() {},
  send: (phone) => phone.queue.flush(),
  loseSignal: (phone) => (phone.hasSignal = false),
  findSignal: (phone) => (phone.hasSignal = true),
  restart: (phone) => phone.restart(),
  lateRequests: (phone) => phone.deliverDelayed(),
  async longWait(phone) {
    await phone.settle();
    await phone.deliverDelayed();
    phone.now += 11 * MINUTE;
  }
};
const interlude = fc.constantFrom(...Object.keys(INTERLUDES));

function assertInOrder(phone, tapped) {
  const accepted = phone.accepted.filter((id) => tapped.includes(id));
  assert.deepEqual(
    accepted,
    tapped.filter((id) => accepted.includes(id))
  );
}

const riderMix = fc.record({
  faults,
  instantFirst: fc.boolean(),
  taps: fc.array(fc.record({ cancels: fc.option(fc.nat(), { freq: 2 }), then: interlude }), {
    minLength: 1,
    maxLength: 6
  })
});

async function playRider(world, mix, between) {
  const rider = await world.rider();
  const phone = createFlakyPhone(rider, mix.faults);
  const rides = [];
  const tapped = [];

  for (const { cancels, then } of mix.taps) {
    const wanted = rides.filter((ride) => !ride.cancelled);
    if (cancels !== null && wanted.length > 0) {
      const ride = wanted[cancels % wanted.length];
      ride.cancelled = true;
      const id = await phone.tap("cancel", { bookingId: ride.id });
      if (!ride.isInstant) tapped.push(id);
    } else {
      const isInstant = mix.instantFirst && rides.length === 0;
      const scheduledAt = isInstant ? undefined : new Date(world.now() + DAY).toISOString();
      const note = `ride ${rides.length}`;
      const id = await phone.tap("book", tripRequest({ fareEstimate: FARE, scheduledAt, note }));
      rides.push({ id, note, isInstant });
      // An instant booking that waited too long steps out of line until the rider confirms it.
      if (!isInstant) tapped.push(id);
    }
    await INTERLUDES[then](phone);
    await between?.(phone);
  }
  await phone.drain();
  const [overdue] = phone.actions();
  if (overdue) await phone.queue.retry(overdue.id);
  await phone.drain();
  await phone.deliverDelayed();

  assert.deepEqual(phone.actions(), []);
  assert.deepEqual(phone.refusals, []);
  assertInOrder(phone, tapped);
  const { items } = await rider.get("/bookings");
  for (const { note, cancelled, isInstant } of rides) {
    const statuses = items.filter((booking) => booking.note === note).map((booking) => booking.status);
    if (cancelled) assert.match(statuses.join(), /^(cancelled)?$/, note);
    else assert.deepEqual(statuses, [isInstant ? "searching" : "requested"], note);
  }
}

const driverMix = fc.record({
  faults,
  interludes: fc.array(interlude, { minLength: 5, maxLength: 5 }),
  toll: fc.constantFrom(0, 0, 45),
  twist: fc.constantFrom("none", "none", "wrongCode", "riderCancels", "wrongAmount")
});

async function playDriver(world, people, photoBytes, mix) {
  const { rider, driver, booking } = await world.trip("assigned", people);
  const bookingId = booking.id;
  const phone = createFlakyPhone(driver, mix.faults);
  const due = FARE + mix.toll;
  const steps = [
    ["arrive", {}],
    ["start", { startCode: mix.twist === "wrongCode" ? "wrong" : booking.startCode }],
    mix.toll > 0 && [
      "toll",
      { tollId: randomUUID(), amount: mix.toll, photos: { proof: { id: randomUUID(), bytes: photoBytes } } }
    ],
    ["end", {}],
    ["collect", { method: "cash", amount: mix.twist === "wrongAmount" ? due - 10 : due }]
  ].filter(Boolean);

  if (mix.twist === "riderCancels") await rider.post(`/bookings/${bookingId}/cancel`);
  const tapped = [];
  for (const [at, [type, payload]] of steps.entries()) {
    tapped.push(await phone.tap(type, { bookingId, ...payload }));
    await INTERLUDES[mix.interludes[at]](phone);
  }
  await phone.drain();
  if (mix.twist === "wrongCode") {
    assert.deepEqual(
      phone.actions().map(({ id }) => id),
      tapped.slice(1),
      "the steps behind a wrong code are held"
    );
    await phone.deliverDelayed();
    // Wrong tries whose answers were lost count too, and may have locked the start.
    await world.advance(MINUTE);
    await phone.queue.retry(tapped[1], { startCode: booking.startCode });
    await phone.drain();
  }
  await phone.deliverDelayed();

  assert.deepEqual(phone.actions(), []);
  assertInOrder(phone, tapped);
  const { items: events } = await (await world.operator()).get(`/operator/bookings/${bookingId}/events`);
  const reported = events
    .filter((event) => event.kind === "reported")
    .flatMap((event) => JSON.parse(event.reason.split("\n")[1]).map((step) => step.type));
  const applied = steps.filter((_, at) => phone.accepted.includes(tapped[at])).map(([type]) => type);
  assert.deepEqual(
    [...applied, ...reported],
    steps.map(([type]) => type),
    "each step was either applied or reported, once"
  );

  const result = await rider.get(`/bookings/${bookingId}`);
  if (mix.twist === "riderCancels") return assert.equal(result.status, "cancelled");
  assert.deepEqual(
    [result.status, result.fareFinal, result.payment.status],
    ["completed", due, mix.twist === "wrongAmount" ? "pending" : "paid"]
  );
}

test("600 mixes of faults lose, double and reorder none of a rider's bookings and cancellations", async (t) => {
  const world = await startWorld(t);
  await fc.assert(
    fc.asyncProperty(riderMix, (mix) => playRider(world, mix)),
    { seed: SEED, numRuns: 600 }
  );
});

test("400 mixes of faults lose, double and reorder none of a driver's steps", async (t) => {
  const world = await startWorld(t);
  const photoBytes = (await samplePhoto()).toString("base64");
  let people;
  let trips = 0;
  async function play(mix) {
    // Each driver has a quota of uploads.
    if (trips++ % 40 === 0) {
      await people?.driver.post(`/drivers/${people.driver.id}/online`, { online: false });
      people = { rider: await world.rider(), driver: await world.driver() };
    }
    await playDriver(world, people, photoBytes, mix);
  }
  await fc.assert(fc.asyncProperty(driverMix, play), { seed: SEED, numRuns: 400, endOnFailure: true });
});

test("the same holds when the server restarts between taps", async (t) => {
  const world = await startWorld(t, { onDisk: true });
  async function restartServer(phone) {
    await phone.settle();
    await world.restart();
  }
  await fc.assert(
    fc.asyncProperty(riderMix, (mix) => playRider(world, mix, restartServer)),
    { seed: SEED, numRuns: 4 }
  );
});
