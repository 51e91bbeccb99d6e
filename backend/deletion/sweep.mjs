import { ERASURE_DELAY } from "../../rules/deletion.mjs";
import { MINUTE } from "../../rules/india-time.mjs";
import { forEachRow } from "../db/for-each-row.mjs";
import { transact } from "../db/transact.mjs";
import { eraseUser } from "./erasure.mjs";

const selectDue = (ctx) =>
  ctx.db
    .selectFrom("users")
    .select(["id", "phone", "deletionRequestedAt"])
    .where("deletionRequestedAt", "<=", ctx.now() - ERASURE_DELAY)
    .where("phone", "is not", null);

async function eraseIfStillDue(ctx, id) {
  const user = await selectDue(ctx).where("id", "=", id).forUpdate().executeTakeFirst();
  if (user) await eraseUser(ctx, user);
}

const eraseDueUsers = (ctx) =>
  forEachRow(selectDue(ctx), ["deletionRequestedAt", "id"], ({ id }) =>
    transact(ctx, (ctx) => eraseIfStillDue(ctx, id))
  );

export const sweepTasks = [{ everyMs: 10 * MINUTE, run: eraseDueUsers }];
