import { PICKUP } from "../backend/testing/samples.mjs";
import { DAY } from "../rules/india-time.mjs";
import { button, expect, field, heading, option, see, snap, tab, test, text } from "./support/fixtures.mjs";
import { bookingsOf } from "./support/riding.mjs";

const savedPlacesOf = async (rider) => (await rider.get("/me/places")).items;

async function askForDeletion(page) {
  await button(page, "Delete my data").click();
  await see(page, "After 28 days your name, number, places, photos and notes are erased");
  await snap(page, "delete-question");
  await button(page, "Yes, delete my data").click();
}

async function pickPlace(page, name) {
  await field(page, "Village, town or PIN code").fill(name);
  await button(page, new RegExp(`^${name}.*Barabanki`))
    .first()
    .click();
}

test("Check 12: deletion during a trip", async ({ world, open }) => {
  const { rider, booking } = await world.trip("in_progress");
  const page = await open(rider, { path: "/rider/profile" });
  await askForDeletion(page);

  await see(page, "Your data can't be deleted during a trip. Finish or cancel the trip, then try again.");
  await snap(page, "delete-blocked");
  expect((await rider.get("/me")).deletionRequestedAt).toBeNull();
  expect((await rider.get(`/bookings/${booking.id}`)).status).toBe("in_progress");
});

test("deleting clears the phone, and signing in again offers to keep the account", async ({ world, open }) => {
  const rider = await world.rider();
  await rider.post("/me/places", { label: "home", lat: 26.6, lng: 81.36, addressText: "Behind the well" });
  const page = await open(rider, { path: "/rider/saved-places" });
  const stored = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await expect.poll(stored).toContain("Behind the well");

  await page.goto(`${world.url}/app/rider/profile`);
  await askForDeletion(page);
  await see(page, "Your data will be erased in 28 days.");
  expect(await stored()).not.toMatch(new RegExp(`Behind the well|Test Rider|${rider.id}|${rider.phone.slice(3)}`));

  await world.advance(60_000);
  await field(page, "Mobile number").fill(rider.phone.slice(3));
  await button(page, "Send code").click();
  await field(page, "6-digit code").fill("123456");
  await see(page, "Your data will be erased on 7 Apr 2027");
  await snap(page, "keep-account");
  await button(page, "Keep my account").click();
  await see(page, "Namaste, Test");
});

test("name and language change at once, and signing out with them unsent asks first", async ({ world, open }) => {
  const rider = await world.rider();
  const page = await open(rider, { path: "/rider/profile" });
  await see(page, "Test Rider");
  await snap(page, "profile");
  await world.anonymous.post("/demo/network", { offline: true });

  await button(page, "Change name").click();
  await field(page, "Your name").fill(" ");
  await button(page, "Save").click();
  await see(page, "Please write a name.");
  await field(page, "Your name").fill("नया नाम");
  await button(page, "Save").click();
  await option(page, "हिन्दी").click();
  await see(page, "नया नाम");
  await snap(page, "profile-hi");
  await button(page, "साइन आउट करें").click();
  await see(page, "2 काम अभी भेजे नहीं गए हैं");
  await button(page, "साइन आउट न करें").click();

  await world.anonymous.post("/demo/network", {});
  await expect.poll(() => rider.get("/me")).toMatchObject({ name: "नया नाम", language: "hi" });
  await button(page, /^आपकी जानकारी/).click();
  await see(page, "GeoNames");
  await snap(page, "privacy-hi");
  await button(page, "पीछे").click();
  await button(page, "साइन आउट करें").click();
  await expect.poll(async () => (await rider.send("GET", "/me")).statusCode).toBe(401);
});

test("a place saved in Profile is booked from home in three taps", async ({ world, open }) => {
  const rider = await world.rider();
  const page = await open(rider, { path: "/rider/profile", at: PICKUP });
  await button(page, /^Saved places/).click();
  await button(page, /^Hospital/).click();
  await pickPlace(page, "Zaidpur");
  await expect(button(page, /^Hospital.*Zaidpur/)).toBeVisible();
  await button(page, "Back").click();
  await tab(page, "Home").click();

  await button(page, "Hospital").click();
  await button(page, /^Continue with/).click();
  await button(page, /^Book for ₹/).click();
  await expect.poll(() => bookingsOf(rider)).toMatchObject([{ drop: { text: expect.stringContaining("Zaidpur") } }]);
});

