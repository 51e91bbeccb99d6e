import { newId } from "../db/ids.mjs";
import { pageOf } from "../db/paging.mjs";
import { array, instant, integer, iso, object, oneOf, string } from "../http/schemas.mjs";

export const eventSchema = object(
  {
    id: string,
    kind: oneOf(["submitted", "approved", "rejected", "suspended", "reinstated", "expired"]),
    items: array(string),
    createdAt: instant
  },
  { version: integer, reason: string, operatorName: string, operatorPhone: string }
);

/** `items` are those that changed, were at fault or expired. */
export async function recordDriverEvent(ctx, driverId, kind, { items = [], ...details } = {}) {
  await ctx.db
    .insertInto("driverEvents")
    .values({ id: newId(), driverId, kind, items: JSON.stringify(items), createdAt: ctx.now(), ...details })
    .execute();
}

const eventOf = (row) => ({
  ...Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)),
  items: JSON.parse(row.items),
  createdAt: iso(row.createdAt)
});

export async function historyOf(ctx, driverId, cursor) {
  const events = ctx.db
    .selectFrom("driverEvents")
    .leftJoin("users", "users.id", "driverEvents.operatorId")
    .selectAll("driverEvents")
    .select(["users.name as operatorName", "users.phone as operatorPhone"])
    .where("driverId", "=", driverId);
  const { rows, next } = await pageOf(events, { by: ["driverEvents.id"], direction: "desc", cursor });
  return { items: rows.map(eventOf), next };
}
