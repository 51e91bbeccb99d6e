import { parsePhone } from "../../rules/phone.mjs";
import { newId } from "../db/ids.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { instant, iso, nullable, object, oneOf, string } from "../http/schemas.mjs";
import { refusals } from "./refusals.mjs";

export const language = oneOf(["hi", "en"]);

export const userSchema = object(
  { id: string, language, createdAt: instant, role: nullable(oneOf(["rider", "driver", "operator"])) },
  { phone: string, name: string, deletionRequestedAt: instant }
);

export function requirePhone(typed, field = "phone") {
  const phone = parsePhone(typed);
  if (!phone) throw refusals.invalid_phone({ field });
  return phone;
}

export const findUser = (ctx, id) => ctx.db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();

export async function showUser(ctx, id) {
  const user = await findUser(ctx, id);
  return { ...user, createdAt: iso(user.createdAt), deletionRequestedAt: iso(user.deletionRequestedAt) ?? null };
}

/** The user with this E.164 number, made with `details` if there is none. */
export async function ensureUser(ctx, phone, details) {
  await ctx.db
    .insertInto("users")
    .values({ id: newId(), phone, language: "hi", createdAt: ctx.now(), ...details })
    .onConflict((conflict) => conflict.column("phone").doNothing())
    .execute();
  return ctx.db.selectFrom("users").selectAll().where("phone", "=", phone).executeTakeFirstOrThrow();
}

export async function hasBookedOrApplied(ctx, userId) {
  const first = (table, column) =>
    ctx.db.selectFrom(table).select(column).where(column, "=", userId).limit(1).executeTakeFirst();
  return Boolean((await first("bookings", "riderId")) ?? (await first("drivers", "userId")));
}

export async function updateProfile(ctx, userId, { role, name, language }) {
  const user = await findUser(ctx, userId);
  if (role && role !== user.role) {
    if (role === "operator" || user.role === "operator") throw general.forbidden({ field: "role" });
    if (await hasBookedOrApplied(ctx, userId)) throw refusals.role_locked({ field: "role" });
  }
  await ctx.db
    .updateTable("users")
    .set({ role: role ?? user.role, name: name?.trim() ?? user.name, language: language ?? user.language })
    .where("id", "=", userId)
    .execute();
}
