import assert from "node:assert/strict";
import { test } from "node:test";
import { formatRegNo } from "../../../rules/driver-papers.mjs";
import { DAY, HOUR, MINUTE } from "../../../rules/india-time.mjs";
import { TEXT_LIMITS } from "../../../rules/text-limits.mjs";
import { DROP, northOfPickup, PICKUP } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

async function share(world, { rider, booking }) {
  const { url } = await rider.post(`/bookings/${booking.id}/share`);
  return { url, open: (query = "") => world.anonymous.send("GET", new URL(url).pathname + query) };
}

test("the page needs no sign-in or script, and follows the car in both languages", async (t) => {
  const world = await startWorld(t, { publicUrl: "https://taxi.example" });
  const trip = await world.trip("in_progress");
  const link = await share(world, trip);
  assert.match(link.url, /^https:\/\/taxi\.example\/t\/[0-9a-f]{32}$/);
  assert.equal((await share(world, trip)).url, link.url);

  const page = await link.open();
  assert.equal(page.statusCode, 200);
  assert.match(page.headers["content-type"], /^text\/html/);
  assert.equal(page.headers["referrer-policy"], "no-referrer");
  const expected = [
    `<title>${trip.booking.driver.regNo}`,
    formatRegNo(trip.booking.driver.regNo),
    "Test Driver",
    "यात्रा चल रही है",
    "under way",
    "q=26.60000,81.36000"
  ];
  for (const words of expected) assert.ok(page.body.includes(words), words);
  assert.doesNotMatch(page.body, /<script|NaN|undefined/);
  assert.equal(page.headers.refresh, "15");
  assert.equal((await link.open("?paused=true")).headers.refresh, undefined);

  await trip.driver.moveTo({ lat: 26.7, lng: 81.4 });
  await world.advance(3 * MINUTE);
  assert.match((await link.open()).body, /The car was here 3 min ago.*q=26\.70000,81\.40000/s);
});

test("the page holds no phone number, rider's name, note or start code", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("assigned", { note: "Blue gate", passengerName: "Dadi", passengerPhone: "9811122233" });
  await world.ctx.db.updateTable("bookings").set({ startCode: "7391" }).execute();
  const { body } = await (await share(world, trip)).open();
  const phones = [trip.rider.phone.slice(3), trip.driver.phone.slice(3), "9811122233"];
  for (const secret of [...phones, "Test Rider", "Dadi", "Blue gate", "7391"])
    assert.ok(!body.includes(secret), secret);
});

test("users' text stays text, and the longest still leaves the page under 10 KB", async (t) => {
  const world = await startWorld(t);
  const markup = '<img src=x onerror="alert(1)">'.padEnd(TEXT_LIMITS.place, '"');
  const trip = await world.trip("assigned", { pickup: { ...PICKUP, text: markup }, drop: { ...DROP, text: markup } });
  const { body, rawPayload } = await (await share(world, trip)).open();
  assert.ok(body.includes("&lt;img src=x onerror=&quot;alert(1)&quot;&gt;"));
  assert.doesNotMatch(body, /<img/);
  assert.ok(rawPayload.length < 10_000, `${rawPayload.length} bytes`);
});

test("the car is hidden when the trip ends, and the link stops an hour later", async (t) => {
  const world = await startWorld(t);
  const trip = await world.trip("in_progress");
  const link = await share(world, trip);
  await trip.driver.post(`/bookings/${trip.booking.id}/end`);
  await trip.driver.moveTo(northOfPickup(30));

  await world.advance(HOUR - 1);
  const { body, headers } = await link.open();
  assert.match(body, /The trip has ended/);
  assert.doesNotMatch(body, /maps\.google/);
  assert.equal(headers.refresh, undefined);

  await world.advance(1);
  const ended = await link.open();
  assert.equal(ended.statusCode, 404);
  assert.equal(ended.body, (await world.anonymous.send("GET", "/t/unknown")).body);
  assert.match(ended.body, /This link no longer works/);
  await trip.rider.refused("invalid_state", "POST", `/bookings/${trip.booking.id}/share`);
});

test("the link of a trip that nobody ends stops after a day, and is later removed", async (t) => {
  const world = await startWorld(t);
  const link = await share(world, await world.trip("in_progress"));
  await world.advance(DAY - 1);
  assert.equal((await link.open()).statusCode, 200);
  await world.advance(1);
  assert.equal((await link.open()).statusCode, 404);

  await world.advance(8 * DAY);
  assert.deepEqual(await world.ctx.db.selectFrom("shareLinks").selectAll().execute(), []);
});

test("a link follows a change of driver, and does not track one whose job is still far off", async (t) => {
  const world = await startWorld(t);
  const [rider, operator] = [await world.rider(), await world.operator()];
  const [first, second] = [await world.driver({ name: "First Driver" }), await world.driver({ name: "Second Driver" })];
  const booking = await world.book(rider, { scheduledAt: new Date(world.now() + 6 * DAY).toISOString() });
  const link = await share(world, { rider, booking });
  assert.match((await link.open()).body, /No driver yet/);

  for (const { id } of [first, second])
    await operator.post(`/operator/bookings/${booking.id}/assign`, { driverId: id });
  await world.advance(2 * DAY);
  const { body } = await link.open();
  assert.match(body, /Second Driver/);
  assert.doesNotMatch(body, /First Driver|maps\.google/);
});

test("only the trip's rider can share it or raise its SOS", async (t) => {
  const world = await startWorld(t);
  const { driver, booking } = await world.trip();
  const stranger = await world.rider();
  for (const url of [`/bookings/${booking.id}/share`, `/bookings/${booking.id}/sos`]) {
    await stranger.refused("not_found", "POST", url);
    await driver.refused("forbidden", "POST", url);
    await world.anonymous.refused("unauthorized", "POST", url);
  }
});
