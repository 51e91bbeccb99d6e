import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { checkSize, WEB_ENTRY } from "../bundle-sizes.mjs";

test("a bundle passes at its budget, and fails a byte over it or when it is missing", (t) => {
  const output = fs.mkdtempSync(path.join(os.tmpdir(), "sizes-"));
  t.after(() => fs.rmSync(output, { recursive: true }));
  const entry = path.join(output, "_expo/static/js/web/entry-1.js.br");
  fs.mkdirSync(path.dirname(entry), { recursive: true });
  assert.throws(() => checkSize(output, WEB_ENTRY), /is not in/);
  fs.writeFileSync(entry, Buffer.alloc(650_000));
  assert.match(checkSize(output, WEB_ENTRY), /is 650 kB/);
  fs.appendFileSync(entry, "x");
  assert.throws(() => checkSize(output, WEB_ENTRY), /651 kB, over its budget/);
});
