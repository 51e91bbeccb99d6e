import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { formatPhone, parsePhone } from "../phone.mjs";

test("a number is the same however it is typed or pasted", () => {
  const digits = fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }).map(String);
  const prefix = fc.constantFrom("", "+91", "+91 ", "91", "0", "(+91) ", "\u202a+91-");
  const gap = fc.constantFrom("", " ", "-", "\u00a0", "\u2013");
  const property = fc.property(digits, prefix, gap, fc.boolean(), (number, prefix, gap, inDevanagari) => {
    const typed = `${prefix}${number.slice(0, 5)}${gap}${number.slice(5)} `;
    const written = inDevanagari ? typed.replace(/\d/g, (digit) => "०१२३४५६७८९"[digit]) : typed;
    assert.equal(parsePhone(written), `+91${number}`);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("anything else is no number", () => {
  for (const typed of ["", "5876543210", "987654321", "98765432101", "+19876543210", "98765abcde", "+9876543210"]) {
    assert.equal(parsePhone(typed), null, typed);
  }
});

test("ten digits that begin with 91 are a number of their own", () => {
  assert.equal(formatPhone(parsePhone("9198765432")), "91987 65432");
});
