import assert from "node:assert/strict";
import { test } from "node:test";
import { transact } from "../../db/transact.mjs";
import { erasePapersOf } from "../erasing.mjs";
import { openDesk } from "./desk.mjs";

test("the smallest application is pending, may use one photo throughout, and keeps numbers bare", async (t) => {
  const { world, photo, refusedOnline } = await openDesk(t);
  const driver = await world.signIn(undefined, { role: "driver" });
  await driver.refused("not_found", "GET", `/drivers/${driver.id}`);
  const photoUrl = await photo(driver);
  const profile = await driver.post("/drivers/documents", {
    name: "  रमेश   यादव ",
    photoUrl,
    licenceNo: "gj01/2015/००१२३४५",
    licencePhotoUrl: photoUrl,
    vehicle: { regNo: "mp-09 ab.1234", vehicleClass: "suv", seats: 6, photoUrl },
    upiId: "",
    licenceExpiresOn: null,
    status: "approved"
  });
  assert.deepEqual(
    [profile.status, profile.version, profile.name, profile.licenceNo, profile.vehicle.regNo, profile.upiId],
    ["pending", 1, "रमेश यादव", "GJ0120150012345", "MP09AB1234", undefined]
  );
  assert.equal((await driver.get("/me")).name, "रमेश यादव");
  await refusedOnline("driver_not_approved", driver);
});

test("a bad field is named, and changes nothing", async (t) => {
  const { world, profile, refusedPapers } = await openDesk(t);
  const driver = await world.applicant();
  const cases = {
    name: { name: "  " },
    licenceNo: { licenceNo: "UP-41" },
    "vehicle.regNo": { vehicle: { regNo: "यूपी 41" } },
    "vehicle.seats": { vehicle: { seats: 0 } },
    "vehicle.vehicleClass": { vehicle: { vehicleClass: "tractor" } },
    upiId: { upiId: "ramesh" },
    licenceExpiresOn: { licenceExpiresOn: "2030-02-30" },
    experienceYears: { experienceYears: -1 }
  };
  for (const [field, changes] of Object.entries(cases)) {
    assert.equal((await refusedPapers("invalid_request", driver, changes)).field, field);
  }
  assert.deepEqual(await profile(driver), driver.profile);
});

test("a profile is for that driver and operators, and only drivers apply", async (t) => {
  const { world } = await openDesk(t);
  const [driver, other, rider] = [await world.applicant(), await world.applicant(), await world.rider()];
  await other.refused("not_found", "GET", `/drivers/${driver.id}`);
  await rider.refused("forbidden", "GET", `/drivers/${driver.id}`);
  await rider.refused("forbidden", "POST", "/drivers/documents", driver.profile);
  for (const path of ["", "/count", `/${driver.id}`, `/${driver.id}/history`]) {
    await driver.refused("forbidden", "GET", `/operator/drivers${path}`);
  }
  await driver.refused("forbidden", "POST", `/operator/drivers/${driver.id}/approve`, { version: 1 });
});

test("a number belongs to one pending, approved or suspended driver, and rejection frees it", async (t) => {
  const { world, approve, reject, suspend, reinstate, resend, refusedPapers } = await openDesk(t);
  const [holder, other] = [await world.applicant(), await world.applicant()];
  const { licenceNo, vehicle } = holder.profile;
  const typed = { licenceNo: `up41-${licenceNo.slice(4)}`, vehicle: { regNo: vehicle.regNo.toLowerCase() } };
  for (const step of [approve, suspend, reinstate]) {
    const refusal = await refusedPapers("licence_in_use", other, { licenceNo: typed.licenceNo });
    assert.deepEqual(Object.keys(refusal).sort(), ["code", "field", "message", "status"]);
    await refusedPapers("vehicle_in_use", other, { vehicle: typed.vehicle });
    await step(holder);
  }
  await resend(holder, { name: "New Name" });
  await reject(holder);
  await resend(other, typed);
  await refusedPapers("licence_in_use", holder);
});

test("selling a car frees its number, but a suspended driver cannot shed theirs", async (t) => {
  const { world, suspend, resend, refusedPapers } = await openDesk(t);
  const [seller, suspended, other] = [await world.driver(), await world.driver(), await world.applicant()];
  await resend(seller, { vehicle: { regNo: "UP32ZZ9999" } });
  await resend(other, { vehicle: { regNo: seller.profile.vehicle.regNo } });

  await suspend(suspended);
  await resend(suspended, { licenceNo: "XX0000001", vehicle: { regNo: "XX00X0001" } });
  await refusedPapers("licence_in_use", other, { licenceNo: suspended.profile.licenceNo });
  await refusedPapers("vehicle_in_use", other, { vehicle: { regNo: suspended.profile.vehicle.regNo } });
});

