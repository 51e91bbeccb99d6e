// A place name is folded in two steps, so that Devanagari and the many Latin spellings of one name meet:
// `plainWords` writes it in simple Latin letters, and `keyOfSpelling` drops what people disagree on.

import { toLatinDigits } from "./digits.mjs";

const table = (letters, sounds) => Object.fromEntries(sounds.split(" ").map((sound, at) => [letters[at], sound]));

const CONSONANTS = table(
  "कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह",
  "k kh g gh n ch ch j jh n t th d dh n t th d dh n p f b bh m y r l l v sh sh s h"
);
const DOTTED = table("डढज", "r rh z");
const VOWELS = table("अआइईउऊऋएऐओऔऑऍऎऒािीुूृेैोौॉॅॆॊ", "a a i i u u ri e ai o au o e e o a i i u u ri e ai o au o e e o");
const SYLLABLE = /([क-ह])(\u093c?)([\u093e-\u094d]?)/g;

// "A" stands for the vowel that every bare consonant carries. Speech drops it at the end of a word and between
// two full syllables: रामपुर is "rampur", not "ramapura".
const SILENT_A = /([aeiouA]n?[^aeiouA ]h?)A(?=[^aeiouA ]h?[aeiou])/g;

function romanise(text) {
  return text
    .replace(/ज्ञ/g, "ग्य")
    .replace(SYLLABLE, (_, letter, dot, sign) => {
      const consonant = (dot && DOTTED[letter]) || CONSONANTS[letter];
      return consonant + (sign ? (VOWELS[sign] ?? "") : "A");
    })
    .replace(/[ँं](?=[pb])/g, "m")
    .replace(/[ँं]/g, "n")
    .replace(/[\u0900-\u0965]/g, (letter) => VOWELS[letter] ?? "")
    .replace(/A\b/g, "")
    .replace(SILENT_A, "$1")
    .replace(/A/g, "a");
}

const SAME_SOUND = { ee: "i", oo: "u", ou: "au", ph: "f", w: "v", x: "ks", chh: "ch", cch: "ch", ch: "ch", c: "k" };

/** The words of a name in plain lower-case Latin letters: "Chhoti Sādri" gives ["choti", "sadri"]. */
export function plainWords(text) {
  let plain = text.toLowerCase();
  if (/[^ -~]/.test(plain)) {
    plain = romanise(
      toLatinDigits(plain)
        .normalize("NFD")
        .replace(/[\u0300-\u036f\u200c\u200d]/g, "")
    );
  }
  const folded = plain
    .replace(/chh|cch|ch|ee|oo|ou|ph|[cwx]/g, (letters) => SAME_SOUND[letters])
    .replace(/([a-z])\1/g, "$1")
    .replace(/ao?nv(?![aeiou])/g, "aon")
    .replace(/gav\b/g, "gaon");
  return folded.match(/[a-z0-9]+/g) ?? [];
}

const ALIKE = { v: "b", z: "j", q: "k", y: "i", ai: "e", ei: "e", au: "o" };

/** Folds joined `plainWords` further: no breath after a consonant, no "a" after the first letter, v as b. */
export function keyOfSpelling(spelling) {
  return spelling
    .replace(/([^aeiou])h/g, "$1")
    .replace(/(.[^aeiou])ah/g, "$1")
    .replace(/ai|ei|au|[vzqy]/g, (letters) => ALIKE[letters])
    .replace(/(.)a+/g, "$1")
    .replace(/([a-z])\1+/g, "$1");
}

/** The same for "Seekar", "sikar" and "सीकर". */
export function phoneticKey(text) {
  return keyOfSpelling(plainWords(text).join(""));
}

/** Searches a short list, such as the places that a phone keeps: whole names, then beginnings, then later words. */
export function matchPlaces(places, text, limit = 8) {
  const wanted = phoneticKey(text);
  if (!wanted) return [];
  const rankOfName = (name) => {
    const keys = plainWords(name).map((_, at, words) => keyOfSpelling(words.slice(at).join("")));
    if (keys[0] === wanted) return 0;
    const at = keys.findIndex((key) => key.startsWith(wanted));
    return at < 0 ? Infinity : at + 1;
  };
  return places
    .map((place, order) => ({ place, order, rank: Math.min(rankOfName(place.name), rankOfName(place.nameHi ?? "")) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.order - b.order)
    .slice(0, limit)
    .map(({ place }) => place);
}
