import fs from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { Kysely, Migrator } from "kysely";
import { postgresDialect } from "./postgres.mjs";
import { sqliteDialect } from "./sqlite.mjs";

const MIGRATIONS = path.join(import.meta.dirname, "migrations");

export const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);

// Kysely's own provider imports by path, which Windows refuses.
async function getMigrations() {
  const files = await fs.readdir(MIGRATIONS);
  const load = async (file) => [path.parse(file).name, await import(pathToFileURL(path.join(MIGRATIONS, file)))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/** Opens a PostgreSQL URL, a SQLite file or ":memory:", and brings its schema up to date. */
export async function openDatabase(location) {
  const db = new Kysely({ dialect: isPostgresUrl(location) ? postgresDialect(location) : sqliteDialect(location) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
