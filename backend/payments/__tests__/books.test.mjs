import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { DAY, indiaInstant, MINUTE } from "../../../rules/india-time.mjs";
import { PICKUP } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";
import { erasePaymentData } from "../erasure.mjs";
import { addToll, adjust, bookingNow, confirm, end, entryOf, lateCancel, pay, settle } from "./helpers.mjs";

test("earnings fall on India days, from Monday to Sunday, with cash and digital apart", async (t) => {
  const world = await startWorld(t);
  const people = { rider: await world.rider(), driver: await world.driver() };
  async function endAt(at, method) {
    const trip = await world.trip("in_progress", people);
    await world.setTime(at);
    const { payment } = await end(trip);
    return method && confirm(trip, payment.amount, method);
  }
  await endAt(indiaInstant("2027-03-15") - 1, "cash");
  await endAt(indiaInstant("2027-03-15"), "upi");
  await endAt(indiaInstant("2027-03-15", 5));

  const { days } = await people.driver.get("/earnings");
  assert.deepEqual(days[0], { date: "2027-03-15", trips: 2, cash: 0, digital: 575, unpaid: 575 });
  const weekBefore = (await people.driver.get("/earnings?date=2027-03-14")).days;
  assert.deepEqual(weekBefore.at(-1), { date: "2027-03-14", trips: 1, cash: 460, digital: 0, unpaid: 0 });
  const { items } = await people.driver.get("/earnings/trips?from=2027-03-15&to=2027-03-15");
  assert.deepEqual(
    items.map(({ moneyKind }) => moneyKind),
    ["unpaid", "digital"]
  );
  assert.deepEqual((await (await world.driver()).get("/earnings/trips")).items, []);
});

test("the operator's filters give matching rows and totals, with each fee counted once", async (t) => {
  const world = await startWorld(t);
  const fee = await lateCancel(world);
  const people = { rider: fee.rider, driver: fee.driver };
  await confirm(await world.trip("completed", people), 510);
  await world.advance(DAY);
  const twice = await world.trip("completed", people);
  await pay(twice, "card");
  await settle(world, twice, "paid");
  await confirm(twice, 460);
  await world.trip("completed", people);

  const operator = await world.operator();
  const expected = {
    "": [4, 510, 460, 460],
    "status=pending": [1, 0, 0, 460],
    "method=card": [1, 0, 460, 0],
    "status=paid&method=cash": [2, 510, 0, 0],
    "to=2027-03-10": [2, 510, 0, 0],
    "from=2027-03-11&to=2027-03-11": [2, 0, 460, 460],
    "view=fees&status=paid": [1, 50, 0, 0],
    "view=to_return": [1, 0, 460, 0],
    "view=paid_twice": [1, 0, 460, 0],
    "view=paid_twice&method=cash": [0, 0, 0, 0]
  };
  for (const [query, [count, cash, digital, unpaid]] of Object.entries(expected)) {
    const { items, totals } = await operator.get(`/operator/payments?${query}`);
    assert.deepEqual([items.length, totals], [count, { count, cash, digital, unpaid, refunded: 0 }], query);
  }
});

test("lowering, settling and refunding each need a reason, and are recorded with it", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const trip = await world.trip("in_progress");
  await addToll(trip, 200);
  await end(trip);
  const refused = (code, name, body) =>
    operator.refused(code, "POST", `/operator/payments/${trip.booking.id}/${name}`, { reason: "Why", ...body });

  await refused("reason_required", "lower", { charge: 400, reason: " " });
  await refused("invalid_request", "lower", { charge: 552 });
  await refused("invalid_state", "refund");
  await adjust(world, trip, "lower", { charge: 400, reason: "Ended short" });
  await trip.rider.refused("invalid_state", "POST", `/bookings/${trip.booking.id}/fare-approval`, { approved: true });
  assert.equal((await bookingNow(trip)).fareFinal, 400);

  await adjust(world, trip, "settle", { method: "cash", reason: "Phone broke" });
  assert.equal((await confirm(trip, 400)).paidTwice, undefined);
  await refused("invalid_state", "waive");
  await refused("invalid_request", "refund", { amount: 401 });
  assert.equal((await adjust(world, trip, "refund", { amount: 100, reason: "Part" })).status, "paid");
  const { status, toReturnByHand, records } = await adjust(world, trip, "refund", { reason: "Rest" });
  assert.deepEqual([status, toReturnByHand], ["refunded", 400]);
  assert.deepEqual(
    records.slice(1).map(({ kind, amount, reason, actorRole }) => [kind, amount, reason, actorRole]),
    [
      ["lowered", 400, "Ended short", "operator"],
      ["settled", 400, "Phone broke", "operator"],
      ["refund_opened", 100, "Part", "operator"],
      ["refund_opened", 300, "Rest", "operator"]
    ]
  );
});

test("an online payment is refunded through the processor", async (t) => {
  const world = await startWorld(t);
  const fee = await lateCancel(world);
  const trip = await world.trip("completed", { rider: fee.rider });
  await pay(trip, "upi");
  await settle(world, trip, "paid");
  await adjust(world, fee, "refund");
  await adjust(world, trip, "refund", { amount: 60 });
  await world.advance(MINUTE);
  const [order] = world.ctx.processor.orders.values();
  assert.deepEqual([order.amountPaise, order.refundedPaise], [51_000, 11_000]);
});

test("the CSV keeps Hindi, and no text of a user's becomes a formula", async (t) => {
  const world = await startWorld(t);
  const people = { rider: await world.rider({ name: '=HYPERLINK("x"),1' }), driver: await world.driver() };
  const places = ["हैदरगढ़, बाराबंकी", "+1+1", "-2", "@SUM(A1)", "a;=1\nb"];
  for (const text of places) await world.trip("completed", { ...people, pickup: { ...PICKUP, text } });

  const response = await (await world.operator()).send("GET", "/operator/payments.csv?status=pending");
  assert.deepEqual([...response.rawPayload.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  const rows = parse(response.rawPayload, { bom: true, columns: true }).reverse();
  assert.deepEqual(
    rows.slice(0, 4).map((row) => row.From),
    ["हैदरगढ़, बाराबंकी", "'+1+1", "'-2", "'@SUM(A1)"]
  );
  assert.deepEqual(
    [rows.length, rows[0].Rider, rows[0]["Amount due"], rows[0]["Opened (India time)"]],
    [5, `'=HYPERLINK("x"),1`, "460", "2027-03-10 10:00:00"]
  );
  await people.rider.refused("forbidden", "GET", "/operator/payments.csv");
});

test("erasing a user blanks proofs and reasons, and keeps the sums", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  await addToll(trip, 65);
  await end(trip);
  await trip.driver.post(`/payments/${trip.booking.id}/not-paid`, { reason: "Lives behind the temple" });
  await erasePaymentData(world.ctx, trip.rider.id);

  const entry = await entryOf(world, trip);
  assert.deepEqual([entry.amount, entry.records.at(-1).reason ?? null], [525, null]);
  const { items } = await trip.driver.get(`/bookings/${trip.booking.id}/tolls`);
  assert.deepEqual([items[0].amount, items[0].proofUrl ?? null], [65, null]);
});
