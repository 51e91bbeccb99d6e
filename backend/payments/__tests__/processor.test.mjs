import assert from "node:assert/strict";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { DAY, MINUTE } from "../../../rules/india-time.mjs";
import { createTestProcessor } from "../../demo/test-processor.mjs";
import { startWorld } from "../../testing/world.mjs";
import { loadProcessor } from "../load-processor.mjs";
import { describeProcessorContract } from "../processor-contract.mjs";
import {
  addToll,
  adjust,
  answerFare,
  confirm,
  end,
  entryOf,
  pay,
  paymentNow,
  recordKinds,
  settle
} from "./helpers.mjs";

const underContract = createTestProcessor();
describeProcessorContract("The test processor", { processor: underContract, settle: underContract.settle });

async function startPaying(t, options) {
  const world = await startWorld(t, options);
  const trip = await world.trip("completed", { paymentMethod: "digital" });
  const started = await pay(trip, "upi", { clientRequestId: "first" });
  const { processor } = world.ctx;
  const [[reference, order]] = processor.orders;
  return { world, trip, started, processor, reference, order };
}

function down() {
  throw new Error("The processor is down.");
}

test("a declined attempt leaves the payment pending, and a retry can pay it", async (t) => {
  const { world, trip, started, processor } = await startPaying(t);
  assert.deepEqual([started.status, started.attempt, started.checkout.kind], ["pending", "checking", "test"]);
  await pay(trip, "upi", { clientRequestId: "first" });
  assert.equal(processor.orders.size, 1);

  const declined = await settle(world, trip, "failed");
  assert.deepEqual([declined.status, declined.attempt], ["pending", "failed"]);
  const retry = await pay(trip, "card");
  const paid = await settle(world, trip, "paid", "repeat");
  assert.deepEqual([paid.status, paid.method, paid.providerOrderId], ["paid", "card", retry.providerOrderId]);
  assert.deepEqual(await settle(world, trip, "failed"), paid);
  const story = ["opened", "attempt_started", "attempt_failed", "attempt_started", "attempt_paid"];
  assert.deepEqual(await recordKinds(world, trip), story);
});

test("a webhook counts only when signed, and only as a hint", async (t) => {
  const { world, trip, processor, reference, order } = await startPaying(t);
  const send = async ({ body, headers }) =>
    (await world.anonymous.send("POST", "/payments/webhook", body, headers)).statusCode;
  const webhook = processor.settle(reference, "paid");

  assert.equal(await send({ body: webhook.body, headers: { "content-type": "application/json" } }), 400);
  assert.equal(await send({ ...webhook, body: Buffer.concat([webhook.body, Buffer.from(" ")]) }), 400);
  assert.equal(await send({}), 400);
  order.status = "pending";
  assert.equal(await send(webhook), 200);
  assert.equal((await paymentNow(trip)).status, "pending");
  order.status = "paid";
  assert.equal(await send(webhook), 200);
  assert.equal((await paymentNow(trip)).status, "paid");
});

test("webhooks that come late and out of order change nothing", async (t) => {
  const { world, trip } = await startPaying(t);
  await settle(world, trip, "failed", "hold");
  assert.equal((await settle(world, trip, "paid", "hold")).status, "pending");
  await world.anonymous.post("/demo/webhooks", { newestFirst: true });
  assert.deepEqual(await recordKinds(world, trip), ["opened", "attempt_started", "attempt_paid"]);
});

test("the sweep finds a success whose webhook was lost, also after a restart and an outage", async (t) => {
  const { world, trip, processor } = await startPaying(t, { onDisk: true, processor: createTestProcessor() });
  await settle(world, trip, "paid", "lose");
  await world.restart();
  const outage = t.mock.method(processor, "getOrder", down);
  await world.advance(4 * DAY);
  assert.equal((await paymentNow(trip)).attempt, "checking");
  outage.mock.restore();
  await world.advance(DAY);
  assert.equal((await paymentNow(trip)).status, "paid");
});

