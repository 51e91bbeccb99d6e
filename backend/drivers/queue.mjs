import { bareNumber } from "../../rules/driver-papers.mjs";
import { parsePhone } from "../../rules/phone.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { pageOf } from "../db/paging.mjs";
import { selectDrivers, withApplications } from "./store.mjs";

const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

// Marked, so that a sound is looked for only at the start of a word's sound, never inside a number.
const soundOf = (word) => `~${phoneticKey(word)}`;

/** The name as written and as it sounds, so that "Ramesh" finds "रमेश", and each number. */
export function searchTextOf(phone, { name, licenceNo, vehicle }) {
  const words = wordsOf(name);
  return [...words, ...words.map(soundOf), phone, licenceNo, vehicle.regNo].join(" ").toLowerCase();
}

function matches(eb, typed) {
  const has = (part) => eb("searchText", "like", `%${part}%`);
  // A number is typed in groups, and a name in any order. `wordsOf` lets no wildcard through.
  if (/\p{N}/u.test(typed)) return has(wordsOf(parsePhone(typed) ?? bareNumber(typed)).join(""));
  const words = wordsOf(typed.normalize());
  const wordMatches = (word) => (phoneticKey(word).length > 1 ? eb.or([has(word), has(soundOf(word))]) : has(word));
  return words.length ? eb.and(words.map(wordMatches)) : eb.or([]);
}

// Someone who has asked for deletion is not reviewed. If they keep the account, they have their place again.
const isStaying = (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom("users")
        .select("users.id")
        .whereRef("users.id", "=", "drivers.userId")
        .where("deletionRequestedAt", "is not", null)
    )
  );

/** Drivers in the order that they asked for review. The status "waiting" is everyone with papers to review. */
export async function listDrivers(ctx, { status, q, cursor }) {
  let query = selectDrivers(ctx).where(isStaying);
  if (status === "waiting") query = query.where("waitingSince", "is not", null);
  else if (status) query = query.where("status", "=", status);
  if (q?.trim()) query = query.where((eb) => matches(eb, q));
  const { rows, next } = await pageOf(query, { by: ["queueKey"], cursor });
  return { drivers: await withApplications(ctx, rows), next };
}

export const countWaiting = (ctx) =>
  ctx.db
    .selectFrom("drivers")
    .select((eb) => eb.fn.countAll().as("waiting"))
    .where("waitingSince", "is not", null)
    .where(isStaying)
    .executeTakeFirst();
