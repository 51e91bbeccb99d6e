import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { fareLines, finalFare, parseRupees, waitingAt, waitingPassesLimitAt } from "../final-fare.mjs";
import { MINUTE } from "../india-time.mjs";

const SEEDED = { seed: 5, numRuns: 500 };

test("waiting is charged by the whole minute, rounded once and half up", () => {
  const at = (waitPerMin, ms) => waitingAt({ waitingFrom: 1, waitPerMin }, 1 + ms);
  assert.deepEqual(at(2, 4 * MINUTE), { freeLeft: 6 * MINUTE, minutes: 0, charge: 0 });
  assert.deepEqual(at(2, 11 * MINUTE - 1), { freeLeft: 0, minutes: 0, charge: 0 });
  assert.equal(at(1.15, 20 * MINUTE).charge, 12);
  assert.equal(at(2.49, 11 * MINUTE).charge, 2);
  assert.equal(waitingAt({ waitPerMin: 2 }, Date.now()).charge, 0);
});

test("the limit is 120% rounded down", () => {
  assert.equal(finalFare({ fareEstimate: 459, tollTotal: 100 }).payable, 550);
  assert.equal(finalFare({ fareEstimate: 459, tollTotal: 91 }).asking, false);
  assert.equal(finalFare({ fareEstimate: 459, tollTotal: 92 }).asking, true);
});

test("waiting passes the limit at the first instant at which the rider must be asked", () => {
  const trips = fc.record({
    waitingFrom: fc.constant(1),
    waitPerMin: fc.integer({ min: 1, max: 5000 }).map((paise) => paise / 100),
    fareEstimate: fc.integer({ min: 1, max: 9000 })
  });
  const property = fc.property(trips, (trip) => {
    const asksAt = (at) => finalFare({ ...trip, waitingCharge: waitingAt(trip, at).charge }).asking;
    const at = waitingPassesLimitAt(trip);
    assert.deepEqual([asksAt(at - 1), asksAt(at)], [false, true]);
  });
  fc.assert(property, SEEDED);
  assert.equal(waitingPassesLimitAt({ waitingFrom: 1, waitPerMin: 0, fareEstimate: 460 }), null);
});

test("the lines add up to what is payable, which never passes 120% or the approved sum", () => {
  const rupees = fc.nat(3000);
  const parts = { waitingCharge: rupees, tollTotal: rupees, fareApproved: rupees, fareDeclined: rupees };
  const trips = fc.record({ fareEstimate: fc.integer({ min: 100, max: 9000 }), ...parts, fareWaived: fc.nat(100) });
  const property = fc.property(trips, (trip) => {
    const { payable, full } = finalFare(trip);
    assert.equal(
      fareLines(trip).reduce((sum, { amount }) => sum + amount, 0),
      payable
    );
    assert.ok(payable <= full && (payable * 100 <= trip.fareEstimate * 120 || payable <= trip.fareApproved));
  });
  fc.assert(property, SEEDED);
});

test("rupees are read as people type them, and anything doubtful is not", () => {
  for (const typed of ["1250", " 1,250 ", "₹1250", "Rs. 1,250/-", "१२५०", "1250.00", "1250 रुपये"]) {
    assert.equal(parseRupees(typed), 1250, typed);
  }
  assert.equal(parseRupees("1,25,000"), 125_000);
  for (const typed of ["", "12,50", "65.5", "1.250", "1.000", "-5", "1e3", "6 5", "sixty"]) {
    assert.equal(parseRupees(typed), null, typed);
  }
});
