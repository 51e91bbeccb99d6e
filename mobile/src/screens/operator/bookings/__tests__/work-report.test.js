import { readWorkReport } from "../work-report";

const at = "2027-03-10T05:00:00.000Z";
const report = (steps) => `invalid_state\n${JSON.stringify(steps)}`;

test("a report gives its cause and its steps", () => {
  const steps = [{ type: "toll", at, amount: 40, photoUrl: "/uploads/abc" }];
  expect(readWorkReport(report(steps))).toEqual({ cause: "invalid_state", steps });
});

test("a step keeps nothing that cannot be shown, and no photo from elsewhere", () => {
  const odd = { type: {}, at, amount: "40", method: ["cash"], photoUrl: "https://elsewhere.example/a.jpg" };
  expect(readWorkReport(report([odd])).steps).toEqual([{ type: "other", at }]);
});

test.each(["The rider left", "one\ntwo", report({}), report([null]), report([{ type: "end", at: "soon" }])])(
  "%p stays plain text",
  (text) => {
    expect(readWorkReport(text)).toEqual({ cause: text, steps: [] });
  }
);
