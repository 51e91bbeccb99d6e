import assert from "node:assert/strict";
import { test } from "node:test";

import { startWorld } from "../../../../backend/testing/world.mjs";
import { measureTrip } from "../../../../bench/trip-bytes.mjs";

test("over an hour's trip a poll's body is at most 900 bytes, and under 600 on average", async (t) => {
  const world = await startWorld(t, { listen: true });
  for (const { side, meanPollBody, largestPollBody } of await measureTrip(world, "weak")) {
    assert.ok(largestPollBody > 0 && largestPollBody <= 900, `${side}: largest ${largestPollBody}`);
    assert.ok(meanPollBody < 600, `${side}: mean ${meanPollBody}`);
  }
});
