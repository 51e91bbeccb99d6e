import { plainWords } from "../../rules/place-names.mjs";
import { formsOf } from "./name-match.mjs";
import { createPlaceGrid } from "./place-grid.mjs";

const OTHER_NAME_COST = 0.1;
const LATER_WORD_COST = 0.45;
const BUCKET_LETTERS = 3;
// So many names end in these that nobody looks for a place by them alone.
const COMMON_ENDING =
  /^(tola|toli|nagar|pur|pura|basti|dhani|dhaniya|kalan|khurd|buzurg|khas|city|kity|road|ki|ka|ke)$/;
const KIND_WEIGHT = { village: 0, market: 0.05, town: 0.12, city: 0.12 };

const isTown = (place) => place.kind === "town" || place.kind === "city";

function weightOf({ kind, population }) {
  return KIND_WEIGHT[kind] + 0.17 * Math.log10(1 + population / 3000);
}

/**
 * One way to find a place. It repeats the position, so that a search can rule it out without touching the place.
 * Its numbers are whole thousandths, since V8 keeps each fraction in an object of its own.
 */
function termOf(place, cost, { spelling, key, skeleton } = {}) {
  const thousandths = (number) => Math.round(number * 1000) | 0;
  const [lat, lng, weight] = [place.lat, place.lng, weightOf(place) - cost].map(thousandths);
  return { spelling, key, skeleton, place, lat, lng, weight };
}

function file(lists, key, item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** Holds places by name, PIN code and position. It only grows, a place at a time, so filling it can be paused. */
export function createPlaceIndex() {
  const bySkeleton = new Map();
  const byBeginning = new Map();
  const byPin = new Map();
  const grid = createPlaceGrid();
  const townGrid = createPlaceGrid(0.25);

  function addTerm(place, words, cost) {
    const { spelling, key, skeleton } = formsOf(words);
    const term = termOf(place, cost, { spelling, key, skeleton: bySkeleton.get(skeleton)?.[0].skeleton ?? skeleton });
    file(bySkeleton, skeleton, term);
    for (let letters = 1; letters <= Math.min(skeleton.length, BUCKET_LETTERS); letters++) {
      file(byBeginning, skeleton.slice(0, letters), term);
    }
  }

  function addName(place, words) {
    addTerm(place, words, 0);
    for (let at = 1; at < words.length; at++) {
      if (words[at].length > 2 && !COMMON_ENDING.test(words[at])) addTerm(place, words.slice(at), LATER_WORD_COST);
    }
  }

  return {
    add(place) {
      const words = plainWords(place.name);
      addName(place, words);
      // Most Hindi names fold to the very letters of the English one, and need no terms of their own.
      const hindiWords = place.nameHi ? plainWords(place.nameHi) : words;
      if (hindiWords.join(" ") !== words.join(" ")) addName(place, hindiWords);
      for (const alias of place.aliases ?? []) addTerm(place, plainWords(alias), OTHER_NAME_COST);
      // Many markets are called just "Mandi", and known by their block.
      if (place.kind === "market" && place.block)
        addTerm(place, plainWords(`${place.block.name} ${place.name}`), OTHER_NAME_COST);
      for (const pin of place.pins ?? []) file(byPin, pin, termOf(place, 0));
      grid.add(place);
      if (isTown(place)) townGrid.add(place);
    },
    withSkeleton: (skeleton) => bySkeleton.get(skeleton) ?? [],
    beginningLike: (skeleton) => byBeginning.get(skeleton.slice(0, BUCKET_LETTERS)) ?? [],
    withPin: (pin) => byPin.get(pin) ?? [],
    nearest: grid.nearest,
    nearestTowns: townGrid.nearest
  };
}
