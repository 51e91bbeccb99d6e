import { formatRegNo } from "../rules/driver-papers.mjs";
import { button, expect, heading, option, see, snap, test } from "./support/fixtures.mjs";

/** Stands in for the phone's share sheet and dialler. */
const withPhoneParts = (page) =>
  page.addInitScript(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
    navigation.addEventListener("navigate", (event) => {
      if (!event.destination.url.startsWith("tel:")) return;
      window.dialled = event.destination.url;
      event.preventDefault();
    });
  });

test("SOS dials 112, alerts the operator, and shares a link that follows the car", async ({ world, open }) => {
  const { rider, booking } = await world.trip("in_progress");
  const page = await open(rider, { path: `/rider/trip/${booking.id}`, before: withPhoneParts });
  await button(page, "SOS").click();
  await snap(page, "sos-question");
  await button(page, "Call 112").click();
  await expect.poll(() => page.evaluate(() => window.dialled)).toBe("tel:112");
  await see(page, "Our office has been alerted.");
  await see(page, "Follow the car");
  await snap(page, "sos-share");
  await button(page, "Share the trip").click();

  const shared = await page.evaluate(() => window.sharedText);
  expect(shared).toMatch(/^I need help.*Test Driver, vehicle UP 41 AT \d{4}.*q=26\.60000,81\.36000/s);
  const family = await open(null);
  await family.goto(shared.split(" ").at(-1));
  await family.getByRole("link", { name: "Stop updating by itself" }).click();
  await expect(family.getByRole("link", { name: "Update again" })).toBeVisible();
  await expect(heading(family, /The trip is under way/)).toBeVisible();
  await see(family, formatRegNo(booking.driver.regNo));
  await snap(family, "shared-page");

  const desk = await open(await world.operator(), { path: "/operator/bookings", language: "en" });
  await option(desk, "Live 1").click();
  await expect(button(desk, /On the way.*SOS/)).toBeVisible();
  await snap(desk, "operator-live");
  await button(desk, "Open the SOS from Haidargarh").click();
  await see(desk, "SOS pressed");
  await snap(desk, "operator-sos");
  await button(desk, "Mark as dealt with").click();
  await expect(button(desk, "Mark as dealt with")).toBeHidden();
  expect((await (await world.operator()).get("/operator/bookings?view=flagged")).total).toBe(0);
});

test.describe("with an office number", () => {
  test.use({ worldOptions: { officePhone: "+919000000001" } });

  test("a driver who cannot work can call the office from Home", async ({ world, open }) => {
    const page = await open(await world.applicant(), { before: withPhoneParts });
    await button(page, /^Call the office/).click();
    await expect.poll(() => page.evaluate(() => window.dialled)).toBe("tel:+919000000001");
    await snap(page, "call-office");
  });
});

test("a trip is shared without raising an alarm", async ({ world, open }) => {
  const { rider, booking } = await world.trip("in_progress");
  const page = await open(rider, { path: `/rider/trip/${booking.id}`, before: withPhoneParts });
  await button(page, "Tell someone you trust").click();
  await button(page, "Share the trip").click();
  expect(await page.evaluate(() => window.sharedText)).toMatch(/^My taxi trip: Haidargarh to Zaidpur/);
  expect((await (await world.operator()).get("/operator/bookings?view=flagged")).total).toBe(0);
});
