import { prepared } from "../db/prepared.mjs";

// PostgreSQL deadlocks unless locks are taken in one order: the caller, a driver, bookings, and then their offers and
// payments. So whatever will change both a driver and a booking starts here.

const selectDriver = (db, userId) => db.selectFrom("drivers").selectAll().where("userId", "=", userId);
const findById = prepared((db, arg) => selectDriver(db, arg("id")));
const lockById = prepared((db, arg) => selectDriver(db, arg("id")).forNoKeyUpdate());
const lockByBooking = prepared((db, arg) =>
  selectDriver(db, db.selectFrom("bookings").select("driverId").where("id", "=", arg("id"))).forNoKeyUpdate()
);

export const findDriverRow = async (ctx, id) => (await findById(ctx.db, { id }))[0];

export const lockDriver = async (ctx, id) => (await lockById(ctx.db, { id }))[0];

/** A booking never changes driver, so this is safe before the booking's own lock. */
export const lockDriverOfBooking = (ctx, id) => lockByBooking(ctx.db, { id });
