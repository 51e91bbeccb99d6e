import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { DAY, HOUR } from "../rules/india-time.mjs";
import { SESSION_LIFE } from "./accounts/sessions.mjs";

const BATCH = 500;

const KEPT_FOR = [
  { table: "sessions", key: ["tokenHash"], since: "lastUsedAt", life: SESSION_LIFE },
  // A code's row also counts the number's codes in the last hour.
  { table: "signInCodes", key: ["phone"], since: "expiresAt", life: HOUR },
  { table: "notifications", key: ["id"], since: "createdAt", life: 30 * DAY },
  // Far longer than an action waits in a phone's queue.
  { table: "replays", key: ["userId", "clientRequestId", "route"], since: "createdAt", life: 30 * DAY }
];

/** Deletes what has outlived its use, in batches that never hold the database for long. */
export async function removeOldRecords(ctx) {
  for (const { table, key, since, life } of KEPT_FOR) {
    const old = ctx.db
      .selectFrom(table)
      .select(key)
      .where(since, "<=", ctx.now() - life)
      .limit(BATCH);
    const removal = ctx.db.deleteFrom(table).where(sql`(${sql.join(key.map((column) => sql.ref(column)))})`, "in", old);
    while ((await removal.executeTakeFirst()).numDeletedRows >= BATCH) await setImmediate();
  }
}
