import assert from "node:assert/strict";
import test from "node:test";
import { HOUR, MINUTE, SECOND } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { START, startWorld } from "../../testing/world.mjs";
import { notify } from "../notify.mjs";
import { SMS_TEXTS, smsText } from "../sms-texts.mjs";

async function bookWithGatewayDown(t) {
  const world = await startWorld(t);
  const [rider, driver, operator] = [
    await world.rider(),
    await world.driver({ online: false }),
    await world.operator()
  ];
  const booking = await world.book(rider, { scheduledAt: iso(START + 30 * MINUTE) });
  await world.advance(0);
  world.sentSms.length = 0;
  const gateway = t.mock.method(world.ctx.sms, "send", () => Promise.reject(new Error("gateway down")));
  await operator.post(`/operator/bookings/${booking.id}/assign`, { driverId: driver.id });
  await world.advance(0);
  const sentToRider = () => world.sentSms.filter(({ to }) => to === rider.phone).map(({ template }) => template);
  return { world, operator, booking, gateway, sentToRider };
}

test("an SMS is retried until it is sent, once", async (t) => {
  const { world, gateway, sentToRider } = await bookWithGatewayDown(t);
  await world.advance(30 * SECOND);
  gateway.mock.restore();
  await world.advance(MINUTE);
  await world.advance(10 * MINUTE);
  assert.deepEqual(sentToRider(), ["driver_assigned"]);
});

test("an SMS that is stale is dropped", async (t) => {
  const { world, gateway, sentToRider } = await bookWithGatewayDown(t);
  gateway.mock.restore();
  await world.setTime(START + 30 * MINUTE + HOUR);
  assert.deepEqual(sentToRider(), ["driver_late"]);
});

test("an SMS that later news has overtaken is dropped", async (t) => {
  const { world, operator, booking, gateway, sentToRider } = await bookWithGatewayDown(t);
  await operator.post(`/bookings/${booking.id}/cancel`, { reason: "Road closed" });
  gateway.mock.restore();
  await world.advance(10 * MINUTE);
  assert.deepEqual(sentToRider(), ["booking_cancelled"]);
});

test("an SMS that is overtaken before its first try gets no second", async (t) => {
  const world = await startWorld(t);
  const [rider, driver, operator] = [await world.rider(), await world.driver(), await world.operator()];
  const { id } = await world.book(rider, { scheduledAt: iso(START + 3 * HOUR) });
  await operator.post(`/operator/bookings/${id}/assign`, { driverId: driver.id });
  await operator.post(`/bookings/${id}/cancel`, { reason: "Road closed" });
  await world.ctx.db.deleteFrom("smsOutbox").where("phone", "!=", rider.phone).execute();
  world.sentSms.length = 0;
  t.mock.method(world.ctx.sms, "send", () => Promise.reject(new Error("gateway down")), { times: 1 });
  await world.advance(0);
  await world.advance(30 * SECOND);
  assert.deepEqual(
    world.sentSms.map(({ template }) => template),
    ["booking_cancelled"]
  );
});

test("notifications are read in order from the last one seen, by their user alone", async (t) => {
  const world = await startWorld(t);
  const rider = await world.rider();
  for (let count = 0; count < 55; count++) await notify(world.ctx, rider.id, "counted", { count });
  const { items } = await rider.get("/notifications");
  assert.deepEqual([items[0].payload.count, items.at(-1).payload.count], [5, 54]);
  assert.deepEqual((await rider.get(`/notifications?after=${items.at(-3).id}`)).items, items.slice(-2));
  assert.deepEqual(await (await world.rider()).notificationTypes(), []);
});

test("every SMS takes the same values in both languages, and a value stays text", () => {
  const valuesOf = (text) => (text.match(/\{\w+\}/g) ?? []).sort();
  for (const [template, { hi, en }] of Object.entries(SMS_TEXTS))
    assert.deepEqual(valuesOf(hi), valuesOf(en), template);
  const values = { pickupAt: START, driverName: "{regNo} $&", regNo: "UP41" };
  assert.match(smsText({ template: "driver_assigned", language: "en" }, values), /Driver \{regNo\} \$&, vehicle UP41/);
});
