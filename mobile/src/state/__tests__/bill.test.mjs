import assert from "node:assert/strict";
import { test } from "node:test";
import { addToll, end, lateCancel } from "../../../../backend/payments/__tests__/helpers.mjs";
import { startWorld } from "../../../../backend/testing/world.mjs";
import { HOUR, MINUTE } from "../../../../rules/india-time.mjs";
import { billOf } from "../bill.mjs";

test("a phone that loses signal at any step reaches the sum that the server opens later", async (t) => {
  const world = await startWorld(t);
  const driver = await world.driver();
  for (const lastHeard of ["assigned", "arrived"]) {
    for (const [waited, toll] of [
      [11 * MINUTE - 1, 1],
      [26 * MINUTE, 60],
      [26 * MINUTE, 61],
      [70 * MINUTE, 300]
    ]) {
      const { rider } = await lateCancel(world, { driver });
      const trip = await world.trip(lastHeard, { rider, driver });
      const path = `/bookings/${trip.booking.id}`;
      const held = await driver.get(path);
      const startedAt = new Date(world.now() + waited).toISOString();
      const offline = billOf({ ...held, status: "completed", startedAt, tollTotal: toll });

      await world.advance(waited + HOUR);
      if (lastHeard === "assigned") await driver.post(`${path}/arrive`);
      await driver.post(`${path}/start`, { startCode: trip.booking.startCode, ageMs: HOUR });
      await addToll(trip, toll);
      const ended = await end(trip);
      assert.equal(offline.due, ended.payment.amount);
      assert.deepEqual(offline, billOf(ended));
    }
  }
});
