import { needsDriver, OFFER_DURATION } from "../../rules/booking-states.mjs";
import { lockBookingIfFree, saveBooking } from "../bookings/store.mjs";
import { tellDriver, tellRider } from "../bookings/telling.mjs";
import { forEachRow } from "../db/for-each-row.mjs";
import { transact } from "../db/transact.mjs";
import { chooseDriver } from "./nearest-driver.mjs";
import { hasNoOpenOffer, openOffer } from "./offer-store.mjs";

const isTakingOffers = (booking, now) =>
  needsDriver(booking) && booking.offersFrom <= now && now < booking.searchEndsAt;

/** Asks the nearest eligible driver, if the booking is due one. The caller holds its lock. Gives the booking. */
export async function offerToNextDriver(ctx, booking) {
  const now = ctx.now();
  if (!isTakingOffers(booking, now)) return booking;
  const { driver, onlyCashDrivers = false } = await chooseDriver(ctx, booking);
  if (driver) {
    const openUntil = Math.min(now + OFFER_DURATION, booking.searchEndsAt);
    const offerId = await openOffer(ctx, { bookingId: booking.id, driverId: driver.userId, openUntil });
    if (offerId) await tellDriver(ctx, booking, "offer", { driverId: driver.userId, offerId });
  }
  if (onlyCashDrivers === Boolean(booking.onlyCashDrivers)) return booking;
  if (onlyCashDrivers) await tellRider(ctx, booking, "only_cash_drivers");
  return saveBooking(ctx, booking, { onlyCashDrivers: Number(onlyCashDrivers) });
}

/** A booking that is being changed is left to the next sweep: its holder may be waiting for the caller's locks. */
export const offerBooking = (ctx, id) =>
  transact(ctx, async (ctx) => {
    const booking = await lockBookingIfFree(ctx, id);
    if (booking) await offerToNextDriver(ctx, booking);
  });

/** Bookings that are due an offer and have none open. */
export const selectAwaitingOffer = (ctx) =>
  ctx.db
    .selectFrom("bookings")
    .selectAll()
    .where("offersFrom", "<=", ctx.now())
    .where("searchEndsAt", ">", ctx.now())
    .where(hasNoOpenOffer("bookingId", "bookings.id"));

export function offerWaitingBookings(ctx) {
  return forEachRow(selectAwaitingOffer(ctx), ["offersFrom", "id"], async (booking) => {
    // Most have nobody near, which can be seen without taking a lock.
    const { driver, onlyCashDrivers = false } = await chooseDriver(ctx, booking);
    if (driver || onlyCashDrivers !== Boolean(booking.onlyCashDrivers)) await offerBooking(ctx, booking.id);
  });
}
