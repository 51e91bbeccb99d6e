import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../../rules/india-time.mjs";
import { startWorld } from "../../testing/world.mjs";

const isBlocked = async (user) => assert.equal((await user.refused("active_trip", "POST", "/me/deletion")).status, 409);

async function assignedAhead(world, lead) {
  const [rider, driver, operator] = [await world.rider(), await world.driver(), await world.operator()];
  const { id } = await world.book(rider, { scheduledAt: new Date(world.now() + lead).toISOString() });
  const booking = await operator.post(`/operator/bookings/${id}/assign`, { driverId: driver.id });
  return { rider, driver, operator, booking };
}

for (const status of ["assigned", "arrived", "in_progress"]) {
  test(`deletion is blocked for both sides of a trip that is ${status}, and changes nothing`, async (t) => {
    const world = await startWorld(t);
    const { rider, driver, booking } = await world.trip(status);
    for (const user of [rider, driver]) {
      await isBlocked(user);
      assert.equal((await user.get("/me")).deletionRequestedAt, null);
      assert.equal((await user.get(`/bookings/${booking.id}`)).status, status);
    }
  });
}

test("deletion is blocked during a search, and allowed once it has ended", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  await world.book(rider);
  await isBlocked(rider);
  await world.advance(3 * MINUTE);
  assert.equal((await rider.post("/me/deletion")).deletionRequestedAt, new Date(world.now()).toISOString());
});

test("an assigned advance booking blocks deletion from 60 minutes before its pickup", async (t) => {
  const world = await startWorld(t);
  const { rider, driver } = await assignedAhead(world, HOUR);
  for (const user of [rider, driver]) await isBlocked(user);
});

test("a rider's request cancels upcoming bookings free, tells the driver and ends every session", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, operator, booking } = await assignedAhead(world, HOUR + MINUTE + 1);
  const unassigned = await world.book(rider, { scheduledAt: new Date(world.now() + DAY).toISOString() });
  await world.advance(MINUTE);
  const otherPhone = await world.signIn(rider.phone);
  await rider.post("/me/deletion");

  for (const session of [rider, otherPhone]) await session.refused("unauthorized", "GET", "/me");
  for (const { id } of [booking, unassigned]) {
    const { status, cancelFee, replacedById } = await operator.get(`/bookings/${id}`);
    assert.deepEqual([status, cancelFee, replacedById], ["cancelled", 0, undefined]);
  }
  assert.ok((await driver.notificationTypes()).includes("booking_cancelled"));
});

test("a driver's request takes them offline, with no strike, and opens a replacement for each job", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, operator, booking } = await assignedAhead(world, DAY);
  await driver.post("/me/deletion");

  const { replacedById } = await rider.get(`/bookings/${booking.id}`);
  const { status, fareEstimate, scheduledAt } = await rider.get(`/bookings/${replacedById}`);
  assert.deepEqual([status, fareEstimate, scheduledAt], ["requested", booking.fareEstimate, booking.scheduledAt]);
  const { online, strikes } = await operator.get(`/drivers/${driver.id}`);
  assert.deepEqual({ online, strikes }, { online: false, strikes: 0 });
  const assignAgain = ["POST", `/operator/bookings/${replacedById}/assign`, { driverId: driver.id }];
  await operator.refused("driver_not_eligible", ...assignAgain);
});

test("a request that races a driver's Accept never leaves a leaving rider with a driver", async (t) => {
  const world = await startWorld(t);
  const [rider, driver, operator] = [await world.rider(), await world.driver(), await world.operator()];
  const { id } = await world.book(rider, { scheduledAt: new Date(world.now() + 45 * MINUTE).toISOString() });
  const offer = await driver.offer();
  const answers = await Promise.all([
    rider.send("POST", "/me/deletion"),
    driver.send("POST", `/offers/${offer.id}/accept`)
  ]);
  const [deleted, accepted] = answers.map(({ statusCode }) => statusCode === 200);
  assert.notEqual(deleted, accepted);
  assert.equal((await operator.get(`/bookings/${id}`)).status, deleted ? "cancelled" : "assigned");
});

test("signing in before day 28 offers to keep the account, and nothing else works until then", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  await rider.post("/me/deletion");
  await world.advance(28 * DAY - 1);

  const back = await world.signIn(rider.phone);
  assert.equal(back.id, rider.id);
  assert.ok(back.user.deletionRequestedAt);
  const place = { label: "home", lat: 26.6, lng: 81.36, addressText: "Haidargarh" };
  await back.refused("deletion_pending", "POST", "/me/places", place);

  assert.equal((await back.delete("/me/deletion")).deletionRequestedAt, null);
  await world.advance(30 * DAY);
  assert.equal((await back.get("/me")).name, "Test Rider");
  await back.post("/me/places", place);
});

test("asking again does not put the day off, and afterwards the number starts afresh", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  const { deletionRequestedAt } = await rider.post("/me/deletion");
  await world.advance(20 * DAY);
  const again = await (await world.signIn(rider.phone)).post("/me/deletion");
  assert.equal(again.deletionRequestedAt, deletionRequestedAt);

  await world.advance(8 * DAY);
  const { user } = await world.signIn(rider.phone);
  assert.notEqual(user.id, rider.id);
  assert.equal(user.role, null);
  assert.ok(!user.name && !user.deletionRequestedAt);
});

test("a replacement that opens while its rider asks for deletion is cancelled too", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  for (let round = 0; round < 5; round++) {
    const [rider, driver] = [await world.rider(), await world.driver({ online: false })];
    const { id } = await world.book(rider, { scheduledAt: new Date(world.now() + 5 * HOUR).toISOString() });
    await operator.post(`/operator/bookings/${id}/assign`, { driverId: driver.id });
    await Promise.all([driver.send("POST", `/bookings/${id}/cancel`), rider.post("/me/deletion")]);
    assert.deepEqual((await operator.get("/operator/bookings?view=unassigned")).items, []);
  }
});
