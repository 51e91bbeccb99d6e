import assert from "node:assert/strict";
import test from "node:test";
import { gunzipSync } from "node:zlib";
import { MINUTE } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { DROP, northOfPickup, PICKUP } from "../../testing/samples.mjs";
import { START, startWorld } from "../../testing/world.mjs";

const wrongCode = ({ startCode }) => ({ startCode: startCode === "0000" ? "0001" : "0000" });

test("only the rider sees the start code, and numbers are shared only while the trip is live", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("in_progress");
  const url = `/bookings/${booking.id}`;
  assert.match(booking.startCode, /^\d{4}$/);
  assert.deepEqual([booking.driver.phone, booking.driver.verified], [driver.phone, true]);
  const asDriver = await driver.get(url);
  assert.deepEqual([asDriver.startCode, asDriver.rider.phone], [undefined, rider.phone]);
  assert.equal((await (await world.operator()).get(url)).startCode, undefined);

  assert.equal((await driver.post(`${url}/end`)).rider.phone, undefined);
  assert.deepEqual(Object.keys((await rider.get(url)).driver).sort(), ["name", "photoUrl", "regNo", "verified"]);
});

test("the rider sees the car move, with the time to the pickup and then to the drop", async (t) => {
  const world = await startWorld(t);
  const { rider, driver, booking } = await world.trip("assigned");
  const url = `/bookings/${booking.id}`;
  await world.advance(MINUTE);
  await driver.moveTo(northOfPickup(8));
  const coming = (await rider.get(url)).driver;
  assert.deepEqual([coming.lat, coming.etaMin, coming.lastSeenAt], [northOfPickup(8).lat, 15, iso(START + MINUTE)]);
  await driver.post(`${url}/arrive`);
  await driver.post(`${url}/start`, { startCode: booking.startCode });
  assert.equal((await rider.get(url)).driver.etaMin, 30);
});

test("the news of the car's arrival names its plate", async (t) => {
  const { rider, driver } = await (await startWorld(t)).trip("arrived");
  const { type, payload } = (await rider.get("/notifications")).items.at(-1);
  assert.deepEqual([type, payload.regNo], ["driver_arrived", driver.profile.vehicle.regNo]);
});

test("steps out of order are refused", async (t) => {
  const { rider, driver, booking } = await (await startWorld(t)).trip("assigned");
  const url = `/bookings/${booking.id}`;
  const code = { startCode: booking.startCode };
  await driver.refused("invalid_state", "POST", `${url}/start`, code);
  await driver.post(`${url}/arrive`);
  await driver.refused("invalid_state", "POST", `${url}/arrive`);
  await driver.refused("invalid_state", "POST", `${url}/end`);
  await driver.post(`${url}/start`, code);
  for (const user of [rider, driver]) await user.refused("invalid_state", "POST", `${url}/cancel`);
});

test("five wrong codes lock starting for a minute", async (t) => {
  const world = await startWorld(t);
  const { driver, booking } = await world.trip("arrived");
  const url = `/bookings/${booking.id}/start`;
  const right = { startCode: booking.startCode, clientRequestId: "start" };
  for (let tries = 0; tries < 5; tries++) {
    await driver.refused("wrong_start_code", "POST", url, { ...wrongCode(booking), clientRequestId: "start" });
  }
  await world.advance(MINUTE - 1);
  assert.equal((await driver.refused("start_code_locked", "POST", url, right)).status, 409);
  await world.advance(1);
  assert.equal((await driver.post(url, right)).status, "in_progress");
});

test("a start that was sent late counts from the tap, but not from before the arrival", async (t) => {
  const world = await startWorld(t);
  for (const [ageMs, afterArrival] of [
    [15 * MINUTE, 5 * MINUTE],
    [60 * MINUTE, 0]
  ]) {
    const { driver, booking } = await world.trip("arrived");
    const arrivedAt = world.now();
    await world.advance(20 * MINUTE);
    const started = await driver.post(`/bookings/${booking.id}/start`, { startCode: booking.startCode, ageMs });
    assert.equal(started.startedAt, iso(arrivedAt + afterArrival));
  }
});

