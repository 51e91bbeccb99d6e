import assert from "node:assert/strict";
import { test } from "node:test";
import { indiaInstant } from "../../../rules/india-time.mjs";
import { openDesk } from "./desk.mjs";

async function paperNotices(driver) {
  const { items } = await driver.get("/notifications");
  return items.filter(({ type }) => type.startsWith("paper_")).map(({ type, payload }) => [type, payload.daysLeft]);
}

test("reminders come 30, 7 and 1 days before, once each, in the app and by SMS", async (t) => {
  const { world } = await openDesk(t);
  const driver = await world.driver({ online: false, licenceExpiresOn: "2027-04-30" });
  const told = [];
  for (const [date, daysLeft] of Object.entries({ "2027-03-31": 30, "2027-04-23": 7, "2027-04-29": 1 })) {
    await world.setTime(indiaInstant(date, 8) - 1);
    assert.deepEqual(await paperNotices(driver), told);
    told.push(["paper_expiring", daysLeft]);
    await world.advance(1);
    await world.advance(1);
    assert.deepEqual(await paperNotices(driver), told);
  }
  const { items } = await world.anonymous.get("/demo/sms");
  assert.equal(items.filter(({ text }) => /days left: (30|7|1)\)/.test(text)).length, 3);
});

test("a paper is valid through its date in India; then the driver is off the road until a renewal is approved", async (t) => {
  const { world, approve, resend, profile, refusedOnline } = await openDesk(t);
  const driver = await world.driver({ insuranceExpiresOn: "2027-03-11", licenceExpiresOn: "2035-01-01" });
  await world.setTime(indiaInstant("2027-03-12") - 1);
  assert.equal((await driver.goOnline()).online, true);

  await world.advance(1);
  assert.equal((await profile(driver)).online, false);
  assert.deepEqual((await paperNotices(driver)).at(-1), ["paper_expired", -1]);
  await resend(driver, { insuranceExpiresOn: "2028-03-11" });
  await refusedOnline("documents_expired", driver);
  await approve(driver);
  assert.equal((await driver.goOnline()).online, true);
});

test("after an outage only today's reminder is sent, and none for a paper whose renewal is waiting", async (t) => {
  const { world, resend } = await openDesk(t);
  const papers = { online: false, licenceExpiresOn: "2027-04-30" };
  const [driver, renewing] = [await world.driver(papers), await world.driver(papers)];
  await resend(renewing, { licenceExpiresOn: "2037-04-30" });
  await world.setTime(indiaInstant("2027-04-25", 12));
  assert.deepEqual(await paperNotices(driver), [["paper_expiring", 5]]);
  assert.deepEqual(await paperNotices(renewing), []);
});

test("a trip under way outlasts its driver's papers, also when a renewal is sent during it", async (t) => {
  const { world, resend } = await openDesk(t);
  const driver = await world.driver({ licenceExpiresOn: "2027-03-10" });
  await world.setTime(indiaInstant("2027-03-11") - 1);
  const { rider, booking } = await world.trip("assigned", { driver });
  await world.advance(1);
  await driver.post(`/bookings/${booking.id}/arrive`);
  await resend(driver, { licenceExpiresOn: "2037-03-10" });
  assert.equal((await rider.get(`/bookings/${booking.id}`)).status, "arrived");
});
