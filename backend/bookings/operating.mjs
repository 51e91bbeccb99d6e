import { requireReason } from "../http/refusals.mjs";
import { cancelAs } from "./leaving.mjs";
import { recordEvent, saveBooking } from "./store.mjs";
import { tellDriver } from "./telling.mjs";
import { completeTrip } from "./trip-steps.mjs";

export async function closeStuckTrip(ctx, operator, booking, { outcome, reason }) {
  if (outcome === "cancelled") return cancelAs(ctx, operator, booking, reason);
  await completeTrip(ctx, booking, { actorId: operator.id, reason: requireReason(reason), stuck: true });
  await tellDriver(ctx, booking, "trip_completed");
}

export async function markReviewed(ctx, operator, booking) {
  await saveBooking(ctx, booking, { flaggedAt: null });
  await recordEvent(ctx, booking, "reviewed", { actorId: operator.id });
}
