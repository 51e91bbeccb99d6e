import { sql } from "kysely";
import { newId } from "../db/ids.mjs";
import { argsFor, prepared } from "../db/prepared.mjs";

const insertOffer = prepared((db) =>
  db
    .insertInto("offers")
    .values(argsFor(["id", "bookingId", "driverId", "openUntil"]))
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
);

/** The new offer's id, or undefined when the booking or the driver already has an open one. */
export const openOffer = async (ctx, offer) => (await insertOffer(ctx.db, { id: newId(), ...offer }))[0]?.id;

/** An offer's `column` while it is open, and null after. Open offers are indexed by this. */
export const whileOpen = (column) =>
  sql`cast(case when offers."openUntil" is not null then ${sql.ref(`offers.${column}`)} end as text)`;

/**
 * That the `bookingId` or `driverId` named by `reference` has no open offer. Not `not exists`, which PostgreSQL may
 * turn into a pass over every open offer for each row.
 */
export const hasNoOpenOffer = (column, reference) => (eb) =>
  eb(eb.selectFrom("offers").select("offers.id").whereRef(whileOpen(column), "=", reference), "is", null);

/** Closes the open offer that matches a `bookingId` or `driverId`, and any other columns given, and gives its booking's id. */
export async function withdrawOffer(ctx, match) {
  const offer = await ctx.db
    .updateTable("offers")
    .set({ openUntil: null })
    .where((eb) => eb.and(Object.entries(match).map(([column, value]) => eb(whileOpen(column), "=", value))))
    .returning("bookingId")
    .executeTakeFirst();
  return offer?.bookingId;
}

export async function lapseOffers(ctx) {
  // One that is locked is being closed anyway.
  const over = ctx.db
    .selectFrom("offers")
    .select("id")
    .where("openUntil", "<=", ctx.now())
    .forNoKeyUpdate()
    .skipLocked();
  await ctx.db
    .updateTable("offers")
    .set((eb) => ({ lapsedAt: eb.ref("openUntil"), openUntil: null }))
    .where("id", "in", over)
    .execute();
}

/** The driver is not asked again for this booking, its replacement or its retry. */
export async function passOver(ctx, { rideId }, driverId) {
  await ctx.db
    .insertInto("passes")
    .values({ rideId, driverId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
