import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { runFaults } from "../backend/testing/faults/fault-run.mjs";
import { findPostgres, startPostgres } from "./postgres.mjs";
import { announce, fail } from "./shell.mjs";

const { values } = parseArgs({
  options: { trips: { type: "string", default: "500" }, seed: { type: "string", default: "1" } }
});
const plan = { trips: Number(values.trips), seed: values.seed };
if (!(plan.trips >= 1)) fail("--trips takes a number.");
if (!findPostgres()) fail("The fault run crashes a PostgreSQL server of its own. Install PostgreSQL first.");

async function onSqlite() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "taxi-faults-"));
  const database = path.join(folder, "taxi.sqlite");
  return runFaults({ ...plan, database }).finally(() => fs.rmSync(folder, { recursive: true }));
}

async function onPostgres() {
  const postgres = await startPostgres();
  return runFaults({ ...plan, database: postgres.url, postgres }).finally(postgres.remove);
}

const table = {};
for (const [engine, play] of Object.entries({ SQLite: onSqlite, PostgreSQL: onPostgres })) {
  announce(`${plan.trips} trips on ${engine}, seed ${plan.seed}`);
  const began = performance.now();
  const { counts, problems } = await play();
  table[engine] = { ...counts, problems: problems.length, seconds: Math.round((performance.now() - began) / 1000) };
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}
console.table(table);
