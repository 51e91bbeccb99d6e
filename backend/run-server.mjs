import fs from "node:fs";
import path from "node:path";
import { SECOND } from "../rules/india-time.mjs";
import { WEB_DIR } from "./config.mjs";
import { loadBundledList } from "./places/bundled-list.mjs";
import { startSweeping } from "./sweep.mjs";

const LONGEST_GOODBYE = 20 * SECOND;

const LISTEN_PROBLEMS = {
  EADDRINUSE: "is in use. Stop what is using it, or set PORT to another.",
  EACCES: "needs a privilege that this user lacks. Set PORT to one above 1023."
};

export const findWebBuild = () => (fs.existsSync(path.join(WEB_DIR, "index.html")) ? WEB_DIR : undefined);

/** Listens and sweeps until SIGINT or SIGTERM, then finishes the requests in hand and exits. Answers its address. */
export async function runServer({ app, ctx }, { host, port }) {
  const address = await app.listen({ host, port }).catch((error) => {
    throw LISTEN_PROBLEMS[error.code] ? new Error(`Port ${port} ${LISTEN_PROBLEMS[error.code]}`) : error;
  });
  const stopSweeping = startSweeping(ctx);
  // Begun now, so that the first rider to search does not wait most of a second for it.
  loadBundledList();

  async function shutDown() {
    // Fastify closes only the connections that are idle now, not those that become so.
    setInterval(() => app.server.closeIdleConnections(), 100);
    // A phone that stalls halfway through a request must not hold up a restart; it sends the request again.
    setTimeout(() => app.server.closeAllConnections(), LONGEST_GOODBYE);
    await Promise.all([stopSweeping(), app.close()]);
    await ctx.db.destroy();
    process.exit(0);
  }

  // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
  let stopping;
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= shutDown()));
  return address;
}
