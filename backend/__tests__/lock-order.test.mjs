import assert from "node:assert/strict";
import test from "node:test";
import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { HOUR, MINUTE } from "../../rules/india-time.mjs";
import { transact } from "../db/transact.mjs";
import { iso } from "../http/schemas.mjs";
import { notify } from "../notifications/notify.mjs";
import { startWorld } from "../testing/world.mjs";

const ON_POSTGRES = { skip: !process.env.TEST_DATABASE_URL && "SQLite has no row locks" };

const lock = (db, [table, id]) =>
  db
    .selectFrom(table)
    .selectAll()
    .where(table === "drivers" ? "userId" : "id", "=", id)
    .forNoKeyUpdate();

async function isAnyoneWaiting(db) {
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(db)).rows.length > 0;
}

/** Gives, once it is one or the other, whether `work` is waiting for a lock and not done. */
async function waitsForLock(db, work) {
  let isDone = false;
  Promise.allSettled([work]).then(() => (isDone = true));
  while (!isDone && !(await isAnyoneWaiting(db))) await setImmediate();
  return !isDone;
}

/** Holds the row `first`, and checks that `request` waits for it without having taken the row `second`. */
async function assertLockOrder({ ctx: { db } }, first, second, request) {
  let answer;
  await db.transaction().execute(async (holder) => {
    await lock(holder, first).execute();
    answer = request();
    assert.equal(await waitsForLock(db, answer), true);
    assert.equal((await lock(holder, second).skipLocked().execute()).length, 1);
  });
  return answer;
}

test("whatever changes a driver and a booking locks the driver first", ON_POSTGRES, async (t) => {
  const world = await startWorld(t);
  const [rider, driver, operator] = [await world.rider(), await world.driver(), await world.operator()];
  const check = (booking, caller, url, body) =>
    assertLockOrder(world, ["drivers", driver.id], ["bookings", booking.id], () => caller.post(url, body));

  const trip = await world.book(rider);
  await check(trip, driver, `/offers/${(await driver.offer()).id}/accept`);
  await check(trip, driver, `/bookings/${trip.id}/arrive`);
  await driver.post(`/bookings/${trip.id}/start`, { startCode: trip.startCode });
  await check(trip, driver, `/bookings/${trip.id}/end`);
  await check(trip, rider, "/ratings", { bookingId: trip.id, stars: 5 });

  for (const [caller, route, body] of [
    [driver, "/bookings/:id/cancel"],
    [operator, "/operator/bookings/:id/close", { outcome: "completed", reason: "Phone died" }],
    [driver, "/me/deletion"]
  ]) {
    const job = await world.book(rider, { scheduledAt: iso(world.now() + 5 * HOUR) });
    await check(job, operator, `/operator/bookings/${job.id}/assign`, { driverId: driver.id });
    await check(job, caller, route.replace(":id", job.id), body);
  }
});

test("going online leaves a booking that is being changed to the sweep", ON_POSTGRES, async (t) => {
  const world = await startWorld(t);
  const driver = await world.driver({ online: false });
  const booking = await world.book(await world.rider());
  await world.ctx.db.transaction().execute(async (holder) => {
    await lock(holder, ["bookings", booking.id]).execute();
    await driver.goOnline();
  });
  await world.advance(0);
  assert.equal((await driver.offer()).bookingId, booking.id);
});

test("changing a fee locks the trip that carries it first", ON_POSTGRES, async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const { rider, booking: fee } = await world.trip("assigned");
  await world.advance(6 * MINUTE);
  await rider.post(`/bookings/${fee.id}/cancel`);
  const { booking: trip } = await world.trip("completed", { rider });
  await assertLockOrder(world, ["bookings", trip.id], ["payments", fee.id], () =>
    operator.post(`/operator/payments/${fee.id}/waive`, { reason: "Goodwill" })
  );
});

test("a notification is not passed over for a later one that commits sooner", ON_POSTGRES, async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  await notify(world.ctx, operator.id, "seen");
  let later, seen;
  await transact(world.ctx, async (slow) => {
    await notify(slow, operator.id, "first");
    later = transact(world.ctx, (quick) => notify(quick, operator.id, "second"));
    await waitsForLock(world.ctx.db, later);
    seen = (await operator.get("/notifications")).items;
  });
  await later;
  const { items } = await operator.get(`/notifications?after=${seen.at(-1).id}`);
  assert.deepEqual(
    [...seen, ...items].map(({ type }) => type),
    ["seen", "first", "second"]
  );
});