test("an arrival over 3 km off starts no waiting, and an end over 3 km off is flagged", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  for (const [km, isBelieved] of [
    [2.99, true],
    [3.01, false]
  ]) {
    const { driver, booking } = await world.trip("assigned");
    const url = `/bookings/${booking.id}`;
    await driver.moveTo(northOfPickup(km));
    assert.equal(Boolean((await driver.post(`${url}/arrive`)).waitingFrom), isBelieved);
    await driver.post(`${url}/start`, { startCode: booking.startCode });
    await driver.post(`${url}/end`, northOfPickup(24 - km));
    assert.deepEqual((await operator.get(url)).flags, isBelieved ? [] : ["ended_far"]);
  }
  const { items, total } = await operator.get("/operator/bookings?view=flagged");
  assert.equal(total, 1);
  await operator.post(`/operator/bookings/${items[0].id}/review`);
  assert.equal((await operator.get("/operator/bookings?view=flagged")).total, 0);
});

test("the operator sees a trip go silent and overdue, and closes it with a reason", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const { driver, booking } = await world.trip("in_progress");
  const flags = async () => (await operator.get("/operator/bookings?view=live")).items[0].flags;
  assert.deepEqual(await flags(), []);
  await world.advance(120 * MINUTE);
  assert.deepEqual(await flags(), ["driver_silent", "overdue"]);

  const url = `/operator/bookings/${booking.id}`;
  await operator.refused("reason_required", "POST", `${url}/close`, { outcome: "completed", reason: " " });
  const closed = await operator.post(`${url}/close`, { outcome: "completed", reason: "Phone died" });
  assert.deepEqual([closed.status, closed.payment.amount], ["completed", 460]);
  await driver.post(`/bookings/${booking.id}/report`, { reason: "invalid_state", steps: "toll 65" });
  const { items } = await operator.get(`${url}/events`);
  assert.deepEqual(
    items.slice(-2).map(({ kind, actorRole, reason }) => [kind, actorRole, reason]),
    [
      ["completed", "operator", "Phone died"],
      ["reported", "driver", "invalid_state\ntoll 65"]
    ]
  );
});

test("a brief poll is empty when nothing changed, and at most 900 bytes with every text at its longest", async (t) => {
  const world = await startWorld(t);
  const prose =
    "मेरी माँ बीमार हैं और चल नहीं सकतीं, कृपया गाड़ी को पुराने शिव मंदिर के पीछे वाली गली तक ले आइए। नीले दरवाज़े वाला " +
    "तीसरा घर है। साथ में एक व्हीलचेयर, दो बैग और ऑक्सीजन सिलेंडर रहेगा, इसलिए डिक्की खाली रखें। पुल टूटा है तो नहर की " +
    "पटरी से घूमकर आना पड़ेगा। पहुँचने से दस मिनट पहले फ़ोन कर दीजिएगा, बहुत धन्यवाद भैया।";
  const { rider, driver, booking } = await world.trip("arrived", {
    note: prose.slice(0, 300),
    pickup: { ...PICKUP, text: prose.slice(0, 160) },
    drop: { ...DROP, text: prose.slice(-160) },
    passengerName: prose.slice(100, 160),
    passengerPhone: "9876543210"
  });
  for (const user of [rider, driver]) {
    const url = `/bookings/${booking.id}`;
    const poll = (headers) =>
      user.send("GET", `${url}?brief=true`, undefined, { "accept-encoding": "gzip", ...headers });
    const { rawPayload, headers } = await poll();
    assert.ok(rawPayload.length <= 900, `${rawPayload.length} bytes`);
    const { pickup, drop, note } = booking;
    assert.deepEqual({ ...JSON.parse(gunzipSync(rawPayload)), pickup, drop, note }, await user.get(url));
    const unchanged = await poll({ "if-none-match": headers.etag });
    assert.deepEqual([unchanged.statusCode, unchanged.body], [304, ""]);
  }
});
