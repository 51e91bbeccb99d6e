import fs from "node:fs/promises";
import jsQR from "jsqr";
import sharp from "sharp";
import { addToll, confirm, end, lateCancel, pay, paymentNow, settle } from "../backend/payments/__tests__/helpers.mjs";
import { DROP, samplePhoto } from "../backend/testing/samples.mjs";
import { DAY, MINUTE } from "../rules/india-time.mjs";
import { endTrip } from "./support/driving.mjs";
import { button, expect, field, option, see, snap, tab, test, text } from "./support/fixtures.mjs";

const RAMESH = { name: "Ramesh Yadav", upiId: "ramesh.y@examplebank" };

const openPay = (open, { rider, booking }, options) => open(rider, { path: `/rider/pay/${booking.id}`, ...options });

const openDriving = (open, { driver, booking }, options) =>
  open(driver, { path: `/driver/trip/${booking.id}`, at: DROP, ...options });

const statusOf = (trip) => expect.poll(async () => (await paymentNow(trip))?.status);

const sheetClosed = (page) => expect(page.getByRole("dialog")).toHaveCount(0);

/** Reads the QR from the screen's pixels, as a camera would. */
async function scanQr(page) {
  const picture = await page.getByRole("img", { name: /UPI QR/ }).screenshot();
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("Check 10: a declined digital payment stays pending and offers Pay with cash", async ({ world, open }) => {
  const trip = await world.trip("completed", { paymentMethod: "digital", driver: await world.driver(RAMESH) });
  const page = await openPay(open, trip);
  await button(page, "Pay ₹460").click();
  await expect(button(page, /UPI app/)).toBeInViewport({ ratio: 1 });
  await snap(page, "pay-sheet");
  await button(page, /UPI app/).click();
  await button(page, "Payment is declined").click();

  await see(page, "The payment did not go through");
  await expect(button(page, "Retry")).toBeVisible();
  await sheetClosed(page);
  await snap(page, "pay-failed");
  await statusOf(trip).toBe("pending");
  await button(page, "Pay with cash").click();
  await see(page, "Pay the driver in cash");
  await snap(page, "pay-cash");

  const driving = await openDriving(open, trip);
  await see(driving, "Collect in cash");
  await snap(driving, "collect-cash");
  await button(driving, "Cash collected").click();
  await see(page, "₹460 paid");
  await button(page, "Rate trip").click();
  await expect(page).toHaveURL(/\/rider\/rate\//);
});

test("a payment that is not confirmed yet warns against paying twice, then gives a receipt", async ({
  world,
  open
}) => {
  const trip = await world.trip("completed", { paymentMethod: "digital", driver: await world.driver(RAMESH) });
  const page = await openPay(open, trip, { language: "hi", permissions: ["clipboard-read", "clipboard-write"] });
  await button(page, "₹460 चुकाएँ").click();
  await button(page, /कार्ड/).click();
  await see(page, "नकली भुगतान");
  await button(page, "बंद करें").click();
  await see(page, "आपके भुगतान की जाँच हो रही है");
  await sheetClosed(page);
  await snap(page, "pay-checking-hi");
  await button(page, "नकद दें").click();
  await see(page, "पहला भुगतान अब भी पहुँच सकता है");

  await settle(world, trip, "paid", "lose");
  await world.advance(MINUTE);
  await see(page, "₹460 का भुगतान हुआ");
  await expect(button(page, "फिर भी चुकाएँ")).toHaveCount(0);
  await snap(page, "receipt-hi");
  await button(page, "शेयर करें").click();
  await see(page, "रसीद कॉपी हो गई");
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  for (const line of ["कुल: ₹460", "रसीद नंबर: 1", "तरीका: कार्ड", "10 मार्च 2027", "UP 41 AT"]) {
    expect(shared).toContain(line);
  }
});

test.describe("with no processor", () => {
  test.use({ worldOptions: { processor: null } });

  test("UPI by QR: the driver collects the exact sum with no signal", async ({ world, open }) => {
    const { rider } = await lateCancel(world);
    const trip = await world.trip("arrived", { rider, driver: await world.driver(RAMESH), paymentMethod: "digital" });
    await world.advance(15 * MINUTE + 20_000);
    const driving = await openDriving(open, trip);
    await see(driving, "5 min × ₹2");
    await snap(driving, "waiting-driver");
    const riding = await open(rider, { path: `/rider/trip/${trip.booking.id}` });
    await see(riding, "5 min × ₹2");
    await snap(riding, "waiting-rider");
    await riding.close();
    await trip.driver.post(`/bookings/${trip.booking.id}/start`, { startCode: trip.booking.startCode });
    await see(driving, "Fare so far");

    await driving.context().setOffline(true);
    await endTrip(driving);
    const link = "upi://pay?pa=ramesh.y@examplebank&pn=Ramesh%20Yadav&am=520.00&cu=INR";
    await expect.poll(() => scanQr(driving)).toBe(link);
    await snap(driving, "collect-qr");
    await button(driving, "Payment received").click();
    await see(driving, "₹520 noted");
    expect(await paymentNow(trip)).toBeUndefined();

    await driving.context().setOffline(false);
    await see(driving, "₹520 paid");
    expect(await paymentNow(trip)).toMatchObject({ status: "paid", method: "upi", amount: 520, previousDues: 50 });
    await snap(driving, "receipt-driver");
  });

  test("the rider's sheet has the payee, the ID to copy and the same QR", async ({ world, open }) => {
    const trip = await world.trip("completed", { driver: await world.driver(RAMESH) });
    const page = await open(trip.rider, { permissions: ["clipboard-read", "clipboard-write"] });
    await see(page, "₹460 still to pay");
    await snap(page, "unpaid-rider");
    await button(page, /still to pay/).click();
    await button(page, "Pay by UPI instead").click();
    await see(page, RAMESH.name);
    await expect.poll(() => scanQr(page)).toBe("upi://pay?pa=ramesh.y@examplebank&pn=Ramesh%20Yadav&am=460.00&cu=INR");
    await snap(page, "pay-direct");
    await button(page, "Copy the UPI ID").click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(RAMESH.upiId);

    await statusOf(trip).toBe("pending");
    await confirm(trip, 460, "upi");
    await see(page, "₹460 paid");
    await sheetClosed(page);
  });
});

test("a toll that takes the fare past 120% needs the rider's approval", async ({ world, open }) => {
  const trip = await world.trip("in_progress");
  await addToll(trip, 15);
  const driving = await openDriving(open, trip);
  await button(driving, "Remove the ₹15 toll").click();
  await button(driving, "Remove").click();
  await button(driving, "Add a toll").click();
  await field(driving, "Toll paid").fill("१४०");
  await button(driving, "Add to the fare").click();
  await see(driving, "Take a photo of the toll receipt.");
  await snap(driving, "toll-form");
  const choosing = driving.waitForEvent("filechooser");
  await button(driving, /Take photo/).click();
  await (await choosing).setFiles({ name: "toll.jpg", mimeType: "image/jpeg", buffer: await samplePhoto() });
  await expect(button(driving, /Retake/)).toBeVisible();
  await button(driving, "Add to the fare").click();
  await see(driving, "take only ₹552");
  await snap(driving, "toll-capped");

  const riding = await open(trip.rider, { path: `/rider/trip/${trip.booking.id}` });
  await expect(button(riding, "Approve")).toBeInViewport();
  await expect(button(riding, /Receipt for the ₹140 toll/)).toBeVisible();
  await snap(riding, "toll-approval");
  await button(riding, "Approve").click();
  await expect(text(driving, "take only ₹552")).toHaveCount(0);

  await endTrip(driving);
  await button(driving, "Cash collected").click();
  await see(riding, "₹600 paid");
  await snap(riding, "receipt");

  await button(riding, "Back").click();
  await riding.context().setOffline(true);
  await tab(riding, "My trips").click();
  await button(riding, /Zaidpur/).click();
  await button(riding, /₹600/).click();
  await see(riding, "Receipt no.");
});

test("a small phone in Hindi: the rider declines a higher fare, and pays an earlier fee online", async ({
  world,
  open
}) => {
  const fee = await lateCancel(world);
  const trip = await world.trip("in_progress", { rider: fee.rider, driver: await world.driver(RAMESH) });
  await addToll(trip, 140);
  await end(trip);
  const small = { language: "hi", viewport: { width: 320, height: 640 } };
  const page = await openPay(open, trip, small);
  await see(page, "बढ़ा किराया मंज़ूर है?");
  await snap(page, "approval-small");
  await button(page, "मंज़ूर नहीं").click();
  await see(page, "−₹48");
  await see(page, "₹602");
  await snap(page, "declined-small");

  const paying = await openPay(open, fee, small);
  await see(paying, "अगली यात्रा के साथ");
  await snap(paying, "fee-small");
  await button(paying, "₹50 चुकाएँ").click();
  await button(paying, /UPI ऐप/).click();
  await button(paying, "भुगतान हो गया").click();
  await see(paying, "₹50 का भुगतान हुआ");
  await see(page, "₹552");
});

test("the question, the whole QR and the day's sum are in view on a cramped phone", async ({ world, open }) => {
  const cramped = { viewport: { width: 246, height: 492 } };
  const trip = await world.trip("in_progress", { paymentMethod: "digital", driver: await world.driver(RAMESH) });
  const riding = await open(trip.rider, { path: `/rider/trip/${trip.booking.id}`, ...cramped });
  await text(riding, RAMESH.name).evaluate((name) => name.scrollIntoView());
  await addToll(trip, 900);
  await expect(text(riding, "Approve a higher fare?")).toBeInViewport({ ratio: 1 });
  await button(riding, "Approve").click();

  const driving = await openDriving(open, trip, cramped);
  await see(driving, "₹1,360");
  await expect(text(driving, "take only")).toHaveCount(0);
  await driving.context().setOffline(true);
  await endTrip(driving);
  await expect(driving.getByRole("img", { name: /UPI QR/ })).toBeInViewport({ ratio: 1 });
  await snap(driving, "collect-qr-cramped");
  await button(driving, "Payment received").click();
  await button(driving, "Done").click();
  await driving.context().setOffline(false);
  expect(await text(driving, /^₹1,360$/).evaluate((sum) => sum.scrollWidth - sum.clientWidth)).toBe(0);
});

test("the driver is told when a sum may come another way than cash", async ({ world, open }) => {
  const fee = await lateCancel(world);
  const page = await open(fee.driver, { path: "/driver/earnings" });
  await button(page, /^Cancellation fee/).click();
  await see(page, "it is collected with their next trip");

  const withoutUpiId = await world.trip("completed", { paymentMethod: "digital" });
  await see(await openDriving(open, withoutUpiId), "The rider chose to pay in their app");
});

test("a driver reports an unpaid trip, and finds it in the week's earnings", async ({ world, open }) => {
  const people = { rider: await world.rider(), driver: await world.driver(RAMESH) };
  await confirm(await world.trip("completed", people), 460);
  await world.advance(DAY);
  await confirm(await world.trip("completed", people), 460, "upi");
  const unpaid = await world.trip("completed", people);

  const page = await openDriving(open, unpaid);
  await button(page, "Not paid").click();
  await button(page, "Tell the operator").click();
  await see(page, "₹460 still to collect");
  await snap(page, "unpaid-driver");
  await expect.poll(async () => (await paymentNow(unpaid)).reported).toBe(true);

  await tab(page, "Earnings").click();
  await see(page, "Whole week");
  await see(page, "3 trips");
  await see(page, "₹920");
  await snap(page, "earnings");
  await page.getByRole("checkbox", { name: "Wed 10 Mar, ₹460" }).click();
  await see(page, /^Yesterday$/);
  await see(page, "1 trip");
  await expect(button(page, /Haidargarh to Zaidpur/)).toHaveCount(1);
  await snap(
    await open(people.driver, { path: "/driver/earnings", language: "hi", viewport: { width: 320, height: 640 } }),
    "earnings-hi"
  );
});

test("the operator filters the books, lowers a fare with a reason and exports them", async ({ world, open }) => {
  const fee = await lateCancel(world, { driver: await world.driver({ name: "सुरेश कुमार" }) });
  const people = { rider: fee.rider, driver: await world.driver(RAMESH) };
  const twice = await world.trip("completed", people);
  await pay(twice, "upi");
  await confirm(twice, 510);
  await settle(world, twice, "paid");
  const unpaid = await world.trip("in_progress", people);
  await addToll(unpaid, 65);
  await end(unpaid);

  const operator = await world.operator();
  const page = await open(operator, { path: "/operator/payments" });
  await see(page, "3 payments");
  await snap(page, "books");
  await option(page, "Unpaid").click();
  await option(page, "By day").click();
  await see(page, "1 payment");
  await button(page, /Haidargarh to Zaidpur/).click();
  await button(page, "Lower the amount").click();
  await field(page, "New amount").fill("₹400");
  await button(page, "Save").click();
  await see(page, "Please write the reason.");
  await snap(page, "books-lower");
  await field(page, "Reason").fill("Dropped at the bypass");
  await button(page, "Save").click();
  await see(page, "Lowered to");
  await snap(page, "books-detail");
  expect((await paymentNow(unpaid)).amount).toBe(400);

  const desk = await open(operator, { path: "/operator/payments", viewport: { width: 1280, height: 800 } });
  await option(desk, /Cancellation fee.*Owed/).click();
  await see(desk, "Ramesh Yadav collected this fee. It is owed to सुरेश कुमार.");
  await snap(desk, "books-desk");
  const downloading = desk.waitForEvent("download");
  await button(desk, "Export as CSV").click();
  const csv = await fs.readFile(await (await downloading).path(), "utf8");
  expect([csv[0], csv.trimEnd().split("\r\n").length, csv.includes("सुरेश कुमार")]).toEqual(["\ufeff", 4, true]);
});
