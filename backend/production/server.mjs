import { MINUTE, SECOND } from "../../rules/india-time.mjs";
import { createApp } from "../app.mjs";
import { createContext } from "../context.mjs";
import { loadProcessor } from "../payments/load-processor.mjs";
import { findWebBuild, runServer } from "../run-server.mjs";
import { describeDatabase, openDatabaseFor } from "./database-use.mjs";
import { sweepHourlyCounts } from "./hourly-counts.mjs";
import { createKannel } from "./kannel.mjs";
import { createLog, RequestLog } from "./logs.mjs";
import { addRateLimits } from "./rate-limits.mjs";
import { requireTls } from "./require-tls.mjs";
import { capSms } from "./sms-cap.mjs";

const TIME_OUTS = {
  // Long enough for a photo on one bar of signal.
  requestTimeout: 3 * MINUTE,
  connectionTimeout: 90 * SECOND
};

/** The real server, not yet listening. It has no switch for anything of the demo's, and never imports it. */
export async function createProductionServer(settings, { log, webDir, now = Date.now }) {
  const processor = await loadProcessor(settings.paymentProcessor);
  const db = await openDatabaseFor("production", settings.database);
  const sms = capSms({ db, now }, createKannel(settings.kannel), settings.smsHourlyLimit);
  const ctx = createContext({
    db,
    sms,
    processor,
    publicUrl: settings.publicUrl,
    officePhone: settings.officePhone,
    log,
    now,
    extraTasks: [sweepHourlyCounts]
  });
  const app = await createApp(ctx, {
    webDir,
    fastify: {
      ...TIME_OUTS,
      https: settings.https,
      trustProxy: settings.trustedProxies,
      loggerInstance: log,
      logController: new RequestLog()
    },
    async prepare(app) {
      requireTls(app);
      await addRateLimits(app, settings);
    }
  });
  return { app, ctx };
}

export async function runProduction(settings) {
  const log = createLog(settings.logLevel);
  const webDir = findWebBuild();
  if (!webDir) log.warn("the web app is not built, so only the API is served; `npm run build` builds it");
  const server = await createProductionServer(settings, { log, webDir });
  const address = await runServer(server, settings);
  log.info({ address, database: describeDatabase(settings.database) }, "serving");
}
