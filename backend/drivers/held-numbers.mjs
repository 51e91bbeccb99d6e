import { refusals } from "./refusals.mjs";

const KINDS = {
  licence: { of: (papers) => papers.licenceNo, refusal: () => refusals.licence_in_use({ field: "licenceNo" }) },
  plate: { of: (papers) => papers.vehicle.regNo, refusal: () => refusals.vehicle_in_use({ field: "vehicle.regNo" }) }
};

/** Adds the licence and plate of `papers` to those that a driver holds, or refuses if another driver holds one. */
export async function holdNumbers(ctx, driverId, papers) {
  for (const [kind, { of, refusal }] of Object.entries(KINDS)) {
    const holder = await ctx.db
      .insertInto("heldNumbers")
      .values({ kind, number: of(papers), driverId })
      // An update that changes nothing, so that the holder's row is returned.
      .onConflict((conflict) => conflict.columns(["kind", "number"]).doUpdateSet({ kind }))
      .returning("driverId")
      .executeTakeFirst();
    if (holder.driverId !== driverId) throw refusal();
  }
}

/** Frees a driver's numbers, but for pinned ones and those of the papers `kept`. */
export async function freeNumbers(ctx, driverId, kept) {
  for (const [kind, { of }] of Object.entries(KINDS)) {
    await ctx.db
      .deleteFrom("heldNumbers")
      .where("driverId", "=", driverId)
      .where("kind", "=", kind)
      .where("pinned", "=", 0)
      .$if(Boolean(kept), (query) => query.where("number", "!=", of(kept)))
      .execute();
  }
}

/** Without this a suspended driver could send other numbers, and take the real ones to a new account. */
export const pinNumbers = (ctx, driverId, pinned) =>
  ctx.db
    .updateTable("heldNumbers")
    .set({ pinned: Number(pinned) })
    .where("driverId", "=", driverId)
    .execute();
