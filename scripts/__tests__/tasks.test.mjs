import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import readline from "node:readline";
import { test } from "node:test";
import { ROOT } from "../shell.mjs";

const posixOnly = { skip: process.platform === "win32" && "needs signals", timeout: 120_000 };

test("stopping npm stops the server that it started", posixOnly, async () => {
  const npm = spawn("npm", ["run", "--silent", "fake"], { cwd: ROOT, env: { ...process.env, PORT: "0" } });
  const [line] = await once(readline.createInterface(npm.stdout), "line");
  const health = `${line.split(" ").at(-1)}/health`;
  assert.equal((await fetch(health)).status, 200);
  npm.kill();
  // The server shares npm's output, which closes only when both have gone.
  await once(npm, "close");
  await assert.rejects(fetch(health));
});
