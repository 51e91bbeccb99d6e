import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { TOLL_LIMITS } from "../../../rules/final-fare.mjs";
import { HOUR, MINUTE, SECOND } from "../../../rules/india-time.mjs";
import { northOfPickup, samplePhoto } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";
import { addToll, answerFare, bookingNow, confirm, end } from "./helpers.mjs";

const start = ({ driver, booking }, ageMs) =>
  driver.post(`/bookings/${booking.id}/start`, { startCode: booking.startCode, ageMs });

test("waiting counts whole minutes past the ten free ones", async (t) => {
  const world = await startWorld(t);
  const { rider, driver } = { rider: await world.rider(), driver: await world.driver() };
  for (const [waited, fareFinal] of [
    [11 * MINUTE - 1, 460],
    [11 * MINUTE, 462],
    [15 * MINUTE + 59 * SECOND, 470]
  ]) {
    const trip = await world.trip("arrived", { rider, driver });
    assert.equal(trip.booking.waitPerMin, 2);
    await world.advance(waited);
    await start(trip);
    await world.advance(HOUR);
    assert.equal((await end(trip)).fareFinal, fareFinal);
  }
});

test("a start sent late counts from the tap, and a far arrival starts no clock", async (t) => {
  const world = await startWorld(t);
  const late = await world.trip("arrived");
  await world.advance(40 * MINUTE);
  await start(late, 28 * MINUTE);
  assert.equal((await end(late)).fareFinal, 464);

  const far = await world.trip("assigned", { driver: late.driver });
  const { lat, lng } = northOfPickup(3.1);
  assert.equal((await far.driver.post(`/bookings/${far.booking.id}/arrive`, { lat, lng })).waitPerMin, undefined);
  await world.advance(40 * MINUTE);
  await start(far);
  assert.equal((await end(far)).fareFinal, 460);
});

test("a toll needs the driver's own photo, which the rider can see until it is removed", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  const { rider, driver } = trip;
  const path = `/bookings/${trip.booking.id}/tolls`;
  const { url: anothersPhoto } = await (await world.applicant()).upload(await samplePhoto());
  for (const proofUrl of [undefined, null, " ", "https://example.com/a.jpg", anothersPhoto]) {
    await driver.refused("proof_required", "POST", path, { amount: 65, proofUrl });
  }
  for (const amount of [0, -5, 6.5, TOLL_LIMITS.amount + 1]) {
    await driver.refused("invalid_request", "POST", path, { amount, proofUrl: anothersPhoto });
  }

  await addToll(trip, 65, { tollId: "first" });
  await addToll(trip, 65, { tollId: "first" });
  await addToll(trip, 20);
  const { items } = await rider.get(path);
  assert.deepEqual(
    items.map(({ amount }) => amount),
    [65, 20]
  );
  assert.equal((await rider.send("GET", items[0].proofUrl)).statusCode, 200);
  await (await world.rider()).refused("not_found", "GET", path);

  await driver.post(`${path}/first/remove`);
  assert.equal((await driver.post(`${path}/first/remove`)).tollTotal, 20);
  assert.equal((await rider.send("GET", items[0].proofUrl)).statusCode, 404);
  assert.equal((await end(trip)).fareFinal, 480);
  await driver.refused("invalid_state", "POST", `${path}/${items[1].id}/remove`);
  await driver.refused("invalid_state", "POST", path, { amount: 5, proofUrl: items[1].proofUrl });
});

test("exactly 120% needs no approval; a rupee more is held at 120% until the rider approves", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  const approval = `/bookings/${trip.booking.id}/fare-approval`;
  assert.equal((await addToll(trip, 92)).fareAwaitingApproval, undefined);
  await trip.rider.refused("invalid_state", "POST", approval, { approved: true });
  assert.equal((await addToll(trip, 1)).fareAwaitingApproval, 553);
  assert.ok((await trip.rider.notificationTypes()).includes("fare_approval"));

  const ended = await end(trip);
  assert.deepEqual([ended.fareFinal, ended.payment.amount, ended.fareAwaitingApproval], [552, 552, 553]);
  await trip.driver.refused("forbidden", "POST", approval, { approved: true });
  const approved = await answerFare(trip, true);
  assert.deepEqual([approved.fareFinal, approved.payment.amount, approved.fareAwaitingApproval], [553, 553, undefined]);
});

test("an approval covers the sum that was shown, and a refusal leaves it", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  await addToll(trip, 140);
  await addToll(trip, 100);
  assert.equal((await answerFare(trip, true, 600)).fareAwaitingApproval, 700);
  assert.equal((await answerFare(trip, false)).fareAwaitingApproval, undefined);
  assert.equal((await addToll(trip, 10)).fareAwaitingApproval, 710);
  assert.equal((await end(trip)).fareFinal, 600);

  await confirm(trip, 600);
  await trip.rider.refused("invalid_state", "POST", `/bookings/${trip.booking.id}/fare-approval`, { approved: true });
  const paid = await bookingNow(trip);
  assert.deepEqual([paid.fareFinal, paid.fareAwaitingApproval], [600, undefined]);
});

test("an approval cannot be given ahead for tolls that are yet to come", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  await addToll(trip, 140);
  await answerFare(trip, true, 5000);
  await addToll(trip, 100);
  assert.equal((await end(trip)).fareFinal, 600);
});

test("the rider is asked as soon as waiting alone passes the mark", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("arrived");
  const sumsAsked = async () =>
    (await trip.rider.get("/notifications")).items
      .filter(({ type }) => type === "fare_approval")
      .map(({ payload }) => payload.amount);
  await world.advance(57 * MINUTE - 1);
  assert.deepEqual([(await bookingNow(trip)).fareAwaitingApproval, await sumsAsked()], [undefined, []]);
  await world.advance(1);
  assert.deepEqual([(await bookingNow(trip)).fareAwaitingApproval, await sumsAsked()], [554, [554]]);
  await world.advance(MINUTE);
  await answerFare(trip, true);
  await start(trip);
  assert.deepEqual([(await end(trip)).fareFinal, await sumsAsked()], [556, [554]]);
});

test("a poll stays within 900 bytes with as many tolls as a trip can take", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress", { driver: await world.driver({ upiId: "9876543210@examplebank" }) });
  const { url: proofUrl } = await trip.driver.upload(await samplePhoto());
  const path = `/bookings/${trip.booking.id}`;
  for (let count = 0; count < TOLL_LIMITS.count; count++) {
    await trip.driver.post(`${path}/tolls`, { amount: TOLL_LIMITS.amount, proofUrl });
  }
  await trip.driver.refused("too_many_tolls", "POST", `${path}/tolls`, { amount: 1, proofUrl });

  const sizes = () =>
    Promise.all([trip.rider, trip.driver].map(async (user) => gzipSync((await user.send("GET", path)).body).length));
  const onTheWay = await sizes();
  await end(trip);
  await trip.rider.post("/payments", { bookingId: trip.booking.id, method: "upi" });
  const largest = Math.max(...onTheWay, ...(await sizes()));
  assert.ok(largest <= 900, `${largest} bytes`);
});
