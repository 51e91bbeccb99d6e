import { setTimeout } from "node:timers/promises";
import { startServer } from "../command-line.mjs";

/** Real `serve` processes on one database, which start together and can be killed one at a time. */
export async function startCluster(size, env, random) {
  const servers = [];
  const deaths = [];

  async function start(slot, nodeFlags) {
    const server = await startServer("serve", env, nodeFlags);
    servers[slot] = server;
    server.exited.then(() => servers[slot] === server && deaths.push(server.output.slice(-2000)));
  }

  async function kill(slot) {
    const server = servers[slot];
    servers[slot] = undefined;
    await server?.stop("SIGKILL");
  }

  const slots = Array.from({ length: size }, (_, slot) => slot);
  const stop = () => Promise.all(slots.map(kill));

  const failure = (await Promise.allSettled(slots.map((slot) => start(slot)))).find(({ reason }) => reason);
  if (failure) await stop().then(() => Promise.reject(failure.reason));

  return {
    /** The last output of each server that ended without being told to. */
    deaths,
    stop,
    urls: () => servers.filter(Boolean).map(({ url }) => url),

    async killOne() {
      const slot = Math.floor(random() * size);
      await setTimeout(random() * 50);
      await kill(slot);
      await start(slot);
    },

    /** Kills every server, and starts one whose clock is `ms` ahead, as if they had all been down that long. */
    async restartLater(ms) {
      await stop();
      await start(0, ["--import", `data:text/javascript,const { now } = Date; Date.now = () => now() + ${ms};`]);
    }
  };
}
