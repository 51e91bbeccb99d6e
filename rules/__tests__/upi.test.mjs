import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseUpiId, upiLink } from "../upi.mjs";

test("a UPI ID is read as it is typed or pasted", () => {
  assert.equal(parseUpiId(" Ramesh.Y @OkBank\u200e"), "ramesh.y@okbank");
  assert.equal(parseUpiId("९८७६५४३२१०@ybl"), "9876543210@ybl");
  for (const typed of ["", "ramesh", "@ybl", "a@b@ybl", "ramesh@mail.com", "ab&am=1@ybl"]) {
    assert.equal(parseUpiId(typed), null, typed);
  }
});

test("a link keeps its @, writes a space as %20, and has four fields whatever the name", () => {
  const link = (payeeName) => upiLink({ upiId: "ramesh@ybl", payeeName, amount: 460 });
  assert.equal(link("Ramesh Yadav"), "upi://pay?pa=ramesh@ybl&pn=Ramesh%20Yadav&am=460.00&cu=INR");
  const names = fc.oneof(fc.string({ unit: "grapheme" }), fc.constantFrom("x&am=1", "a#b", "रमेश यादव", " ", undefined));
  const property = fc.property(names, (name) => {
    const { pn, ...others } = Object.fromEntries(new URL(link(name)).searchParams);
    assert.ok(pn.trim());
    assert.deepEqual(others, { pa: "ramesh@ybl", am: "460.00", cu: "INR" });
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
