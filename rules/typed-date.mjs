import { toLatinDigits } from "./digits.mjs";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

const SPELLINGS = [
  /^(?<day>\d\d?) (?<month>\d\d?|[a-z]{3,9}) (?<year>(20)?\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(20)?\d\d)$/,
  /^(?<year>20\d\d) (?<month>\d\d?) (?<day>\d\d?)$/
];

/** A date of this century as Indian papers print it, day first (5/3/31, 05032031, 5-Mar-2031), as YYYY-MM-DD or null. */
export function parseTypedDate(typed) {
  const text = toLatinDigits(typed)
    .toLowerCase()
    .replace(/[\s.,/\-\u2010-\u2015]+/g, " ")
    .trim();
  const parts = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean)?.groups;
  if (!parts) return null;
  const month = Number(parts.month) || MONTHS.indexOf(parts.month.slice(0, 3)) + 1;
  const date = new Date(Date.UTC(2000 + (parts.year % 100), month - 1, parts.day));
  // A day or a month that does not exist rolls over into another month.
  return date.getUTCMonth() + 1 === month ? date.toISOString().slice(0, 10) : null;
}

export const formatTypedDate = (date) => date.split("-").reverse().join("-");
