import assert from "node:assert/strict";
import test from "node:test";
import { DAY, MINUTE } from "../../../rules/india-time.mjs";
import { northOfPickup } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

const outcomeOf = ({ status, cancelledBy, cancelFee }) => [status, cancelledBy, cancelFee];

test("the rider cancels free up to and including 5 minutes after assignment, then for ₹50", async (t) => {
  const world = await startWorld(t);
  for (const [after, fee] of [
    [5 * MINUTE, 0],
    [5 * MINUTE + 1, 50]
  ]) {
    const { rider, driver, booking } = await world.trip("assigned");
    await world.advance(after);
    const cancelled = await rider.post(`/bookings/${booking.id}/cancel`);
    assert.deepEqual(outcomeOf(cancelled), ["cancelled", "rider", fee]);
    assert.equal(cancelled.payment?.amount ?? 0, fee);
    assert.equal((await driver.notificationTypes()).at(-1), "booking_cancelled");
  }
});

test("the rider never pays when the operator cancels, who must give a reason", async (t) => {
  const world = await startWorld(t);
  const { rider, booking } = await world.trip("in_progress");
  const operator = await world.operator();
  await world.advance(10 * MINUTE);
  await operator.refused("reason_required", "POST", `/bookings/${booking.id}/cancel`);
  const cancelled = await operator.post(`/bookings/${booking.id}/cancel`, { reason: "Breakdown" });
  assert.deepEqual(outcomeOf(cancelled), ["cancelled", "system", 0]);
  assert.ok(world.sentSms.length > 0 && (await rider.notificationTypes()).includes("booking_cancelled"));
});

test("a driver who cancels is not asked for the retry, and is suspended by a third strike in 7 days", async (t) => {
  const world = await startWorld(t);
  const driver = await world.driver();
  async function giveUp() {
    const { rider, booking } = await world.trip("assigned", { driver });
    assert.deepEqual(outcomeOf(await driver.post(`/bookings/${booking.id}/cancel`)), ["cancelled", "driver", 0]);
    const retry = await world.book(rider, { retryOfId: booking.id });
    assert.equal(await driver.offer(), undefined);
    await rider.post(`/bookings/${retry.id}/cancel`);
    const { status, strikes, online } = await driver.get(`/drivers/${driver.id}`);
    return [status, strikes, online];
  }
  await giveUp();
  await world.advance(DAY);
  await giveUp();
  await world.advance(6 * DAY);
  assert.deepEqual(await giveUp(), ["approved", 2, true]);
  assert.deepEqual(await giveUp(), ["suspended", 3, false]);
});

test("a rider who has not come in 15 minutes owes the fee, and the driver gets no strike", async (t) => {
  const world = await startWorld(t);
  const { driver, booking } = await world.trip("arrived");
  const url = `/bookings/${booking.id}/rider-no-show`;
  await world.advance(15 * MINUTE - 1);
  await driver.refused("too_early", "POST", url);
  await world.advance(1);
  assert.deepEqual(outcomeOf(await driver.post(url)), ["cancelled", "system", 50]);
  assert.equal((await driver.get(`/drivers/${driver.id}`)).strikes, 0);
});

test("a driver 20 minutes past the promised time can be replaced free, even after a false arrival", async (t) => {
  const world = await startWorld(t);
  const [rider, driver] = [await world.rider(), await world.driver({ at: northOfPickup(8) })];
  const booking = await world.book(rider);
  await driver.post(`/offers/${(await driver.offer()).id}/accept`);
  const url = `/bookings/${booking.id}`;
  await driver.post(`${url}/arrive`);
  await world.advance((15 + 20) * MINUTE - 1);
  await driver.refused("invalid_state", "POST", `${url}/rider-no-show`);
  await rider.refused("too_early", "POST", `${url}/driver-no-show`);

  await world.advance(1);
  await driver.goOnline();
  assert.equal((await rider.notificationTypes()).at(-1), "driver_late");
  assert.deepEqual(await (await world.operator()).notificationTypes(), ["operator_driver_late"]);
  const replacement = await rider.post(`${url}/driver-no-show`);
  assert.deepEqual(
    [replacement.status, replacement.replacesId, replacement.fareEstimate],
    ["searching", booking.id, 460]
  );
  assert.deepEqual(outcomeOf(await rider.get(url)), ["cancelled", "system", 0]);
  assert.equal(await driver.offer(), undefined);
});
