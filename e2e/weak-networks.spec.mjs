import { DROP, PICKUP, samplePhoto } from "../backend/testing/samples.mjs";
import { MINUTE } from "../rules/india-time.mjs";
import { anotherCode, endTrip, moveTo, openDriverTrip, startWith } from "./support/driving.mjs";
import { button, expect, field, heading, see, snap, test, text } from "./support/fixtures.mjs";
import { bookingsOf, openSetup } from "./support/riding.mjs";

const BANNER = "Offline – will send when connected";
const BOOK = "Book for ₹460";
const ONE_BAR = { offline: false, latency: 800, downloadThroughput: 50_000 / 8, uploadThroughput: 50_000 / 8 };

const setNetwork = (world, trouble) => world.anonymous.post("/demo/network", trouble);

async function openConfirm(fixtures) {
  const { page, rider } = await openSetup(fixtures);
  await button(page, "Continue with Sedan").click();
  await expect(button(page, BOOK)).toBeEnabled();
  return { page, rider };
}

async function expectWaiting(page) {
  await see(page, BANNER);
  await see(page, "Not booked yet");
}

async function expectBookedOnce(page, rider) {
  await expect(heading(page, "Finding a driver")).toBeVisible();
  await expect(text(page, BANNER)).toHaveCount(0);
  await expect.poll(() => unsentActions(page, rider)).toEqual([]);
  expect(await bookingsOf(rider)).toMatchObject([{ status: "searching", fareEstimate: 460 }]);
}

const unsentActions = (page, person) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key)).actions, `v1.queue.${person.id}.actions`);

test("Check 5: offline retry", async ({ world, open }) => {
  const { page, rider } = await openConfirm({ world, open });
  await page.context().setOffline(true);
  await button(page, BOOK).click();
  await expectWaiting(page);
  expect(await bookingsOf(rider)).toEqual([]);
  await snap(page, "offline-waiting");
  await page.context().setOffline(false);
  await expectBookedOnce(page, rider);
});

test("Check 5: offline retry, with the reply dropped after the server acted", async ({ world, open }) => {
  const { page, rider } = await openConfirm({ world, open });
  await setNetwork(world, { dropReplies: true });
  await button(page, BOOK).click();
  await expectWaiting(page);
  expect(await world.ctx.db.selectFrom("bookings").select("status").execute()).toEqual([{ status: "searching" }]);
  await setNetwork(world, {});
  await expectBookedOnce(page, rider);
});

test("Check 5: offline retry, with a double tap", async ({ world, open }) => {
  const { page, rider } = await openConfirm({ world, open });
  await page.context().setOffline(true);
  await button(page, BOOK).evaluate((book) => {
    book.click();
    book.click();
  });
  await expectWaiting(page);
  expect(await unsentActions(page, rider)).toHaveLength(1);
  await page.context().setOffline(false);
  await expectBookedOnce(page, rider);
});

test("Check 5: offline retry, with a reload while waiting", async ({ world, open }) => {
  const { page, rider } = await openConfirm({ world, open });
  await setNetwork(world, { offline: true });
  await button(page, BOOK).click();
  await expectWaiting(page);
  await page.reload();
  await expectWaiting(page);
  await setNetwork(world, {});
  await expectBookedOnce(page, rider);
});

test("a rider books and pays when the sheets' code never comes", async ({ world, open }) => {
  const trip = await world.trip("completed", { paymentMethod: "digital" });
  const before = (page) => page.route("**/parts-*.js", (route) => route.abort());
  const { page, rider } = await openSetup({ world, open }, { before });
  await expect(page.getByTestId("vehicle-panel")).toBeVisible();
  await button(page, "Continue with Sedan").click();
  await button(page, BOOK).click();
  await expectBookedOnce(page, rider);

  const paying = await open(trip.rider, { path: `/rider/pay/${trip.booking.id}`, before });
  await button(paying, "Pay ₹460").click();
  await button(paying, /UPI app/).click();
  await snap(paying, "pay-dialog");
  await button(paying, /succeeds/).click();
  await see(paying, "₹460 paid");
});

