import { straightKm } from "../rules/distance.mjs";
import { MINUTE } from "../rules/india-time.mjs";
import { northOfPickup, PICKUP } from "../backend/testing/samples.mjs";
import { button, expect, field, heading, option, see, snap, tab, test } from "./support/fixtures.mjs";
import { bookingsOf, openSetup } from "./support/riding.mjs";

const SEDAN_RULE = { baseFare: 100, perKm: 12, minFare: 300, nightMultiplier: 1.25, waitPerMin: 2 };

test("Check 2: fare estimate", async ({ world, open }) => {
  await (await world.operator()).put("/operator/fares/sedan", SEDAN_RULE);
  const estimates = [];
  const { page, rider } = await openSetup(
    { world, open },
    { before: (page) => page.on("request", (request) => request.url().includes("estimate") && estimates.push(request)) }
  );
  await see(page, "30 km");
  await expect(option(page, /^Sedan/)).toContainText("₹460");
  await expect(option(page, /^Large/)).toContainText("12 seats₹910");
  await snap(page, "setup");

  await button(page, "Continue with Sedan").click();
  await see(page, "30 km × ₹12");
  await see(page, "Paid at actuals");
  await snap(page, "confirm");
  await button(page, "Book for ₹460").click();
  await expect(heading(page, "Finding a driver")).toBeVisible();
  expect(await bookingsOf(rider)).toMatchObject([{ fareEstimate: 460, distanceKm: 30, status: "searching" }]);
  expect(estimates, "the cards are priced on the phone").toEqual([]);

  await button(page, "Back").click();
  await expect(button(page, /^Trip to Zaidpur/)).toBeVisible();
  await snap(page, "home-live");
});

test("Check 9: no driver", async ({ world, open }) => {
  const rider = await world.rider();
  const { id } = await world.book(rider);
  const page = await open(rider);
  await expect(heading(page, "Finding a driver")).toBeVisible();
  await snap(page, "searching");

  await world.advance(3 * MINUTE);
  await expect(button(page, "Search again for ₹460")).toBeVisible();
  await see(page, "No driver found");
  expect((await rider.get(`/bookings/${id}`)).status).toBe("no_driver");
  await snap(page, "no-driver");

  await button(page, "Search again for ₹460").click();
  await expect(heading(page, "Finding a driver")).toBeVisible();
  expect((await bookingsOf(rider))[0]).toMatchObject({ status: "searching", retryOfId: id });

  await world.advance(3 * MINUTE);
  await button(page, "Schedule this trip").click();
  await button(page, "Set this time").click();
  await button(page, "Continue with Sedan").click();
  await button(page, "Book for ₹460").click();
  await expect(tab(page, "My trips")).toHaveAttribute("aria-selected", "true");
  expect((await bookingsOf(rider)).map(({ status }) => status)).toContain("requested");
});

test("with location denied, a rider types the pickup and pins a village that is in no list", async ({
  world,
  open
}) => {
  const rider = await world.rider();
  const page = await open(rider);
  await button(page, "Type the place").click();
  await expect(button(page, "Use my location")).toBeVisible();
  await snap(page, "picker");
  await field(page, "Village, town or PIN code").fill("qqxzzk");
  await see(page, "No place by this name");
  await field(page, "Village, town or PIN code").fill("सीकर");
  await button(page, /^Sikar.*Rajasthan/)
    .first()
    .click();

  await button(page, "Where to?").click();
  await field(page, "Village, town or PIN code").fill("fatehpur");
  await expect(button(page, /^Fatehpur/).first()).toContainText("Sikar, Rajasthan");
  await snap(page, "results");
  await button(page, "Pick on the map near Fatehpur").first().click();
  await see(page, "Near Fatehpur");
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(150, 225, { steps: 5 });
  await page.mouse.up();
  await field(page, "Landmark for the driver (optional)").fill("Shiv temple");
  await snap(page, "pin");
  await button(page, "Use this place").click();

  await button(page, "Swap pickup and destination").click();
  await expect(button(page, /^Pickup: Shiv temple, Near Fatehpur/)).toBeVisible();
  await button(page, "Continue with Sedan").click();
  await button(page, /^Book for ₹/).click();
  await expect(heading(page, "Finding a driver")).toBeVisible();

  const [{ pickup, drop }] = await bookingsOf(rider);
  const [town] = (await rider.get("/places?q=Fatehpur+Sikar")).items;
  expect(drop.text).toBe("Sikar");
  expect(pickup.lat).toBeGreaterThan(town.lat);
  expect(straightKm(pickup, town)).toBeCloseTo(1, 1);

  await button(page, "Back").click();
  await snap(page, "home-last-pickup");
  await button(page, /Same as last time/).click();
  await expect(button(page, "Change pickup")).toBeVisible();
});

test("a party too big for the car is offered a bigger one", async ({ world, open }) => {
  const { page, rider } = await openSetup({ world, open });
  await button(page, "Continue with Sedan").click();
  for (let more = 0; more < 4; more++) await button(page, "Passengers: one more").click();
  await see(page, "The Sedan has only 4 seats.");
  await snap(page, "too-many");
  await button(page, "Take the SUV for ₹630").click();

  await button(page, "Back").click();
  await expect(option(page, /^Sedan/)).toBeDisabled();
  await expect(option(page, /^Sedan/)).toContainText("Only 4 seats for 5 people");
  await button(page, "Continue with SUV").click();
  await field(page, "Note for the driver").fill("Two sacks of wheat");
  await page.reload();
  await button(page, "Book for ₹630").click();
  await expect(heading(page, "Finding a driver")).toBeVisible();
  expect(await bookingsOf(rider)).toMatchObject([{ vehicleClass: "suv", passengers: 5, note: "Two sacks of wheat" }]);
});

