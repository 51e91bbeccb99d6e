import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../../../rules/india-time.mjs";
import { OPERATOR_PHONE } from "../../demo/stand-in.mjs";
import { startWorld } from "../../testing/world.mjs";

async function sosTexts(world) {
  const { items } = await world.anonymous.get("/demo/sms");
  return items.filter(({ to, text }) => to === OPERATOR_PHONE && text.includes("SOS"));
}

test("an SOS shows in the operator's live and flagged lists, and the driver learns nothing", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const { rider, driver, booking } = await world.trip("in_progress");
  const driverSees = () => Promise.all([driver.get(`/bookings/${booking.id}`), driver.notificationTypes()]);
  const before = await driverSees();
  await rider.post(`/bookings/${booking.id}/sos`);

  for (const view of ["live", "flagged"]) {
    const { items } = await operator.get(`/operator/bookings?view=${view}`);
    assert.deepEqual(
      items.map(({ id, flags }) => ({ id, flags })),
      [{ id: booking.id, flags: ["sos"] }]
    );
  }
  assert.ok((await operator.notificationTypes()).includes("sos"));
  assert.deepEqual(await driverSees(), before);
});

test("operators get one SMS however often SOS is pressed, and another once they have dealt with it", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const { rider, booking } = await world.trip("completed");
  const press = () => rider.post(`/bookings/${booking.id}/sos`);
  await Promise.all([press(), press(), press()]);
  assert.equal((await sosTexts(world)).length, 1);

  await operator.post(`/operator/bookings/${booking.id}/review`);
  await press();
  assert.equal((await sosTexts(world)).length, 2);
  assert.equal((await operator.get("/operator/bookings?view=flagged")).total, 1);
});

test("a new SOS is heard while the trip is flagged for something else", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("in_progress");
  await rider.post(`/bookings/${booking.id}/sos`);
  await (await world.operator()).post(`/operator/bookings/${booking.id}/review`);
  await world.advance(MINUTE);
  await driver.post(`/bookings/${booking.id}/end`, { lat: booking.pickup.lat, lng: booking.pickup.lng });
  await rider.post(`/bookings/${booking.id}/sos`);
  assert.equal((await sosTexts(world)).length, 2);
});

test("an SOS that the gateway could not take is still sent after the driver ends the trip", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("in_progress");
  const gateway = t.mock.method(world.ctx.sms, "send", () => Promise.reject(new Error("gateway down")));
  await rider.post(`/bookings/${booking.id}/sos`);
  await world.advance(0);
  await driver.post(`/bookings/${booking.id}/end`);
  gateway.mock.restore();
  await world.advance(MINUTE);
  assert.equal((await sosTexts(world)).length, 1);
});
