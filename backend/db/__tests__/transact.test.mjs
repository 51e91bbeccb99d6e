import assert from "node:assert/strict";
import test from "node:test";
import { setImmediate } from "node:timers/promises";
import { createTestDatabase } from "../../testing/database.mjs";
import { openDatabase } from "../database.mjs";
import { transact } from "../transact.mjs";

async function openContext(t) {
  const database = await createTestDatabase();
  const db = await openDatabase(database.location);
  t.after(() => db.destroy().then(database.drop));
  return { db, now: Date.now };
}

test("of transactions that run together, one that throws is undone alone", async (t) => {
  const ctx = await openContext(t);
  const add = (driverId, fails) =>
    transact(ctx, async ({ db }) => {
      await db.insertInto("passes").values({ rideId: "ride", driverId }).execute();
      if (fails) throw new Error(driverId);
      return driverId;
    });

  const outcomes = await Promise.allSettled(Array.from({ length: 70 }, (_, at) => add(`d${at}`, at % 3 === 0)));
  for (const [at, { value, reason }] of outcomes.entries())
    assert.equal(at % 3 === 0 ? reason.message : value, `d${at}`);
  const stored = await ctx.db.selectFrom("passes").select("driverId").execute();
  assert.deepEqual(stored.map(({ driverId }) => driverId).sort(), outcomes.flatMap(({ value }) => value ?? []).sort());
});

test("a statement outside a transaction neither sees its work nor is undone with it", async (t) => {
  const ctx = await openContext(t);
  const insert = (db, driverId) => db.insertInto("passes").values({ rideId: "ride", driverId }).execute();
  const list = async () => (await ctx.db.selectFrom("passes").selectAll().execute()).map(({ driverId }) => driverId);
  let outside;
  const undone = transact(ctx, async ({ db }) => {
    await insert(db, "inside");
    outside = Promise.all([list(), insert(ctx.db, "outside")]);
    await setImmediate();
    throw new Error("undo");
  });
  await assert.rejects(undone, /undo/);
  const [seen] = await outside;
  assert.ok(!seen.includes("inside"));
  assert.deepEqual(await list(), ["outside"]);
});
