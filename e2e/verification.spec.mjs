import sharp from "sharp";
import { seedApplicants } from "../backend/demo/sample-drivers.mjs";
import { drawSample } from "../backend/demo/sample-papers.mjs";
import { PICKUP } from "../backend/testing/samples.mjs";
import { DAY } from "../rules/india-time.mjs";
import { onlineSwitch } from "./support/driving.mjs";
import { button, expect, field, heading, option, see, snap, tab, test, text } from "./support/fixtures.mjs";

const LAPTOP = { viewport: { width: 1280, height: 800 } };
const PAPERS = { name: "Sample Ramesh", licenceNo: "UP4120150012345", vehicle: { regNo: "UP41AT2046" } };

const newDriver = (world, language = "en") => world.signIn(undefined, { role: "driver", language });

const expectShown = (page, name) =>
  expect
    .poll(() =>
      page
        .getByRole("img", { name })
        .first()
        .evaluate((image) => image.naturalWidth)
    )
    .toBeGreaterThan(0);

/** Answers the camera with a drawn paper, or with `buffer`, and waits for its preview. */
async function photograph(page, name, item, buffer) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, name).click();
  buffer ??= await drawSample(item, PAPERS);
  await (await choosing).setFiles({ name: "camera.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(page, /^(Retake|दोबारा लें):/).last()).toBeEnabled();
}

async function fillIn(page) {
  await field(page, "Name, as on the licence").fill("Sample Ramesh");
  await photograph(page, "Take photo: Driver's photo", "portrait");
  await field(page, "Years of driving (optional)").fill("9");
  await button(page, "Continue").click();
  await field(page, "Licence number").fill("up41-2015/0012345");
  await photograph(page, "Take photo: Driving licence", "licence");
  await button(page, "Continue").click();
  await field(page, "Vehicle number").fill("up 41 at २०४६");
  await option(page, /^Sedan/).click();
  await photograph(page, "Take photo: Vehicle photo", "vehiclePhoto");
  await button(page, "Continue").click();
  await see(page, "These are optional");
  await button(page, "Continue").click();
}

function countUploads(page) {
  const sent = [];
  page.on("response", (response) => {
    if (response.request().method() === "POST" && response.url().includes("/uploads")) sent.push(response.url());
  });
  return sent;
}

test("Check 6: a pending driver cannot go online", async ({ world, open }) => {
  const page = await open(await world.applicant(), { at: PICKUP });
  await see(page, "Awaiting verification");
  await expect(onlineSwitch(page)).toBeDisabled();
  await expect(onlineSwitch(page)).not.toBeChecked();
  await snap(page, "verification-pending");
});

test("Check 7: an approved driver can go online, and the rider sees the badge", async ({ world, open }) => {
  const driver = await world.applicant();
  const phone = await open(driver, { at: PICKUP });
  await expect(onlineSwitch(phone)).toBeDisabled();

  const desk = await open(await world.operator());
  await expect(tab(desk, "Drivers, 1")).toBeVisible();
  await button(desk, /Test Driver/).click();
  await button(desk, "Approve").click();
  await see(desk, "Nobody is waiting");

  await onlineSwitch(phone).click();
  await expect(onlineSwitch(phone)).toBeChecked();
  const rider = await world.rider();
  const booking = await world.book(rider);
  await button(phone, "Accept").click();
  await expect(button(await open(rider, { path: `/rider/trip/${booking.id}` }), "Verified")).toBeVisible();
});

test("apply, be rejected, fix one photo, be approved, and drive a rider who opens the badge", async ({
  world,
  open
}) => {
  const driver = await newDriver(world);
  const phone = await open(driver, { at: PICKUP });
  const uploads = countUploads(phone);
  await button(phone, "Add my papers").click();
  await fillIn(phone);
  await see(phone, "UP 41 AT 2046 · Sedan · 4 seats");
  await snap(phone, "verification-last-look");
  await button(phone, "Send for verification").click();
  await see(phone, "Awaiting verification");
  await snap(phone, "verification-status");

  const desk = await open(await world.operator(), { language: "hi" });
  await button(desk, /Sample Ramesh/).click();
  await see(desk, "UP41 20150012345");
  await button(desk, "नामंज़ूर").click();
  await button(desk, "कागज़ नामंज़ूर करें").click();
  await see(desk, "कोई वजह चुनें या लिखें।");
  await option(desk, "लाइसेंस धुंधला").click();
  await snap(desk, "verification-reject");
  await button(desk, "कागज़ नामंज़ूर करें").click();

  await see(phone, "The licence photo is hard to read. Please take it again.");
  await see(phone, "To fix: Driving licence");
  await snap(phone, "verification-rejected");
  await button(phone, "Fix and send again").click();
  await see(phone, "Needs fixing");
  await snap(phone, "verification-fix");
  await photograph(phone, "Retake: Driving licence", "licence");
  await button(phone, "Continue").click();
  await button(phone, "Send for verification").click();
  await see(phone, "Awaiting verification");
  expect(uploads).toHaveLength(4);

  await button(desk, /Sample Ramesh/).click();
  await see(desk, "बदला है: ड्राइविंग लाइसेंस");
  await snap(desk, "verification-second-review");
  await button(desk, "मंज़ूर करें").click();

  await see(phone, "You are verified");
  await button(phone, "Go to home").click();
  await onlineSwitch(phone).click();
  await expect(onlineSwitch(phone)).toBeChecked();
  const rider = await world.rider();
  const { id, startCode } = await world.book(rider);
  await button(phone, "Accept").click();

  const riderPage = await open(rider, { path: `/rider/trip/${id}` });
  await button(riderPage, "Verified").click();
  const panel = riderPage.getByRole("dialog", { name: "Verified driver" });
  await expect(panel).toContainText("Checked on 10 Mar 2027");
  await expect(panel).toContainText("9Years driving");
  await expect(panel).not.toContainText("20150012345");
  await expectShown(panel, "Vehicle photo");
  await expect(text(riderPage, "Before you get in")).toBeInViewport({ ratio: 1 });
  await snap(riderPage, "verification-badge");

  await driver.post(`/bookings/${id}/arrive`);
  await driver.post(`/bookings/${id}/start`, { startCode });
  await driver.post(`/bookings/${id}/end`);
  expect((await rider.get(`/bookings/${id}/badge`)).tripCount).toBe(1);
});

test("a draft survives a reload and a lost signal, and its photo is shrunk and sent once", async ({ world, open }) => {
  const driver = await newDriver(world, "hi");
  const page = await open(driver, { viewport: { width: 320, height: 640 } });
  const uploads = countUploads(page);
  await see(page, "तीन फ़ोटो और दो नंबर");
  await snap(page, "verification-invite-hi");
  await button(page, "कागज़ जोड़ें").click();
  await button(page, "आगे बढ़ें").click();
  await see(page, "अपना नाम लिखें।");
  await see(page, "यह फ़ोटो लें।");
  await snap(page, "verification-problems-hi");

  const noise = { type: "gaussian", mean: 128, sigma: 40 };
  const large = await sharp({ create: { width: 3000, height: 2250, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  await field(page, "नाम, जैसा लाइसेंस पर है").fill("रमेश यादव");
  await photograph(page, "फ़ोटो लें: ड्राइवर की फ़ोटो", "portrait", large);
  await see(page, "पहुँच गई");
  const dataUri = await page.getByRole("img", { name: "ड्राइवर की फ़ोटो" }).getAttribute("src");
  expect(large.length).toBeGreaterThan(2_000_000);
  expect(dataUri.length * 0.75).toBeLessThan(200_100);
  await button(page, "आगे बढ़ें").click();
  await field(page, "लाइसेंस नंबर").fill("UP41 20150012345");

  await page.reload();
  await expect(field(page, "लाइसेंस नंबर")).toHaveValue("UP41 20150012345");
  await page.context().setOffline(true);
  await photograph(page, "फ़ोटो लें: ड्राइविंग लाइसेंस", "licence");
  await field(page, "कब तक मान्य: ड्राइविंग लाइसेंस").fill("५/३/३१");
  await see(page, "5 मार्च 2031");
  await snap(page, "verification-licence-hi");
  await button(page, "आगे बढ़ें").click();
  await field(page, "गाड़ी नंबर").fill("UP41AT2046");
  await option(page, /SUV|एसयूवी/).click();
  await snap(page, "verification-vehicle-hi");
  await photograph(page, "फ़ोटो लें: गाड़ी की फ़ोटो", "vehiclePhoto");
  await button(page, "आगे बढ़ें").click();
  await snap(page, "verification-extras-hi");
  await button(page, /बीमा/).click();
  await photograph(page, "फ़ोटो लें: बीमा", "insurance");
  await button(page, "आगे बढ़ें").click();
  await button(page, "जाँच के लिए भेजें").click();
  await see(page, "4 में से 1 फ़ोटो पहुँचीं");
  await snap(page, "verification-sending-hi");

  await page.context().setOffline(false);
  await see(page, "जाँच का इंतज़ार है");
  expect(uploads).toHaveLength(4);
  expect(await driver.get(`/drivers/${driver.id}`)).toMatchObject({
    name: "रमेश यादव",
    version: 1,
    licenceExpiresOn: "2031-03-05",
    insurancePhotoUrl: expect.stringContaining("/uploads/"),
    vehicle: { vehicleClass: "suv", seats: 6 }
  });
});

test("a number in use is marked at its field, and photos swept away meanwhile go up again", async ({ world, open }) => {
  await world.applicant({ name: "Other Driver", licenceNo: PAPERS.licenceNo });
  const page = await open(await newDriver(world), { path: "/driver/onboarding" });
  await fillIn(page);
  await button(page, "Send for verification").click();
  await see(page, "Your papers were not sent");
  await button(page, "Fix and send again").click();
  await expect(field(page, "Licence number")).toHaveAttribute("aria-invalid", "true");
  await see(page, "This licence number is already on another account");
  await expect(page.locator("body")).not.toContainText("Other Driver");

  await world.advance(9 * DAY);
  await field(page, "Licence number").fill("UP41 20150099999");
  await button(page, "Continue").click();
  await button(page, "Send for verification").click();
  await see(page, "A photo did not reach us");
  await button(page, "Fix and send again").click();
  await button(page, "Continue").click();
  await button(page, "Send for verification").click();
  await see(page, "Awaiting verification");
});

test("a paper is renewed before it lapses, and one that lapsed takes the driver off the road", async ({
  world,
  open
}) => {
  const [driver, late] = [
    await world.driver({ licenceExpiresOn: "2027-03-22" }),
    await world.driver({ licenceExpiresOn: "2027-03-10" })
  ];
  await world.advance(DAY);
  const latePage = await open(late, { at: PICKUP });
  await see(latePage, "Driving licence: expired");
  await expect(onlineSwitch(latePage)).toBeDisabled();
  await snap(latePage, "verification-expired");

  const page = await open(driver, { at: PICKUP });
  await see(page, "Driving licence: ends in 11 days");
  await snap(page, "verification-expiring");
  await button(page, "Send the new one").click();
  await photograph(page, "Retake: Driving licence", "licence");
  await field(page, "Valid till: Driving licence").fill("22.03.2037");
  await button(page, "Back").click();
  await see(page, "You have changes that are not sent yet.");
  await button(page, "Check and send").click();
  await button(page, "Send for verification").click();
  await see(page, "Your new papers are with the operator");
  await see(page, "You are verified");

  const desk = await open(await world.operator(), LAPTOP);
  await option(desk, /New papers/).click();
  await expect(text(desk, "Was: 22 Mar 2027")).toBeInViewport();
  await snap(desk, "verification-renewal-laptop");
  await button(desk, "Approve").click();
  await expect(text(page, "Your new papers are with the operator")).toHaveCount(0);
  await expect(text(page, "ends in")).toHaveCount(0);
});

test("the form opens at the paper that was asked for, though it is the last of its step", async ({ world, open }) => {
  const [driver, operator] = [await world.applicant(), await world.operator()];
  const fault = { version: 1, reason: "paper_needed", items: ["permit"] };
  await operator.post(`/operator/drivers/${driver.id}/reject`, fault);
  const page = await open(driver);
  await button(page, "Fix and send again").click();
  await expect(button(page, "Take photo: Permit")).toBeInViewport({ ratio: 1 });
  await photograph(page, "Take photo: Permit", "permit");
  await button(page, "Continue").click();
  await button(page, /^Insurance/).click();
  await expect(button(page, "Take photo: Insurance")).toBeInViewport({ ratio: 1 });
});

test("the operator searches, zooms, suspends and reinstates, as list and detail on a laptop", async ({
  world,
  open
}) => {
  await seedApplicants(world.ctx);
  const operator = await world.operator();
  const phone = await open(operator);
  await see(phone, "Waiting 26 hours");
  await snap(phone, "verification-queue");
  await button(phone, /Sample Suresh/).click();
  for (const concern of [
    "Unusual licence number",
    "BH plates are for private cars",
    "Too many seats",
    "Not sent: Reg"
  ]) {
    await see(phone, concern);
  }
  await snap(phone, "verification-review");
  await button(phone, "Enlarge: Driving licence").click();
  const viewer = phone.getByRole("dialog", { name: "Driving licence" });
  await expectShown(viewer, "Driving licence");
  await button(viewer, "Zoom in").click();
  await expect.poll(async () => (await viewer.getByRole("img").boundingBox()).width).toBeGreaterThan(500);
  await phone.mouse.move(100, 360);
  await phone.mouse.down();
  await phone.mouse.move(340, 360, { steps: 8 });
  await phone.mouse.up();
  await expect.poll(async () => Math.round((await viewer.getByRole("img").boundingBox()).x)).toBe(0);
  await snap(phone, "verification-zoom");

  const page = await open(operator, LAPTOP);
  await field(page, "Name, phone, licence or plate").fill("up 41 bt 0102");
  await expect(option(page, /Sample Ramesh/)).toHaveCount(0);
  await option(page, /Sample Imran/).click();
  await see(page, "Insurance: ends in 12 days");
  await expectShown(page, "Driving licence");
  await snap(page, "verification-laptop");
  await button(page, "Approve").click();
  await see(page, "Version 1 approved");
  await button(page, "Suspend").click();
  await field(page, "Reason").fill("<b>Rash</b> driving");
  await button(page.getByRole("dialog"), "Suspend").click();
  await expect(button(page, "Reinstate")).toBeVisible();
  await snap(page, "verification-history-laptop");

  const driverPage = await open(await world.signIn("9000000102"), { language: "en" });
  await see(driverPage, "Your account is suspended");
  await see(driverPage, "<b>Rash</b> driving");
  await button(page, "Reinstate").click();
  await button(page.getByRole("dialog"), "Reinstate").click();
  await expect(onlineSwitch(driverPage)).toBeEnabled();
});

test("papers that change under the operator's eyes must be looked at again", async ({ world, open }) => {
  const driver = await world.applicant();
  const page = await open(await world.operator(), { path: `/operator/driver/${driver.id}` });
  await expect(button(page, "Approve")).toBeVisible();
  await driver.post("/drivers/documents", { ...driver.profile, name: "Someone Else" });
  await see(page, "The driver sent new papers while you were looking");
  await expect(button(page, "Approve")).toHaveCount(0);
  await button(page, "I have checked them").click();
  await button(page, "Approve").click();
  await see(page, "Someone Else: papers approved.");
});

test("an approved driver who changes the vehicle is warned, then waits again", async ({ world, open }) => {
  // As narrow as a 360-wide phone is with its text at 130%.
  const page = await open(await world.driver(), { at: PICKUP, viewport: { width: 277, height: 554 } });
  await tab(page, "Profile").click();
  await button(page, /My papers/).click();
  await see(page, "You are verified");
  await snap(page, "verification-approved-narrow");
  await button(page, /^Vehicle/).click();
  await field(page, "Vehicle number").fill("UP 32 ZZ 9999");
  await snap(page, "verification-vehicle-narrow");
  await button(page, "Continue").click();
  await button(page, "Send for verification").click();
  await see(page, "This needs a new verification");
  await snap(page, "verification-warning-narrow");
  await button(page, "Send anyway").click();
  await expect(text(page, "Awaiting verification")).toBeInViewport();
  await expect(onlineSwitch(page)).toBeDisabled();
  await snap(page, "verification-pending-narrow");
});

test("on a laptop the next driver opens at the top, and no network promises no sending", async ({ world, open }) => {
  await seedApplicants(world.ctx);
  const page = await open(await world.operator(), LAPTOP);
  for (const name of [/Sample Suresh/, /Sample Imran/]) {
    await option(page, name).click();
    await heading(page, "History").scrollIntoViewIfNeeded();
  }
  await option(page, /Sample Suresh/).click();
  await expect(button(page, "Call Sample Suresh")).toBeInViewport();

  await page.context().setOffline(true);
  await see(page, /^No network$/);
  await expect(text(page, "will send")).toHaveCount(0);
});
