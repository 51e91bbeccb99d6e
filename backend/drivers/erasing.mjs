import { eraseUploadsOf } from "../uploads/store.mjs";

const PERSONAL_COLUMNS = ["name", "photoUrl", "regNo", "upiId", "lastLat", "lastLng", "suspendReason", "searchText"];
const REVIEW_COLUMNS = ["latestId", "approvedId", "waitingSince", "noticeAt", "papersLapseAt"];

/** Removes a user's photos, and a driver's papers, numbers and history. The row stays for the trips that name it. */
export async function erasePapersOf(ctx, userId) {
  await eraseUploadsOf(ctx, userId);
  for (const table of ["applications", "heldNumbers", "driverEvents"]) {
    await ctx.db.deleteFrom(table).where("driverId", "=", userId).execute();
  }
  const emptied = Object.fromEntries([...PERSONAL_COLUMNS, ...REVIEW_COLUMNS].map((column) => [column, null]));
  await ctx.db
    .updateTable("drivers")
    .set({ ...emptied, status: "rejected", approvalStands: 0, online: 0 })
    .where("userId", "=", userId)
    .execute();
}
