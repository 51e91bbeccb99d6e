import assert from "node:assert/strict";
import test from "node:test";
import { DAY, HOUR, MINUTE } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { northOfPickup } from "../../testing/samples.mjs";
import { START, startWorld } from "../../testing/world.mjs";

const T = START + 5 * HOUR;

async function bookAhead(t, { at = T, world: options, ...changes } = {}) {
  const world = await startWorld(t, options);
  const [rider, operator] = [await world.rider(), await world.operator()];
  const booking = await world.book(rider, { scheduledAt: iso(at), ...changes });
  const assign = (driver, id = booking.id) => operator.post(`/operator/bookings/${id}/assign`, { driverId: driver.id });
  const textsTo = async ({ phone }) =>
    (await world.anonymous.get("/demo/sms")).items
      .filter(({ to }) => to === phone)
      .map(({ text }) => text)
      .filter((text) => !text.includes("123456"));
  return { world, rider, operator, booking, assign, textsTo, look: () => rider.get(`/bookings/${booking.id}`) };
}

test("offers start an hour before, and the rider and the passenger are texted the car", async (t) => {
  const passenger = { passengerName: "Dadi", passengerPhone: "98765 43210" };
  const { world, rider, booking, textsTo, look } = await bookAhead(t, passenger);
  await world.setTime(T - HOUR - 1);
  const driver = await world.driver();
  assert.deepEqual([(await look()).status, await driver.offer()], ["requested", undefined]);
  await world.advance(1);
  const offer = await driver.offer();
  assert.equal(offer.scheduledAt, iso(T));
  assert.deepEqual((await driver.post(`/offers/${offer.id}/accept`)).rider, { name: "Dadi", phone: "+919876543210" });

  const car = `Driver Test Driver, vehicle ${driver.profile.vehicle.regNo}.`;
  assert.deepEqual(await textsTo(rider), [`Your taxi for 10 Mar, 3:00 pm is fixed. ${car}`]);
  assert.ok((await textsTo({ phone: "+919876543210" }))[0].includes(`${car} Give the code ${booking.startCode}`));
});

test("with no driver, the rider is warned at 30 minutes and told at the pickup time", async (t) => {
  const { world, rider, operator, textsTo, look } = await bookAhead(t);
  const flags = async () => (await operator.get("/operator/bookings?view=unassigned")).items[0].flags;
  await world.setTime(T - 30 * MINUTE - 1);
  assert.deepEqual([await flags(), await textsTo(rider)], [[], []]);
  await world.advance(1);
  assert.deepEqual(await flags(), ["at_risk"]);
  await world.setTime(T - 1);
  assert.equal((await look()).status, "requested");
  await world.advance(1);
  assert.equal((await look()).status, "no_driver");
  assert.deepEqual(await rider.notificationTypes(), ["booking_at_risk", "no_driver"]);
  assert.equal((await textsTo(rider)).length, 2);
});

test("after an outage past the pickup time, only the last word is sent", async (t) => {
  const { world, rider } = await bookAhead(t);
  await world.setTime(T + MINUTE);
  assert.deepEqual(await rider.notificationTypes(), ["no_driver"]);
});

test("at 20:00, or on booking if later, overnight pickups with no driver are announced", async (t) => {
  const evening = Date.parse("2027-03-10T20:00:00+05:30");
  const { world, rider, operator, textsTo } = await bookAhead(t, { at: evening + 8.5 * HOUR });
  const hindiRider = await world.rider({ language: "hi" });
  await world.book(hindiRider, { scheduledAt: iso(evening + 12 * HOUR - MINUTE) });
  await world.book(rider, { scheduledAt: iso(evening + 12 * HOUR) });
  await world.setTime(evening - 1);
  assert.deepEqual(await textsTo(operator), []);
  await world.advance(1);
  assert.deepEqual(await rider.notificationTypes(), ["no_driver_yet"]);
  assert.match((await textsTo(hindiRider))[0], /^11 मार्च, सुबह 7:59 बजे की टैक्सी/);

  await world.book(rider, { scheduledAt: iso(evening + 3 * HOUR) });
  await world.advance(MINUTE);
  assert.deepEqual(
    (await textsTo(operator)).map((text) => /: (\d)/.exec(text)[1]),
    ["2", "1"]
  );
});

