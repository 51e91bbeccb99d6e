import { changedItems, endsApproval } from "../../rules/driver-papers.mjs";
import { findUser, updateProfile } from "../accounts/users.mjs";
import { newId } from "../db/ids.mjs";
import { attachUpload, detachUpload } from "../uploads/store.mjs";
import { holdNumbers } from "./held-numbers.mjs";
import { recordDriverEvent } from "./history.mjs";
import { photosOf, tidyPapers } from "./papers.mjs";
import { saveStanding } from "./standing.mjs";
import { findDriver } from "./store.mjs";

// No operator decided on it, so neither it nor its photos are evidence of anything.
async function dropUndecided(ctx, { id, papers }) {
  for (const { url } of photosOf(papers)) await detachUpload(ctx, url, id);
  await ctx.db.deleteFrom("applications").where("id", "=", id).execute();
}

/** Stores a whole application as the driver's next version, to wait for review. */
export async function submitPapers(ctx, userId, sent) {
  const papers = tidyPapers(sent);
  const { phone } = await findUser(ctx, userId);
  const driver = (await findDriver(ctx, userId, { lock: true })) ?? { userId, phone };
  const previous = driver.latest;
  const changed = previous ? changedItems(previous.papers, papers) : [];
  if (previous?.review === "approved" && !changed.length) return;

  const sameVehicle = previous && !changed.includes("vehicle") && !changed.includes("vehiclePhoto");
  const latest = {
    id: newId(),
    driverId: userId,
    version: (previous?.version ?? 0) + 1,
    vehicleId: sameVehicle ? previous.vehicleId : newId(),
    papers,
    submittedAt: ctx.now(),
    review: "waiting"
  };
  await holdNumbers(ctx, userId, papers);
  for (const { url, field } of photosOf(papers)) await attachUpload(ctx, url, { userId, recordId: latest.id, field });
  await ctx.db
    .insertInto("applications")
    .values({ ...latest, papers: JSON.stringify(papers) })
    .execute();
  if (previous?.review === "waiting") await dropUndecided(ctx, previous);

  await updateProfile(ctx, userId, { name: papers.name });
  await recordDriverEvent(ctx, userId, "submitted", { version: latest.version, items: changed });
  const approvalStands = driver.approvalStands && !endsApproval(driver.approved.papers, papers);
  await saveStanding(ctx, driver, { latest, approvalStands });
}
