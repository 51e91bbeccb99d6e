import { PICKUP } from "../backend/testing/samples.mjs";
import { button, expect, field, heading, option, snap, test, text } from "./support/fixtures.mjs";
import { openSetup } from "./support/riding.mjs";

// As narrow as a 360-wide phone is with its text at 130%.
const CRAMPED = { viewport: { width: 277, height: 554 } };

/** The number of lines that the first word of the element's text takes. */
const linesOfFirstWord = (element) =>
  element.evaluate(({ firstChild }) => {
    const word = firstChild.ownerDocument.createRange();
    word.setStart(firstChild, 0);
    word.setEnd(firstChild, firstChild.data.split(" ")[0].length);
    return new Set([...word.getClientRects()].map(({ top }) => top)).size;
  });

test("a long name stays whole, and the start code needs no scrolling", async ({ world, open }) => {
  const driver = await world.driver({ name: "Chandrashekhar Yadav" });
  const { rider, booking } = await world.trip("assigned", { driver });
  const page = await open(rider, { path: `/rider/trip/${booking.id}`, language: "hi", ...CRAMPED });
  await expect(page.getByTestId("start-code")).toBeInViewport({ ratio: 0.9 });

  const phone = await open(driver, { at: PICKUP, ...CRAMPED });
  expect(await linesOfFirstWord(heading(phone, "Chandrashekhar"))).toBe(1);
  await phone.goto(`${world.url}/app/driver/profile`);
  expect(await linesOfFirstWord(text(phone, "Chandrashekhar Yadav"))).toBe(1);
});

test("an error out of sight is brought into view, the first of several", async ({ world, open }) => {
  const driver = await world.signIn(undefined, { role: "driver", language: "en" });
  const page = await open(driver, { path: "/driver/onboarding?step=vehicle", viewport: { width: 320, height: 640 } });
  await field(page, "Vehicle number").fill("UP41AT2046");
  await option(page, /^Sedan/).click();
  await button(page, "Continue").click();
  await expect(text(page, "Take this photo.")).toBeInViewport({ ratio: 1 });
  await snap(page, "error-below");

  await page.goto(`${world.url}/app/driver/onboarding?step=you`);
  await field(page, "Years of driving (optional)").fill("many");
  await button(page, "Continue").click();
  await expect(field(page, "Name, as on the licence")).toBeInViewport({ ratio: 1 });
});

test("on a narrow phone with enlarged text, words stay whole and all five stars fit", async ({ world, open }) => {
  const tiny = { viewport: { width: 246, height: 492 } };
  const { page } = await openSetup({ world, open }, tiny);
  await expect.poll(() => linesOfFirstWord(text(page, /^Hatchback$/))).toBe(1);

  const { rider, booking } = await world.trip("completed");
  const rating = await open(rider, { path: `/rider/rate/${booking.id}`, ...tiny });
  await expect(option(rating, "5 stars")).toBeInViewport({ ratio: 1 });
});
