import { reviewOf } from "../flags";

const history = (...kinds) => kinds.map((kind) => ({ kind }));

test("a review covers the flags raised before it, and no later one", () => {
  const events = history("sos", "reported", "reviewed", "sos", "completed");
  expect(["reported", "sos", "ended_far"].map((flag) => reviewOf(flag, events))).toEqual([
    "done",
    "waiting",
    "waiting"
  ]);
});

test("a flag that passes by itself, or whose history has not come, is not dealt with", () => {
  expect(reviewOf("driver_silent", history("sos", "reviewed"))).toBeUndefined();
  expect(reviewOf("sos", undefined)).toBeUndefined();
});