test("a route under 2 km is not served", async ({ world, open }) => {
  const rider = await world.rider();
  const { lat, lng } = northOfPickup(1.5);
  await rider.post("/me/places", { label: "home", lat, lng, addressText: "Next lane" });
  const page = await open(rider, { at: PICKUP });
  await button(page, "Home").click();
  await see(page, "This route isn't served");
  await expect(button(page, "Continue with Sedan")).toBeDisabled();
  await snap(page, "not-served");
});

test("a fare that rose meanwhile is asked about, never booked silently", async ({ world, open }) => {
  const { page, rider } = await openSetup({ world, open });
  await button(page, "Continue with Sedan").click();
  await expect(button(page, "Book for ₹460")).toBeVisible();
  await (await world.operator()).put("/operator/fares/sedan", { ...SEDAN_RULE, baseFare: 140 });
  await button(page, "Book for ₹460").click();
  await see(page, "The fare is now ₹500");
  expect(await bookingsOf(rider)).toEqual([]);
  await snap(page, "fare-changed");

  await button(page, "Book for ₹500").click();
  await expect(heading(page, "Finding a driver")).toBeVisible();
  expect(await bookingsOf(rider)).toMatchObject([{ fareEstimate: 500 }]);
});

test("Searching asks to switch to cash when only cash drivers are free", async ({ world, open }) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  world.ctx.processor = null;
  const { id } = await world.book(rider, { paymentMethod: "digital" });
  const page = await open(rider);
  await see(page, "The free drivers take only cash");
  await snap(page, "only-cash");
  await button(page, "Switch to cash").click();
  await expect.poll(() => driver.offer()).toMatchObject({ bookingId: id, paymentMethod: "cash" });
});

test("location is explained before it is asked for, and a refusal leaves typing", async ({ world, open }) => {
  const page = await open(await world.rider());
  await button(page, "Use my location").click();
  await expect(page.getByRole("dialog")).toContainText("Google");
  await page.getByRole("dialog").getByRole("button").first().click();
  await see(page, "Location is off for this app.");
  await expect(button(page, "Type the place")).toBeEnabled();
});

test("the vehicle sheet pulls down to show more of the route", async ({ world, open }) => {
  const { page } = await openSetup({ world, open });
  await expect(page.getByTestId("vehicle-panel")).toHaveCount(0);
  await button(page, "Continue with Sedan").click();
  await expect(button(page, "Book for ₹460")).toBeEnabled();
  await button(page, "Back").click();
  await expect(option(page, /^Large/)).toBeInViewport({ ratio: 1 });
  const map = page.getByTestId("map").filter({ visible: true }).last();
  await expect(page.getByTestId("vehicle-panel")).toHaveCount(0);
  await option(page, /^Hatchback/).hover();
  const [card, before] = [await option(page, /^Hatchback/).boundingBox(), await map.boundingBox()];
  await page.mouse.move(180, card.y - 10);
  await page.mouse.down();
  await page.mouse.move(180, card.y + 190, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await map.boundingBox()).height).toBeGreaterThan(before.height + 100);
  await snap(page, "sheet-lowered");
});

test("where the map has no room, the cards take all of it", async ({ world, open }) => {
  const { page } = await openSetup({ world, open }, { viewport: { width: 320, height: 640 } });
  await expect(page.getByTestId("vehicle-panel")).toHaveCount(0);
  const [above, first] = [await option(page, "Now").boundingBox(), await option(page, /^Hatchback/).boundingBox()];
  expect(first.y - (above.y + above.height)).toBeLessThan(40);
  await expect(option(page, /^Large/)).toBeInViewport({ ratio: 1 });
});

test("the payment sheet closes on a pull down or a tap above it, and takes a payment", async ({ world, open }) => {
  const { rider, booking } = await world.trip("completed", { paymentMethod: "digital" });
  const page = await open(rider, { path: `/rider/pay/${booking.id}` });
  // Until the sheets' script has come and run, a dialog would open instead.
  await page.waitForFunction(
    () =>
      performance.getEntries().some(({ name }) => name.includes("/parts-")) &&
      !document.querySelector('script[src*="/parts-"]')
  );
  const sheet = page.getByRole("dialog");
  async function openSheet() {
    await expect(sheet).toHaveCount(0);
    await button(page, "Pay ₹460").click();
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
    await button(page, /UPI app/).hover();
  }

  await openSheet();
  await snap(page, "pay-bottom-sheet");
  const { y } = await sheet.boundingBox();
  await page.mouse.move(180, y - 10);
  await page.mouse.down();
  await page.mouse.move(180, 710, { steps: 10 });
  await page.mouse.up();

  await openSheet();
  await page.mouse.click(180, 100);

  await openSheet();
  await button(page, /UPI app/).click();
  await button(page, "Payment succeeds").click();
  await see(page, "₹460 paid");
  await expect(sheet).toHaveCount(0);
});
