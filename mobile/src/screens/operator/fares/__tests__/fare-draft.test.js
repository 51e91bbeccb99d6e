import fc from "fast-check";
import { parseSetting, readDraft, sampleFares } from "../fare-draft";

const SEDAN = { baseFare: 100, perKm: 12, minFare: 300, nightMultiplier: 1.25, waitPerMin: 2, roadFactor: 1.25 };

test.each([
  ["12.5", 12.5],
  [" ₹ 1,250 ", 1250],
  ["Rs. 85/-", 85],
  ["१२.५", 12.5],
  ["×1.25", 1.25],
  ["1.5x", 1.5],
  ["12.", 12],
  [".5", 0.5],
  ["12,5", null],
  ["-3", null],
  ["1e3", null],
  ["0x10", null],
  ["1 2", null],
  ["", null]
])("%p is read as %p", (typed, value) => {
  expect(parseSetting(typed)).toBe(value);
});

test("any amount to the paisa reads back as itself, in either script", () => {
  const inDevanagari = (text) => text.replace(/\d/g, (digit) => "०१२३४५६७८९"[digit]);
  const readsBack = (paise) =>
    [String, (value) => value.toFixed(2), (value) => inDevanagari(`₹${value}`)].every(
      (write) => parseSetting(write(paise / 100)) === paise / 100
    );
  fc.assert(fc.property(fc.nat(1_000_000), readsBack), { seed: 7 });
});

test("a draft names its senseless values, and the same value spelt otherwise is no change", () => {
  const typed = { baseFare: "99.5", perKm: "0", minFare: "", nightMultiplier: "0.9", waitPerMin: "0" };
  expect(readDraft("sedan", SEDAN, typed).invalid).toEqual(["baseFare", "perKm", "minFare", "nightMultiplier"]);
  expect(readDraft("sedan", SEDAN, { perKm: "12.00" })).toMatchObject({ changed: false, invalid: [] });
  expect(readDraft("roadFactor", SEDAN, { roadFactor: "1.5" })).toEqual({
    values: { roadFactor: 1.5 },
    invalid: [],
    changed: true
  });
});

test("the samples show the same trips under a new rate, and under a new road factor", () => {
  const figures = (samples) => samples.map(({ before, after }) => `${before}>${after}`);
  expect(figures(sampleFares(SEDAN, { ...SEDAN, perKm: 14 }))).toEqual(["300>300", "460>520", "1300>1500", "575>650"]);
  expect(figures(sampleFares(SEDAN, SEDAN, 1.5 / 1.25))).toEqual(["300>300", "460>532", "1300>1540", "575>665"]);
});
