import assert from "node:assert/strict";
import { test } from "node:test";
import { samplePhoto } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

const ROLES = ["owner", "operator", "tripRider", "otherRider", "otherDriver", "noRole", "signedOut"];

const PRIVATE = [200, 200, 404, 404, 404, 404, 401];
const SHOWN_ON_TRIP = [200, 200, 200, 404, 404, 404, 401];

const EXPECTED = {
  portrait: SHOWN_ON_TRIP,
  vehicle: SHOWN_ON_TRIP,
  tollProof: SHOWN_ON_TRIP,
  licence: PRIVATE,
  registration: PRIVATE,
  insurance: PRIVATE,
  permit: PRIVATE,
  unattached: PRIVATE,
  unreviewedPortrait: PRIVATE,
  unreviewedVehicle: PRIVATE
};

test("every role against every kind of photo, in both sizes", async (t) => {
  const world = await startWorld(t);
  const operator = await world.operator();
  const other = await world.trip("completed");
  await other.driver.post(`/drivers/${other.driver.id}/online`, { online: false });

  const owner = await world.applicant();
  const urls = {};
  for (const kind of Object.keys(EXPECTED)) urls[kind] = (await owner.upload(await samplePhoto())).url;
  const papersWith = (photoUrl, vehiclePhotoUrl) => ({
    ...owner.profile,
    photoUrl,
    vehicle: { ...owner.profile.vehicle, photoUrl: vehiclePhotoUrl },
    licencePhotoUrl: urls.licence,
    registrationPhotoUrl: urls.registration,
    insurancePhotoUrl: urls.insurance,
    permitPhotoUrl: urls.permit
  });
  const { version } = await owner.post("/drivers/documents", papersWith(urls.portrait, urls.vehicle));
  await operator.post(`/operator/drivers/${owner.id}/approve`, { version });
  const { rider, booking } = await world.trip("in_progress", { driver: owner });
  await owner.post(`/bookings/${booking.id}/tolls`, { amount: 65, proofUrl: urls.tollProof });
  await owner.post("/drivers/documents", papersWith(urls.unreviewedPortrait, urls.unreviewedVehicle));

  const callers = {
    owner,
    operator,
    tripRider: rider,
    otherRider: other.rider,
    otherDriver: other.driver,
    noRole: await world.signIn(),
    signedOut: world.anonymous
  };
  for (const size of ["", "?size=small"]) {
    const seen = {};
    for (const [kind, url] of Object.entries(urls)) {
      seen[kind] = await Promise.all(
        ROLES.map(async (role) => (await callers[role].send("GET", url + size)).statusCode)
      );
    }
    assert.deepEqual(seen, EXPECTED);
  }
});

test("a driver can attach only their own uploads", async (t) => {
  const world = await startWorld(t);
  const [driver, other] = [await world.applicant(), await world.applicant()];
  for (const url of [other.profile.licencePhotoUrl, "/uploads/none", "photo.jpg", `${driver.profile.photoUrl}/..`]) {
    const sent = { ...driver.profile, permitPhotoUrl: url };
    assert.equal((await driver.refused("photo_missing", "POST", "/drivers/documents", sent)).field, "permitPhotoUrl");
  }
  assert.equal((await driver.get(`/drivers/${driver.id}`)).version, 1);
});
