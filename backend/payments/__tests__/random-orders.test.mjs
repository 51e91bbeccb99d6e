import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

const ORDERS = process.env.TEST_DATABASE_URL ? 300 : 10_000;

// In a process of its own: the test runner tracks every promise, which makes this many orders far slower.
test(`${ORDERS} random orders of attempts, webhooks, switches, approvals and confirmations keep the books true`, async () => {
  const script = path.join(import.meta.dirname, "play-random-orders.mjs");
  const { stdout } = await promisify(execFile)(process.execPath, [script, String(ORDERS)]);
  assert.match(stdout, /The books balance/);
});
