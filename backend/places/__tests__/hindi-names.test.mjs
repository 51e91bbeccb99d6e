import assert from "node:assert/strict";
import { test } from "node:test";
import { distance } from "fastest-levenshtein";
import { plainWords } from "../../../rules/place-names.mjs";
import { createHindiSpeller } from "../../../scripts/build-places/hindi-names.mjs";
import { readNames } from "../../../scripts/build-places/sources.mjs";
import { loadBundledList } from "../bundled-list.mjs";
import { createPlaceDirectory } from "../directory.mjs";
import { formsOf } from "../name-match.mjs";

// Whole syllables only: no sign without its letter, and no letter of another script.
const DEVANAGARI_WORDS = /^(?:(?:[अ-औ]|[क-ह]\u093c?(?:\u094d[क-ह]\u093c?)*[\u093e-\u094c]?)[\u0901\u0902]? ?)+$/;

const regular = readNames("words.csv");
const rows = [...regular, ...readNames("irregular-words.csv")];
const inHindi = createHindiSpeller();
const { index, states } = await loadBundledList();
const everyPlace = index.nearest({ lat: 22, lng: 82 }, { limit: Infinity, withinKm: 2200 });

function soundsLike({ latin, hindi }) {
  const [one, other] = [latin, hindi].map((text) => formsOf(plainWords(text)));
  return distance(one.skeleton, other.skeleton) <= 1 && distance(one.key, other.key) <= 2;
}

test("the word tables spell each word once, in well-formed Devanagari", () => {
  assert.equal(new Set(rows.map(({ latin }) => latin.toLowerCase())).size, rows.length);
  const malformed = rows.filter(({ hindi }) => !DEVANAGARI_WORDS.test(hindi) || hindi !== hindi.normalize("NFC"));
  assert.deepEqual(malformed, []);
});

test("a spelling that is not listed as irregular sounds like its word", () => {
  assert.equal(soundsLike({ latin: "rampur", hindi: "रामगढ़" }), false);
  assert.deepEqual(
    regular.filter((row) => !soundsLike(row)),
    []
  );
});

test("a name is spelt whole or word by word, and never in part", () => {
  assert.equal(inHindi("Rampur Kalan"), "रामपुर कलां");
  assert.equal(inHindi("North 24 Parganas"), "उत्तर 24 परगना");
  assert.equal(inHindi("Bari"), "बारी");
  assert.equal(inHindi("Bari Sadri"), "बड़ी सादड़ी");
  for (const name of ["Rampur Xyzzy", "Rampur?", "Rampur Крукети", "24"]) assert.equal(inHindi(name), undefined, name);
});

test("every district, and every place of the Hindi-speaking states, has a Hindi name", () => {
  const hindiStates = new Set(readNames("districts.csv").map(({ state }) => state));
  assert.equal(hindiStates.size, 11);
  const needsOne = (place) => hindiStates.has(place.district.state.name) || inHindi(place.name);
  const named = [...states.flatMap(({ districts }) => districts), ...everyPlace.filter(needsOne)];
  assert.deepEqual(
    named.filter(({ nameHi }) => !nameHi || /[a-z]/i.test(nameHi)).map(({ name }) => name),
    []
  );
});

test("a place is found by the Hindi name that it is shown with, also one that folds unlike its English name", async () => {
  const directory = createPlaceDirectory();
  const sample = everyPlace.filter(({ name, nameHi }, at) => nameHi && (at % 50 === 0 || name === "Mhow"));
  const missed = [];
  for (const place of sample) {
    const found = await directory.match({ q: place.nameHi, lat: place.lat, lng: place.lng });
    if (!found.includes(place)) missed.push(place.name);
  }
  assert.ok(sample.length > 500);
  assert.deepEqual(missed, []);
});
