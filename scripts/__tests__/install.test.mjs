import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { temporaryFolder } from "../../backend/testing/command-line.mjs";
import { isInstalled } from "../install.mjs";

test("an install is current only while it holds the locked versions that the task needs", (t) => {
  const folder = temporaryFolder(t);
  const write = (file, packages) => fs.writeFileSync(path.join(folder, file), JSON.stringify({ packages }));
  const verdicts = () => [false, true].map((dev) => isInstalled(folder, { dev }));
  const [server, linter] = [{ version: "1.0.0" }, { version: "2.0.0", dev: true }];
  write("package-lock.json", { "": {}, server, linter, otherPlatform: { version: "3.0.0", optional: true } });
  assert.deepEqual(verdicts(), [false, false]);

  fs.mkdirSync(path.join(folder, "node_modules"));
  write("node_modules/.package-lock.json", { server });
  assert.deepEqual(verdicts(), [true, false]);
  write("node_modules/.package-lock.json", { server, linter });
  assert.deepEqual(verdicts(), [true, true]);
  write("node_modules/.package-lock.json", { server: { version: "0.9.0" }, linter });
  assert.deepEqual(verdicts(), [false, false]);
});
