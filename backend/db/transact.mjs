import { sql, SqliteAdapter } from "kysely";
import { createGroupCommit } from "./group-commit.mjs";

const DEADLOCK = "40P01";
const MOST_TRIES = 4;

const retryingDeadlocks = (db) => async (work) => {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (error.code !== DEADLOCK || tries === MOST_TRIES) throw error;
    }
  }
};

const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

const runners = new WeakMap();

function runnerOf(db) {
  if (!runners.has(db)) runners.set(db, isSqlite(db) ? createGroupCommit(db) : retryingDeadlocks(db));
  return runners.get(db);
}

/**
 * Runs `work` with a context whose `db` is one transaction and whose `now()` stands still; joins one that is open.
 * `work` may run again after a PostgreSQL deadlock, and holds SQLite's only connection, so it must not call out.
 */
export async function transact(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);
  return runnerOf(ctx.db)(async (db) => {
    const now = ctx.now();
    return work({ ...ctx, db, now: () => now });
  });
}

/** Waits for `key`, and holds it until the transaction ends. SQLite's transactions take turns anyway. */
export async function takeTurn({ db }, key) {
  if (!isSqlite(db)) await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
