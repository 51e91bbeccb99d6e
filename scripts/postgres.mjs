import { execFile } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const execute = promisify(execFile);
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

async function freePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await promisify(probe.close).call(probe);
  return port;
}

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = versions.map((version) => path.join(DEBIAN_VERSIONS, version, "bin"));
  return [...process.env.PATH.split(path.delimiter), ...folders].find((folder) =>
    fs.existsSync(path.join(folder, "pg_ctl"))
  );
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (flag) => Number((await execute("id", [flag, "nobody"])).stdout);
  return { uid: await idOf("-u"), gid: await idOf("-g") };
}

/** A throwaway server on a free loopback port. `settings` are lines of postgresql.conf. */
export async function startPostgres(settings = []) {
  const [programs, user, port] = [findPostgres(), await unprivilegedUser(), await freePort()];
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "taxi-postgres-"));
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execute(path.join(programs, program), ["-D", folder, ...args], { ...user, cwd: folder });

  await call("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  const lines = [`port = ${port}`, "listen_addresses = '127.0.0.1'", "unix_socket_directories = ''", ...settings];
  fs.appendFileSync(path.join(folder, "postgresql.conf"), `${lines.join("\n")}\n`);

  const start = () => call("pg_ctl", "start", "--wait", "--log", path.join(folder, "server.log"));
  const crash = () => call("pg_ctl", "stop", "--wait", "--mode=immediate");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (fs.existsSync(path.join(folder, "postmaster.pid"))) await crash();
      fs.rmSync(folder, { recursive: true, force: true });
    }
  };
}