test("a driver suspended before any approval cannot shed their numbers either", async (t) => {
  const { world, suspend, resend, refusedPapers } = await openDesk(t);
  const [suspended, other] = [await world.applicant(), await world.applicant()];
  await suspend(suspended);
  await resend(suspended, { licenceNo: "XX0000001" });
  await refusedPapers("licence_in_use", other, { licenceNo: suspended.profile.licenceNo });
});

test("of two drivers who send one number at once, one gets it", async (t) => {
  const { world } = await openDesk(t);
  const drivers = [await world.applicant(), await world.applicant()];
  const answers = await Promise.all(
    drivers.map((driver) =>
      driver.send("POST", "/drivers/documents", { ...driver.profile, licenceNo: "DL0420110149646" })
    )
  );
  assert.deepEqual(answers.map(({ statusCode }) => statusCode).sort(), [200, 409]);
});

test("a new name, portrait, licence number or vehicle ends an approval, and going back does not restore it", async (t) => {
  const { world, approve, photo, resend } = await openDesk(t);
  const driver = await world.driver();
  const url = await photo(driver);
  const vehicles = [{ regNo: "UP32ZZ9999" }, { vehicleClass: "suv" }, { seats: 5 }, { photoUrl: url }];
  const others = [{ name: "Other" }, { photoUrl: url }, { licenceNo: "DL0420110149646" }];
  for (const changes of [...others, ...vehicles.map((vehicle) => ({ vehicle }))]) {
    const { status, online } = await resend(driver, changes);
    assert.deepEqual({ status, online }, { status: "pending", online: false }, JSON.stringify(changes));
    assert.equal((await resend(driver)).status, "pending");
    await approve(driver);
    await driver.goOnline();
  }
});

test("a renewed paper or UPI ID waits while the approved one stays in force", async (t) => {
  const { world, approve, reject, photo, resend } = await openDesk(t);
  const driver = await world.driver({ upiId: "old@bank", licenceExpiresOn: "2027-06-01" });
  const payee = async () => (await world.ctx.db.selectFrom("drivers").select("upiId").executeTakeFirst()).upiId;
  assert.equal((await resend(driver)).version, 1, "the same papers again are no new version");

  const renewal = { upiId: " New@Bank", licenceExpiresOn: "2037-06-01", licencePhotoUrl: await photo(driver) };
  const waiting = await resend(driver, renewal);
  assert.deepEqual(
    [waiting.status, waiting.online, waiting.review, waiting.upiId, waiting.renewal.upiId, await payee()],
    ["approved", true, "waiting", "old@bank", "new@bank", "old@bank"]
  );
  const rejected = await reject(driver);
  assert.deepEqual([rejected.status, rejected.online, rejected.licenceExpiresOn], ["approved", true, "2027-06-01"]);

  await resend(driver, { ...renewal, name: "Other" });
  assert.equal(await payee(), "old@bank", "an unreviewed ID is never paid, even on a trip under way");
  const approved = await approve(driver);
  assert.deepEqual([approved.renewal, approved.licenceExpiresOn, await payee()], [undefined, "2037-06-01", "new@bank"]);
});

test("erasing leaves nothing personal, and frees the numbers", async (t) => {
  const { world, operator, suspend, resend } = await openDesk(t);
  const driver = await world.driver({ name: "Secret Name", upiId: "secret@bank" });
  await suspend(driver, { reason: "Secret reason" });
  await transact(world.ctx, (ctx) => erasePapersOf(ctx, driver.id));

  const rowsOf = (table) => world.ctx.db.selectFrom(table).selectAll().execute();
  for (const table of ["uploads", "uploadUses", "applications", "heldNumbers", "driverEvents"]) {
    assert.deepEqual(await rowsOf(table), [], table);
  }
  assert.doesNotMatch(JSON.stringify(await rowsOf("drivers")), /secret|up41|uploads|9800000|26\.6/i);
  assert.deepEqual((await operator.get("/operator/drivers")).items, []);
  await resend(await world.applicant(), { licenceNo: driver.profile.licenceNo });
});
