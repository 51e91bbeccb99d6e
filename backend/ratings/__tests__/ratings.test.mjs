import assert from "node:assert/strict";
import { test } from "node:test";
import { startWorld } from "../../testing/world.mjs";

const averageOf = async (driver) => (await driver.get(`/drivers/${driver.id}`)).ratingAvg;

test("a rating is kept on the trip and feeds the driver's average", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("completed");
  const rating = await rider.post("/ratings", { bookingId: booking.id, stars: 5, comment: "  समय पर आए  " });
  assert.deepEqual(rating, {
    bookingId: booking.id,
    riderId: rider.id,
    driverId: driver.id,
    stars: 5,
    comment: "समय पर आए",
    createdAt: new Date(world.now()).toISOString()
  });
  assert.equal((await rider.get(`/bookings/${booking.id}`)).stars, 5);

  const second = await world.trip("completed", { driver });
  await second.rider.post("/ratings", { bookingId: second.booking.id, stars: 2 });
  assert.equal(await averageOf(driver), 3.5);
});

test("a trip is rated once, however the requests race or repeat", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("completed");
  const request = { bookingId: booking.id, stars: 4, clientRequestId: "tap" };
  const [first, repeat] = await Promise.all([rider.post("/ratings", request), rider.post("/ratings", request)]);
  assert.deepEqual(repeat, first);

  const refusal = await rider.refused("already_rated", "POST", "/ratings", { bookingId: booking.id, stars: 1 });
  assert.equal(refusal.status, 409);
  const { ratingAvg, ratingCount } = await driver.get(`/drivers/${driver.id}`);
  assert.deepEqual({ ratingAvg, ratingCount }, { ratingAvg: 4, ratingCount: 1 });
});

test("only the rider of a completed trip can rate it", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("in_progress");
  const request = { bookingId: booking.id, stars: 5 };
  await rider.refused("invalid_state", "POST", "/ratings", request);
  await driver.post(`/bookings/${booking.id}/end`);

  await driver.refused("forbidden", "POST", "/ratings", request);
  await (await world.rider()).refused("not_found", "POST", "/ratings", request);
  await world.anonymous.refused("unauthorized", "POST", "/ratings", request);
  assert.equal(await averageOf(driver), undefined);
});

test("stars are whole numbers from 1 to 5, and a comment has up to 300 characters", async (t) => {
  const world = await startWorld(t);
  const { rider, booking } = await world.trip("completed");
  const rating = (changes) => ({ bookingId: booking.id, stars: 1, ...changes });
  for (const wrong of [{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { stars: "5" }, { comment: "क".repeat(301) }]) {
    const { field } = await rider.refused("invalid_request", "POST", "/ratings", rating(wrong));
    assert.equal(field, Object.keys(wrong)[0]);
  }
  assert.equal((await rider.post("/ratings", rating({ comment: "क".repeat(300) }))).comment.length, 300);
});

test("operators alone read the comments, newest first, a page at a time", async (t) => {
  const world = await startWorld(t);
  const [rider, driver, operator] = [await world.rider(), await world.driver(), await world.operator()];
  const written = Array.from({ length: 21 }, (_, count) => `Comment ${count}`);
  for (const comment of [" ", ...written]) {
    const { booking } = await world.trip("completed", { rider, driver });
    await rider.post("/ratings", { bookingId: booking.id, stars: 3, comment });
  }

  const first = await operator.get("/operator/ratings");
  const second = await operator.get(`/operator/ratings?cursor=${first.next}`);
  const comments = [...first.items, ...second.items].map(({ comment }) => comment);
  assert.deepEqual(comments, written.toReversed());
  assert.equal(second.next, null);
  assert.deepEqual([first.items[0].riderName, first.items[0].driverName], ["Test Rider", "Test Driver"]);
  for (const other of [rider, driver]) await other.refused("forbidden", "GET", "/operator/ratings");
});
