import { findUser } from "../accounts/users.mjs";
import { newId } from "../db/ids.mjs";
import { preparedInsert } from "../db/prepared.mjs";
import { queueSms } from "./sms-outbox.mjs";

const insertNotification = preparedInsert("notifications");

/** Tells a user, in the caller's transaction. With `sms`, the text of the same name also reaches a closed app. */
export async function notify(ctx, userId, type, payload = {}, { sms = false } = {}) {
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
  for (const { id } of operators) await notify(ctx, id, type, payload, options);
}
