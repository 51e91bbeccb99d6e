import { findUser } from "../accounts/users.mjs";
import { newId } from "../db/ids.mjs";
import { preparedInsert } from "../db/prepared.mjs";
import { takeTurn } from "../db/transact.mjs";
import { queueSms } from "./sms-outbox.mjs";

const insertNotification = preparedInsert("notifications");

/** Tells a user, in the caller's transaction. With `sms`, the text of the same name also reaches a closed app. */
export async function notify(ctx, userId, type, payload = {}, { sms = false } = {}) {
  // A phone reads on from the last id that it saw, so a user's notifications must commit in the order of their ids.
  await takeTurn(ctx, `inbox ${userId}`);
  await insertNotification(ctx.db, {
    id: newId(),
    userId,
    type,
    payload: JSON.stringify(payload),
    bookingId: payload.bookingId,
    createdAt: ctx.now()
  });
  const user = sms && (await findUser(ctx, userId));
  if (user?.phone) await queueSms(ctx, user, type, payload);
}

export async function notifyOperators(ctx, type, payload, options) {
  const operators = await ctx.db.selectFrom("users").select("id").where("role", "=", "operator").execute();
  // In one order, so that two transactions do not each hold an inbox that the other wants.
  for (const id of operators.map((operator) => operator.id).sort()) await notify(ctx, id, type, payload, options);
}