test("the operator is shown the nearest 20 drivers, however far off the last of them are", async (t) => {
  const { world, operator, booking } = await bookAhead(t);
  const shown = async () =>
    (await operator.get(`/operator/bookings/${booking.id}/drivers`)).items.map(({ distanceKm }) => distanceKm);
  const close = Array.from({ length: 19 }, (_, at) => at + 1);
  for (const km of [300, 200, ...close]) await world.driver({ at: northOfPickup(km) });
  assert.deepEqual(await shown(), [...close, 200]);
  for (const km of [40, 30]) await world.driver({ at: northOfPickup(km) });
  assert.deepEqual(await shown(), [...close, 30]);
});

test("the operator is told why a driver cannot be assigned; spans that only touch do not overlap", async (t) => {
  const { world, rider, operator, booking, assign } = await bookAhead(t, { passengers: 4 });
  const [far, near] = [await world.driver({ at: northOfPickup(40) }), await world.driver({ at: northOfPickup(1) })];
  const unsuitable = {
    not_approved: await world.applicant(),
    wrong_class: await world.driver({ vehicleClass: "suv", seats: 6 }),
    too_few_seats: await world.driver({ seats: 3 })
  };
  const refusalFor = (driver, id) =>
    operator.refused("driver_not_eligible", "POST", `/operator/bookings/${id}/assign`, { driverId: driver.id });
  const { items } = await operator.get(`/operator/bookings/${booking.id}/drivers`);
  assert.deepEqual(
    items.slice(0, 2).map(({ userId, distanceKm }) => [userId, distanceKm]),
    [
      [near.id, 1],
      [far.id, 40]
    ]
  );
  for (const [problem, driver] of Object.entries(unsuitable)) {
    assert.equal((await refusalFor(driver, booking.id)).reason, problem);
    assert.equal(items.find(({ userId }) => userId === driver.id).problem, problem);
  }
  const found = await operator.get(`/operator/bookings/${booking.id}/drivers?q=at ${far.phone.slice(-4)}`);
  assert.deepEqual(
    found.items.map(({ userId }) => userId),
    [far.id]
  );

  await assign(far);
  const nextFree = T + (45 + 30 + 30) * MINUTE;
  const clashing = await world.book(rider, { scheduledAt: iso(nextFree - 1) });
  assert.equal((await refusalFor(far, clashing.id)).reason, "overlapping_job");
  assert.equal((await assign(far, (await world.book(rider, { scheduledAt: iso(nextFree) })).id)).status, "assigned");
});

test("a driver assigned early counts as assigned an hour before, and is not followed until then", async (t) => {
  const { world, assign, look } = await bookAhead(t);
  await assign(await world.driver());
  const early = await look();
  assert.deepEqual([early.freeCancelUntil, early.driver.lat], [iso(T - 55 * MINUTE), undefined]);
  await world.setTime(T - HOUR);
  assert.equal(typeof (await look()).driver.lat, "number");
});

test("a driver assigned early is reminded, and keeps the job by being heard in its last hour", async (t) => {
  const { world, assign, look, textsTo } = await bookAhead(t);
  const driver = await world.driver({ online: false });
  await assign(driver);
  await world.setTime(T - 90 * MINUTE);
  assert.match((await textsTo(driver)).at(-1), /Go online/);
  await world.setTime(T - HOUR);
  await driver.goOnline();
  await world.setTime(T - 30 * MINUTE);
  assert.equal((await look()).status, "assigned");
});

