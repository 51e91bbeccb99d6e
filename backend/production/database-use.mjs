import fs from "node:fs/promises";
import path from "node:path";
import { isPostgresUrl, openDatabase } from "../db/database.mjs";

const WHY_NOT = {
  demo: "is a demo's database: anyone could sign in to its accounts. Production needs one of its own.",
  production: "is a production database, which the demo never opens.",
  moved: "has been moved to PostgreSQL. Set DATABASE_URL to the new database."
};

/** A location that is safe to print. */
export function describeDatabase(location) {
  if (!isPostgresUrl(location)) return location;
  const { host, pathname } = new URL(location);
  return `postgres://${host}${pathname}`;
}

/** Opens a database as "demo" or "production". The first use marks it, and it never opens as the other. */
export async function openDatabaseFor(use, location, options) {
  if (!isPostgresUrl(location)) await fs.mkdir(path.dirname(location), { recursive: true });
  const db = await openDatabase(location, options).catch((cause) => {
    throw new Error(`Cannot open ${describeDatabase(location)}: ${cause.message || cause.code}`, { cause });
  });
  const findUse = () => db.selectFrom("databaseUse").select("kind").executeTakeFirst();
  if (!(await findUse())) {
    await db
      .insertInto("databaseUse")
      .values({ id: 1, kind: use })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const { kind } = await findUse();
  if (kind === use) return db;
  await db.destroy();
  throw new Error(`${describeDatabase(location)} ${WHY_NOT[kind]}`);
}
