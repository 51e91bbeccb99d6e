import { HOUR } from "../../rules/india-time.mjs";
import { transact } from "../db/transact.mjs";

const BATCH = 50;

async function sweepBatch(ctx) {
  const due = await ctx.db
    .selectFrom("uploads")
    .select("id")
    .where("sweepAt", "<=", ctx.now())
    .limit(BATCH)
    .forUpdate()
    .execute();
  const ids = due.map(({ id }) => id);
  if (!ids.length) return 0;
  const used = ctx.db.selectFrom("uploadUses").select("uploadId").where("uploadId", "in", ids);
  await ctx.db.deleteFrom("uploads").where("id", "in", ids).where("id", "not in", used).execute();
  await ctx.db.updateTable("uploads").set({ sweepAt: null }).where("id", "in", ids).execute();
  return ids.length;
}

async function removeUnusedUploads(ctx) {
  while ((await transact(ctx, sweepBatch)) === BATCH);
}

export const sweepTasks = [{ everyMs: HOUR, run: removeUnusedUploads }];
