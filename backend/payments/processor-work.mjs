import { randomBytes } from "node:crypto";
import { HOUR, SECOND } from "../../rules/india-time.mjs";

const CALL_TIME_OUT = 10 * SECOND;
// Longer than a call may take, so that no other instance picks up what is being asked about.
const SHORTEST_WAIT = 15 * SECOND;
const LONGEST_WAIT = 6 * HOUR;
const BATCH = 20;

/** 20 letters and digits, which every Indian processor takes as a reference. */
export const newReference = () => randomBytes(10).toString("hex");

/** When to ask the processor again: often at first, then less and less. */
export const nextCheck = (now, createdAt) =>
  now + Math.min(Math.max(Math.round((now - createdAt) / 2), SHORTEST_WAIT), LONGEST_WAIT);

/** Calls the processor, outside any transaction, and gives up even on an adapter that ignores its signal. */
export function askProcessor(ctx, call, request) {
  const signal = AbortSignal.timeout(CALL_TIME_OUT);
  const gaveUp = new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
  return Promise.race([ctx.processor[call](request, { signal }), gaveUp]);
}

/** Runs `check(ctx, row)` on each row of a table that is due. One that fails is left for its next turn. */
export async function checkDue(ctx, table, check) {
  if (!ctx.processor) return;
  const now = ctx.now();

  async function claimAndCheck(row) {
    const claim = await ctx.db
      .updateTable(table)
      .set({ nextCheckAt: nextCheck(ctx.now(), row.createdAt) })
      .where("id", "=", row.id)
      .where("nextCheckAt", "=", row.nextCheckAt)
      .executeTakeFirst();
    if (!claim.numUpdatedRows) return;
    await check(ctx, row).catch((err) => ctx.log.warn({ err, table, reference: row.id }, "processor check failed"));
  }

  for (;;) {
    const due = await ctx.db
      .selectFrom(table)
      .selectAll()
      .where("nextCheckAt", "<=", now)
      .orderBy("nextCheckAt")
      .limit(BATCH)
      .execute();
    await Promise.all(due.map(claimAndCheck));
    if (due.length < BATCH) return;
  }
}
