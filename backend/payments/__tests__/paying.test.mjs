import assert from "node:assert/strict";
import { test } from "node:test";
import { startWorld } from "../../testing/world.mjs";
import { addToll, adjust, bookingNow, confirm, end, entryOf, lateCancel, pay, paymentNow, settle } from "./helpers.mjs";

const duesOf = async (rider) => (await rider.get("/fares")).previousDues ?? 0;

test("only the assigned driver's word, for the amount due, marks a payment paid", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  const path = `/payments/${trip.booking.id}/confirm`;
  const cash = { method: "cash", amount: 460 };
  await trip.driver.refused("invalid_state", "POST", path, cash);
  await trip.rider.refused("invalid_state", "POST", "/payments", { bookingId: trip.booking.id, method: "cash" });

  const { payment } = await end(trip);
  assert.deepEqual([payment.id, payment.status, payment.amount], [trip.booking.id, "pending", 460]);
  assert.equal((await pay(trip, "cash")).status, "pending");
  await trip.rider.refused("forbidden", "POST", path, cash);
  await (await world.driver()).refused("not_found", "POST", path, cash);
  assert.equal((await trip.driver.refused("amount_changed", "POST", path, { ...cash, amount: 500 })).amount, 460);

  const [paid, again] = await Promise.all([confirm(trip, 460), confirm(trip, 460)]);
  assert.deepEqual([paid.status, paid.method, paid.receiptNo], ["paid", "cash", 1]);
  assert.deepEqual(again, paid);
  assert.deepEqual(await pay(trip, "upi"), paid);
  assert.equal((await confirm(await world.trip("completed", { driver: trip.driver }), 460)).receiptNo, 2);
});

test("with no processor, UPI means the driver's QR, and cards are refused", async (t) => {
  const world = await startWorld(t, { processor: null });
  const driver = await world.driver({ name: "Ramesh Yadav", upiId: "ramesh.y@examplebank" });
  const trip = await world.trip("assigned", { driver, paymentMethod: "digital" });
  assert.equal((await driver.get(`/bookings/${trip.booking.id}`)).payeeUpiId, "ramesh.y@examplebank");
  assert.equal(trip.booking.payeeUpiId, undefined);
  await driver.post(`/bookings/${trip.booking.id}/arrive`);
  await driver.post(`/bookings/${trip.booking.id}/start`, { startCode: trip.booking.startCode });
  await end(trip);

  const { status, checkout } = await pay(trip, "upi");
  assert.equal(status, "pending");
  assert.equal(checkout.qr, "upi://pay?pa=ramesh.y@examplebank&pn=Ramesh%20Yadav&am=460.00&cu=INR");
  await trip.rider.refused("method_unavailable", "POST", "/payments", { bookingId: trip.booking.id, method: "card" });
  await world.anonymous.refused("invalid_signature", "POST", "/payments/webhook", {});
  assert.equal((await confirm(trip, 460, "upi")).method, "upi");
  assert.equal((await bookingNow(trip)).payeeUpiId, undefined);
});

test("an unpaid trip is listed for both sides, and the driver can report it and go on", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("completed");
  await trip.driver.post(`/payments/${trip.booking.id}/not-paid`);
  for (const user of [trip.rider, trip.driver]) {
    const { items } = await user.get("/payments/unpaid");
    assert.deepEqual(
      items.map(({ id, amount, reported }) => [id, amount, reported]),
      [[trip.booking.id, 460, true]]
    );
  }
  assert.ok((await (await world.operator()).notificationTypes()).includes("operator_unpaid"));
  assert.equal((await world.trip("assigned", { driver: trip.driver })).booking.status, "assigned");
  await confirm(trip, 460);
  assert.deepEqual((await trip.rider.get("/payments/unpaid")).items, []);
});

test("a cancellation fee rides on the next trip, outside its fare and its 20% limit", async (t) => {
  const world = await startWorld(t);
  const cancelled = await lateCancel(world, { driver: await world.driver({ name: "Owed Driver" }) });
  const { rider } = cancelled;
  assert.deepEqual([(await paymentNow(cancelled)).amount, await duesOf(rider)], [50, 50]);

  const trip = await world.trip("in_progress", { rider, driver: await world.driver({ name: "Next Driver" }) });
  const running = await addToll(trip, 92);
  assert.deepEqual([running.previousDues, running.fareAwaitingApproval], [50, undefined]);
  const { fareFinal, payment } = await end(trip);
  assert.deepEqual([fareFinal, payment.previousDues, payment.amount], [552, 50, 602]);

  await confirm(trip, 602);
  const fee = await entryOf(world, cancelled);
  assert.deepEqual(
    [fee.status, fee.collectorName, fee.driverName, fee.owedToDriver, await duesOf(rider)],
    ["paid", "Next Driver", "Owed Driver", true, 0]
  );
  assert.equal((await trip.driver.get("/earnings")).feesHeld, 50);
  assert.equal((await adjust(world, cancelled, "passed-on")).owedToDriver, undefined);
  assert.equal((await trip.driver.get("/earnings")).feesHeld, 0);
});

test("a fee is never asked for twice: not on two trips, nor once it is paid or waived", async (t) => {
  const world = await startWorld(t);
  const first = await lateCancel(world);
  const people = { rider: first.rider, driver: first.driver };
  const second = await lateCancel(world, people);
  const trip = await world.trip("completed", people);
  assert.equal(trip.booking.payment.amount, 560);
  assert.equal((await world.trip("completed", people)).booking.payment.amount, 460);

  await pay(first, "upi");
  await settle(world, first, "paid");
  assert.equal((await paymentNow(trip)).amount, 510);
  await adjust(world, second, "lower", { charge: 20 });
  assert.equal((await paymentNow(trip)).amount, 480);
  await adjust(world, second, "waive");
  assert.equal((await confirm(trip, 460)).previousDues, 0);
});

test("waiving a fare leaves the fee that it carried for the next trip", async (t) => {
  const world = await startWorld(t);
  const { rider } = await lateCancel(world);
  const trip = await world.trip("completed", { rider });
  const waived = await adjust(world, trip, "waive");
  assert.deepEqual([waived.amount, waived.waived, (await bookingNow(trip)).fareFinal], [0, true, 0]);
  assert.equal(await duesOf(rider), 50);
});
