import assert from "node:assert/strict";
import { hasLiveDriver, isUnderWay, needsDriver } from "../../rules/booking-states.mjs";

const assertUnique = (values, message) => assert.equal(new Set(values).size, values.length, message);

/** What must hold at every moment, worked out from the bookings' plain facts and not from the columns that guard it. */
export async function assertDispatchIsSound(db) {
  const bookings = await db.selectFrom("bookings").selectAll().where("endedAt", "is", null).execute();
  const offers = await db.selectFrom("offers").selectAll().where("openUntil", "is not", null).execute();
  const assignedTwice = await db
    .selectFrom("bookingEvents")
    .select("bookingId")
    .where("kind", "=", "assigned")
    .groupBy("bookingId")
    .having((eb) => eb.fn.countAll(), ">", 1)
    .execute();
  assert.deepEqual(assignedTwice, [], "a booking had two drivers");
  assertUnique(
    bookings.map(({ rideId }) => rideId),
    "a ride is open twice"
  );
  assertUnique(
    bookings.filter(isUnderWay).map(({ driverId }) => driverId),
    "a driver has two trips"
  );
  assertUnique(
    offers.map(({ driverId }) => driverId),
    "a driver has two offers"
  );
  assertUnique(
    offers.map(({ bookingId }) => bookingId),
    "a booking has two offers"
  );
  for (const { bookingId } of offers) {
    assert.ok(
      bookings.some((booking) => booking.id === bookingId && needsDriver(booking)),
      "an offer outlived its search"
    );
  }

  const jobs = bookings.filter(hasLiveDriver);
  for (const job of jobs) {
    const overlaps = (other) =>
      other.driverId === job.driverId && other.busyFrom < job.busyUntil && job.busyFrom < other.busyUntil;
    assert.deepEqual(jobs.filter(overlaps), [job], "a driver is double-booked");
  }
}
