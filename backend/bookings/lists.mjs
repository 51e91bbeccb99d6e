import { pageOf } from "../db/paging.mjs";
import { iso } from "../http/schemas.mjs";
import { selectForView, viewOf } from "./booking-view.mjs";
import { isOpen, partyColumnOf } from "./store.mjs";

const SOONEST_FIRST = { by: ["bookings.openPickupAt", "bookings.id"] };
// More than a rider may hold, or a driver can fit into a week.
const ALL_OPEN = 200;

async function viewPage(ctx, user, query, paging) {
  const { rows, next } = await pageOf(query, paging);
  const items = [];
  for (const row of rows) items.push(await viewOf(ctx, user, row));
  return { items, next };
}

export function listOwnBookings(ctx, user, { view, cursor }) {
  const own = selectForView(ctx.db).where(partyColumnOf(user), "=", user.id);
  if (view === "open") return viewPage(ctx, user, own.where(isOpen), { ...SOONEST_FIRST, cursor, size: ALL_OPEN });
  // To its rider, a booking and its replacement are one trip.
  const trips = user.role === "rider" ? own.where("bookings.replacedById", "is", null) : own;
  return viewPage(ctx, user, trips, { by: ["bookings.id"], direction: "desc", cursor });
}

export const OPERATOR_VIEWS = {
  unassigned: { ...SOONEST_FIRST, where: (eb) => eb.and([isOpen(eb), eb("bookings.status", "=", "requested")]) },
  live: { ...SOONEST_FIRST, where: (eb) => eb.and([isOpen(eb), eb("bookings.status", "!=", "requested")]) },
  flagged: {
    by: ["bookings.flaggedAt", "bookings.id"],
    direction: "desc",
    where: (eb) => eb("bookings.flaggedAt", ">", eb.lit(0))
  }
};

export async function listForOperator(ctx, operator, { view, cursor }) {
  const { where, ...order } = OPERATOR_VIEWS[view];
  const page = await viewPage(ctx, operator, selectForView(ctx.db).where(where), { ...order, cursor });
  const { total } = await ctx.db
    .selectFrom("bookings")
    .select((eb) => eb.fn.countAll().as("total"))
    .where(where)
    .executeTakeFirst();
  return { ...page, total };
}

export async function listEvents(ctx, bookingId, cursor) {
  const events = ctx.db
    .selectFrom("bookingEvents")
    .leftJoin("users", "users.id", "bookingEvents.actorId")
    .selectAll("bookingEvents")
    .select(["users.name as actorName", "users.role as actorRole"])
    .where("bookingId", "=", bookingId);
  const { rows, next } = await pageOf(events, { by: ["bookingEvents.id"], cursor, size: 100 });
  return { items: rows.map((row) => ({ ...row, createdAt: iso(row.createdAt) })), next };
}
