import fc from "fast-check";
import { serverNow } from "@/services/clock";
import { useSession } from "@/state/session";
import { clockTime, dayAndTime, distance, duration, fullDate, numberPlate, rupees, timeInWords } from "../format";

jest.mock("@/services/clock", () => ({ serverNow: jest.fn() }));

const india = (time) => `${time}:00+05:30`;

beforeEach(() => {
  useSession.setState({ language: "en" });
  serverNow.mockReturnValue(Date.parse(india("2027-03-10T23:50")));
});

test.each([
  [0, "₹0"],
  [460, "₹460"],
  [1840, "₹1,840"],
  [125000, "₹1,25,000"],
  [12345678, "₹1,23,45,678"],
  [361.2, "₹361.20"],
  [-0.2, "−₹0.20"]
])("%d is written %s", (amount, written) => {
  expect(rupees(amount)).toBe(written);
});

test("rupees are grouped as the en-IN locale groups them", () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (amount) => rupees(amount) === `₹${amount.toLocaleString("en-IN")}`),
    { seed: 1 }
  );
});

test.each([
  ["2027-03-11T04:30", "Tomorrow (Thu 11 Mar), 4:30 in the morning", "कल (गुरुवार 11 मार्च), सुबह\u00a04:30\u00a0बजे"],
  ["2027-03-11T16:30", "Tomorrow (Thu 11 Mar), 4:30 in the evening", "कल (गुरुवार 11 मार्च), शाम\u00a04:30\u00a0बजे"],
  ["2027-03-13T12:00", "Sat 13 Mar, 12:00 in the afternoon", "शनिवार 13 मार्च, दोपहर\u00a012:00\u00a0बजे"],
  ["2027-03-13T00:20", "Sat 13 Mar, 12:20 am, before dawn", "शनिवार 13 मार्च, रात\u00a012:20\u00a0बजे, सुबह होने से पहले"]
])("%s is read back with its part of the day", (time, english, hindi) => {
  expect(timeInWords(india(time))).toBe(english);
  useSession.setState({ language: "hi" });
  expect(timeInWords(india(time))).toBe(hindi);
});

test("days turn at midnight in India", () => {
  expect(dayAndTime("2027-03-10T18:29:00Z")).toBe("Today, 11:59 pm");
  expect(dayAndTime("2027-03-10T18:30:00Z")).toBe("Tomorrow, 12:00 am");
  expect(dayAndTime(india("2026-12-31T09:05"))).toBe("31 Dec 2026, 9:05 am");
  expect(clockTime(india("2027-03-10T12:00"))).toBe("12:00 pm");
  expect(fullDate("2027-03-31")).toBe("31 Mar 2027");
});

test("durations, distances and plates", () => {
  expect([45e3, 12 * 60e3, 60 * 60e3, 125 * 60e3, 72 * 3600e3].map(duration)).toEqual([
    "45 sec",
    "12 min",
    "1 hour",
    "2 hr 5 min",
    "3 days"
  ]);
  expect([0.2, 3.24, 30].map(distance)).toEqual(["200 m", "3.2 km", "30 km"]);
  expect(numberPlate("UP41AT2046")).toBe("UP 41 AT 2046");
});
