import assert from "node:assert/strict";
import test from "node:test";
import { MINUTE, SECOND } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { northOfPickup } from "../../testing/samples.mjs";
import { START, startWorld } from "../../testing/world.mjs";

const whoIsAsked = async (drivers) => (await Promise.all(drivers.map((driver) => driver.offer()))).map(Boolean);

async function driversAt(world, distances) {
  const drivers = [];
  for (const km of distances) drivers.push(await world.driver({ at: northOfPickup(km) }));
  return drivers;
}

test("drivers within 15 km are asked nearest first, one at a time, and never again after declining", async (t) => {
  const world = await startWorld(t);
  const drivers = await driversAt(world, [15, 1, 15.1, 4]);
  const rider = await world.rider();
  await world.book(rider, { note: "Call 9876543210" });
  for (const turn of [1, 3, 0]) {
    assert.deepEqual(
      await whoIsAsked(drivers),
      drivers.map((_, index) => index === turn)
    );
    const offer = await drivers[turn].offer();
    assert.doesNotMatch(JSON.stringify(offer), new RegExp(`9876543210|${rider.phone.slice(3)}`));
    await drivers[turn].post(`/offers/${offer.id}/decline`);
  }
  await world.advance(MINUTE);
  assert.deepEqual(await whoIsAsked(drivers), [false, false, false, false]);
});

test("a driver who is offline, stale, busy or in the wrong car is not asked", async (t) => {
  const world = await startWorld(t);
  const { driver: busy } = await world.trip("assigned");
  const stale = await world.driver();
  await world.advance(2 * MINUTE);
  await busy.moveTo();
  const others = [{ online: false }, { vehicleClass: "suv", seats: 6 }, { seats: 3 }];
  const drivers = [stale, busy];
  for (const details of others) drivers.push(await world.driver(details));
  await world.book(await world.rider(), { passengers: 4 });
  assert.deepEqual(await whoIsAsked(drivers), [false, false, false, false, false]);
  await stale.moveTo();
  await world.advance(0);
  assert.ok(await stale.offer());
});

test("an offer is over at 30 seconds; its driver is asked again last, and not within a minute", async (t) => {
  const world = await startWorld(t);
  const [near, far] = await driversAt(world, [1, 9]);
  await world.book(await world.rider());
  const first = await near.offer();
  assert.equal(first.expiresAt, iso(START + 30 * SECOND));
  world.clock.hold(START + 30 * SECOND);
  await near.refused("offer_expired", "POST", `/offers/${first.id}/accept`);
  await far.refused("not_found", "POST", `/offers/${first.id}/accept`);

  for (const [at, asked] of [
    [30_000, [false, true]],
    [89_999, [false, false]],
    [90_000, [true, false]]
  ]) {
    await world.setTime(START + at);
    assert.deepEqual(await whoIsAsked([near, far]), asked, `at ${at}`);
  }
});

test("a search takes in a driver who comes online, and ends at 3 minutes, across a restart", async (t) => {
  const world = await startWorld(t, { onDisk: true });
  const rider = await world.rider();
  const { id } = await world.book(rider);
  await world.advance(3 * MINUTE - 1);
  const driver = await world.driver();
  const offer = await driver.offer();
  await world.restart();
  assert.equal((await rider.get(`/bookings/${id}`)).status, "searching");
  await world.advance(1);
  assert.equal((await rider.get(`/bookings/${id}`)).status, "no_driver");
  await driver.refused("offer_expired", "POST", `/offers/${offer.id}/accept`);
});

test("an offer moves on when its driver goes offline, and ends when the rider cancels", async (t) => {
  const world = await startWorld(t);
  const [near, far] = await driversAt(world, [1, 2]);
  const rider = await world.rider();
  const { id } = await world.book(rider);
  await near.post(`/drivers/${near.id}/online`, { online: false });
  assert.deepEqual(await near.moveTo(), { online: false });
  const offer = await far.offer();
  await rider.post(`/bookings/${id}/cancel`);
  await far.refused("offer_expired", "POST", `/offers/${offer.id}/accept`);
});

test("only an approved driver with a position goes online, and only as themselves", async (t) => {
  const world = await startWorld(t);
  const [applicant, driver] = [await world.applicant(), await world.driver({ online: false })];
  const online = { online: true, lat: 26, lng: 81 };
  await applicant.refused("driver_not_approved", "POST", `/drivers/${applicant.id}/online`, online);
  await applicant.refused("not_found", "POST", `/drivers/${driver.id}/online`, online);
  await applicant.refused("not_found", "POST", `/drivers/${driver.id}/location`, online);
  await driver.refused("invalid_request", "POST", `/drivers/${driver.id}/online`, { online: true });
});

test("with no processor, a digital ride waits for a driver with a UPI ID or a switch to cash", async (t) => {
  const world = await startWorld(t, { processor: null });
  const [rider, cashDriver] = [await world.rider(), await world.driver()];
  const booking = await world.book(rider, { paymentMethod: "digital" });
  assert.deepEqual([booking.onlyCashDrivers, await cashDriver.offer()], [true, undefined]);
  await world.advance(SECOND);
  assert.deepEqual(await rider.notificationTypes(), ["only_cash_drivers"]);

  const upiDriver = await world.driver({ upiId: "driver@bank", at: northOfPickup(9) });
  await upiDriver.post(`/offers/${(await upiDriver.offer()).id}/decline`);
  const switched = await rider.post(`/bookings/${booking.id}/payment-method`, { paymentMethod: "cash" });
  assert.deepEqual([switched.onlyCashDrivers, (await cashDriver.offer()).paymentMethod], [undefined, "cash"]);
});

test("a held position never replaces a newer one, nor puts a driver back online", async (t) => {
  const world = await startWorld(t);
  const driver = await world.driver();
  const stored = () => world.ctx.db.selectFrom("drivers").select(["lastLat", "online"]).executeTakeFirst();
  await driver.moveTo({ lat: 20, lng: 80 });
  await driver.post(`/drivers/${driver.id}/online`, { online: false });
  await world.advance(SECOND);
  assert.deepEqual({ ...(await stored()) }, { lastLat: 20, online: 0 });
  world.ctx.positions.put(driver.id, { lat: 10, lng: 80 }, START - 1);
  await world.advance(SECOND);
  assert.equal((await stored()).lastLat, 20);
});
