import assert from "node:assert/strict";
import test from "node:test";
import { Kysely } from "kysely";
import { createCaller } from "../../testing/caller.mjs";
import { createTestDatabase } from "../../testing/database.mjs";
import { startWorld } from "../../testing/world.mjs";
import { isPostgresUrl, migratorOf } from "../database.mjs";
import { postgresDialect } from "../postgres.mjs";
import { sqliteDialect } from "../sqlite.mjs";

const TABLES = ["users", "sessions", "drivers", "bookings", "offers"];

test("a search that was stored before dispatch's indexes changed goes on after the upgrade", async (t) => {
  const source = await startWorld(t);
  const [rider, first, second] = [await source.rider(), await source.driver(), await source.driver()];
  const booking = await source.book(rider);
  const [asked, next] = (await first.offer()) ? [first, second] : [second, first];

  const { location, drop } = await createTestDatabase({ onDisk: true });
  const old = new Kysely({ dialect: isPostgresUrl(location) ? postgresDialect(location, 0) : sqliteDialect(location) });
  assert.ifError((await migratorOf(old).migrateTo("0008-production")).error);
  for (const table of TABLES) {
    const rows = await source.ctx.db.selectFrom(table).selectAll().execute();
    await old.insertInto(table).values(rows).execute();
  }
  await old.destroy();

  const upgraded = await startWorld(t, { database: location });
  t.after(drop);
  const as = ({ token }) => createCaller(() => upgraded.app, token);
  assert.deepEqual(await as(rider).get(`/bookings/${booking.id}`), booking);
  const offer = await asked.offer();
  assert.deepEqual((await as(asked).get("/offers")).items, [offer]);
  await as(asked).post(`/offers/${offer.id}/decline`);
  assert.equal((await as(next).get("/offers")).items[0].bookingId, booking.id);
});
