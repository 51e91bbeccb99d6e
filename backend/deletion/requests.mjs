import { isActive, isFinished } from "../../rules/booking-states.mjs";
import { endSessionsOf } from "../accounts/sessions.mjs";
import { cancelBooking } from "../bookings/cancelling.mjs";
import { releaseDriver } from "../bookings/release-driver.mjs";
import { lockBooking, lockReplacement, openBookingsOf } from "../bookings/store.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { refusals } from "./refusals.mjs";

const CAUSE = "account_deleted";

// Locked, so that none can get a driver or begin between the check and the cancellation.
async function lockOpenBookings(ctx, user) {
  const locked = [];
  for (const { id } of await openBookingsOf(ctx, user)) {
    const booking = await lockBooking(ctx, id);
    // It may have been replaced while this waited for the lock.
    locked.push(user.role === "rider" ? await lockReplacement(ctx, booking) : booking);
  }
  return locked.filter((booking) => !isFinished(booking));
}

export async function requestDeletion(ctx, user) {
  await lockDriver(ctx, user.id);
  const bookings = await lockOpenBookings(ctx, user);
  if (bookings.some((booking) => isActive(booking, ctx.now()))) throw refusals.active_trip();

  // Asking again must not put the day off.
  await ctx.db
    .updateTable("users")
    .set({ deletionRequestedAt: ctx.now() })
    .where("id", "=", user.id)
    .where("deletionRequestedAt", "is", null)
    .execute();
  if (user.role === "driver") await releaseDriver(ctx, user.id, { cause: CAUSE });
  else for (const booking of bookings) await cancelBooking(ctx, booking, { cause: CAUSE, actorId: user.id });
  await endSessionsOf(ctx, user.id);
}

export async function keepAccount(ctx, user) {
  await ctx.db
    .updateTable("users")
    .set({ deletionRequestedAt: null })
    .where("id", "=", user.id)
    .where("phone", "is not", null)
    .execute();
}
