import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { openDatabase } from "../../db/database.mjs";
import { runCommand, temporaryFolder } from "../../testing/command-line.mjs";
import { createTestDatabase } from "../../testing/database.mjs";
import { startWorld } from "../../testing/world.mjs";
import { backUp } from "../backup.mjs";
import { openDatabaseFor } from "../database-use.mjs";
import { moveToPostgres } from "../move-to-postgres.mjs";

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const needsPostgres = { skip: !onPostgres && "needs TEST_DATABASE_URL" };
const ignoreProgress = () => {};

/** A SQLite file that is being served, with a paid and rated trip in it. */
async function startBusyWorld(t) {
  const folder = temporaryFolder(t);
  const file = path.join(folder, "taxi.sqlite");
  const world = await startWorld(null, { database: file });
  const trip = await world.trip("completed", { note: "मंदिर के पास, 'पीपल' \\ 🙏" });
  const { payment } = trip.booking;
  await trip.driver.post(`/payments/${payment.id}/confirm`, { method: "cash", amount: payment.amount });
  await trip.rider.post("/ratings", { bookingId: trip.booking.id, stars: 5 });
  return { folder, file, world, ...trip, booking: await trip.rider.get(`/bookings/${trip.booking.id}`) };
}

/** The rider's session, trip and the driver's photo all work from `database`. */
async function assertServes(database, { rider, booking }) {
  const world = await startWorld(null, { database });
  try {
    const get = (url) => world.anonymous.send("GET", url, undefined, { authorization: `Bearer ${rider.token}` });
    assert.deepEqual((await get(`/bookings/${booking.id}`)).json(), booking);
    assert.equal((await get(booking.driver.photoUrl)).headers["content-type"], "image/jpeg");
  } finally {
    await world.close();
  }
}

async function contentsOf(location) {
  const db = await openDatabase(location);
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  await db.destroy();
  return contents;
}

test("a backup taken during writes is consistent, private, and can be served", async (t) => {
  const busy = await startBusyWorld(t);
  const copy = path.join(busy.folder, "backups", "monday.sqlite");
  let result;
  runCommand(["backup", copy], { DATABASE_URL: busy.file }).then((finished) => (result = finished));
  while (!result) {
    const rider = await busy.world.rider();
    await rider.post(`/bookings/${(await busy.world.book(rider)).id}/cancel`);
  }
  await busy.world.close();
  assert.equal(result.status, 0, result.stderr);
  assert.deepEqual(fs.readdirSync(path.dirname(copy)), ["monday.sqlite"]);
  if (process.platform !== "win32") assert.equal(fs.statSync(copy).mode & 0o777, 0o600);

  const opened = new Database(copy);
  assert.deepEqual(opened.pragma("foreign_key_check"), []);
  assert.deepEqual(opened.prepare("select id from bookings except select bookingId from bookingEvents").all(), []);
  opened.close();
  await assertServes(copy, busy);
});

test("a backup never replaces a file, makes up a database or pretends to copy PostgreSQL", async (t) => {
  const folder = temporaryFolder(t);
  const [file, other] = ["taxi.sqlite", "other.sqlite"].map((name) => path.join(folder, name));
  await assert.rejects(backUp(file, other), /no database at/);
  fs.writeFileSync(file, "This is no database, only some words.");
  await assert.rejects(backUp(file, file), /exists already/);
  await assert.rejects(backUp(file, other), /not a database/);
  await assert.rejects(backUp("postgres://taxi@127.0.0.1/taxi", other), /pg_dump/);
  assert.deepEqual(fs.readdirSync(folder), ["taxi.sqlite"]);
});

test("the move carries every row of every table, and retires the file", needsPostgres, async (t) => {
  const [busy, target] = [await startBusyWorld(t), await createTestDatabase()];
  t.after(target.drop);
  await (await busy.world.operator()).put("/operator/road-factor", { roadFactor: 1.37 });
  // More than one statement can carry.
  const passes = Array.from({ length: 15_000 }, (_, index) => ({ rideId: `ride${index}`, driverId: "driver" }));
  await busy.world.ctx.db.insertInto("passes").values(passes).execute();
  await assert.rejects(moveToPostgres(busy.file, target.location, ignoreProgress), /in use\. Stop the server/);
  await busy.world.close();
  const before = await contentsOf(busy.file);

  const { status, stdout, stderr } = await runCommand(["move-to-postgres", target.location], {
    DATABASE_URL: busy.file
  });
  assert.equal(status, 0, stderr);
  assert.match(stdout, /^passes: 15000 rows$/m);
  assert.deepEqual(await contentsOf(target.location), before);
  await assertServes(target.location, busy);
  await assert.rejects(openDatabaseFor("production", busy.file), /moved to PostgreSQL/);

  const db = await openDatabaseFor("production", target.location);
  const orphan = db.insertInto("sessions").values({ tokenHash: "a", userId: "nobody", lastUsedAt: 1 });
  await assert.rejects(
    orphan.execute().finally(() => db.destroy()),
    /foreign key/
  );
});

test("a move that breaks off leaves both databases as they were", needsPostgres, async (t) => {
  const [busy, target] = [await startBusyWorld(t), await createTestDatabase()];
  t.after(target.drop);
  await busy.world.close();
  await (await openDatabaseFor("production", target.location)).destroy();
  const empty = await contentsOf(target.location);
  const breakOff = (table) => assert.notEqual(table, "payments");
  await assert.rejects(moveToPostgres(busy.file, target.location, breakOff), { code: "ERR_ASSERTION" });
  assert.deepEqual(await contentsOf(target.location), empty);

  const second = path.join(busy.folder, "second.sqlite");
  await backUp(busy.file, second);
  await moveToPostgres(busy.file, target.location, ignoreProgress);
  await assert.rejects(moveToPostgres(second, target.location, ignoreProgress), /has users already/);
});
