import assert from "node:assert/strict";
import test from "node:test";
import { DAY, MINUTE } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { PICKUP, tripRequest } from "../../testing/samples.mjs";
import { START, startWorld } from "../../testing/world.mjs";

const request = (changes) => tripRequest({ clientRequestId: "first", fareEstimate: 460, ...changes });
const countBookings = async (rider) => (await rider.get("/bookings")).items.length;

test("a repeat books nothing more: at once, after a restart, or a month later", async (t) => {
  const world = await startWorld(t, { onDisk: true });
  const rider = await world.rider();
  const book = () => rider.post("/bookings", request());
  const answers = await Promise.all([book(), book(), book()]);
  assert.equal(answers[0].status, "searching");
  await world.restart();
  answers.push(await book());
  await world.advance(31 * DAY);
  answers.push(await book());
  assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
  assert.equal(answers.at(-1).status, "no_driver");
  assert.equal(await countBookings(rider), 1);
  assert.notEqual((await (await world.rider()).post("/bookings", request())).id, answers[0].id);
});

test("a new booking is answered as it is then read", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  await world.driver();
  const forAnother = { passengerName: "Asha", passengerPhone: "98765 43210", note: "By the well" };
  for (const changes of [{ paymentMethod: "digital" }, { scheduledAt: iso(START + DAY), ...forAnother }]) {
    const created = await world.book(rider, changes);
    assert.deepEqual(created, await rider.get(`/bookings/${created.id}`));
  }
});

test("a higher fare is asked about, a lower one stands, and later edits never touch the booking", async (t) => {
  const world = await startWorld(t);
  const [rider, operator] = [await world.rider(), await world.operator()];
  const refusal = await rider.refused("fare_changed", "POST", "/bookings", request({ fareEstimate: 459 }));
  assert.equal(refusal.fareEstimate, 460);
  const booking = await rider.post("/bookings", request({ fareEstimate: 500, scheduledAt: iso(START + DAY) }));
  assert.equal(booking.fareEstimate, 460);

  const dearer = { baseFare: 900, perKm: 50, minFare: 900, nightMultiplier: 2, waitPerMin: 9 };
  await operator.put("/operator/fares/sedan", dearer);
  const url = `/bookings/${booking.id}/reschedule`;
  const atNight = { scheduledAt: "2027-03-11T23:00:00+05:30", fareEstimate: 460 };
  assert.equal((await rider.refused("fare_changed", "POST", url, atNight)).fareEstimate, 575);
  const moved = await rider.post(url, { ...atNight, fareEstimate: 575 });
  assert.deepEqual([moved.fareEstimate, moved.scheduledAt], [575, "2027-03-11T17:30:00.000Z"]);
});

test("bad input is refused by name and books nothing", async (t) => {
  const rider = await (await startWorld(t)).rider();
  const cases = [
    ["too_many_passengers", "passengers", { passengers: 5 }],
    ["invalid_request", "passengers", { passengers: 0 }],
    ["invalid_request", "clientRequestId", { clientRequestId: undefined }],
    ["invalid_request", "pickup.lat", { pickup: { ...PICKUP, lat: null } }],
    ["invalid_request", "pickup.text", { pickup: { ...PICKUP, text: " " } }],
    ["invalid_request", "note", { note: "न".repeat(301) }],
    ["invalid_request", "note", { note: "a\u0000" }],
    ["invalid_request", "scheduledAt", { scheduledAt: "2027-03-11T10:00:00" }],
    ["invalid_request", "scheduledAt", { scheduledAt: "2027-02-30T10:00:00Z" }],
    ["invalid_phone", "passengerPhone", { passengerPhone: "12345" }],
    ["schedule_too_soon", "scheduledAt", { scheduledAt: iso(START + 28 * MINUTE - 1) }],
    ["schedule_too_far", "scheduledAt", { scheduledAt: iso(START + 7 * DAY + 1) }]
  ];
  for (const [code, field, changes] of cases) {
    assert.equal((await rider.refused(code, "POST", "/bookings", request(changes))).field, field);
  }
  assert.equal(await countBookings(rider), 0);
});

test("a rider has one instant booking and ten advance ones at a time", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  const both = await Promise.all(
    ["a", "b"].map((clientRequestId) => rider.send("POST", "/bookings", request({ clientRequestId })))
  );
  assert.deepEqual(both.map((response) => response.json().error?.code).sort(), ["active_booking_exists", undefined]);
  for (const ahead of [28 * MINUTE, ...Array(9).fill(7 * DAY)])
    await world.book(rider, { scheduledAt: iso(START + ahead) });
  await rider.refused("too_many_bookings", "POST", "/bookings", request({ scheduledAt: iso(START + DAY) }));
  assert.equal((await rider.get("/bookings?view=open")).items.length, 11);
});

test("the list pages newest first, and holds only the caller's own", async (t) => {
  const world = await startWorld(t);
  const [rider, other] = [await world.rider(), await world.rider()];
  const ids = [];
  for (let booked = 0; booked < 23; booked++) {
    ids.unshift((await world.book(rider)).id);
    await rider.post(`/bookings/${ids[0]}/cancel`);
  }
  const first = await rider.get("/bookings");
  const second = await rider.get(`/bookings?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids
  );
  assert.equal(second.next, null);
  assert.equal(await countBookings(other), 0);
  await other.refused("not_found", "GET", `/bookings/${ids[0]}`);
  await other.refused("not_found", "POST", "/bookings", request({ retryOfId: ids[0] }));
});
