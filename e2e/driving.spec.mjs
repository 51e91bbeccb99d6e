import { northOfPickup, PICKUP } from "../backend/testing/samples.mjs";
import { DAY, HOUR, MINUTE } from "../rules/india-time.mjs";
import { anotherCode, endTrip, onlineSwitch, openDriverTrip, startWith } from "./support/driving.mjs";
import { button, expect, field, heading, see, snap, test, text } from "./support/fixtures.mjs";

// As small as a 320-wide phone is with its text at 130%.
const CRAMPED = { viewport: { width: 246, height: 492 } };

test("Check 8: start code", async ({ world, open }) => {
  const { page, rider, booking, now } = await openDriverTrip({ world, open }, "assigned");
  await snap(page, "driver-to-pickup");
  expect(await page.content(), "the number is for the dialler only").not.toContain(rider.phone.slice(3));
  await button(page, "Arrived").click();

  await startWith(page, anotherCode(booking.startCode));
  await see(page, "That start code is wrong");
  await expect(heading(page, "At the pickup")).toBeVisible();
  expect((await now()).status).toBe("arrived");
  await snap(page, "driver-wrong-code");

  // As a Hindi keyboard types it.
  await startWith(
    page,
    booking.startCode.replace(/\d/g, (digit) => "०१२३४५६७८९"[digit])
  );
  await expect(heading(page, "On the trip")).toBeVisible();
  expect((await now()).status).toBe("in_progress");
  await snap(page, "driver-on-the-way");
});

test("a driver goes online, declines one offer and accepts the next", async ({ world, open }) => {
  const driver = await world.driver({ online: false });
  const page = await open(driver, { at: northOfPickup(-3.2) });
  await see(page, "You are off duty");
  await snap(page, "driver-off-duty");
  await onlineSwitch(page).click();
  await see(page, "Waiting for a ride");
  await snap(page, "driver-waiting");

  await world.book(await world.rider());
  await see(page, "3.2 km away");
  await snap(page, "driver-offer");
  await button(page, "Decline").click();
  await see(page, "Waiting for a ride");

  const rider = await world.rider();
  const { id } = await world.book(rider, { note: "Two sacks of wheat" });
  await button(page, "Accept").click();
  await see(page, "Two sacks of wheat");
  expect(await rider.get(`/bookings/${id}`)).toMatchObject({ status: "assigned", driverId: driver.id });

  await button(page, "Arrived").click();
  await see(page, "You seem to be 3.2 km from the pickup");
  await button(page, "Go back").click();
  await rider.post(`/bookings/${id}/cancel`);
  await see(page, "The rider cancelled it");
  await button(page, "Go to home").click();
  await see(page, "Waiting for a ride");
});

test("without the location permission a driver is taken off duty, and cannot go online", async ({ world, open }) => {
  const driver = await world.driver();
  const page = await open(driver);
  await see(page, "Location is not allowed");
  await expect(onlineSwitch(page)).not.toBeChecked();
  await expect.poll(async () => (await driver.get(`/drivers/${driver.id}`)).online).toBe(false);
  await snap(page, "driver-no-location");

  await onlineSwitch(page).click();
  await page.getByRole("dialog").getByRole("button").first().click();
  await expect(onlineSwitch(page)).toBeEnabled();
  await expect(onlineSwitch(page)).not.toBeChecked();
  expect((await driver.get(`/drivers/${driver.id}`)).online).toBe(false);
});

test("scheduled jobs are listed by day, and giving one up warns of the strike", async ({ world, open }) => {
  const [driver, rider, operator] = [await world.driver(), await world.rider(), await world.operator()];
  const bookFor = (ms) => world.book(rider, { scheduledAt: new Date(world.now() + ms).toISOString() });
  for (const ahead of [2 * DAY, 18.5 * HOUR]) {
    await operator.post(`/operator/bookings/${(await bookFor(ahead)).id}/assign`, { driverId: driver.id });
  }
  await bookFor(45 * MINUTE);
  const page = await open(driver, { at: PICKUP });
  await see(page, "Today (Wed 10 Mar), 10:45 in the morning");
  await snap(page, "driver-advance-offer");
  await button(page, "Accept").click();
  await expect(button(page, /Haidargarh to Zaidpur/)).toHaveText([/^10:45 am/, /^4:30 am/, /^10:00 am/]);
  for (const day of ["Tomorrow", "Fri 12 Mar"]) await see(page, day);
  await snap(page, "driver-jobs");

  await button(page, /^4:30 am/).click();
  await expect(heading(page, "Scheduled job")).toBeVisible();
  await expect(button(page, "Arrived")).toHaveCount(0);
  await snap(page, "driver-job");
  await button(page, "Give up this trip").click();
  await see(page, "It counts as a strike");
  await button(page, "Give up and take the strike").click();
  await button(page, "Go to home").click();
  await see(page, "You have 1 strike for cancelling");
  await expect(button(page, /Haidargarh to Zaidpur/)).toHaveCount(2);
});

