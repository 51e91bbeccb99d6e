import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { KM_PER_DEGREE, straightKm } from "../../../rules/distance.mjs";
import { findBooking } from "../../bookings/store.mjs";
import { startWorld } from "../../testing/world.mjs";
import { chooseDriver, OFFER_RADIUS_KM } from "../nearest-driver.mjs";

// Steps of 0.005 degrees put drivers and boxes right on the edges of the index's bands.
const degrees = (least, most) => fc.integer({ min: least * 200, max: most * 200 }).map((steps) => steps / 200);
const REACH = OFFER_RADIUS_KM / KM_PER_DEGREE;
const offset = fc.oneof(degrees(-0.15, 0.15), fc.constantFrom(-REACH * 0.999, REACH * 0.999, 0));

test("anywhere in India, the driver chosen is the nearest within 15 km", async (t) => {
  const world = await startWorld(t);
  const booking = await findBooking(world.ctx, (await world.book(await world.rider())).id);
  const drivers = [await world.driver({ online: false }), await world.driver({ online: false })];
  const scene = fc.record({
    pickup: fc.record({ lat: degrees(7, 37), lng: degrees(68, 97) }),
    offsets: fc.tuple(...drivers.map(() => fc.record({ north: offset, east: offset })))
  });

  const findsTheNearest = fc.asyncProperty(scene, async ({ pickup, offsets }) => {
    const distances = [];
    for (const [at, { north, east }] of offsets.entries()) {
      const position = { lat: pickup.lat + north, lng: pickup.lng + east };
      const online = { online: 1, lastLat: position.lat, lastLng: position.lng, lastSeenAt: world.now() };
      await world.ctx.db.updateTable("drivers").set(online).where("userId", "=", drivers[at].id).execute();
      distances.push(straightKm(position, pickup));
    }
    const { driver } = await chooseDriver(world.ctx, { ...booking, pickupLat: pickup.lat, pickupLng: pickup.lng });
    const nearest = Math.min(...distances);
    assert.equal(driver?.km, nearest <= OFFER_RADIUS_KM ? nearest : undefined);
  });
  await fc.assert(findsTheNearest, { seed: 9, numRuns: 600 });
});
