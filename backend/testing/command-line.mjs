import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const CLI = path.resolve(import.meta.dirname, "../cli.mjs");
const ADDRESS = /(?:"address":"|is at )(https?:\/\/[\d.:]+)/;

// None of the developer's own settings may reach a server under test.
const withOnly = (env) => ({ PATH: process.env.PATH, SystemRoot: process.env.SystemRoot, ...env });

export function temporaryFolder(t) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "taxi-test-"));
  t.after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs `intercity-taxi` to its end. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: withOnly(env), maxBuffer: 1e7 }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr })
    );
  });

/** Starts a command that serves, on a free loopback port, and waits until it does. */
export async function startServer(command, env, nodeFlags = []) {
  const child = spawn(process.execPath, [...nodeFlags, CLI, command], {
    env: withOnly({ HOST: "127.0.0.1", PORT: "0", ...env })
  });
  const exited = once(child, "close");
  const server = {
    output: "",
    exited,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    }
  };
  server.url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => {
        server.output += text;
        if (!server.url && ADDRESS.test(server.output)) resolve(ADDRESS.exec(server.output)[1]);
      });
    }
    exited.then(() => reject(new Error(`${command} ended before it served:\n${server.output}`)));
  });
  return server;
}
