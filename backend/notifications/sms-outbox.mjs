import { HOUR, instantOf, MINUTE, SECOND } from "../../rules/india-time.mjs";
import { newId } from "../db/ids.mjs";
import { smsText } from "./sms-texts.mjs";

const BATCH = 20;
// Longer than a gateway's time-out, so that no other instance takes a message that is being sent.
const FIRST_RETRY = 30 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
// News about a pickup is worth sending until an hour after it.
const USEFUL_FOR = HOUR;

/** Stores an SMS in the caller's transaction. */
export async function queueSms(ctx, { phone, language }, template, values) {
  const now = ctx.now();
  await ctx.db
    .insertInto("smsOutbox")
    .values({
      id: newId(),
      phone,
      template,
      language,
      text: smsText({ template, language }, values),
      bookingId: values.replacedById ?? values.bookingId ?? null,
      nextTryAt: now,
      staleAt: Math.max(now, instantOf(values.pickupAt) ?? 0) + USEFUL_FOR
    })
    .execute();
}

/** A retried "your taxi is fixed" must not land after the news that it is not. No news outdates an SOS. */
export async function dropOutdatedSms(ctx, bookingId) {
  const outdated = (eb) => eb("bookingId", "=", bookingId).and("template", "!=", "sos");
  const waiting = await ctx.db.selectFrom("smsOutbox").select(["id", "tries"]).where(outdated).execute();
  for (const { id, tries } of waiting) {
    // One that has not been tried is still ahead of that news, so it keeps a first try and is stale by the second.
    const staleAt = ctx.now() + (tries === 0 ? FIRST_RETRY : 0);
    await ctx.db.updateTable("smsOutbox").set({ staleAt }).where("id", "=", id).execute();
  }
}

async function deliver(ctx, { id, phone, template, language, text, tries, staleAt }) {
  const now = ctx.now();
  const claim = await ctx.db
    .updateTable("smsOutbox")
    .set({ tries: tries + 1, nextTryAt: now + Math.min(FIRST_RETRY * 2 ** tries, LONGEST_RETRY) })
    .where("id", "=", id)
    .where("tries", "=", tries)
    .executeTakeFirst();
  if (!claim.numUpdatedRows) return;

  if (now < staleAt) {
    try {
      await ctx.sms.send({ to: phone, text, template, language, validityMin: Math.ceil((staleAt - now) / MINUTE) });
    } catch (err) {
      ctx.log.warn({ err, template }, "SMS not sent, will retry");
      return;
    }
  }
  await ctx.db.deleteFrom("smsOutbox").where("id", "=", id).execute();
}

export async function sendDueSms(ctx) {
  const now = ctx.now();
  for (;;) {
    const due = await ctx.db
      .selectFrom("smsOutbox")
      .selectAll()
      .where("nextTryAt", "<=", now)
      .orderBy("nextTryAt")
      .orderBy("id")
      .limit(BATCH)
      .execute();
    for (const message of due) await deliver(ctx, message);
    if (due.length < BATCH) return;
  }
}