test("a driver may leave without a strike once the rider is 15 minutes late", async ({ world, open }) => {
  const { page, driver, now } = await openDriverTrip({ world, open }, "arrived");
  await see(page, "If the rider has not come by 10:15 am");
  await expect(button(page, "The rider did not come")).toHaveCount(0);
  await world.advance(15 * MINUTE);
  await button(page, "The rider did not come").click();
  await button(page, "Yes, they did not come").click();
  await expect.poll(now).toMatchObject({ status: "cancelled", cancelledBy: "system", cancelFee: 50 });
  expect((await driver.get(`/drivers/${driver.id}`)).strikes).toBe(0);
});

test("an offer comes into view, with its buttons, however far Home is scrolled", async ({ world, open }) => {
  const [driver, rider, operator] = [await world.driver(), await world.rider(), await world.operator()];
  const bookFor = (ms) => world.book(rider, { scheduledAt: new Date(world.now() + ms).toISOString() });
  for (const days of [1, 2, 3]) {
    await operator.post(`/operator/bookings/${(await bookFor(days * DAY)).id}/assign`, { driverId: driver.id });
  }
  const page = await open(driver, { at: PICKUP, ...CRAMPED });
  await button(page, /Haidargarh to Zaidpur/)
    .nth(2)
    .scrollIntoViewIfNeeded();
  await bookFor(45 * MINUTE);
  await expect(text(page, "New ride")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Accept")).toBeInViewport({ ratio: 1 });
  await snap(page, "driver-offer-cramped");
});

test("the reason that Go online failed comes into view", async ({ world, open }) => {
  const page = await open(await world.driver({ online: false, licenceExpiresOn: "2027-03-22" }), CRAMPED);
  await text(page, "None yet").scrollIntoViewIfNeeded();
  await button(page, "Go online").click();
  await page.getByRole("dialog").getByRole("button").first().click();
  await expect(text(page, "Location is not allowed")).toBeInViewport({ ratio: 1 });
});

test("a trip whose code cannot be had is shown as the operator's until it is closed", async ({ world, open }) => {
  const { page, booking } = await openDriverTrip({ world, open }, "arrived");
  await page.context().setOffline(true);
  await startWith(page, anotherCode(booking.startCode));
  await endTrip(page);
  await page.context().setOffline(false);
  await button(page, "I can't get the code").click();
  await button(page, "Send to the operator").click();
  await see(page, "The operator will close this trip");
  await expect(button(page, "Give up this trip")).toHaveCount(0);
  await snap(page, "driver-handed-over");

  const operator = await world.operator();
  await expect.poll(async () => (await operator.get(`/bookings/${booking.id}`)).flags).toContain("reported");
  await button(page, "Go to home").click();
  await page.reload();
  await see(page, "The operator will close this trip");
  await operator.post(`/bookings/${booking.id}/cancel`, { reason: "Settled by phone" });
  await see(page, "Waiting for a ride");
});

test("Home promises no rides while there is no signal", async ({ world, open }) => {
  const page = await open(await world.driver(), { at: PICKUP });
  await see(page, "Waiting for a ride");
  await page.context().setOffline(true);
  await see(page, "Rides can't reach you");
  await page.context().setOffline(false);
  await see(page, "Waiting for a ride");
});

test("the driver's screens hold in Hindi on a 320-wide phone", async ({ world, open }) => {
  const [driver, rider] = [await world.driver({ name: "रामेश्वर प्रसाद यादव" }), await world.rider()];
  const pickup = { ...PICKUP, text: "हैदरगढ़ के पास, शिव मंदिर के सामने वाली गली" };
  const { startCode } = await world.book(rider, { pickup, passengers: 3, note: "गेहूँ की दो बोरी साथ हैं" });
  const page = await open(driver, { at: northOfPickup(-2), language: "hi", viewport: { width: 320, height: 600 } });
  for (const [step, label] of ["सवारी लें", "पहुँच गए", "यात्रा शुरू करें", "यात्रा खत्म करें"].entries()) {
    await expect(button(page, label)).toBeInViewport({ ratio: 0.95 });
    if (label === "यात्रा शुरू करें") await field(page, "यात्रा का कोड").fill(startCode);
    await snap(page, `driver-hindi-${step}`);
    await button(page, label).click();
  }
  await see(page, "यात्रा खत्म करें?");
});
