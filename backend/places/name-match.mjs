import { distance } from "fastest-levenshtein";
import { keyOfSpelling } from "../../rules/place-names.mjs";

// What one changed letter costs in each form of a name. A wrong consonant changes all three forms, a wrong vowel
// two, and a missing "a" or "h" only the spelling.
const SPELLING_COST = 0.15;
const KEY_COST = 0.2;
const SKELETON_COST = 0.55;
export const WRONG_CONSONANT_COST = SPELLING_COST + KEY_COST + SKELETON_COST;
export const UNFINISHED_COST = 0.55;
const MISSING_LETTER_COST = 0.02;

/** A name in three ever coarser forms. The skeleton holds only consonants, less "h", with ड़ as one letter however spelt. */
export function formsOf(words) {
  const spelling = words.join("");
  const key = keyOfSpelling(spelling);
  const skeleton = key
    .replace(/^[aeiou]+/, "_")
    .replace(/[aeiou]/g, "")
    .replace(/(?<=.)d/g, "r")
    .replace(/(?<=.)h/g, "")
    .replace(/m(?=[bp])/g, "n");
  return { spelling, key, skeleton };
}

/** The dearest match that is still the same name: more is forgiven in a longer one. */
export function costLimit({ spelling }) {
  return Math.min(0.16 * spelling.length, 1.6);
}

export function wholeNameCost(typed, name, skeletonChanges) {
  const respelt = distance(typed.spelling, name.spelling);
  // Cheap changes add up to another word: "qwerty" has the consonants of Kavaratti.
  if (respelt > typed.spelling.length / 2) return Infinity;
  return SPELLING_COST * respelt + KEY_COST * distance(typed.key, name.key) + SKELETON_COST * skeletonChanges;
}

/** The cost of the mistakes in `typed`, if it is only the beginning of `name`. */
export function beginningCost(typed, name) {
  return (
    SPELLING_COST * distance(typed.spelling, name.spelling.slice(0, typed.spelling.length)) +
    KEY_COST * distance(typed.key, name.key.slice(0, typed.key.length))
  );
}

export function unfinishedCost(typed, name) {
  return UNFINISHED_COST + MISSING_LETTER_COST * (name.key.length - typed.key.length);
}

const CONSONANTS = [..."_bcdfghjklmnprst"];

/** The skeletons that one added, lost, changed or swapped consonant gives. */
export function nearSkeletons(skeleton) {
  const near = new Set();
  for (let at = 0; at <= skeleton.length; at++) {
    const [head, tail] = [skeleton.slice(0, at), skeleton.slice(at + 1)];
    const rest = skeleton.slice(at);
    near.add(head + tail);
    if (tail) near.add(head + tail[0] + rest[0] + tail.slice(1));
    for (const letter of CONSONANTS) near.add(head + letter + rest).add(head + letter + tail);
  }
  near.delete(skeleton);
  return near;
}
