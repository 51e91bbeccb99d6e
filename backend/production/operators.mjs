import { parsePhone } from "../../rules/phone.mjs";
import { endSessionsOf } from "../accounts/sessions.mjs";
import { ensureUser, hasBookedOrApplied } from "../accounts/users.mjs";
import { transact } from "../db/transact.mjs";

function phoneFrom(typed) {
  const phone = parsePhone(typed);
  if (!phone) throw new Error(`"${typed}" is not a 10-digit Indian mobile number.`);
  return phone;
}

// The app keeps the role with the session, so a change of role ends those that are open.
async function setRole(ctx, userId, role) {
  await ctx.db.updateTable("users").set({ role }).where("id", "=", userId).execute();
  await endSessionsOf(ctx, userId);
}

/** Makes a number an operator, whether or not it has signed in before. Answers the number. */
export const grantOperator = (ctx, typed) =>
  transact(ctx, async (ctx) => {
    const user = await ensureUser(ctx, phoneFrom(typed));
    if (user.role === "operator") return user.phone;
    if (user.deletionRequestedAt) throw new Error(`${user.phone} has asked for its account to be deleted.`);
    // An account has one role: its trips and dues would be out of its reach, and it could judge its own papers.
    if (await hasBookedOrApplied(ctx, user.id)) {
      throw new Error(`${user.phone} has booked or applied as a ${user.role}. Give the operator another number.`);
    }
    await setRole(ctx, user.id, "operator");
    return user.phone;
  });

/** Takes the role away at once. The person chooses rider or driver at the next sign-in. Answers the number. */
export const revokeOperator = (ctx, typed) =>
  transact(ctx, async (ctx) => {
    const phone = phoneFrom(typed);
    const user = await ctx.db.selectFrom("users").select(["id", "role"]).where("phone", "=", phone).executeTakeFirst();
    if (user?.role !== "operator") throw new Error(`${phone} is not an operator.`);
    await setRole(ctx, user.id, null);
    return phone;
  });
