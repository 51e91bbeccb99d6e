import { setMaxListeners } from "node:events";
import { setTimeout } from "node:timers/promises";
import { MINUTE, SECOND } from "../rules/india-time.mjs";
import { sweepTasks as deletionTasks } from "./deletion/sweep.mjs";
import { sweepTasks as dispatchTasks } from "./dispatch/sweep.mjs";
import { sweepTasks as driverTasks } from "./drivers/sweep.mjs";
import { removeOldRecords } from "./housekeeping.mjs";
import { sendDueSms } from "./notifications/sms-outbox.mjs";
import { sweepTasks as paymentTasks } from "./payments/sweep.mjs";
import { sweepTasks as safetyTasks } from "./safety/sweep.mjs";
import { sweepTasks as uploadTasks } from "./uploads/sweep.mjs";

// Each acts on what the database says is due, so any number of instances may run them, and a restart loses nothing.
const TASKS = [
  ...driverTasks,
  ...dispatchTasks,
  ...paymentTasks,
  ...deletionTasks,
  ...safetyTasks,
  ...uploadTasks,
  { everyMs: SECOND, run: (ctx) => ctx.places.refresh() },
  { everyMs: 10 * MINUTE, run: removeOldRecords },
  { everyMs: SECOND, run: sendDueSms }
];

/** Runs every task once, in order. */
export async function runSweep(ctx) {
  for (const task of [...TASKS, ...ctx.extraTasks]) await task.run(ctx);
}

/** Runs each task in a loop of its own, so that a slow gateway never holds up dispatch. Gives the way to stop. */
export function startSweeping(ctx) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const loops = [...TASKS, ...ctx.extraTasks].map(async ({ everyMs, run }) => {
    while (!stopping.signal.aborted) {
      const pause = setTimeout(everyMs, null, { signal: stopping.signal }).catch(() => {});
      await run(ctx).catch((err) => ctx.log.error({ err }, "sweep failed"));
      await pause;
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
