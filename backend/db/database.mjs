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

export const migratorOf = (db) => new Migrator({ db, provider: { getMigrations } });

async function migrate(db) {
  const { error } = await migratorOf(db).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}

/**
 * Opens a PostgreSQL URL, a SQLite file or ":memory:", and brings its schema up to date. A PostgreSQL server that is
 * silent for `patienceMs` fails the query; bulk work passes 0, for no limit.
 */
export async function openDatabase(location, { patienceMs = 30_000 } = {}) {
  if (!isPostgresUrl(location)) return migrate(new Kysely({ dialect: sqliteDialect(location) }));
  const migrated = await migrate(new Kysely({ dialect: postgresDialect(location, 0) }));
  await migrated.destroy();
  return new Kysely({ dialect: postgresDialect(location, patienceMs) });
}
