import { hash, randomBytes } from "node:crypto";
import { DAY, HOUR } from "../../rules/india-time.mjs";
import { prepared } from "../db/prepared.mjs";

export const SESSION_LIFE = 90 * DAY;
// Recording every use would make each poll a disk write.
const USE_PRECISION = HOUR;

const hashOf = (token) => hash("sha256", token, "base64url");

const findSession = prepared((db, arg) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["id", "role", "deletionRequestedAt", "lastUsedAt"])
    .where("tokenHash", "=", arg("tokenHash"))
);

export async function openSession(ctx, userId) {
  const token = randomBytes(24).toString("base64url");
  await ctx.db
    .insertInto("sessions")
    .values({ tokenHash: hashOf(token), userId, lastUsedAt: ctx.now() })
    .execute();
  return token;
}

/** The `id, role, deletionRequestedAt` of a live session's user. */
export async function userOfToken(ctx, token) {
  const tokenHash = hashOf(token);
  const [user] = await findSession(ctx.db, { tokenHash });
  const now = ctx.now();
  if (!user || now - user.lastUsedAt >= SESSION_LIFE) return null;
  if (now - user.lastUsedAt >= USE_PRECISION) {
    await ctx.db
      .updateTable("sessions")
      .set({ lastUsedAt: now })
      .where("tokenHash", "=", tokenHash)
      .execute()
      // A full disk must not stop reads as well.
      .catch((err) => ctx.log.warn({ err }, "session use not recorded"));
  }
  return user;
}

export async function endSession(ctx, token) {
  await ctx.db.deleteFrom("sessions").where("tokenHash", "=", hashOf(token)).execute();
}

export async function endSessionsOf(ctx, userId) {
  await ctx.db.deleteFrom("sessions").where("userId", "=", userId).execute();
}
