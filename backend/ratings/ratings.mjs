import { refusals as bookingRefusals } from "../bookings/refusals.mjs";
import { lockBookingFor, saveBooking } from "../bookings/store.mjs";
import { pageOf } from "../db/paging.mjs";
import { lockDriverOfBooking } from "../drivers/row-lock.mjs";
import { iso } from "../http/schemas.mjs";
import { refusals } from "./refusals.mjs";

export async function rateTrip(ctx, rider, { bookingId, stars, comment }) {
  await lockDriverOfBooking(ctx, bookingId);
  const booking = await lockBookingFor(ctx, rider, bookingId);
  if (booking.status !== "completed") throw bookingRefusals.invalid_state();
  if (booking.stars) throw refusals.already_rated();

  const { riderId, driverId } = booking;
  await ctx.db
    .insertInto("ratings")
    .values({ bookingId, riderId, driverId, stars, comment: comment?.trim() || null, createdAt: ctx.now() })
    .execute();
  await saveBooking(ctx, booking, { stars });
  await ctx.db
    .updateTable("drivers")
    .set((column) => ({ ratingSum: column("ratingSum", "+", stars), ratingCount: column("ratingCount", "+", 1) }))
    .where("userId", "=", driverId)
    .execute();
  return bookingId;
}

const ratingView = (row) => ({ ...row, comment: row.comment ?? undefined, createdAt: iso(row.createdAt) });

export async function showRating(ctx, bookingId) {
  return ratingView(
    await ctx.db.selectFrom("ratings").selectAll().where("bookingId", "=", bookingId).executeTakeFirst()
  );
}

export async function listComments(ctx, cursor) {
  const commented = ctx.db
    .selectFrom("ratings")
    .innerJoin("bookings", "bookings.id", "ratings.bookingId")
    .innerJoin("users", "users.id", "ratings.riderId")
    .selectAll("ratings")
    .select(["bookings.driverName", "bookings.regNo", "users.name as riderName"])
    .where("comment", "is not", null);
  const { rows, next } = await pageOf(commented, {
    by: ["ratings.createdAt", "ratings.bookingId"],
    direction: "desc",
    cursor
  });
  return { items: rows.map((row) => ({ ...ratingView(row), riderName: row.riderName ?? undefined })), next };
}