test("an abandoned attempt fails after 15 minutes, and is watched for three days", async (t) => {
  const { world, trip, processor } = await startPaying(t);
  await world.advance(15 * MINUTE);
  assert.deepEqual([(await paymentNow(trip)).status, (await paymentNow(trip)).attempt], ["pending", "failed"]);
  const asked = t.mock.method(processor, "getOrder").mock;
  for (let day = 0; day < 5; day++) await world.advance(DAY);
  assert.equal(asked.callCount(), 3);
});

test("a late success after cash is refunded once, and the payment stays paid in cash", async (t) => {
  const { world, trip, order } = await startPaying(t);
  await pay(trip, "cash");
  await confirm(trip, 460);
  const after = await settle(world, trip, "paid", "repeat");
  assert.deepEqual([after.status, after.method, after.paidTwice], ["paid", "cash", true]);
  assert.equal((await entryOf(world, trip)).refundUnderWay, 460);
  for (let sweep = 0; sweep < 3; sweep++) await world.advance(MINUTE);
  assert.equal(order.refundedPaise, 46_000);
  assert.deepEqual((await recordKinds(world, trip)).slice(-3), ["attempt_paid", "refund_opened", "refund_done"]);
});

test("cash taken after the processor was paid is the driver's to hand back", async (t) => {
  const { world, trip, order } = await startPaying(t);
  await settle(world, trip, "paid");
  await confirm(trip, 460);
  assert.equal((await confirm(trip, 460)).method, "upi");
  await world.advance(MINUTE);
  assert.deepEqual([(await entryOf(world, trip)).toReturnByHand, order.refundedPaise], [460, 0]);
  assert.equal((await adjust(world, trip, "returned")).toReturnByHand, undefined);
});

test("money for any sum but the one due goes back, and the payment stays pending", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  await addToll(trip, 200);
  await end(trip);
  await pay(trip, "upi");
  await answerFare(trip, true);
  const after = await settle(world, trip, "paid");
  assert.deepEqual([after.status, after.amount, after.attempt], ["pending", 660, "returned"]);
  assert.equal((await entryOf(world, trip)).refundUnderWay, 552);
  const stale = { bookingId: trip.booking.id, method: "upi", amount: 552 };
  await trip.rider.refused("amount_changed", "POST", "/payments", stale);
});

test("a refund that the processor turns down goes to the operator", async (t) => {
  const { world, trip, processor } = await startPaying(t);
  await settle(world, trip, "paid");
  t.mock.method(processor, "refund", async () => ({ status: "failed" }));
  await adjust(world, trip, "refund", { amount: 60 });
  await world.advance(MINUTE);
  assert.equal((await entryOf(world, trip)).toReturnByHand, 60);
  assert.ok((await (await world.operator()).notificationTypes()).includes("refund_failed"));
});

test("a processor that is down fails the attempt in view, and attempts are limited", async (t) => {
  const { trip, processor } = await startPaying(t);
  const request = { bookingId: trip.booking.id, method: "upi" };
  const outage = t.mock.method(processor, "createOrder", down);
  await trip.rider.refused("processor_unavailable", "POST", "/payments", request);
  assert.equal((await paymentNow(trip)).attempt, "failed");
  outage.mock.restore();
  for (let attempts = 2; attempts < 20; attempts++) await pay(trip, "upi");
  await trip.rider.refused("too_many_attempts", "POST", "/payments", request);
  assert.equal((await pay(trip, "cash")).method, "cash");
});

test("an adapter is loaded from its file, unless it is incomplete or the test processor", async (t) => {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "taxi-adapter-"));
  t.after(() => fs.rm(folder, { recursive: true }));
  async function load(name, changes) {
    const source = `import { createTestProcessor } from "${import.meta.resolve("../../demo/test-processor.mjs")}";
      export const createProcessor = () => ({ ...createTestProcessor(), ${changes} });`;
    await fs.writeFile(path.join(folder, name), source);
    return loadProcessor(path.join(folder, name));
  }
  assert.equal(await loadProcessor(undefined), null);
  assert.deepEqual(await (await load("whole.mjs", "isTest: false")).getRefund({}), { status: "unknown" });
  await assert.rejects(load("partial.mjs", "isTest: false, refund: null"), /lacks refund/);
  await assert.rejects(load("test.mjs", ""), /moves no money/);
});
