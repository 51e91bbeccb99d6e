import { expiringPapers, expiryNotices } from "../../rules/driver-papers.mjs";
import { SECOND } from "../../rules/india-time.mjs";
import { releaseDriver } from "../bookings/release-driver.mjs";
import { forEachRow } from "../db/for-each-row.mjs";
import { transact } from "../db/transact.mjs";
import { notify } from "../notifications/notify.mjs";
import { recordDriverEvent } from "./history.mjs";
import { nextNoticeAt } from "./standing.mjs";
import { findDriver } from "./store.mjs";

const renewalIsWaiting = ({ latest }, { paper, expiresOn }) =>
  latest.review === "waiting" && latest.papers[`${paper}ExpiresOn`] > expiresOn;

async function actOnNotices(ctx, driverId) {
  const now = ctx.now();
  const driver = await findDriver(ctx, driverId, { lock: true });
  if (!driver?.noticeAt || driver.noticeAt > now) return;
  const { papers } = driver.approved;
  await ctx.db
    .updateTable("drivers")
    .set({ noticeAt: nextNoticeAt(papers, now) })
    .where("userId", "=", driverId)
    .execute();
  if (!driver.approvalStands) return;

  // After an outage several notices of one paper are due, and only what is true today is said.
  const due = expiryNotices(papers).filter(({ at }) => at >= driver.noticeAt && at <= now);
  for (const expiry of expiringPapers(papers, now)) {
    if (!due.some(({ paper }) => paper === expiry.paper)) continue;
    if (expiry.daysLeft < 0) {
      await recordDriverEvent(ctx, driverId, "expired", { items: [expiry.paper] });
      await releaseDriver(ctx, driverId, { papersExpired: true });
      await notify(ctx, driverId, "paper_expired", expiry, { sms: true });
    } else if (!renewalIsWaiting(driver, expiry)) {
      await notify(ctx, driverId, "paper_expiring", expiry, { sms: true });
    }
  }
}

function watchExpiries(ctx) {
  const due = ctx.db.selectFrom("drivers").select(["noticeAt", "userId"]).where("noticeAt", "<=", ctx.now());
  return forEachRow(due, ["noticeAt", "userId"], ({ userId }) => transact(ctx, (ctx) => actOnNotices(ctx, userId)));
}

export const sweepTasks = [{ everyMs: 5 * SECOND, run: watchExpiries }];
