import { hash, randomInt } from "node:crypto";
import { withoutSeparators } from "../../rules/digits.mjs";
import { HOUR, MINUTE, SECOND } from "../../rules/india-time.mjs";
import { transact } from "../db/transact.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { smsText } from "../notifications/sms-texts.mjs";
import { refusals } from "./refusals.mjs";
import { openSession } from "./sessions.mjs";
import { ensureUser, requirePhone, showUser } from "./users.mjs";

const CODE_LIFE = 5 * MINUTE;
const RESEND_AFTER = 30 * SECOND;
const MOST_CODES_AN_HOUR = 5;
const MOST_WRONG_TRIES = 5;

export const randomDigits = (length) => String(randomInt(10 ** length)).padStart(length, "0");

const hashOf = (phone, code) => hash("sha256", `${phone}:${code}`, "base64url");

const lockCode = (ctx, phone) =>
  ctx.db.selectFrom("signInCodes").selectAll().where("phone", "=", phone).forUpdate().executeTakeFirst();

const saveCode = (ctx, phone, values) =>
  ctx.db.updateTable("signInCodes").set(values).where("phone", "=", phone).execute();

function secondsUntilNextCode(sentTimes, now) {
  const afterLast = (sentTimes.at(-1) ?? 0) + RESEND_AFTER;
  const afterOldest = sentTimes.length >= MOST_CODES_AN_HOUR ? sentTimes[0] + HOUR : 0;
  return Math.ceil((Math.max(afterLast, afterOldest) - now) / SECOND);
}

async function issueCode(ctx, phone, code) {
  const now = ctx.now();
  await ctx.db
    .insertInto("signInCodes")
    .values({ phone, expiresAt: 0, sentTimes: "[]" })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const before = await lockCode(ctx, phone);
  const sentTimes = JSON.parse(before.sentTimes).filter((at) => at <= now && now - at < HOUR);
  const retryInSec = secondsUntilNextCode(sentTimes, now);
  if (retryInSec > 0) throw general.rate_limited({ retryInSec });

  sentTimes.push(now);
  const issued = { codeHash: hashOf(phone, code), expiresAt: now + CODE_LIFE, wrongTries: 0 };
  await saveCode(ctx, phone, { ...issued, sentTimes: JSON.stringify(sentTimes) });
  return { before, resendInSec: secondsUntilNextCode(sentTimes, now) };
}

export async function requestCode(ctx, { phone: typed, language }) {
  const phone = requirePhone(typed);
  const code = ctx.newSignInCode();
  const { before, resendInSec } = await transact(ctx, (ctx) => issueCode(ctx, phone, code));
  const message = { template: "sign_in_code", language: language ?? "hi" };
  try {
    await ctx.sms.send({ ...message, to: phone, text: smsText(message, { code }), validityMin: CODE_LIFE / MINUTE });
  } catch (err) {
    ctx.log.error({ err }, "sign-in code not sent");
    // A code that never left must not use up the number's allowance, nor replace one that did. Once it has been
    // guessed at it does count, or a failing gateway would give guesses without end.
    await ctx.db
      .updateTable("signInCodes")
      .set(before)
      .where((eb) => eb.and({ phone, codeHash: hashOf(phone, code), wrongTries: 0 }))
      .execute();
    throw refusals.sms_failed();
  }
  return { resendInSec };
}

export async function verifyCode(ctx, { phone: typed, code, language }) {
  const phone = requirePhone(typed);
  const session = await transact(ctx, async (ctx) => {
    const issued = await lockCode(ctx, phone);
    if (!issued?.codeHash || ctx.now() >= issued.expiresAt || issued.wrongTries >= MOST_WRONG_TRIES) return null;
    if (issued.codeHash !== hashOf(phone, withoutSeparators(code))) {
      await saveCode(ctx, phone, { wrongTries: issued.wrongTries + 1 });
      return null;
    }
    await saveCode(ctx, phone, { codeHash: null });
    const user = await ensureUser(ctx, phone, language ? { language } : {});
    return { token: await openSession(ctx, user.id), user: await showUser(ctx, user.id) };
  });
  if (!session) throw refusals.invalid_code({ field: "code" });
  return session;
}
