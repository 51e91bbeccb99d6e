import Database from "better-sqlite3";
import { sql } from "kysely";
import { isPostgresUrl } from "../db/database.mjs";
import { requireSqliteFile } from "./backup.mjs";
import { describeDatabase, openDatabaseFor } from "./database-use.mjs";

const BATCH = { values: 20_000, bytes: 8_000_000 };

/** In this mode SQLite gives the lock only if no other process has the file open, and keeps it until closing. */
function openAlone(file) {
  const source = new Database(file, { timeout: 0 });
  try {
    source.exec("pragma locking_mode = exclusive; begin exclusive; commit");
    return source;
  } catch (cause) {
    source.close();
    throw cause.code === "SQLITE_BUSY" ? new Error(`${file} is in use. Stop the server first.`, { cause }) : cause;
  }
}

/** Rows in groups that one statement can carry, photos included. */
function* batchesOf(rows) {
  let [batch, values, bytes] = [[], 0, 0];
  for (const row of rows) {
    batch.push(row);
    for (const value of row) bytes += value?.length ?? 0;
    values += row.length;
    if (values < BATCH.values && bytes < BATCH.bytes) continue;
    yield batch;
    [batch, values, bytes] = [[], 0, 0];
  }
  if (batch.length > 0) yield batch;
}

async function copyTable(source, target, table) {
  const select = source.prepare(`select * from "${table}"`).raw();
  const columns = select.columns().map(({ name }) => name);
  // Migrations fill some tables, such as the starting fares.
  await target.deleteFrom(table).execute();
  let count = 0;
  for (const batch of batchesOf(select.iterate())) {
    const rows = batch.map((values) => Object.fromEntries(columns.map((name, index) => [name, values[index]])));
    await target.insertInto(table).values(rows).execute();
    count += rows.length;
  }
  return count;
}

/** Lifts the foreign keys for `work`, so that tables can go in any order. Putting them back checks every row. */
async function withoutForeignKeys(target, work) {
  const { rows: keys } = await sql`
    select conrelid::regclass::text as "table", conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(target);
  const alter = (table, change) => sql`alter table ${sql.raw(table)} ${change}`.execute(target);
  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  await work();
  for (const { table, name, definition } of keys) {
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
  }
}

async function copyDatabase(source, target, onTable) {
  const tables = source
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'"
    )
    .pluck()
    .all();
  await withoutForeignKeys(target, async () => {
    for (const table of tables) onTable(table, await copyTable(source, target, table));
  });
  await sql`analyze`.execute(target);
}

/** Moves every row into a PostgreSQL database that has no users yet, all or nothing, and retires the SQLite file. */
export async function moveToPostgres(file, url, onTable) {
  requireSqliteFile(file, "DATABASE_URL is PostgreSQL already. Leave it unset, or set it to the SQLite file to move.");
  if (!isPostgresUrl(url) || !URL.canParse(url)) throw new Error("Give the new database as a postgres:// URL.");
  // Opening brings both to the same schema.
  await (await openDatabaseFor("production", file)).destroy();
  const source = openAlone(file);
  let target;
  try {
    target = await openDatabaseFor("production", url, { patienceMs: 0 });
    await target.transaction().execute(async (transaction) => {
      if (await transaction.selectFrom("users").select("id").limit(1).executeTakeFirst()) {
        throw new Error(`${describeDatabase(url)} has users already. Move into an empty database.`);
      }
      await copyDatabase(source, transaction, onTable);
    });
    // A server started on the old file by mistake would take bookings that nobody sees.
    source.exec("update databaseUse set kind = 'moved'");
  } finally {
    source.close();
    await target?.destroy();
  }
}
