import { SEARCH_DURATION } from "../../rules/booking-states.mjs";
import { randomDigits } from "../accounts/sign-in.mjs";
import { newId } from "../db/ids.mjs";
import { insertBooking, recordEvent } from "./store.mjs";

/** Stores a booking with the rider's `terms`: an advance one as requested, an instant one already searching. */
export async function openBooking(ctx, terms, { actorId } = {}) {
  const id = newId();
  const now = ctx.now();
  const booking = await insertBooking(
    ctx,
    Object.assign(terms, {
      id,
      clientRequestId: terms.clientRequestId ?? id,
      rideId: terms.rideId ?? id,
      status: terms.scheduledAt ? "requested" : "searching",
      searchEndsAt: terms.scheduledAt ?? now + SEARCH_DURATION,
      startCode: randomDigits(4),
      cancelFee: 0,
      deadlinesMet: "",
      createdAt: now,
      updatedAt: now
    })
  );
  await recordEvent(ctx, booking, booking.status, { actorId });
  return booking;
}
