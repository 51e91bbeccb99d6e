import { requireReason } from "../http/refusals.mjs";
import { notify } from "../notifications/notify.mjs";
import { attachUpload } from "../uploads/store.mjs";
import { pinNumbers } from "./held-numbers.mjs";
import { recordDriverEvent } from "./history.mjs";
import { refusals } from "./refusals.mjs";
import { saveStanding } from "./standing.mjs";
import { requireDriver } from "./store.mjs";

const lockStanding = (ctx, driverId) => requireDriver(ctx, driverId, { lock: true });

const tell = (ctx, driverId, type) => notify(ctx, driverId, type, {}, { sms: true });

/** Writes the review of the version that the operator saw. The driver's lock lets only one decision through. */
async function decide(ctx, driverId, { version, review, operatorId, reason, items }) {
  const driver = await lockStanding(ctx, driverId);
  if (driver.latest.version !== version || driver.latest.review !== "waiting") throw refusals.application_changed();
  await ctx.db
    .updateTable("applications")
    .set({ review, decidedAt: ctx.now(), rejectReason: reason, rejectItems: JSON.stringify(items) })
    .where("id", "=", driver.latestId)
    .execute();
  await recordDriverEvent(ctx, driverId, review, { version, operatorId, reason, items });
  await tell(ctx, driverId, `papers_${review}`);
  return { driver, latest: { ...driver.latest, review } };
}

/** Puts the papers in force. A suspended driver stays suspended. */
export async function approveDriver(ctx, driverId, { version, operatorId }) {
  const { driver, latest } = await decide(ctx, driverId, { version, review: "approved", operatorId });
  await attachUpload(ctx, latest.papers.vehicle.photoUrl, { userId: driverId, recordId: latest.vehicleId });
  await saveStanding(ctx, driver, { latest, approved: latest, approvalStands: true });
}

/** Rejecting a renewal leaves the approved papers in force. */
export async function rejectDriver(ctx, driverId, { version, reason, items, operatorId }) {
  const faults = { reason: requireReason(reason), items: items ?? [] };
  const { driver, latest } = await decide(ctx, driverId, { version, review: "rejected", operatorId, ...faults });
  await saveStanding(ctx, driver, { latest });
}

/** With no `operatorId` it is the system's doing, which never fails for the driver's status. */
export async function suspendDriver(ctx, driverId, { reason, operatorId }) {
  const suspendReason = requireReason(reason);
  const driver = await lockStanding(ctx, driverId);
  if (driver.status === "suspended" || driver.status === "rejected") {
    if (operatorId) throw refusals.wrong_driver_status();
    return;
  }
  await recordDriverEvent(ctx, driverId, "suspended", { operatorId, reason: suspendReason });
  await tell(ctx, driverId, "driver_suspended");
  await pinNumbers(ctx, driverId, true);
  await saveStanding(ctx, driver, { suspendReason });
}

/** Lifts a suspension only: papers that were never approved, or have been replaced since, still need a review. */
export async function reinstateDriver(ctx, driverId, { operatorId }) {
  const driver = await lockStanding(ctx, driverId);
  if (driver.status !== "suspended") throw refusals.wrong_driver_status();
  await recordDriverEvent(ctx, driverId, "reinstated", { operatorId });
  await tell(ctx, driverId, "driver_reinstated");
  await pinNumbers(ctx, driverId, false);
  await saveStanding(ctx, driver, { suspendReason: null });
}
