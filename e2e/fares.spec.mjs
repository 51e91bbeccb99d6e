import { button, expect, field, option, see, snap, test } from "./support/fixtures.mjs";

test("the operator previews and saves a fare, which new bookings then use", async ({ world, open }) => {
  const rider = await world.rider();
  const page = await open(await world.operator(), { path: "/operator/fares", language: "en" });
  await option(page, "Sedan").click();
  await field(page, "Per km").fill("1400");
  await button(page, "Check and save").click();
  await see(page, "Write 1 to 200, with up to 2 decimals.");
  await snap(page, "fares-refused");

  await field(page, "Per km").fill("१४");
  await option(page, "Road factor").click();
  await option(page, "Sedan").click();
  await see(page, "₹460 → ₹520");
  await snap(page, "fares");
  await button(page, "Check and save").click();
  await expect(page.getByRole("dialog")).toContainText("₹460 → ₹520");
  await snap(page, "fares-review");
  await button(page, "Save").click();
  await see(page, "Saved. New bookings use it from now.");
  await expect(field(page, "Per km")).toHaveValue("14");

  await option(page, "Road factor").click();
  await field(page, "Road factor").fill("1.5");
  await button(page, "Check and save").click();
  await expect(page.getByRole("dialog")).toContainText("₹520 → ₹604");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await world.book(rider)).toMatchObject({ distanceKm: 36, fareEstimate: 604 });

  await button(page, "Who changed what").click();
  for (const words of ["×1.25 → ×1.5", "₹12 → ₹14", "90000 00001"]) await see(page, words);
  await snap(page, "fare-changes");
});
