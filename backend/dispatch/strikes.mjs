import { STRIKE_WINDOW } from "../../rules/cancellation.mjs";

/** A strike is a booking that the driver cancelled in the last 7 days. */
export async function strikeCount(ctx, driverId) {
  const { strikes } = await ctx.db
    .selectFrom("bookings")
    .select((eb) => eb.fn.countAll().as("strikes"))
    .where("driverId", "=", driverId)
    .where("strikeAt", ">", ctx.now() - STRIKE_WINDOW)
    .executeTakeFirst();
  return strikes;
}
