import { button, expect, field, heading, see, snap, tab, test } from "./support/fixtures.mjs";

test("Check 1: new number sign-up", async ({ open }) => {
  const page = await open(null);
  await see(page, "गाँव टैक्सी");
  await snap(page, "language");
  await button(page, "English").click();

  await field(page, "Mobile number").fill("98765 4321");
  await button(page, "Send code").click();
  await see(page, "Enter a 10-digit mobile number");
  await snap(page, "phone");
  await field(page, "Mobile number").fill("+91 ९८७६५-४३२१०");
  await button(page, "Send code").click();

  await see(page, "Sent by SMS to 98765 43210");
  await field(page, "6-digit code").fill("654321");
  await see(page, "That code is wrong or has expired.");
  await snap(page, "code");
  await field(page, "6-digit code").fill("123 456");

  await expect(button(page, /^Rider/)).toBeVisible();
  await snap(page, "role");
  await button(page, /^Rider/).click();

  await expect(heading(page, "Namaste")).toBeVisible();
  await expect(button(page, "Where to?")).toBeVisible();
  await expect(button(page, "Add a place: Home")).toBeVisible();
  await snap(page, "home-empty");
  await tab(page, "My trips").click();
  await see(page, "No trips yet – book your first ride.");
  await snap(page, "trips-empty");
});

test("a link to another role's screen leads to one's own home, or to sign-in", async ({ world, open }) => {
  const rider = await open(await world.rider(), { path: "/operator/places" });
  await expect(rider).toHaveURL(/\/app\/rider$/);
  const stranger = await open(null, { path: "/rider/trips", language: "en" });
  await expect(field(stranger, "Mobile number")).toBeVisible();
});

test("a role chosen by mistake is changed, until the first booking", async ({ world, open }) => {
  const person = await world.signIn(undefined, { role: "driver", language: "en" });
  const page = await open(person);
  await expect(button(page, "Add my papers")).toBeVisible();
  await snap(page, "wrong-role");
  await button(page, /^Be a rider instead/).click();
  await button(page, "Yes, switch").click();
  await expect(button(page, "Where to?")).toBeVisible();
  await tab(page, "Profile").click();
  await expect(button(page, /^Be a driver instead/)).toBeVisible();

  await world.book(person);
  await page.goto(`${world.url}/app/rider/trips`);
  await see(page, "Finding a driver");
  await page.goto(`${world.url}/app/rider/profile`);
  await expect(button(page, "Sign out")).toBeVisible();
  await expect(button(page, /^Be a driver instead/)).toHaveCount(0);
});

test.describe("the demo", () => {
  test.use({ worldOptions: { demo: true } });

  test("is marked, shows its code, and signs in with one tap", async ({ open }) => {
    const page = await open(null, { language: "en" });
    await see(page, "Demo · no real taxi will come");
    await see(page, "The code for every number is 123456.");
    await snap(page, "phone-demo");
    await button(page, /^Rider/).click();
    await expect(button(page, "Where to?")).toBeVisible();
  });
});
