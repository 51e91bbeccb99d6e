// Plants details that occur nowhere else, deletes their owner, and searches every row of every table for them.
import assert from "node:assert/strict";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../../rules/india-time.mjs";
import { samplePhoto } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";
import { saveUpload } from "../../uploads/store.mjs";

const PICKUP = { lat: 26.601234, lng: 81.361357, text: "Behind Zqpickup well" };
const DROP = { lat: 26.812468, lng: 81.369753, text: "Zqdrop clinic" };
const CAR = { lat: 26.604321, lng: 81.367531 };

/** For each detail that is stored, the columns that hold it. */
async function search(world, details) {
  const { db, positions } = world.ctx;
  await positions.flush(world.ctx);
  const found = {};
  for (const { name: table } of await db.introspection.getTables()) {
    const cells = (await db.selectFrom(table).selectAll().execute()).flatMap(Object.entries);
    for (const detail of details) {
      const holding = cells.filter(([, value]) => String(value).toLowerCase().includes(detail.toLowerCase()));
      const columns = [...(found[detail] ?? []), ...holding.map(([column]) => `${table}.${column}`)];
      if (columns.length > 0) found[detail] = [...new Set(columns)];
    }
  }
  return found;
}

async function deleteAndSearch(world, user, details) {
  await user.post("/me/deletion");
  // Signing in without keeping the account leaves a fresh code and session behind.
  await world.advance(28 * DAY - MINUTE);
  await world.signIn(user.phone);
  assert.deepEqual(Object.keys(await search(world, details)).sort(), details.toSorted(), "all was planted");
  await world.advance(MINUTE);
  assert.deepEqual(await search(world, details), {});
}

const photoOf = async (user) => (await user.upload(await samplePhoto())).url;
const uploadIdOf = (url) => url.split("/").at(-1);

/** A trip on which everyone writes `words` wherever they can. */
async function playWordyTrip(world, { rider, driver, words, ...request }) {
  const operator = await world.operator();
  const { booking } = await world.trip("in_progress", { rider, driver, pickup: PICKUP, drop: DROP, ...request });
  const at = `/bookings/${booking.id}`;
  const proofUrl = await photoOf(driver);
  await driver.post(`${at}/tolls`, { amount: 40, proofUrl });
  await rider.post(`${at}/share`);
  await rider.post(`${at}/sos`);
  await driver.moveTo(CAR);
  await driver.post(`${at}/report`, { reason: `${words}report`, steps: JSON.stringify([{ photoUrl: proofUrl }]) });
  const { payment } = await operator.post(`/operator${at}/close`, { outcome: "completed", reason: `${words}closing` });
  await rider.post("/payments", { bookingId: booking.id, method: "card" });
  await driver.post(`/payments/${payment.id}/not-paid`, { reason: `${words}unpaid` });
  await driver.post(`/payments/${payment.id}/confirm`, { method: "cash", amount: payment.amount });
  await rider.post("/ratings", { bookingId: booking.id, stars: 2, comment: `${words}comment` });
  const written = ["report", "closing", "unpaid", "comment"].map((place) => words + place);
  return { booking: await operator.get(at), written, proofUrl };
}

const booksOf = ({ status, distanceKm, fareEstimate, fareFinal, createdAt, endedAt, stars, payment }) => [
  ...[status, distanceKm, fareEstimate, fareFinal, createdAt, endedAt, stars],
  ...[payment.amount, payment.status, payment.paidAt]
];

async function assertBooksStay(booking, readers) {
  for (const reader of readers)
    assert.deepEqual(booksOf(await reader.get(`/bookings/${booking.id}`)), booksOf(booking));
}

