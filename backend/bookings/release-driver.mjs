import { canBecome, isUnderWay } from "../../rules/booking-states.mjs";
import { goOffline } from "../dispatch/presence.mjs";
import { dropDriver } from "./cancelling.mjs";
import { lockBooking, openBookingsOf } from "./store.mjs";

/**
 * Takes a driver off the road: offline, with no offer and no job but a trip that has started. When it is only that
 * `papersExpired`, a trip under way stays too.
 */
export async function releaseDriver(ctx, driverId, { cause = "driver_unavailable", papersExpired = false } = {}) {
  await goOffline(ctx, driverId);
  for (const { id } of await openBookingsOf(ctx, { id: driverId, role: "driver" })) {
    const job = await lockBooking(ctx, id);
    if (papersExpired && isUnderWay(job)) continue;
    if (canBecome(job.status, "cancelled")) await dropDriver(ctx, job, { cause });
  }
}
