import { newId } from "../db/ids.mjs";
import { prepared, preparedInsert } from "../db/prepared.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { refusals } from "./refusals.mjs";
import { derivedColumns } from "./timeline.mjs";

const selectBooking = (db, arg) => db.selectFrom("bookings").selectAll().where("id", "=", arg("id"));
const findById = prepared(selectBooking);
const lockById = prepared((db, arg) => selectBooking(db, arg).forNoKeyUpdate());
const lockByIdIfFree = prepared((db, arg) => selectBooking(db, arg).forNoKeyUpdate().skipLocked());
const insertRow = preparedInsert("bookings");
const insertEvent = preparedInsert("bookingEvents");

export const findBooking = async (ctx, id) => (await findById(ctx.db, { id }))[0];

export const lockBooking = async (ctx, id) => (await lockById(ctx.db, { id }))[0];

export const lockBookingIfFree = async (ctx, id) => (await lockByIdIfFree(ctx.db, { id }))[0];

/** A booking is its rider's, its driver's and the operators'. To anyone else it does not exist. */
export function requireOwn(booking, user) {
  const isOwn = booking && (user.role === "operator" || booking.riderId === user.id || booking.driverId === user.id);
  if (!isOwn) throw general.not_found();
  return booking;
}

export const lockBookingFor = async (ctx, user, id) => requireOwn(await lockBooking(ctx, id), user);

/** To its rider, a replaced booking is the same trip as the one that stands in its place: gives that one, locked. */
export const lockReplacement = async (ctx, booking) =>
  booking.replacedById ? lockReplacement(ctx, await lockBooking(ctx, booking.replacedById)) : booking;

export const pickupOf = (booking) => ({ lat: booking.pickupLat, lng: booking.pickupLng, text: booking.pickupText });

export const dropOf = (booking) => ({ lat: booking.dropLat, lng: booking.dropLng, text: booking.dropText });

/** The FareRule as it stood when the booking was made. */
export const ruleOf = (booking) => JSON.parse(booking.fareRule);

/** A range, not "is not null", so that both engines choose the small index of unfinished bookings. */
export const isOpen = (eb) => eb("bookings.openPickupAt", ">", eb.lit(0));

export const partyColumnOf = (user) => (user.role === "driver" ? "bookings.driverId" : "bookings.riderId");

const openOf = (role) =>
  prepared((db, arg) =>
    db
      .selectFrom("bookings")
      .selectAll()
      .where(partyColumnOf({ role }), "=", arg("id"))
      .where(isOpen)
      .orderBy("openPickupAt")
  );
const findOpenOfDriver = openOf("driver");
const findOpenOfRider = openOf("rider");

/** A user's unfinished bookings, soonest first. */
export const openBookingsOf = (ctx, user) =>
  (user.role === "driver" ? findOpenOfDriver : findOpenOfRider)(ctx.db, user);

export async function recordEvent(ctx, booking, kind, { actorId, reason } = {}) {
  await insertEvent(ctx.db, { bookingId: booking.id, id: newId(), kind, actorId, reason, createdAt: ctx.now() });
}

export async function insertBooking(ctx, booking) {
  const row = Object.assign(booking, derivedColumns(booking));
  await insertRow(ctx.db, row);
  return row;
}

/** Writes `changes`, provided that the status is still the one that was read. For the status, use `moveBooking`. */
export async function saveBooking(ctx, booking, changes) {
  const changed = { ...changes, updatedAt: ctx.now(), ...derivedColumns({ ...booking, ...changes }) };
  const { numUpdatedRows } = await ctx.db
    .updateTable("bookings")
    .set(changed)
    .where("id", "=", booking.id)
    .where("status", "=", booking.status)
    .executeTakeFirst();
  if (!numUpdatedRows) throw refusals.invalid_state();
  return { ...booking, ...changed };
}
