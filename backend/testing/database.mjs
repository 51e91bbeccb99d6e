import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import pg from "pg";
import { newId } from "../db/ids.mjs";

const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL if that is set, otherwise SQLite. */
export async function createTestDatabase({ onDisk = false } = {}) {
  if (postgresUrl) {
    const name = `test_${newId()}`;
    await administer(`create database ${name}`);
    return { location: new URL(name, postgresUrl).href, drop: () => administer(`drop database ${name} with (force)`) };
  }
  if (!onDisk) return { location: ":memory:", drop: async () => {} };
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "taxi-test-"));
  return { location: path.join(folder, "taxi.sqlite"), drop: () => fs.rm(folder, { recursive: true }) };
}
