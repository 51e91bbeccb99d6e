import { sql } from "kysely";
import { DAY, indiaInstant } from "../../rules/india-time.mjs";
import { pageOf } from "../db/paging.mjs";
import { refusals } from "../http/refusals.mjs";
import { iso } from "../http/schemas.mjs";
import { paymentView } from "./payment-view.mjs";

/** Keeps the payments opened from one India date to another, both included. */
export const withinDates = (query, { from, to }) =>
  query
    .$if(Boolean(from), (within) => within.where("payments.createdAt", ">=", indiaInstant(from)))
    .$if(Boolean(to), (within) => within.where("payments.createdAt", "<", indiaInstant(to) + DAY));

export const newestFirst = (query, paging) =>
  pageOf(query, { by: ["payments.createdAt", "payments.id"], direction: "desc", ...paging });

const refundsIn = (db, status) => db.selectFrom("refunds").where("refunds.status", "=", status);

const paiseOwed = (db, status) =>
  refundsIn(db, status)
    .select(({ fn }) => fn.sum("paise").as("paise"))
    .whereRef("paymentId", "=", "payments.id");

const selectEntries = (db) =>
  db
    .selectFrom("payments")
    .innerJoin("bookings", "bookings.id", "payments.id")
    .innerJoin("users as riders", "riders.id", "payments.riderId")
    .leftJoin("users as driverUsers", "driverUsers.id", "payments.driverId")
    .leftJoin("drivers as collectors", "collectors.userId", "payments.collectorId")
    .selectAll("payments")
    .select(["riders.name as riderName", "riders.phone as riderPhone", "driverUsers.phone as driverPhone"])
    .select(["bookings.driverName", "bookings.regNo", "bookings.pickupText", "bookings.dropText"])
    .select(["bookings.fareEstimate", "bookings.waitingCharge", "bookings.tollTotal"])
    .select("collectors.name as collectorName")
    .select([paiseOwed(db, "pending").as("paiseUnderWay"), paiseOwed(db, "by_hand").as("paiseByHand")]);

// `rows` picks a view's payments. `totals` picks its daily totals; a short to-do list is summed from its rows instead.
const VIEWS = {
  paid_twice: { rows: (eb) => eb("payments.paidTwiceAt", "is not", null), totals: (eb) => eb("paidTwice", "=", 1) },
  fees: { rows: (eb) => eb("payments.kind", "=", "fee"), totals: (eb) => eb("kind", "=", "fee") },
  to_return: { rows: (eb) => eb("payments.id", "in", refundsIn(eb, "by_hand").select("paymentId")) }
};

export const BOOK_VIEWS = Object.keys(VIEWS);

function filtered(db, { view, status, method, ...dates }) {
  // A view's own index is far smaller than that of a status or a method. Hiding those keeps the planner on it.
  const column = (name) => (view ? sql`(${sql.ref(`payments.${name}`)} || '')` : `payments.${name}`);
  return withinDates(selectEntries(db), dates)
    .$if(Boolean(view), (query) => query.where(VIEWS[view].rows))
    .$if(Boolean(status), (query) => query.where(column("status"), "=", status))
    .$if(Boolean(method), (query) => query.where(column("method"), "=", method));
}

const SHOWN_AS_STORED = [
  ...["kind", "charge", "settledBy", "carriedById", "collectorName"],
  ...["riderName", "riderPhone", "driverName", "driverPhone", "regNo", "pickupText", "dropText"]
];

const entryView = (row) => ({
  ...paymentView(row),
  ...Object.fromEntries(SHOWN_AS_STORED.map((field) => [field, row[field] ?? undefined])),
  createdAt: iso(row.createdAt),
  owedToDriver: Boolean(row.owedSince) || undefined,
  refundUnderWay: row.paiseUnderWay / 100 || undefined,
  toReturnByHand: row.paiseByHand / 100 || undefined
});

/** A page of the books as rows. `filters` are `view, status, method, from, to`. */
export const pageOfBooks = (ctx, filters, paging) => newestFirst(filtered(ctx.db, filters), paging);

const summedDays = (db, { view, status, method, from, to }) =>
  db
    .selectFrom("paymentTotals")
    .select(["status", "method"])
    .select(({ fn }) => ["count", "charge", "refunded"].map((column) => fn.sum(column).as(column)))
    .$if(Boolean(view), (query) => query.where(VIEWS[view].totals))
    .$if(Boolean(status), (query) => query.where("status", "=", status))
    .$if(Boolean(method), (query) => query.where("method", "=", method))
    .$if(Boolean(from), (query) => query.where("day", ">=", from))
    .$if(Boolean(to), (query) => query.where("day", "<=", to))
    .groupBy(["status", "method"]);

/** Each fare and fee is counted once, on its own payment and by the day on which that was opened. */
async function totalsOf(ctx, filters) {
  const select = filters.view && !VIEWS[filters.view].totals ? filtered : summedDays;
  const groups = await select(ctx.db, filters).execute();
  const totals = { count: 0, cash: 0, digital: 0, unpaid: 0, refunded: 0 };
  for (const group of groups) {
    totals.count += group.count ?? 1;
    totals.refunded += group.refunded;
    totals[moneyKindOf(group)] += group.charge - group.refunded;
  }
  return totals;
}

export function moneyKindOf({ status, method }) {
  if (status === "pending") return "unpaid";
  return method === "cash" ? "cash" : "digital";
}

export async function listBooks(ctx, { cursor, ...filters }) {
  const { rows, next } = await pageOfBooks(ctx, filters, { cursor });
  return { items: rows.map(entryView), next, totals: cursor ? undefined : await totalsOf(ctx, filters) };
}

export async function showEntry(ctx, id) {
  const row = await selectEntries(ctx.db).where("payments.id", "=", id).executeTakeFirst();
  if (!row) throw refusals.not_found();
  const records = await ctx.db
    .selectFrom("paymentRecords")
    .leftJoin("users", "users.id", "paymentRecords.actorId")
    .selectAll("paymentRecords")
    .select(["users.name as actorName", "users.role as actorRole"])
    .where("paymentId", "=", id)
    .orderBy("position")
    .execute();
  return {
    ...entryView(row),
    records: records.map((record) => ({ ...record, amount: record.paise / 100, createdAt: iso(record.createdAt) }))
  };
}
