import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseDegrees } from "../place-fields.mjs";
import { matchPlaces, phoneticKey, plainWords } from "../place-names.mjs";

test("spellings of one name share a key", () => {
  for (const spellings of [
    ["Sikar", "SEEKAR", "Sīkar", "सीकर"],
    ["Muzaffarnagar", "muzaffar nagar", "Mujafarnagar", "मुज़फ़्फ़रनगर", "मुजफ्फर नगर"],
    ["Varanasi", "Waranasi", "वाराणसी"],
    ["Barmer", "बाड़मेर", "बा\u095cमेर"],
    ["Ambala", "अंबाला", "अम्बाला"],
    ["Chirgaon", "चिरगाँव", "चिरगांव"],
    ["Barharwa", "बरहरवा"],
    ["Ward 12", "वार्ड १२"]
  ]) {
    assert.equal(new Set(spellings.map(phoneticKey)).size, 1, spellings.map(phoneticKey).join());
  }
});

test("different names keep different keys", () => {
  const names = ["Sikar", "Sirsa", "Rampur", "Raipur", "Kota", "Katni", "Ward 1", "Ward 11"];
  assert.equal(new Set(names.map(phoneticKey)).size, names.length);
});

test("Devanagari loses its silent vowels", () => {
  assert.deepEqual(plainWords("रामपुर कलाँ"), ["rampur", "kalan"]);
});

test("any text folds to plain letters and digits, however it is composed or padded", () => {
  const devanagari = fc.integer({ min: 0x900, max: 0x97f }).map((code) => String.fromCharCode(code));
  const texts = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: devanagari }), fc.string());
  const property = fc.property(texts, (text) => {
    assert.match(phoneticKey(text), /^[a-z0-9]*$/);
    assert.equal(phoneticKey(` ${text.normalize("NFC")} `), phoneticKey(text.normalize("NFD")));
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test("a kept list is searched by whole name, then beginning, then later word", () => {
  const kept = [{ name: "Purana Dewa" }, { name: "Dewaria" }, { name: "Zaidpur" }, { name: "Dewa" }];
  const found = (text) => matchPlaces(kept, text).map(({ name }) => name);
  assert.deepEqual(found("देवा"), ["Dewa", "Dewaria", "Purana Dewa"]);
  assert.deepEqual(found("?"), []);
  assert.equal(matchPlaces([{ name: "Lucknow", nameHi: "लखनऊ" }], "लखन").length, 1);
});

test("degrees are read as people write them, and nothing else is", () => {
  for (const text of ["26.587", " 26,587 ", "२६.५८७", "26.587° N", "+26.587", "2.6587E+01"])
    assert.equal(parseDegrees(text), 26.587);
  for (const text of ["", "26.5.8", "26 35 13", "26.587 S", "1e1", "NA"]) assert.equal(parseDegrees(text), NaN);
});
