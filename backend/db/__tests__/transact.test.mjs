import assert from "node:assert/strict";
import test from "node:test";
import { createTestDatabase } from "../../testing/database.mjs";
import { openDatabase } from "../database.mjs";
import { transact } from "../transact.mjs";

test("of transactions that run together, one that throws is undone alone", async (t) => {
  const database = await createTestDatabase();
  const ctx = { db: await openDatabase(database.location), now: Date.now };
  t.after(() => ctx.db.destroy().then(database.drop));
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
