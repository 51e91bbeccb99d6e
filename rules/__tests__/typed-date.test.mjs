import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatTypedDate, parseTypedDate } from "../typed-date.mjs";

test("a date is read however a paper prints it or a driver types it", () => {
  const spellings = ["05-03-2031", "5/3/31", "5.3.2031", " 05 03 2031 ", "05032031", "050331", "5-Mar-2031"];
  for (const typed of [...spellings, "5 MARCH, 2031", "०५/०३/२०३१", "2031-03-05"]) {
    assert.equal(parseTypedDate(typed), "2031-03-05", typed);
  }
});

test("what is not one real date is none", () => {
  for (const typed of [
    "",
    "2031",
    "3/2031",
    "29-02-2031",
    "31-04-2031",
    "0-3-31",
    "5-13-31",
    "5-0-31",
    "5 xyz 31",
    "5-3-203",
    "5-3-1931",
    "5032031"
  ]) {
    assert.equal(parseTypedDate(typed), null, typed);
  }
});

test("a date that the form shows reads back as itself", () => {
  const dates = fc.date({ min: new Date("2000-01-01"), max: new Date("2099-12-31"), noInvalidDate: true });
  const readsBack = (day) => {
    const date = day.toISOString().slice(0, 10);
    assert.equal(parseTypedDate(formatTypedDate(date)), date);
  };
  fc.assert(fc.property(dates, readsBack), { seed: 3 });
});
