import { readNames } from "./sources.mjs";

const WORD = /[\p{L}?]+/gu;

/** Gives a name's Hindi spelling by the word tables, or undefined if they lack any of its words. */
export function createHindiSpeller() {
  const rows = ["words.csv", "irregular-words.csv"].flatMap((file) => readNames(file));
  const spellings = new Map(rows.map(({ latin, hindi }) => [latin, hindi]));

  return (name) => {
    const latin = name.toLowerCase();
    if (spellings.has(latin)) return spellings.get(latin);
    // The sources have "?" for a letter that they lost, so a word with one is in no table.
    if (!latin.match(WORD)?.every((word) => spellings.has(word))) return undefined;
    return latin.replace(WORD, (word) => spellings.get(word));
  };
}
