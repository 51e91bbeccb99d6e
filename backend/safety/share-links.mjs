import { randomBytes } from "node:crypto";
import { DAY, HOUR } from "../../rules/india-time.mjs";
import { FURTHEST_SCHEDULE } from "../../rules/schedule.mjs";
import { showBooking } from "../bookings/booking-view.mjs";
import { refusals } from "../bookings/refusals.mjs";
import { findBooking, lockBookingFor } from "../bookings/store.mjs";
import { pickupTimeOf } from "../bookings/timeline.mjs";

// Long enough for family to see that the trip ended.
const LIFE_AFTER_TRIP = HOUR;
// For a trip that nobody ends.
const LIFE_AFTER_PICKUP = DAY;

const isShareable = (booking, now) =>
  now < (booking.endedAt ? booking.endedAt + LIFE_AFTER_TRIP : pickupTimeOf(booking) + LIFE_AFTER_PICKUP);

// To its rider, and so to their family, a booking and its replacements are one trip.
async function latestOf(ctx, booking) {
  return booking.replacedById ? latestOf(ctx, await findBooking(ctx, booking.replacedById)) : booking;
}

const findLink = (ctx, column, value) =>
  ctx.db.selectFrom("shareLinks").selectAll().where(column, "=", value).executeTakeFirst();

/** The token of the booking's one link. */
export async function shareTrip(ctx, rider, bookingId) {
  const booking = await lockBookingFor(ctx, rider, bookingId);
  if (!isShareable(await latestOf(ctx, booking), ctx.now())) throw refusals.invalid_state();
  const known = await findLink(ctx, "bookingId", bookingId);
  if (known) return known.token;
  // Hex, because SMS apps leave a closing "-" or "_" out of a link.
  const token = randomBytes(16).toString("hex");
  await ctx.db.insertInto("shareLinks").values({ token, bookingId, createdAt: ctx.now() }).execute();
  return token;
}

/** The Booking behind a link that still works, as its rider sees it; otherwise null. */
export async function findSharedTrip(ctx, token) {
  const link = await findLink(ctx, "token", token);
  const booking = link && (await latestOf(ctx, await findBooking(ctx, link.bookingId)));
  if (!booking || !isShareable(booking, ctx.now())) return null;
  return showBooking(ctx, { id: booking.riderId, role: "rider" }, booking.id);
}

export async function removeOldLinks(ctx) {
  const oldest = ctx.now() - FURTHEST_SCHEDULE - LIFE_AFTER_PICKUP;
  await ctx.db.deleteFrom("shareLinks").where("createdAt", "<", oldest).execute();
}
