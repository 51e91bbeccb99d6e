// Everything that `npm start` loads before its install may import only Node's own modules.
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "..");
export const MOBILE = path.join(ROOT, "mobile");

// Expo would otherwise ask its own servers about versions, and report usage.
export const EXPO_ALONE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const announce = (step) => console.error(`\n▸ ${step}`);

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

/** Runs a program in view, and throws if it fails. */
export async function run(program, args, { cwd = ROOT, env, stdio = "inherit" } = {}) {
  // On Windows npm is a batch file, which only a shell can start.
  const shell = program === "npm" && process.platform === "win32";
  const [status] = await once(spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio, shell }), "exit");
  if (status !== 0) throw new Error("Stopped: a step above failed.");
}

/** Runs steps side by side. A failure waits for the others, so that none is left running. */
export async function together(...steps) {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** For steps that only prepare: their output goes to stderr, which leaves stdout to the command itself. */
export const PROGRESS = ["ignore", 2, 2];

export const node = (args, options) => run(process.execPath, args, options);

export const expo = (args, { env, ...options } = {}) =>
  node([path.join(MOBILE, "node_modules/expo/bin/cli"), ...args], {
    cwd: MOBILE,
    env: { ...EXPO_ALONE, ...env },
    ...options
  });
