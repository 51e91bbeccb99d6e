import { MINUTE } from "../rules/india-time.mjs";
import { northOfPickup } from "../backend/testing/samples.mjs";
import { button, expect, heading, see, snap, test, text } from "./support/fixtures.mjs";
import { bookingsOf } from "./support/riding.mjs";

test("Check 11: late cancellation", async ({ world, open }) => {
  const { rider, booking } = await world.trip("assigned");
  const page = await open(rider);
  await button(page, "Cancel").click();
  await see(page, /Free to cancel for [45]:\d\d more/);
  await snap(page, "cancel-free");

  await world.advance(6 * MINUTE);
  await see(page, "Cancellation fee: ₹50");
  await snap(page, "cancel-fee");
  await button(page, "Cancel with the ₹50 fee").click();
  await see(page, "You cancelled this trip");
  await expect(button(page, /^Cancellation fee: ₹50/)).toBeVisible();
  await expect(text(page, "₹460"), "the fare would read as a sum to pay").toHaveCount(0);
  await snap(page, "cancelled");
  expect(await rider.get(`/bookings/${booking.id}`)).toMatchObject({
    status: "cancelled",
    cancelledBy: "rider",
    cancelFee: 50
  });

  await button(page, "Book again").click();
  await button(page, "Continue with Sedan").click();
  await see(page, "Earlier cancellation fee");
});

test("Live trip opens by itself, moves the car, and says how old its position is", async ({ world, open }) => {
  const { rider, driver, booking } = await world.trip("assigned");
  await world.advance(1000);
  await driver.moveTo(northOfPickup(6.4));
  const page = await open(rider);
  await expect(heading(page, "Arriving in 12 min")).toBeVisible();
  await expect(page.getByTestId("start-code")).toHaveText(booking.startCode);
  await expect(button(page, "Call")).toBeVisible();
  await see(page, /UP 41 AT \d{4}/);
  const car = page.getByTestId("marker-driver");
  const farOff = await car.boundingBox();
  await snap(page, "live");

  await world.advance(1000);
  await driver.moveTo(northOfPickup(3.2));
  await expect(heading(page, "Arriving in 6 min")).toBeVisible();
  await expect.poll(async () => (await car.boundingBox()).y).toBeGreaterThan(farOff.y + 30);

  await world.advance(3.5 * MINUTE);
  await see(page, "Seen 3 min ago");
  await expect(heading(page, "Driver on the way")).toBeVisible();
});

test("cancelling offline says from when it costs the fee, and offers to call the driver", async ({ world, open }) => {
  const { rider, booking } = await world.trip("assigned");
  const page = await open(rider);
  await expect(button(page, "Call")).toBeVisible();
  await page.context().setOffline(true);
  await see(page, "Offline – will send when connected");
  await button(page, "Cancel").click();
  await see(page, "(after Today, 10:05 am), it costs ₹50");
  await expect(button(page, "Call the driver")).toBeVisible();
  await snap(page, "cancel-offline");
  await button(page, "Cancel the trip").click();
  await see(page, "The cancellation hasn't reached us yet.");

  await page.context().setOffline(false);
  await see(page, "You pay nothing.");
  expect((await rider.get(`/bookings/${booking.id}`)).status).toBe("cancelled");
});

test("a driver who does not come is replaced, free", async ({ world, open }) => {
  const { rider, booking } = await world.trip("assigned");
  await world.setTime(Date.parse(booking.driverLateAt));
  const page = await open(rider);
  await see(page, "Your driver is very late");
  await snap(page, "driver-late");
  await button(page, "Find another driver").click();
  await see(page, "We are finding another at the same fare.");
  expect(await bookingsOf(rider)).toMatchObject([{ status: "searching", replacesId: booking.id, cancelFee: 0 }]);
});

test("after the driver cancels, one tap searches again", async ({ world, open }) => {
  const { rider, driver, booking } = await world.trip("assigned");
  const page = await open(rider);
  await expect(button(page, "Call")).toBeVisible();
  await driver.post(`/bookings/${booking.id}/cancel`, {});
  await button(page, "Search again for ₹460").click();
  await expect(heading(page, "Finding a driver")).toBeVisible();
  expect(await bookingsOf(rider)).toContainEqual(expect.objectContaining({ retryOfId: booking.id }));
});

test("a finished trip books its return", async ({ world, open }) => {
  const { rider } = await world.trip("completed");
  const page = await open(rider, { path: "/rider/trips" });
  await button(page, /Completed/).click();
  await see(page, "Trip completed");
  await snap(page, "completed");
  await button(page, "Book the return").click();
  await expect(button(page, "Pickup: Zaidpur")).toBeVisible();
  await expect(button(page, "Destination: Haidargarh")).toBeVisible();
});
