import { readProductionSettings } from "../../config.mjs";
import { createCaller } from "../../testing/caller.mjs";
import { createTestDatabase } from "../../testing/database.mjs";
import { startKannelMock } from "../../testing/kannel-mock.mjs";
import { START } from "../../testing/world.mjs";
import { createLog } from "../logs.mjs";
import { createProductionServer } from "../server.mjs";

/** Production servers in this process, on one database, with a held clock and a mock of Kannel. */
export async function startProduction(t, { instances = 1, ...env } = {}) {
  const [kannel, database] = [await startKannelMock(), await createTestDatabase({ onDisk: true })];
  const settings = readProductionSettings({
    ...kannel.env,
    TLS_PROXY: "10.0.0.1",
    DATABASE_URL: database.location,
    ...env
  });
  const clock = { now: START };
  const lines = [];
  const parts = { log: createLog(settings.logLevel, { write: (line) => lines.push(line) }), now: () => clock.now };
  const servers = [];
  while (servers.length < instances) servers.push(await createProductionServer(settings, parts));
  t.after(async () => {
    for (const { app, ctx } of servers) await app.close().then(() => ctx.db.destroy());
    kannel.close();
    await database.drop();
  });

  const [{ app, ctx }] = servers;
  const anonymous = createCaller(() => app);

  async function signIn(phone, profile) {
    await anonymous.post("/auth/otp/request", { phone });
    const { token, user } = await anonymous.post("/auth/otp/verify", { phone, code: kannel.codeSentTo(phone) });
    const caller = { ...createCaller(() => app, token), token, user };
    if (profile) await caller.patch("/me", profile);
    return caller;
  }

  return { servers, app, ctx, kannel, clock, lines, anonymous, signIn };
}
