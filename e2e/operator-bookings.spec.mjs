import { confirm } from "../backend/payments/__tests__/helpers.mjs";
import { northOfPickup } from "../backend/testing/samples.mjs";
import { DAY, HOUR, MINUTE } from "../rules/india-time.mjs";
import { button, expect, field, option, see, snap, tab, test, text } from "./support/fixtures.mjs";

const LAPTOP = { width: 1280, height: 800 };

const bookAhead = (world, rider, lead, changes) =>
  world.book(rider, { scheduledAt: new Date(world.now() + lead).toISOString(), ...changes });

async function answerWithReason(page, confirmLabel, reason) {
  await button(page, confirmLabel).click();
  await see(page, "Please write the reason.");
  await field(page, "Reason, for the record").fill(reason);
  await button(page, confirmLabel).click();
}

test("the operator assigns an advance booking on a phone", async ({ world, open }) => {
  await world.driver({ name: "Far Driver", at: northOfPickup(40) });
  await world.driver({ name: "Near Driver", at: northOfPickup(20) });
  await world.driver({ name: "Big Driver", vehicleClass: "suv", seats: 6 });
  const rider = await world.rider();
  await bookAhead(world, rider, DAY);
  const soon = await bookAhead(world, rider, 30 * MINUTE, { note: "Two sacks of wheat" });

  const page = await open(await world.operator(), { path: "/operator/bookings", language: "en" });
  await expect(tab(page, "Bookings, 2")).toBeVisible();
  await expect(button(page, /left/)).toHaveText([/^Today, 10:30 am.*At risk$/, /^Tomorrow, 10:00 am.*460$/]);
  await snap(page, "operator-unassigned");
  await button(page, /At risk/).click();
  await see(page, "Another class of vehicle");
  await see(page, "98000 00002 · UP 41 AT 0002");
  await snap(page, "operator-booking");
  await expect(button(page, /^Assign /)).toHaveCount(2);
  await expect(button(page, /^Assign /).first()).toHaveAccessibleName("Assign Near Driver");
  await button(page, "Assign Near Driver").click();
  await snap(page, "operator-assign");
  await button(page, "Assign").click();

  await see(page, "Near Driver has the trip.");
  expect(await rider.get(`/bookings/${soon.id}`)).toMatchObject({
    status: "assigned",
    driver: { name: "Near Driver" }
  });
  await button(page, "Back").click();
  await expect(tab(page, "Bookings, 1")).toBeVisible();
});

test("an Assign that loses the race with a driver's Accept leaves that driver the trip", async ({ world, open }) => {
  const [rider, quick] = [await world.rider(), await world.driver({ name: "Quick Driver" })];
  await world.driver({ name: "Other Driver", online: false });
  const { id } = await bookAhead(world, rider, 45 * MINUTE);
  const page = await open(await world.operator(), { path: `/operator/booking/${id}`, language: "en" });
  await button(page, "Assign Other Driver").click();
  await quick.post(`/offers/${(await quick.offer()).id}/accept`);
  await button(page, "Assign").click();

  await see(page, "This trip has moved on.");
  await expect(button(page, "Change the driver")).toBeVisible();
  expect(await rider.get(`/bookings/${id}`)).toMatchObject({ status: "assigned", driverId: quick.id });
});

test("the operator changes a driver and then cancels, on a laptop", async ({ world, open }) => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const first = await world.driver({ name: "First Driver" });
  await world.driver({ name: "Second Driver", online: false });
  const { id } = await bookAhead(world, rider, 5 * HOUR);
  await operator.post(`/operator/bookings/${id}/assign`, { driverId: first.id });

  const page = await open(operator, { path: "/operator/bookings", language: "en", viewport: LAPTOP });
  await option(page, "Live 1").click();
  await option(page, /First Driver/).click();
  await button(page, "Change the driver").click();
  await field(page, "Name, phone or vehicle number").fill("second");
  await expect(button(page, "Assign Second Driver")).toBeVisible();
  await snap(page, "operator-laptop");
  await button(page, "Assign Second Driver").click();
  await answerWithReason(page, "Yes, change the driver", "The first car broke down");
  await expect(option(page, /Second Driver/)).toBeChecked();

  await button(page, "See the earlier driver's booking").click();
  await see(page, "The first car broke down");
  await button(page, "Open the new booking").click();
  await button(page, "Cancel the booking").click();
  await answerWithReason(page, "Yes, cancel it", "The road is flooded");
  await see(page, "Cancelled by an operator");
  await see(page, "No trips right now");
  expect((await rider.get("/bookings")).items).toMatchObject([{ status: "cancelled", cancelFee: 0, replacesId: id }]);
});

