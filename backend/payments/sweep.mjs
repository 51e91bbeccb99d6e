import { SECOND } from "../../rules/india-time.mjs";
import { checkAttempt } from "./attempts.mjs";
import { checkDue } from "./processor-work.mjs";
import { checkRefund } from "./refunds.mjs";

export const sweepTasks = [
  { everyMs: 5 * SECOND, run: (ctx) => checkDue(ctx, "paymentAttempts", checkAttempt) },
  { everyMs: 5 * SECOND, run: (ctx) => checkDue(ctx, "refunds", checkRefund) }
];
