import fs from "node:fs";
import path from "node:path";
import { Worker } from "node:worker_threads";
import Database from "better-sqlite3";
import { isPostgresUrl } from "../db/database.mjs";

export function requireSqliteFile(location, forPostgres) {
  if (isPostgresUrl(location)) throw new Error(forPostgres);
  if (!fs.existsSync(location)) throw new Error(`There is no database at ${location}.`);
}

function using(file, work) {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/**
 * Copies a SQLite database as it stands at one instant, while the server goes on writing. It does not migrate, so a
 * new version can back up an old database. `target` appears only once it is whole and checked.
 */
export async function backUp(location, target) {
  requireSqliteFile(location, "This database is PostgreSQL. Back it up with pg_dump: see docs/deploying.md.");
  if (fs.existsSync(target)) throw new Error(`${target} exists already. Give a new file's name.`);
  fs.mkdirSync(path.dirname(target), { recursive: true });
  const partial = `${target}.${process.pid}.partial`;
  const descriptor = fs.openSync(partial, "w");
  const flusher = new Worker(new URL("keep-flushed.mjs", import.meta.url), { workerData: descriptor });
  try {
    // Unlike SQLite's page-by-page backup, this does not start again whenever the server writes.
    using(location, (database) => database.prepare("vacuum into ?").run(partial));
    const verdict = using(partial, (copy) => copy.pragma("quick_check", { simple: true }));
    if (verdict !== "ok") throw new Error(`The copy is damaged: ${verdict}`);
    fs.fsyncSync(descriptor);
    fs.renameSync(partial, target);
  } finally {
    await flusher.terminate();
    fs.closeSync(descriptor);
    fs.rmSync(partial, { force: true });
  }
}
