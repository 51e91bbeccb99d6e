import assert from "node:assert/strict";
import test from "node:test";
import Database from "better-sqlite3";
import { DAY } from "../../../rules/india-time.mjs";
import { startWorld } from "../../testing/world.mjs";

const TABLES_THAT_STAY_SMALL = /^SCAN (fareRules|smsOutbox)\b/;

test("no query of a trip, a poll or the sweep reads a whole table or index on SQLite", async (t) => {
  const prepare = t.mock.method(Database.prototype, "prepare");
  const world = await startWorld(t, { database: ":memory:" });
  prepare.mock.resetCalls();

  const { rider, driver, booking } = await world.trip("completed");
  await driver.post(`/payments/${booking.id}/confirm`, { method: "cash", amount: booking.fareFinal });
  await rider.post("/ratings", { bookingId: booking.id, stars: 5 });
  await world.trip("in_progress");
  await driver.goOnline();
  await world.book(rider);
  await driver.post(`/offers/${(await driver.offer()).id}/decline`);
  for (const caller of [rider, driver])
    for (const path of ["/bookings", "/bookings?view=open", "/notifications", "/payments/unpaid"])
      await caller.get(path);
  await world.advance(0);
  await rider.post(`/bookings/${(await rider.get("/bookings")).items[0].id}/cancel`);
  await rider.post("/me/deletion");
  await world.advance(31 * DAY);

  const queries = prepare.mock.calls.map(({ this: file, arguments: [text] }) => ({ file, text }));
  assert.ok(queries.length > 100);
  const scans = queries.flatMap(({ file, text }) =>
    file
      .prepare(`explain query plan ${text}`)
      .all([...text.matchAll(/\?/g)].map(() => 1))
      .filter(({ detail }) => detail.startsWith("SCAN") && !TABLES_THAT_STAY_SMALL.test(detail))
      .map(({ detail }) => `${detail}: ${text}`)
  );
  assert.deepEqual(scans, []);
});
