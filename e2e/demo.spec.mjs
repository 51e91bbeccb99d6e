import { button, expect, heading, option, see, snap, tab, test, text } from "./support/fixtures.mjs";
import { bookingsOf, openSetup } from "./support/riding.mjs";

test.use({ worldOptions: { demo: true } });

const OFFLINE = "Offline – will send when connected";

async function withControls(page, use) {
  await button(page, /Controls/).click();
  await use();
  await button(page, "Back").click();
}

async function choose(page, name) {
  await option(page, name).click();
  await expect(option(page, name)).toBeChecked();
}

test("an advance booking is followed to its end in the demo", async ({ world, open }) => {
  const { page, rider } = await openSetup({ world, open });
  await option(page, "Schedule").click();
  await option(page, "Tomorrow morning").click();
  await button(page, "Set this time").click();
  await button(page, /^Continue with/).click();
  await button(page, /^Book for ₹/).click();
  await see(page, "We start looking for a driver");

  await withControls(page, async () => {
    await button(page, "To an hour before my trip").click();
    await see(page, /Your taxi for 11 Mar, 6:00 am is fixed/);
    await snap(page, "demo");
    await choose(page, "Waits");
    await button(page, "To my pickup time").click();
    await expect(button(page, "To my pickup time")).toBeHidden();
  });
  await tab(page, "Home").click();
  await see(page, "Tell the driver this code");
  await withControls(page, () => choose(page, "Drives"));
  // The trip would play by itself; the test only hurries it.
  const hurry = () => world.advance(30_000).then(() => bookingsOf(rider));
  await expect.poll(hurry).toMatchObject([{ status: "completed", payment: { status: "paid" } }]);
  await expect(heading(page, "Receipt")).toBeVisible();
});

test("the controls turn the network and the simulated driver off, and skip to No driver found", async ({
  world,
  open
}) => {
  const { page, rider } = await openSetup({ world, open });
  await withControls(page, async () => {
    await choose(page, "None");
    await choose(page, "Off");
  });
  await button(page, /^Continue with/).click();
  await button(page, /^Book for ₹/).click();
  await see(page, OFFLINE);
  await withControls(page, () => choose(page, "On"));
  await expect(text(page, OFFLINE)).toBeHidden();
  await see(page, "We are asking drivers near you.");

  await withControls(page, () => button(page, "+3 min").click());
  await see(page, "No driver nearby is free");
  expect(await bookingsOf(rider)).toMatchObject([{ status: "no_driver" }]);
});
