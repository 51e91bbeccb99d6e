import fs from "node:fs";
import path from "node:path";
import { ANDROID_BYTECODE, checkSize, WEB_ENTRY } from "./bundle-sizes.mjs";
import { ensureInstalled } from "./install.mjs";
import { findPostgres, startPostgres } from "./postgres.mjs";
import { announce, EXPO_ALONE, MOBILE, node, ROOT, run, together } from "./shell.mjs";
import { ensureWebBuild } from "./web-build.mjs";

const NO_POSTGRES = `These tests need PostgreSQL. Install its server (Debian: apt install postgresql; macOS: brew install
postgresql), or set TEST_DATABASE_URL to a server where they may create databases. \`npm test\` needs only Node.`;

export const installEverything = () =>
  together(...[ROOT, MOBILE].map((folder) => ensureInstalled(folder, { dev: true })));

// Node 20 takes no globs, and left to itself would also run the Jest files.
function nodeTests(folders, env) {
  const files = folders
    .flatMap((folder) => fs.readdirSync(path.join(ROOT, folder), { recursive: true }).map((f) => path.join(folder, f)))
    .filter((file) => file.endsWith(".test.mjs"));
  return node(["--test", "--test-reporter=spec", ...files], { env });
}

export async function lint() {
  announce("Lint and formatting");
  await node(["node_modules/eslint/bin/eslint.js", "--max-warnings=0", "."]);
  await node(["node_modules/prettier/bin/prettier.cjs", "--check", "."]);
}

export async function testWithNodeAlone() {
  announce("The rules and the backend, on SQLite");
  await nodeTests(["rules", "backend", "scripts", "mobile/src"], { TEST_DATABASE_URL: "" });
  announce("The app, on Jest's Android and iOS presets");
  await run("npm", ["test"], { cwd: MOBILE });
}

async function testOnPostgres() {
  announce("The backend, on PostgreSQL");
  if (process.env.TEST_DATABASE_URL) return nodeTests(["backend"]);
  const server = await startPostgres(["fsync = off", "max_connections = 300"]);
  await nodeTests(["backend"], { TEST_DATABASE_URL: server.url }).finally(server.remove);
}

async function testInBrowser() {
  await ensureWebBuild();
  announce(checkSize(path.join(MOBILE, "dist"), WEB_ENTRY));
  announce("The app, in Chromium");
  await node(["node_modules/@playwright/test/cli.js", "test"], { env: { TEST_DATABASE_URL: "" } });
}

async function exportForPhones() {
  announce("The Android and iOS bundles");
  // Hermes' compiler does not ship for Linux on Arm.
  const hasBytecode = process.platform !== "linux" || process.arch === "x64";
  const flags = hasBytecode ? [] : ["--", "--no-bytecode"];
  await run("npm", ["run", "export:phones", ...flags], { cwd: MOBILE, env: EXPO_ALONE });
  announce(
    hasBytecode
      ? checkSize(path.join(MOBILE, ".expo/phones"), ANDROID_BYTECODE)
      : "The Android bytecode cannot be measured on this machine."
  );
}

export async function testEverything() {
  if (!process.env.TEST_DATABASE_URL && !findPostgres()) throw new Error(NO_POSTGRES);
  await installEverything();
  for (const check of [lint, testWithNodeAlone, testOnPostgres, testInBrowser, exportForPhones]) await check();
}
