import { stripVTControlCharacters } from "node:util";
import { phoneticKey } from "../../rules/place-names.mjs";

/** Every name of a place, district or state. */
export function namesOf({ name, nameHi, aliases = [] }) {
  return nameHi ? [name, nameHi, ...aliases] : [name, ...aliases];
}

/** Whether the English or the Hindi name that a place is shown with has this phonetic key. */
export function isCalled({ name, nameHi }, key) {
  return namesOf({ name, nameHi }).some((shown) => phoneticKey(shown) === key);
}

const MARKET_WORD = /(\bmandi|market|baa?[zj]aa?r|\bhaa?t)\b|मंडी|मण्डी|बाज़?ार|(^|\s)हाट($|\s)/i;

/** For a source that does not say what kind of place it lists. */
export function kindFromName(name) {
  return MARKET_WORD.test(name.normalize("NFC")) ? "market" : "village";
}

/** Two places whose names sound alike are one if they are no further apart than this. */
export const SAME_PLACE_KM = 1;

/** One line of text, without control characters or the invisible marks that pasting brings along. */
export function cleanName(text) {
  return stripVTControlCharacters(text)
    .normalize("NFKC")
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}
