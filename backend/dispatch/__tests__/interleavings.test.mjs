import assert from "node:assert/strict";
import test from "node:test";
import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { MINUTE, SECOND } from "../../../rules/india-time.mjs";
import { iso } from "../../http/schemas.mjs";
import { runSweep } from "../../sweep.mjs";
import { assertDispatchIsSound } from "../../testing/invariants.mjs";
import { PICKUP, tripRequest } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

const book = ({ rider }, changes) =>
  rider.send("POST", "/bookings", tripRequest({ clientRequestId: randomUUID(), fareEstimate: 9999, ...changes }));

async function answerOffer({ driver }, answer) {
  const offer = await driver.offer();
  return offer && driver.send("POST", `/offers/${offer.id}/${answer}`);
}

const NEXT_STEP = { assigned: "arrive", arrived: "start", in_progress: "end" };

// Each is tried whether or not it makes sense just then; a refusal is a fine answer.
const MOVES = {
  book,
  bookAhead: (scene) => book(scene, { scheduledAt: iso(scene.world.now() + 40 * MINUTE) }),
  accept: (scene) => answerOffer(scene, "accept"),
  acceptAgain: (scene) => answerOffer(scene, "accept"),
  decline: (scene) => answerOffer(scene, "decline"),
  online: ({ driver }) => driver.send("POST", `/drivers/${driver.id}/online`, { online: true, ...PICKUP }),
  offline: ({ driver }) => driver.send("POST", `/drivers/${driver.id}/online`, { online: false }),
  assign: ({ operator, booking, driver }) =>
    operator.send("POST", `/operator/bookings/${booking.id}/assign`, { driverId: driver.id }),
  step: ({ booking, ownerOf }) =>
    ownerOf(booking.driverId)?.send("POST", `/bookings/${booking.id}/${NEXT_STEP[booking.status]}`, booking),
  riderCancels: ({ booking, ownerOf }) => ownerOf(booking.riderId)?.send("POST", `/bookings/${booking.id}/cancel`),
  driverCancels: ({ booking, ownerOf }) => ownerOf(booking.driverId)?.send("POST", `/bookings/${booking.id}/cancel`),
  suspendBriefly: async (scene) => {
    const response = await scene.operator.send("POST", `/operator/drivers/${scene.driver.id}/suspend`, {
      reason: "Test"
    });
    await MOVES.reinstate(scene);
    return response;
  },
  reinstate: ({ operator, driver }) => operator.send("POST", `/operator/drivers/${driver.id}/reinstate`),
  sweep: ({ world }) => runSweep(world.ctx)
};

const move = fc.record({ name: fc.constantFrom(...Object.keys(MOVES)), who: fc.nat(11), which: fc.nat(11) });
const round = fc.record({
  moves: fc.array(move, { minLength: 2, maxLength: 8 }),
  waitSec: fc.constantFrom(0, 0, 5, 30)
});

async function play(rounds, seen) {
  const world = await startWorld();
  try {
    const operator = await world.operator();
    const riders = [await world.rider(), await world.rider(), await world.rider(), await world.rider()];
    const drivers = [await world.driver(), await world.driver(), await world.driver()];
    const ownerOf = (id) => [...riders, ...drivers].find((user) => user.id === id);
    for (const { moves, waitSec } of rounds) {
      const open = await world.ctx.db
        .selectFrom("bookings")
        .selectAll()
        .where("endedAt", "is", null)
        .orderBy("id")
        .execute();
      const start = ({ name, who, which }) => {
        const booking = open[which % open.length] ?? { id: "none" };
        return MOVES[name]({ world, operator, ownerOf, booking, rider: riders[who % 4], driver: drivers[who % 3] });
      };
      for (const response of await Promise.all(moves.map(start)))
        assert.ok(!(response?.statusCode >= 500), response?.body);
      await assertDispatchIsSound(world.ctx.db);
      for (const { status } of open) seen.add(status);
      world.clock.hold(world.now() + waitSec * SECOND);
    }
  } finally {
    await world.close();
  }
}

test("whatever happens at once, no booking has two drivers and no driver two trips", async () => {
  const seen = new Set();
  const rounds = fc.array(round, { minLength: 40, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(rounds, (rounds) => play(rounds, seen)),
    { seed: 7, numRuns: 20, endOnFailure: true }
  );
  assert.deepEqual([...seen].sort(), ["arrived", "assigned", "in_progress", "requested", "searching"]);
});