const FALLING_AWAY = {
  driver: ({ driver, booking }) => driver.post(`/bookings/${booking.id}/cancel`),
  driver_silent: ({ world }) => world.setTime(T - 30 * MINUTE),
  driver_unavailable: ({ driver, operator }) =>
    operator.post(`/operator/drivers/${driver.id}/suspend`, { reason: "Complaint" }),
  reassigned: async ({ world, assign }) => assign(await world.driver())
};

for (const [cause, fallAway] of Object.entries(FALLING_AWAY)) {
  test(`a replacement opens at the same fare and time: ${cause}`, async (t) => {
    const scene = await bookAhead(t);
    const { world, rider, operator, assign, look, textsTo } = scene;
    const driver = await world.driver({ online: false });
    await assign(driver);
    await operator.put("/operator/road-factor", { roadFactor: 2 });
    await fallAway({ ...scene, driver });

    const old = await look();
    const { items } = await rider.get("/bookings");
    assert.deepEqual([old.status, old.cancelCause, old.cancelFee], ["cancelled", cause, 0]);
    assert.deepEqual(
      items.map(({ id, replacesId, fareEstimate, scheduledAt }) => [id, replacesId, fareEstimate, scheduledAt]),
      [[old.replacedById, old.id, 460, iso(T)]]
    );
    assert.ok((await textsTo(rider)).some((text) => text.includes("finding another")));
    assert.equal((await driver.get(`/drivers/${driver.id}`)).strikes, cause === "driver" ? 1 : 0);
    await driver.refused("not_found", "GET", `/bookings/${old.replacedById}`);
  });
}

test("a rider who cancels a booking that was replaced meanwhile cancels the trip", async (t) => {
  const { world, rider, booking, assign, look } = await bookAhead(t);
  await assign(await world.driver());
  await assign(await world.driver());
  await assign(await world.driver(), (await look()).replacedById);
  await rider.post(`/bookings/${booking.id}/cancel`);
  const { items } = await rider.get("/bookings");
  assert.deepEqual(
    items.map(({ status, cancelledBy, cancelFee }) => [status, cancelledBy, cancelFee]),
    [["cancelled", "rider", 0]]
  );
});

test("past the pickup time, the replacement is an instant search", async (t) => {
  const { world, rider, booking, assign, look } = await bookAhead(t, { at: START + 40 * MINUTE });
  const driver = await world.driver();
  await assign(driver);
  await world.advance(40 * MINUTE);
  await driver.post(`/bookings/${booking.id}/cancel`);
  const replacement = await rider.get(`/bookings/${(await look()).replacedById}`);
  assert.deepEqual([replacement.status, replacement.searchEndsAt], ["searching", iso(START + 43 * MINUTE)]);
});

test("a driver is not called silent for the server's own outage", async (t) => {
  const { world, assign, look } = await bookAhead(t, { at: START + DAY, world: { onDisk: true } });
  const driver = await world.driver();
  await assign(driver);
  world.clock.hold(START + DAY - 25 * MINUTE);
  await world.restart();
  await world.advance(10_000);
  await driver.moveTo();
  await world.advance(2 * MINUTE);
  assert.equal((await look()).status, "assigned");
});

test("an assignment that races a driver's Accept leaves exactly one driver on the ride", async (t) => {
  const { world, rider, operator, booking } = await bookAhead(t, { at: START + 45 * MINUTE });
  const [offered, chosen] = [await world.driver(), await world.driver({ online: false })];
  const offer = await offered.offer();
  const answers = await Promise.all([
    offered.send("POST", `/offers/${offer.id}/accept`),
    operator.send("POST", `/operator/bookings/${booking.id}/assign`, { driverId: chosen.id, replacesDriverId: null })
  ]);
  assert.deepEqual(answers.map(({ statusCode }) => statusCode).sort(), [200, 409]);
  const { items } = await rider.get("/bookings");
  assert.deepEqual(
    items.map(({ id, status }) => [id, status]),
    [[booking.id, "assigned"]]
  );
});
