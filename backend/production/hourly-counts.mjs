import { HOUR, MINUTE } from "../../rules/india-time.mjs";

/** Uses one of the hour's `limit` for `subject`, counted in the database so that all instances share it. */
export async function takeAllowance(ctx, subject, limit) {
  const hourEndsAt = (Math.floor(ctx.now() / HOUR) + 1) * HOUR;
  const taken = await ctx.db
    .insertInto("hourlyCounts")
    .values({ hourEndsAt, subject, used: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["hourEndsAt", "subject"])
        .doUpdateSet((eb) => ({ used: eb("hourlyCounts.used", "+", 1) }))
        .where("hourlyCounts.used", "<", limit)
    )
    .returning("used")
    .executeTakeFirst();

  const giveBack = () =>
    ctx.db
      .updateTable("hourlyCounts")
      .set((eb) => ({ used: eb("used", "-", 1) }))
      .where("hourEndsAt", "=", hourEndsAt)
      .where("subject", "=", subject)
      .execute();
  return { granted: Boolean(taken), hourEndsAt, giveBack };
}

export const sweepHourlyCounts = {
  everyMs: 10 * MINUTE,
  run: (ctx) => ctx.db.deleteFrom("hourlyCounts").where("hourEndsAt", "<=", ctx.now()).execute()
};