test("nothing of a rider is left, while the books and the driver's details stay", async (t) => {
  const world = await startWorld(t);
  const [driver, operator] = [await world.driver(), await world.operator()];
  const rider = await world.signIn("9123456780", { role: "rider", name: "Zqrider Devi" });
  await rider.post("/me/places", { label: "Zqlabel", lat: 26.555123, lng: 81.444321, addressText: "Zqaddress lane" });
  const passenger = { passengerName: "Zqpassenger", passengerPhone: "9876501234", note: "Zqnote" };
  const { booking, written } = await playWordyTrip(world, { rider, driver, words: "Zq", ...passenger });

  const later = { scheduledAt: new Date(world.now() + DAY).toISOString(), pickup: PICKUP, drop: DROP, ...passenger };
  const { id } = await world.book(rider, later);
  await operator.post(`/operator/bookings/${id}/assign`, { driverId: driver.id });
  await driver.post(`/bookings/${id}/cancel`, { reason: "Zqcancelling" });
  const relative = await world.rider();
  await world.trip("completed", { rider: relative, driver, passengerName: "Zqrider", passengerPhone: rider.phone });

  await deleteAndSearch(world, rider, [
    ...["9123456780", "Zqrider", "Zqlabel", "Zqaddress", "26.555123", "81.444321"],
    ...["Zqpickup", "Zqdrop", ...[PICKUP.lat, PICKUP.lng, DROP.lat, DROP.lng].map(String)],
    ...["Zqpassenger", "9876501234", "Zqnote", "Zqcancelling", ...written]
  ]);
  await assertBooksStay(booking, [operator, driver]);
  assert.equal((await driver.get("/bookings")).items.at(-1).driver.name, "Test Driver");
  assert.equal((await driver.get(`/drivers/${driver.id}`)).ratingAvg, 2);
  assert.equal((await relative.get("/bookings")).items[0].pickup.text, "Haidargarh");
});

test("nothing of a driver is left, while the books and the rider's details stay", async (t) => {
  const world = await startWorld(t);
  const [rider, operator] = [await world.rider(), await world.operator()];
  const driver = await world.driver({ name: "Zqdriver Yadav", upiId: "zqupi@okbank", licenceNo: "UP41ZQ0987654" });
  await driver.patch("/me", { name: "Zqprofile" });
  const { photoUrl, licencePhotoUrl, vehicle } = driver.profile;
  const { booking, written, proofUrl } = await playWordyTrip(world, { rider, driver, words: "Zq" });

  const { id } = await world.book(rider, { scheduledAt: new Date(world.now() + 5 * HOUR).toISOString() });
  await operator.post(`/operator/bookings/${id}/assign`, { driverId: driver.id });
  await operator.post(`/operator/drivers/${driver.id}/suspend`, { reason: "Zqsuspension" });
  await driver.moveTo(CAR);

  await deleteAndSearch(world, driver, [
    ...[driver.phone, "Zqdriver", "Zqprofile", "zqupi", "UP41ZQ0987654", vehicle.regNo, "Zqsuspension", ...written],
    ...[CAR.lat, CAR.lng].map(String),
    ...[photoUrl, licencePhotoUrl, vehicle.photoUrl, proofUrl].map(uploadIdOf)
  ]);
  await assertBooksStay(booking, [operator, rider]);
  assert.equal((await rider.get(`/bookings/${booking.id}`)).pickup.text, PICKUP.text);
  assert.deepEqual((await operator.get("/operator/ratings")).items, []);
  await operator.refused("not_found", "GET", photoUrl);
});

test("an erased photo does not linger in the SQLite file's unused pages", async (t) => {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "taxi-test-"));
  const database = path.join(folder, "taxi.sqlite");
  const world = await startWorld(t, { database });
  t.after(() => fs.rm(folder, { recursive: true }));
  const isInFile = () => world.restart().then(async () => (await fs.readFile(database)).includes("Zqlicence"));

  const driver = await world.applicant();
  const photo = Buffer.alloc(200_000, "Zqlicence");
  await saveUpload(world.ctx, driver.id, { small: photo, large: photo });
  assert.equal(await isInFile(), true);
  await driver.post("/me/deletion");
  await world.advance(28 * DAY);
  assert.equal(await isInFile(), false);
});

test("an operator's name and number go, and their fare changes stay", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  await operator.patch("/me", { name: "Zqoperator" });
  await operator.put("/operator/road-factor", { roadFactor: 1.4 });
  await deleteAndSearch(world, operator, [operator.phone, "Zqoperator"]);
  assert.equal((await world.ctx.db.selectFrom("fareChanges").selectAll().execute()).length, 1);
});