test("the operator closes a stuck trip and reads the driver's report, in Hindi", async ({ world, open }) => {
  const { rider, driver, booking } = await world.trip("in_progress");
  const steps = JSON.stringify([{ type: "end", at: new Date(world.now() + HOUR).toISOString() }]);
  await world.advance(3 * HOUR);
  await driver.post(`/bookings/${booking.id}/report`, { reason: "invalid_state", steps });

  const page = await open(await world.operator(), { path: "/operator/bookings", language: "hi" });
  await option(page, "चालू 1").click();
  await expect(button(page, /ड्राइवर की खबर नहीं.*अब तक खत्म नहीं हुई/)).toBeVisible();
  await snap(page, "operator-live-hi");
  await button(page, /अब तक खत्म नहीं हुई/).click();
  await see(page, "सुबह 11:00 बजे · खत्म की");
  await button(page, "पूरी मानकर बंद करें").click();
  await field(page, "वजह, रिकॉर्ड के लिए").fill("ड्राइवर का फ़ोन बंद था");
  await button(page, "हाँ, पूरी हो चुकी है").click();
  await expect(button(page, "बुकिंग रद्द करें")).toBeHidden();
  await see(page, "ड्राइवर का फ़ोन बंद था");
  await snap(page, "operator-closed-hi");
  expect(await rider.get(`/bookings/${booking.id}`)).toMatchObject({ status: "completed", fareFinal: 460 });
});

test("a reason outlives a failed cancellation or suspension", async ({ world, open }) => {
  const { driver, booking } = await world.trip();
  const actions = [
    [`booking/${booking.id}`, "close", "Cancel the booking", "Yes, cancel it"],
    [`driver/${driver.id}`, "suspend", "Suspend", "Suspend"]
  ];
  for (const [screen, request, label, confirmLabel] of actions) {
    const page = await open(await world.operator(), { path: `/operator/${screen}` });
    const dialog = page.getByRole("dialog");
    await page.route(`**/${request}`, (route) => route.abort());
    await button(page, label).click();
    await field(dialog, /^Reason/).fill("The driver was drunk");
    await button(dialog, confirmLabel).click();
    await expect(dialog).toContainText("No connection.");
    await snap(page, `operator-${request}-failed`);

    await page.unrouteAll();
    await button(dialog, confirmLabel).click();
    await expect(dialog).toBeHidden();
    await see(page, "The driver was drunk");
  }
});

test("an SOS that is dealt with stops asking for a call", async ({ world, open }) => {
  const { rider, booking } = await world.trip("in_progress");
  await rider.post(`/bookings/${booking.id}/sos`, {});
  const page = await open(await world.operator(), { path: `/operator/booking/${booking.id}` });
  await see(page, "Call the rider now.");
  await button(page, "Mark as dealt with").click();
  await expect(text(page, "Call the rider now.")).toBeHidden();

  await world.advance(MINUTE);
  await rider.post(`/bookings/${booking.id}/sos`, {});
  await see(page, "Call the rider now.");
  await expect(button(page, "Mark as dealt with")).toBeVisible();
});

test("the books on a laptop follow a payment that is made while they are open", async ({ world, open }) => {
  const trip = await world.trip("completed");
  const page = await open(await world.operator(), { path: "/operator/payments", viewport: LAPTOP });
  await see(page, "Choose a payment");
  await option(page, "Refunded").click();
  await see(page, "No payments here");
  await expect(text(page, "Choose a payment")).toBeHidden();

  await option(page, "All").click();
  await option(page, /Zaidpur.*Unpaid/).click();
  await expect(button(page, "Mark settled")).toBeVisible();
  await confirm(trip, 460);
  await expect(button(page, "Refund")).toBeVisible();
  await expect(option(page, /Zaidpur.*Cash/)).toBeChecked();
});
