import { prepared, preparedInsert } from "../db/prepared.mjs";
import { transact } from "../db/transact.mjs";
import { Refusal } from "./refusal.mjs";

const lockUser = prepared((db, arg) =>
  db.selectFrom("users").select(["role", "deletionRequestedAt"]).where("id", "=", arg("userId")).forNoKeyUpdate()
);

const findReplay = prepared((db, arg) =>
  db
    .selectFrom("replays")
    .select("recordId")
    .where("userId", "=", arg("userId"))
    .where("clientRequestId", "=", arg("clientRequestId"))
    .where("route", "=", arg("route"))
);

const keepReplay = preparedInsert("replays");

/**
 * Runs `act(ctx, account)` in a transaction, once for each `key` (`userId, clientRequestId, route`), and answers the
 * id that it returned the first time. A thrown refusal rolls back; a returned one commits first, to count a wrong try.
 */
export async function actOnce(ctx, key, act) {
  const outcome = await transact(ctx, async (ctx) => {
    // One write at a time for each user, so that a concurrent repeat finds the first one's record.
    const [account] = await lockUser(ctx.db, key);
    if (!key.clientRequestId) return act(ctx, account);
    const [replay] = await findReplay(ctx.db, key);
    if (replay) return replay.recordId;
    const recordId = await act(ctx, account);
    if (!(recordId instanceof Refusal)) await keepReplay(ctx.db, { ...key, recordId, createdAt: ctx.now() });
    return recordId;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
