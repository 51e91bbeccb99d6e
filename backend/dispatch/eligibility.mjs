import { jobSpan } from "../../rules/schedule.mjs";
import { isOpen } from "../bookings/store.mjs";

/** What a booking asks of its driver. */
export const needsOf = (booking, now) => ({
  vehicleClass: booking.vehicleClass,
  passengers: booking.passengers,
  pickupAt: Math.max(now, booking.scheduledAt ?? now),
  ...jobSpan(booking, now)
});

const hasBooking = (eb, where) => eb.exists(where(eb.selectFrom("bookings").select("bookings.id")));

/** SQL for each reason why a row of `drivers` cannot take a booking with these `needs`, in the order they are told. */
export const DRIVER_PROBLEMS = {
  not_approved: (eb) => eb("drivers.status", "!=", "approved"),
  documents_expired: (eb, needs) =>
    eb.and([eb("drivers.papersLapseAt", "is not", null), eb("drivers.papersLapseAt", "<=", needs.pickupAt)]),
  wrong_class: (eb, needs) => eb("drivers.vehicleClass", "!=", needs.vehicleClass),
  too_few_seats: (eb, needs) => eb("drivers.seats", "<", needs.passengers),
  overlapping_job: (eb, needs) =>
    hasBooking(eb, (jobs) =>
      jobs
        .whereRef("bookings.driverId", "=", "drivers.userId")
        .where(isOpen)
        .where("bookings.busyFrom", "<", needs.busyUntil)
        .where("bookings.busyUntil", ">", needs.busyFrom)
    ),
  trip_under_way: (eb) => hasBooking(eb, (trips) => trips.whereRef("bookings.underWayDriverId", "=", "drivers.userId"))
};

/** SQL for the first problem's name, or null. A trip under way does not stop a job for later. */
export function problemWith(eb, booking, now) {
  const needs = needsOf(booking, now);
  return Object.entries(DRIVER_PROBLEMS)
    .filter(([name]) => name !== "trip_under_way" || !booking.scheduledAt)
    .reduce((cases, [name, applies]) => cases.when(applies(eb, needs)).then(name), eb.case())
    .end();
}

export async function findProblem(ctx, booking, driverId) {
  const { problem } = await ctx.db
    .selectFrom("drivers")
    .select((eb) => problemWith(eb, booking, ctx.now()).as("problem"))
    .where("userId", "=", driverId)
    .executeTakeFirst();
  return problem;
}
