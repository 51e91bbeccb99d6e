import { HOUR, MINUTE } from "../rules/india-time.mjs";
import { button, expect, field, heading, option, see, snap, tab, test, text } from "./support/fixtures.mjs";
import { bookingsOf, openSetup, pickTime } from "./support/riding.mjs";

const TOMORROW_AT_TEN = "2027-03-11T10:00:00+05:30";

const PHONES = {
  "in India": () => ({}),
  "in another time zone, with the clock an hour wrong": (world) => ({
    timezoneId: "America/Los_Angeles",
    before: (page) => page.clock.setSystemTime(world.now() - HOUR)
  })
};

for (const [where, phoneOf] of Object.entries(PHONES)) {
  test(`Check 3: night multiplier, ${where}`, async ({ world, open }) => {
    const { page, rider } = await openSetup({ world, open }, phoneOf(world));
    await option(page, "Schedule").click();
    await pickTime(page, "2027-03-10", "23:00");
    await see(page, "Today (Wed 10 Mar), 11:00 at night");
    await expect(page.getByRole("dialog")).toContainText("Sedan night fare₹575");
    await snap(page, "time");
    await button(page, "Set this time").click();
    await expect(option(page, /^Sedan/)).toContainText("₹575");
    await snap(page, "setup-night");

    await button(page, "Continue with Sedan").click();
    await see(page, "Night, 10 pm to 6 am (×1.25)");
    await snap(page, "confirm-night");
    await button(page, "Book for ₹575").click();
    await expect(heading(page, "Upcoming")).toBeVisible();
    await see(page, "Today, 11:00 pm");
    const [booking] = await bookingsOf(rider);
    expect(booking.fareEstimate).toBe(575);
    expect(Date.parse(booking.scheduledAt)).toBe(Date.parse("2027-03-10T23:00:00+05:30"));
  });

  test(`Check 4: schedule window, ${where}`, async ({ world, open }) => {
    const { page } = await openSetup({ world, open }, phoneOf(world));
    await option(page, "Schedule").click();
    await pickTime(page, "2027-03-10", "10:15");
    await see(page, "Schedule at least 30 minutes ahead");
    await expect(button(page, "Set this time")).toBeDisabled();
    await snap(page, "too-soon");

    await pickTime(page, "2027-03-17", "10:15");
    await see(page, "Schedule at most 7 days ahead");
    await pickTime(page, "2027-03-17", "09:45");
    await expect(button(page, "Set this time")).toBeEnabled();
    await option(page, "Tomorrow morning").click();
    await see(page, "Tomorrow (Thu 11 Mar), 6:00 in the morning");
  });
}

test("an upcoming trip's time is changed with the new fare shown first, and it is cancelled free", async ({
  world,
  open
}) => {
  const rider = await world.rider();
  await world.book(rider, { scheduledAt: TOMORROW_AT_TEN });
  const page = await open(rider, { path: "/rider/trips" });
  await button(page, /We start looking for a driver: Tomorrow, 9:00 am/).click();
  await see(page, "Cancelling is free now");
  await snap(page, "upcoming");

  await button(page, "Change time").click();
  await pickTime(page, "2027-03-11", "04:30");
  await expect(page.getByRole("dialog")).toContainText("₹575");
  await button(page, "Set this time").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await see(page, "Tomorrow (Thu 11 Mar), 4:30 in the morning");
  expect(await bookingsOf(rider)).toMatchObject([{ fareEstimate: 575 }]);

  await button(page, "Back").click();
  await button(page, "Cancel for free").click();
  await button(page, "Cancel the trip").click();
  await expect(heading(page, "Past")).toBeVisible();
  await expect.poll(() => bookingsOf(rider)).toMatchObject([{ status: "cancelled", cancelFee: 0 }]);
});

test("a booking for someone else carries their name and number", async ({ world, open }) => {
  const { page, rider } = await openSetup({ world, open });
  await button(page, "Continue with Sedan").click();
  await button(page, "Book for someone else").click();
  await field(page, "Passenger's name").fill("Dadi");
  await field(page, "Passenger's mobile number").fill("12345");
  await button(page, "Save").click();
  await see(page, "Enter a 10-digit mobile number");
  await snap(page, "passenger");
  await field(page, "Passenger's mobile number").fill("098111 22233");
  await button(page, "Save").click();
  await button(page, "Book for ₹460").click();
  await expect(heading(page, "Finding a driver")).toBeVisible();
  await see(page, "Passenger: Dadi · 98111 22233");
  expect(await bookingsOf(rider)).toMatchObject([{ passengerName: "Dadi", passengerPhone: "+919811122233" }]);
});

test("a replaced driver leaves one trip, which opens as Live trip when the pickup nears", async ({ world, open }) => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const first = await world.driver({ name: "First Driver", online: false });
  const second = await world.driver({ name: "Second Driver", online: false });
  const { id } = await world.book(rider, { scheduledAt: TOMORROW_AT_TEN });
  await operator.post(`/operator/bookings/${id}/assign`, { driverId: first.id });
  const page = await open(rider, { path: `/rider/trip/${id}` });
  await see(page, "First Driver");
  await see(page, "Free to cancel until: Tomorrow, 9:05 am");
  await snap(page, "upcoming-assigned");

  await operator.post(`/operator/bookings/${id}/assign`, { driverId: second.id });
  await page.reload();
  await see(page, "Your driver has changed.");
  await button(page, "Back").click();
  await tab(page, "My trips").click();
  await expect(button(page, /Haidargarh/)).toHaveCount(1);
  await expect(button(page, /Haidargarh/)).toContainText("Second Driver");
  await snap(page, "trips");

  await tab(page, "Home").click();
  await world.setTime(Date.parse(TOMORROW_AT_TEN) - 50 * MINUTE);
  await second.goOnline();
  await page.reload();
  await expect(heading(page, "Pickup at 10:00 am")).toBeVisible();
  await expect(text(page, "Tell the driver this code")).toBeVisible();
});
