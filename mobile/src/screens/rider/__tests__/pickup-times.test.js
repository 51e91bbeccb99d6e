import fc from "fast-check";
import { DAY, MINUTE } from "@rules/india-time.mjs";
import { chosenTimeProblem, pickedTimeProblem, quickTimes } from "../booking/pickup-times";

const at = (time) => Date.parse(`2027-03-${time}+05:30`);
const anyMoment = fc.integer({ min: at("10T00:00:00"), max: at("12T00:00:00") });

test("the morning on offer is the next one that can be booked", () => {
  expect(quickTimes(at("10T21:02:00"))).toEqual({ inAnHour: at("10T22:00:00"), tomorrowMorning: at("11T06:00:00") });
  expect(quickTimes(at("11T00:30:00")).thisMorning).toBe(at("11T06:00:00"));
  expect(quickTimes(at("11T05:45:00")).tomorrowMorning).toBe(at("12T06:00:00"));
});

test("every one-tap time can be booked", () => {
  fc.assert(
    fc.property(anyMoment, (now) => Object.values(quickTimes(now)).every((time) => !pickedTimeProblem(time, now))),
    { seed: 1 }
  );
});

test("the window is 30 minutes to 7 days by the minute that the clock shows", () => {
  const now = at("10T10:00:40");
  const problems = ["10T10:29:00", "10T10:30:00", "17T10:00:00", "17T10:01:00"].map((time) =>
    pickedTimeProblem(at(time), now)
  );
  expect(problems).toEqual(["schedule_too_soon", null, null, "schedule_too_far"]);
});

test("a time that the picker takes is still good a minute later", () => {
  fc.assert(
    fc.property(anyMoment, fc.oneof(fc.nat(40), fc.nat((8 * DAY) / MINUTE)), (now, minutes) => {
      const time = (Math.floor(now / MINUTE) + minutes) * MINUTE;
      return Boolean(pickedTimeProblem(time, now)) || !chosenTimeProblem(time, now + MINUTE);
    }),
    { seed: 1 }
  );
});
