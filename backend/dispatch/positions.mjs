import { setImmediate } from "node:timers/promises";
import { prepared } from "../db/prepared.mjs";
import { transact } from "../db/transact.mjs";

const BATCH = 1000;

const savePosition = prepared((db, arg) =>
  db
    .updateTable("drivers")
    .set({ lastLat: arg("lat"), lastLng: arg("lng"), lastSeenAt: arg("seenAt") })
    .where("userId", "=", arg("driverId"))
    .where((eb) => eb.or([eb("lastSeenAt", "is", null), eb("lastSeenAt", "<=", arg("seenAt"))]))
);

/** Holds drivers' newest positions between writes: a flush to disk for each would use up the disk. */
export function createPositionBuffer() {
  const unsaved = new Map();
  return {
    put(driverId, { lat, lng }, seenAt) {
      unsaved.set(driverId, { driverId, lat, lng, seenAt });
    },

    /** The newer of what is held here and a row's `lastLat, lastLng, lastSeenAt`; null if there is neither. */
    latest(driverId, { lastLat, lastLng, lastSeenAt }) {
      const held = unsaved.get(driverId);
      if (held && held.seenAt >= lastSeenAt) return held;
      return lastLat === null ? null : { lat: lastLat, lng: lastLng, seenAt: lastSeenAt };
    },

    forget: (driverId) => unsaved.delete(driverId),

    async flush(ctx) {
      // In key order, so that two instances lock rows in the same order.
      const driverIds = [...unsaved.keys()].sort();
      for (let from = 0; from < driverIds.length; from += BATCH) {
        const batch = driverIds.slice(from, from + BATCH).flatMap((driverId) => unsaved.get(driverId) ?? []);
        await transact(ctx, async ({ db }) => {
          for (const position of batch) await savePosition(db, position);
        });
        for (const position of batch)
          if (unsaved.get(position.driverId) === position) unsaved.delete(position.driverId);
        await setImmediate();
      }
    }
  };
}