test("a place of one's own is added, renamed, moved and removed", async ({ world, open }) => {
  const rider = await world.rider();
  const page = await open(rider, { path: "/rider/saved-places", at: PICKUP });
  await button(page, "Add a place").click();
  await field(page, "Name of the place").fill("HOME");
  await button(page, "Continue").click();
  await see(page, "Your list has this name already.");
  await field(page, "Name of the place").fill("College");
  await button(page, "Continue").click();
  await pickPlace(page, "Zaidpur");

  await button(page, /^College/).click();
  await snap(page, "saved-place-menu");
  await button(page, "Change the name").click();
  await field(page, "Name of the place").fill("Station");
  await button(page, "Save").click();
  await button(page, /^Station/).click();
  await button(page, "Change the place").click();
  await pickPlace(page, "Dewa");
  await expect
    .poll(() => savedPlacesOf(rider))
    .toMatchObject([{ label: "Station", addressText: expect.stringContaining("Dewa") }]);
  await snap(page, "saved-places");

  await button(page, /^Station/).click();
  await button(page, "Remove").click();
  await expect(text(page, "Station")).toBeHidden();
  await expect.poll(() => savedPlacesOf(rider)).toEqual([]);
});

test("the privacy notice comes before the first request for location", async ({ world, open }) => {
  const countRequests = (page) =>
    page.addInitScript(() => {
      window.locationRequests = 0;
      navigator.geolocation.getCurrentPosition = (_, fail) => fail({ code: 1, count: window.locationRequests++ });
    });
  const page = await open(await world.rider(), { path: "/rider/saved-place?label=home", before: countRequests });
  const requests = () => page.evaluate(() => window.locationRequests);
  const notice = page.getByRole("dialog");

  await button(page, /^Use my location/).click();
  await expect(notice).toContainText(/Drivers.*Google.*link/s);
  await snap(page, "location-notice");
  await button(notice, "Not now").click();
  expect(await requests()).toBe(0);

  await button(page, /^Use my location/).click();
  await button(notice, "Use my location").click();
  await expect.poll(requests).toBe(1);
});

test("a trip is rated once, and the operator reads the comment", async ({ world, open }) => {
  const { rider, driver, booking } = await world.trip("completed");
  const page = await open(rider, { path: `/rider/rate/${booking.id}` });
  await expect(button(page, "Send rating")).toBeDisabled();
  await option(page, "4 stars").click();
  await field(page, "Comment (optional)").fill("<b>On time</b>, and careful on the kachcha road");
  await snap(page, "rate");
  await button(page, "Send rating").click();
  await see(page, "Where to?");
  await expect.poll(() => driver.get(`/drivers/${driver.id}`)).toMatchObject({ ratingAvg: 4 });
  await page.goto(`${world.url}/app/rider/rate/${booking.id}`);
  await see(page, "Thank you for your rating.");

  const desk = await open(await world.operator(), { path: "/operator/profile", language: "en" });
  await expect(heading(desk, "Profile")).toBeVisible();
  await snap(desk, "profile-operator");
  await button(desk, /^Riders' comments/).click();
  await see(desk, "<b>On time</b>, and careful on the kachcha road");
  await snap(desk, "comments");
});

test("a crashed screen offers a way back, and loses no queued action", async ({ world, open }) => {
  const operator = await world.operator();
  // The crash is meant, and React logs it.
  const quietly = (page) => page.addInitScript(() => void (console.error = () => {}));
  const page = await open(operator, { path: "/operator/profile", language: "en", before: quietly });
  await page.route("**/me", (route) => (route.request().method() === "PATCH" ? route.abort() : route.fallback()));
  await page.route("**/operator/ratings*", (route) => route.fulfill({ json: { items: [{ comment: {} }] } }));
  await button(page, "Change name").click();
  await field(page, "Your name").fill("Night desk");
  await button(page, "Save").click();
  await button(page, /^Riders' comments/).click();
  await see(page, "This screen stopped working");
  await snap(page, "crash");

  await page.unroute("**/me");
  await button(page, "Go to home").click();
  await expect(tab(page, "Profile")).toBeVisible();
  await expect.poll(() => operator.get("/me")).toMatchObject({ name: "Night desk" });
});

test("a trip still opens for the others once its rider or its driver is erased", async ({ world, open }) => {
  const [riderLeft, driverLeft] = [await world.trip("completed"), await world.trip("completed")];
  for (const leaving of [riderLeft.rider, driverLeft.driver]) await leaving.post("/me/deletion");
  await world.advance(28 * DAY);

  const operator = await world.operator();
  const ofRider = { id: riderLeft.booking.id, paths: [[riderLeft.driver, "/driver/collect"]] };
  const ofDriver = {
    id: driverLeft.booking.id,
    paths: ["/rider/trip", "/rider/pay"].map((at) => [driverLeft.rider, at])
  };
  for (const { id, paths } of [ofRider, ofDriver]) {
    for (const [reader, at] of [...paths, [operator, "/operator/booking"], [operator, "/operator/payment"]]) {
      const page = await open(reader, { path: `${at}/${id}`, language: "en" });
      await see(page, "₹460");
      await expect(text(page, /undefined|null|missing/)).toHaveCount(0);
      await page.close();
    }
  }
});