test("an instant booking that waited over 10 minutes is sent only on the rider's word", async ({ world, open }) => {
  const { page, rider } = await openConfirm({ world, open });
  await page.context().setOffline(true);
  await button(page, BOOK).click();
  await expectWaiting(page);
  await world.advance(11 * MINUTE);
  await page.context().setOffline(false);
  await see(page, "Do you still want this ride?");
  expect(await bookingsOf(rider)).toEqual([]);
  await button(page, "Yes, book it").click();
  await expectBookedOnce(page, rider);
});

async function addToll(page, amount) {
  await button(page, "Add a toll").click();
  await field(page, "Toll paid").fill(String(amount));
  const choosing = page.waitForEvent("filechooser");
  await button(page, /Take photo/).click();
  await (await choosing).setFiles({ name: "toll.jpg", mimeType: "image/jpeg", buffer: await samplePhoto() });
  await expect(button(page, /Retake/)).toBeVisible();
  await button(page, "Add to the fare").click();
}

test("a driver plays a whole trip with no signal, and corrects a wrong code afterwards", async ({ world, open }) => {
  const { page, driver, booking, now } = await openDriverTrip({ world, open }, "assigned");
  await page.context().setOffline(true);
  await button(page, "Arrived").click();
  await see(page, "the code will be checked when it is back");
  await startWith(page, anotherCode(booking.startCode));
  await see(page, "The start code will be checked when the signal is back");
  await snap(page, "driver-offline");
  await moveTo(page, DROP);
  await addToll(page, 65);
  await endTrip(page);
  await see(page, "₹525");
  await button(page, "Cash collected").click();
  await expect.poll(() => unsentActions(page, driver)).toHaveLength(5);
  expect((await now()).status).toBe("assigned");

  await page.context().setOffline(false);
  await see(page, "The start code was wrong");
  await page.goto(`${world.url}/app/driver`);
  await see(page, "The start code needs correcting");
  expect((await now()).status).toBe("arrived");
  await button(page, "Open the trip").click();
  await snap(page, "driver-correct-code");
  await field(page, "Start code").fill(booking.startCode);
  await button(page, "Send the right code").click();
  await expect
    .poll(now)
    .toMatchObject({ status: "completed", fareFinal: 525, payment: { status: "paid", amount: 525 } });
});

test("a driver's offline work on a trip that was cancelled meanwhile reaches the operator", async ({ world, open }) => {
  const { page, rider, booking } = await openDriverTrip({ world, open }, "assigned");
  await page.context().setOffline(true);
  await rider.post(`/bookings/${booking.id}/cancel`);
  await button(page, "Arrived").click();
  await startWith(page, booking.startCode);
  await expect(heading(page, "On the trip")).toBeVisible();
  await page.context().setOffline(false);
  await see(page, "The rider cancelled it");
  const operator = await world.operator();
  await expect
    .poll(async () => (await operator.get(`/operator/bookings/${booking.id}/events`)).items)
    .toContainEqual(expect.objectContaining({ kind: "reported", reason: expect.stringMatching(/arrive.*start/) }));
});

test("a whole trip is played at 50 kbit/s with 800 ms of delay", async ({ world, open }) => {
  test.slow();
  const driverPage = await open(await world.driver(), { at: PICKUP });
  await see(driverPage, "Waiting for a ride");
  const { page: riderPage, rider } = await openConfirm({ world, open });
  for (const page of [riderPage, driverPage]) {
    const browser = await page.context().newCDPSession(page);
    await browser.send("Network.enable");
    await browser.send("Network.emulateNetworkConditions", ONE_BAR);
  }

  await button(riderPage, BOOK).click();
  await button(driverPage, "Accept").click();
  await button(driverPage, "Arrived").click();
  await see(riderPage, "Your car is here");
  const [{ startCode }] = await bookingsOf(rider);
  await see(riderPage, startCode);
  await startWith(driverPage, startCode);
  await moveTo(driverPage, DROP);
  await endTrip(driverPage);
  await button(driverPage, "Cash collected").click();

  await expect
    .poll(() => bookingsOf(rider))
    .toMatchObject([{ status: "completed", payment: { status: "paid", amount: 460 } }]);
  await see(riderPage, /Receipt/);
  const polls = await riderPage.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .filter(({ name }) => /\/bookings\/\w+$/.test(name))
      .map(({ duration }) => duration)
  );
  expect(Math.min(...polls), "the throttle held for every poll").toBeGreaterThan(ONE_BAR.latency / 2);
});
