import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { DAY, indiaClock, indiaDate, indiaDayStart, indiaInstant, MINUTE, partOfDay } from "../india-time.mjs";
import { eveningBefore, isOvernightPickup, jobSpan, scheduleProblem } from "../schedule.mjs";

const at = (time) => Date.parse(`2027-03-${time}+05:30`);

test("the window is 30 minutes to 7 days, both inclusive", () => {
  const problems = [30 * MINUTE - 1, 30 * MINUTE, 7 * DAY, 7 * DAY + 1].map((ahead) => scheduleProblem(ahead, 0));
  assert.deepEqual(problems, ["schedule_too_soon", null, null, "schedule_too_far"]);
});

test("overnight is from 20:00 up to 08:00, and belongs to the evening that began it", () => {
  const times = ["10T19:59", "10T20:00", "11T07:59", "11T08:00"].map(at);
  assert.deepEqual(times.map(isOvernightPickup), [false, true, true, false]);
  assert.deepEqual(times.map(eveningBefore), ["09T20:00", "10T20:00", "10T20:00", "10T20:00"].map(at));
});

test("a job keeps its driver from 30 minutes before to 30 minutes after the drive at 40 km/h", () => {
  const now = at("10T10:00");
  assert.deepEqual(jobSpan({ scheduledAt: at("10T14:00"), distanceKm: 30 }, now), {
    busyFrom: at("10T13:30"),
    busyUntil: at("10T15:15")
  });
  assert.deepEqual(jobSpan({ scheduledAt: null, distanceKm: 30 }, now), { busyFrom: now, busyUntil: at("10T11:15") });
});

test("4 in the morning and 4 in the afternoon have different words", () => {
  const parts = ["10T03:59", "10T04:00", "10T12:00", "10T16:00", "10T20:00"].map((time) => partOfDay(at(time)));
  assert.deepEqual(parts, ["night", "morning", "afternoon", "evening", "night"]);
});

test("the India clock agrees with the time zone database", () => {
  const zoned = new Intl.DateTimeFormat("sv", { timeZone: "Asia/Kolkata", dateStyle: "short", timeStyle: "short" });
  const instants = fc.integer({ min: 28_000_000, max: 35_000_000 }).map((minutes) => minutes * MINUTE);
  const property = fc.property(instants, (instant) => {
    const clock = indiaClock(instant);
    assert.equal(clock.format("YYYY-MM-DD HH:mm"), zoned.format(instant));
    assert.equal(indiaInstant(indiaDate(instant), clock.hour(), clock.minute()), instant);
    assert.equal(indiaDayStart(instant), indiaInstant(indiaDate(instant)));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
