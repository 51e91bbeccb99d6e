// What the npm scripts run. Each first installs and builds whatever it needs that is missing or stale.
import { spawn } from "node:child_process";
import os from "node:os";
import path from "node:path";
import { installEverything, lint, testEverything, testWithNodeAlone } from "./checks.mjs";
import { ensureInstalled } from "./install.mjs";
import { announce, expo, fail, MOBILE, node, ROOT, together } from "./shell.mjs";
import { ensureWebBuild } from "./web-build.mjs";

const [task, ...args] = process.argv.slice(2);

// npm passes a signal on to its shell, and Debian's shell dies of it without telling the server.
function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid, "SIGTERM"), 250).unref();
}

async function runCommand(name) {
  stopWithParent();
  process.argv.splice(2, 1, name);
  await import("../backend/cli.mjs");
}

async function demoOnPhone() {
  const { address } = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal) ?? { address: "" };
  if (!address) throw new Error("This computer is on no network. Join the phone's Wi-Fi first.");
  await together(ensureInstalled(ROOT), ensureWebBuild());
  await ensureInstalled(MOBILE);
  const { readAddress } = await import("../backend/config.mjs");
  const apiUrl = process.env.API_URL ?? `http://${address}:${readAddress().port}`;
  announce(`The phone will call ${apiUrl}. Anyone on this network can sign in to the demo until you stop it.`);
  const env = { ...process.env, HOST: "0.0.0.0" };
  const demo = spawn(process.execPath, ["backend/cli.mjs", "demo"], { cwd: ROOT, env, stdio: ["ignore", 1, 2] });
  await expo(["start", ...args], { env: { API_URL: apiUrl } }).finally(() => demo.kill());
}

const TASKS = {
  async start() {
    await together(ensureInstalled(ROOT), ensureWebBuild());
    await runCommand("demo");
  },
  async fake() {
    await ensureInstalled(ROOT);
    await runCommand("fake");
  },
  async serve() {
    await ensureInstalled(ROOT);
    // Missing settings are told at once, not after minutes of building.
    if (args.length === 0) (await import("../backend/config.mjs")).readProductionSettings();
    await ensureWebBuild();
    await runCommand("serve");
  },
  phone: demoOnPhone,
  build: () => ensureWebBuild(args[0] && path.resolve(args[0])),
  // npm runs `prepare` after every install, but no `prepack` for an install from git, which it marks so.
  prepare: async () => process.env._PACOTE_NO_PREPARE_ && ensureWebBuild(),
  lint: () => installEverything().then(lint),
  test: () => installEverything().then(testWithNodeAlone),
  "test:all": testEverything,
  faults: () => ensureInstalled(ROOT).then(() => node(["scripts/fault-run.mjs", ...args])),
  bench: () => ensureInstalled(ROOT, { dev: true }).then(() => node(["bench/run.mjs", ...args]))
};

await TASKS[task]().catch((error) => fail(error.message));
