const DEADLOCK = "40P01";
const MOST_TRIES = 4;

/**
 * Runs `work` with a context whose `db` is one transaction and whose `now()` stands still; joins one that is open.
 * `work` may run again after a PostgreSQL deadlock, and holds SQLite's only connection, so it must not call out.
 */
export async function transact(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);
  for (let tries = 1; ; tries++) {
    try {
      return await ctx.db.transaction().execute((db) => {
        const now = ctx.now();
        return work({ ...ctx, db, now: () => now });
      });
    } catch (error) {
      if (error.code !== DEADLOCK || tries === MOST_TRIES) throw error;
    }
  }
}
