import { randomBytes } from "node:crypto";
import { HOUR, SECOND } from "../../rules/india-time.mjs";
import { prepared } from "../db/prepared.mjs";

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
export async function askProcessor(ctx, call, request) {
  const signal = AbortSignal.timeout(CALL_TIME_OUT);
  const answer = ctx.processor[call](request, { signal });
  const gaveUp = new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
  return Promise.race([answer, gaveUp]);
}

const selectDueFrom = (table) =>
  prepared((db, arg) =>
    db.selectFrom(table).selectAll().where("nextCheckAt", "<=", arg("now")).orderBy("nextCheckAt").limit(BATCH)
  );
const SELECT_DUE = { paymentAttempts: selectDueFrom("paymentAttempts"), refunds: selectDueFrom("refunds") };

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
    const due = await SELECT_DUE[table](ctx.db, { now });
    await Promise.all(due.map(claimAndCheck));
    if (due.length < BATCH) return;
  }
}
