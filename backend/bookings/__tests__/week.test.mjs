import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { drivingMs } from "../../../rules/distance.mjs";
import { DAY, HOUR, MINUTE, SECOND } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { assertDispatchIsSound } from "../../testing/invariants.mjs";
import { northOfPickup, PICKUP } from "../../testing/samples.mjs";
import { START, startWorld } from "../../testing/world.mjs";

const TICK = 10 * MINUTE;
const BOOKINGS_END = START + 7 * DAY;
const OUTAGE_AT = START + 3 * DAY + 18 * HOUR;

function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 100_000 });
  let next = 0;
  const roll = () => rolls[next++ % rolls.length] / 1e6;
  return { roll, chance: (share) => roll() < share, pick: (list) => list[Math.floor(roll() * list.length)] };
}

const openBookings = (world) =>
  world.ctx.db.selectFrom("bookings").selectAll().where("endedAt", "is", null).orderBy("id").execute();

async function ridersBook({ world, dice, riders, quoted }) {
  for (let booked = 0; booked < (dice.chance(0.1) ? 2 : 1); booked++) {
    // Round and round, so that nobody reaches the limit of open bookings.
    const rider = riders[quoted.size % riders.length];
    const ahead = dice.chance(0.6) && 30 * MINUTE + Math.round(dice.roll() * 20 * HOUR);
    const trip = { drop: northOfPickup(4 + dice.roll() * 30), scheduledAt: iso(ahead && world.now() + ahead) };
    const { id, fareEstimate } = await world.book(rider, trip);
    quoted.set(id, fareEstimate);
  }
}

async function operatorActs({ world, dice, drivers, operator }, open) {
  const [booking, driver] = [dice.pick(open), dice.pick(drivers)];
  const path = `/operator/drivers/${driver.id}`;
  if (booking?.scheduledAt)
    await operator.send("POST", `/operator/bookings/${booking.id}/assign`, { driverId: driver.id });
  if (dice.chance(0.02)) await operator.send("POST", `${path}/suspend`, { reason: "Complaint" });
  else if (dice.chance(0.5)) await operator.send("POST", `${path}/reinstate`);
  if (dice.chance(0.02)) await operator.put("/operator/road-factor", { roadFactor: dice.pick([1.2, 1.25, 1.5]) });
  if (dice.chance(0.1)) dice.pick(drivers).silentUntil = world.now() + 5 * HOUR;
}

async function playJob({ world, dice, users }, job) {
  const [rider, driver, now] = [users.get(job.riderId), users.get(job.driverId), world.now()];
  const post = (user, step, body) => user.send("POST", `/bookings/${job.id}/${step}`, body);
  if (dice.chance(0.003)) return post(rider, "cancel");
  if (job.status === "assigned" && now >= job.promisedAt + 20 * MINUTE) return post(rider, "driver-no-show");
  if (!driver || driver.silentUntil > now) return;
  if (job.status === "assigned" && dice.chance(0.01)) return post(driver, "cancel");
  if (job.status === "assigned" && now >= job.promisedAt - TICK) return post(driver, "arrive", PICKUP);
  if (job.status === "arrived") return post(driver, "start", { startCode: job.startCode });
  if (job.status === "in_progress" && now >= job.startedAt + drivingMs(job.distanceKm)) return post(driver, "end");
}

async function driversAnswer({ world, dice, users }) {
  const offers = world.ctx.db.selectFrom("offers").selectAll().where("openUntil", "is not", null).orderBy("id");
  for (let turn = 0; turn < 2; turn++) {
    for (const { id, driverId } of await offers.execute()) {
      if (dice.chance(0.8)) await users.get(driverId).post(`/offers/${id}/${dice.chance(0.75) ? "accept" : "decline"}`);
    }
    await world.advance(30 * SECOND);
  }
}

async function playTick(scene) {
  const { world, dice, drivers } = scene;
  const awake = drivers.filter((driver) => !(driver.silentUntil > world.now()));
  const waking = dice.pick(awake);
  await waking.send("POST", `/drivers/${waking.id}/online`, { online: true, ...PICKUP });
  for (const [index, { id }] of awake.entries()) world.ctx.positions.put(id, northOfPickup(index), world.now());
  await world.advance(0);
  if (world.now() < BOOKINGS_END) await ridersBook(scene);
  const open = await openBookings(world);
  if (dice.chance(0.5)) await operatorActs(scene, open);
  for (const job of open) assert.ok(!((await playJob(scene, job))?.statusCode >= 500));
  await driversAnswer(scene);
  await assertDispatchIsSound(world.ctx.db);
}

async function assertNobodyWasLeftWaiting({ world, users, quoted, sent }) {
  const { db } = world.ctx;
  const bookings = await db.selectFrom("bookings").selectAll().execute();
  const notices = await db.selectFrom("notifications").selectAll().execute();
  const told = new Set(notices.map(({ userId, bookingId, type }) => `${userId} ${bookingId} ${type}`));
  for (const booking of bookings) {
    const wasTold = (type) => told.has(`${booking.riderId} ${booking.id} ${type}`);
    const endedWell = {
      completed: wasTold("trip_completed"),
      no_driver: wasTold("no_driver"),
      cancelled:
        booking.cancelledBy === "rider" || wasTold(booking.replacedById ? "driver_replaced" : "booking_cancelled")
    };
    assert.ok(endedWell[booking.status], JSON.stringify(booking));
    assert.equal(booking.fareEstimate, quoted.get(booking.rideId), "a fare moved");
  }

  const unserved = bookings.filter(
    ({ status, scheduledAt, replacesId }) => status === "no_driver" && (scheduledAt || replacesId)
  );
  const texted = sent.filter(({ template }) => template === "no_driver").map(({ to }) => to);
  assert.deepEqual(texted.sort(), unserved.map(({ riderId }) => users.get(riderId).phone).sort());
  return bookings;
}

test("a week of bookings, with unreliable drivers, restarts and an outage, leaves nobody uninformed", async (t) => {
  const sent = [];
  const world = await startWorld(t, { onDisk: true, sms: { send: async (message) => sent.push(message) } });
  const scene = {
    world,
    sent,
    dice: createDice(4),
    operator: await world.operator(),
    riders: [],
    drivers: [],
    quoted: new Map()
  };
  while (scene.riders.length < 60) scene.riders.push(await world.rider());
  while (scene.drivers.length < 14) scene.drivers.push(await world.driver());
  scene.users = new Map([...scene.riders, ...scene.drivers].map((user) => [user.id, user]));

  for (let at = START; at < BOOKINGS_END + 30 * HOUR; at += TICK) {
    if (at === OUTAGE_AT) at += 40 * MINUTE;
    const restarts = at === OUTAGE_AT + 40 * MINUTE || scene.dice.chance(0.005);
    world.clock.hold(at);
    if (restarts) await world.restart();
    await playTick(scene);
  }

  const bookings = await assertNobodyWasLeftWaiting(scene);
  assert.ok(scene.quoted.size >= 1000, `${scene.quoted.size} bookings`);
  const endings = new Set(bookings.map(({ status, cancelCause }) => cancelCause ?? status));
  t.diagnostic(`${scene.quoted.size} rides, ${bookings.length} bookings`);
  assert.deepEqual([...endings].sort(), [
    ...["completed", "driver", "driver_no_show", "driver_silent", "driver_unavailable"],
    ...["no_driver", "reassigned", "rider"]
  ]);
});
