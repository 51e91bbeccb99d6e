import { estimateFares } from "../../rules/fare.mjs";
import { instantOf } from "../../rules/india-time.mjs";
import { CONFIRM_GRACE, scheduleProblem } from "../../rules/schedule.mjs";
import { fareTable } from "./fare-table.mjs";
import { refusals } from "./refusals.mjs";

/** The pickup's instant: now, or a scheduled time inside the window. */
export function requirePickupTime(ctx, scheduledAt) {
  if (!scheduledAt) return ctx.now();
  const problem = scheduleProblem(instantOf(scheduledAt), ctx.now(), CONFIRM_GRACE);
  if (problem) throw refusals[problem]({ field: "scheduledAt" });
  return instantOf(scheduledAt);
}

/** Prices every class, or `onlyClass`, and gives the `rules` and the `pickupAt` that it used. */
export async function estimateTrip(ctx, { pickup, drop, scheduledAt }, onlyClass) {
  const pickupAt = requirePickupTime(ctx, scheduledAt);
  const table = await fareTable(ctx);
  if (onlyClass) table.rules = table.rules.filter(({ vehicleClass }) => vehicleClass === onlyClass);
  const { served, distanceKm, options } = estimateFares(table, { pickup, drop, pickupAt });
  if (!served) throw refusals.route_not_served({ distanceKm });
  return { distanceKm, options, pickupAt, rules: table.rules };
}

/** The rider never pays more than the figure that they saw; a lower one stands. */
export function requireFareAsShown(fareEstimate, shown) {
  if (fareEstimate > shown) throw refusals.fare_changed({ fareEstimate });
}
