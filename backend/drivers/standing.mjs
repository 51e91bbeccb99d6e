import { expiriesOf, expiryNotices } from "../../rules/driver-papers.mjs";
import { releaseDriver } from "../bookings/release-driver.mjs";
import { freeNumbers } from "./held-numbers.mjs";
import { searchTextOf } from "./queue.mjs";

function statusOf({ suspendReason, approvalStands, latest }) {
  if (suspendReason) return "suspended";
  if (approvalStands) return "approved";
  return latest.review === "rejected" ? "rejected" : "pending";
}

export const nextNoticeAt = (papers, now) => expiryNotices(papers).find(({ at }) => at > now)?.at ?? null;

/** The columns that dispatch and bookings read. Nothing unreviewed replaces what was approved, above all the UPI ID. */
function columnsInForce({ latest, approved }) {
  const { papers, vehicleId } = approved ?? latest;
  const { regNo, vehicleClass, seats } = papers.vehicle;
  return {
    name: papers.name,
    photoUrl: papers.photoUrl,
    vehicleId,
    regNo,
    vehicleClass,
    seats,
    upiId: approved?.papers.upiId ?? null,
    papersLapseAt: expiriesOf(papers)[0]?.lapsesAt ?? null
  };
}

/**
 * The one place where a driver's status changes: it follows from their applications and any suspension.
 * `driver` is the locked record, or `{ userId, phone }` for a new one. A driver who may no longer work is released.
 */
export async function saveStanding(ctx, driver, changes) {
  const next = { ...driver, ...changes };
  const { userId, latest, approved } = next;
  const now = ctx.now();
  const status = statusOf(next);
  const joinsQueue = latest.review === "waiting" && !driver.waitingSince;
  const columns = {
    ...columnsInForce(next),
    status,
    latestId: latest.id,
    approvedId: approved?.id ?? null,
    approvalStands: next.approvalStands ? 1 : 0,
    suspendReason: next.suspendReason ?? null,
    // Correcting an application that is still waiting keeps its place in the queue.
    waitingSince: latest.review === "waiting" ? (driver.waitingSince ?? now) : null,
    queueKey: joinsQueue ? latest.id : driver.queueKey,
    searchText: searchTextOf(next.phone, latest.papers),
    noticeAt: changes.approved ? nextNoticeAt(approved.papers, now) : (driver.noticeAt ?? null)
  };

  await ctx.db
    .insertInto("drivers")
    .values({ userId, ...columns })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(columns))
    .execute();
  await freeNumbers(ctx, userId, status === "rejected" ? null : latest.papers);

  const mayWork = status === "approved" && now < (columns.papersLapseAt ?? Infinity);
  if (driver.status === "approved" && !mayWork)
    await releaseDriver(ctx, userId, { papersExpired: status === "approved" });
}
