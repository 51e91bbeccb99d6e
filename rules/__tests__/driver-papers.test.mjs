import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  concernsOf,
  expiringPapers,
  formatLicenceNo,
  formatRegNo,
  parseLicenceNo,
  parseRegNo
} from "../driver-papers.mjs";
import { DAY, indiaDate, indiaInstant } from "../india-time.mjs";

const SEEDED = { seed: 3 };
const NOW = indiaInstant("2027-03-10", 10);

const inOrder = {
  photoUrl: "portrait",
  licenceNo: "UP4120150012345",
  vehicle: { regNo: "UP41AT2046", vehicleClass: "sedan", seats: 4, photoUrl: "car" },
  ...Object.fromEntries(
    ["licence", "registration", "insurance", "permit"].flatMap((paper) => [
      [`${paper}PhotoUrl`, paper],
      [`${paper}ExpiresOn`, "2035-01-01"]
    ])
  )
};

const concerns = ({ vehicle, ...changes }) =>
  concernsOf({ ...inOrder, ...changes, vehicle: { ...inOrder.vehicle, ...vehicle } }, NOW).map(
    ({ item, kind }) => `${item} ${kind}`
  );

test("separators, letter case and Hindi digits never change a number", () => {
  const sign = fc.record({
    bare: fc.constantFrom(..."ABDLMPUZ0123456789"),
    disguised: fc.boolean(),
    gap: fc.constantFrom("", " ", "-", "/", ".", " – ", "\u00a0")
  });
  const typed = ({ bare, disguised, gap }) => (disguised ? ("०१२३४५६७८९"[bare] ?? bare.toLowerCase()) : bare) + gap;
  const property = fc.property(fc.array(sign, { minLength: 5, maxLength: 20 }), (signs) => {
    const bare = signs.map((each) => each.bare).join("");
    assert.equal(parseLicenceNo(signs.map(typed).join("")), bare);
    assert.equal(parseRegNo(signs.map(typed).join("")), bare);
    assert.equal(parseRegNo(formatRegNo(bare)), bare);
  });
  fc.assert(property, SEEDED);
});

test("a number that is too short, too long or not letters and digits is no number", () => {
  for (const typed of ["", "UP-41", "A".repeat(21), "UP41#2015", "यूपी41201500"])
    assert.equal(parseLicenceNo(typed), null);
  for (const typed of ["", "U-41", "A".repeat(21), "UP41<b>"]) assert.equal(parseRegNo(typed), null);
});

test("usual numbers raise no concern, and are shown in their groups", () => {
  for (const plate of ["MP 09 AB 1234", "KA 08 J 9192", "DL 1 CAA 1111"]) {
    assert.deepEqual(concerns({ vehicle: { regNo: parseRegNo(plate) } }), []);
    assert.equal(formatRegNo(parseRegNo(plate)), plate);
  }
  for (const typed of ["DL-0420110149646", "MH12 20110012345", "GJ01/2015/0012345"]) {
    assert.deepEqual(concerns({ licenceNo: parseLicenceNo(typed) }), []);
  }
  assert.equal(formatLicenceNo("MH1220110012345"), "MH12 20110012345");
});

test("each thing worth a second look is pointed out, on its item", () => {
  const cases = {
    "licenceNo odd_licence": { licenceNo: "4471BBK03" },
    "vehicle odd_plate": { vehicle: { regNo: "UP41AT" } },
    "vehicle private_plate": { vehicle: { regNo: "22BH1234AB" } },
    "vehicle few_seats": { vehicle: { vehicleClass: "suv", seats: 5 } },
    "vehicle many_seats": { vehicle: { seats: 6 } },
    "licence same_photo": { licencePhotoUrl: "portrait" },
    "permit missing": { permitPhotoUrl: undefined },
    "licence no_expiry": { licenceExpiresOn: undefined },
    "insurance expiring": { insuranceExpiresOn: "2027-04-09" },
    "insurance expired": { insuranceExpiresOn: "2027-03-09" }
  };
  for (const [expected, changes] of Object.entries(cases)) assert.deepEqual(concerns(changes), [expected]);
  assert.deepEqual(concerns({ insuranceExpiresOn: "2027-04-10", vehicle: { seats: 5 } }), []);
});

test("days left count India's calendar days, at any time of day", () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 900 * DAY }),
    fc.integer({ min: -9, max: 30 }),
    (later, days) => {
      const now = NOW + later;
      assert.equal(expiringPapers({ permitExpiresOn: indiaDate(now + days * DAY) }, now)[0].daysLeft, days);
    }
  );
  fc.assert(property, SEEDED);
});
