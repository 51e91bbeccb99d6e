import { DAY, indiaClock, indiaDate, indiaDayStart, indiaInstant } from "../../rules/india-time.mjs";
import { iso } from "../http/schemas.mjs";
import { moneyKindOf, newestFirst, withinDates } from "./books.mjs";

// A driver earns their own fares and fees. An earlier fee that they collect with a fare is another driver's.
const earnedOn = (payment) => payment.charge - payment.refunded;

const paymentsTo = (ctx, driver, dates) =>
  withinDates(ctx.db.selectFrom("payments").where("payments.driverId", "=", driver.id), dates);

function weekAround(at) {
  const monday = indiaDayStart(at) - ((indiaClock(at).day() + 6) % 7) * DAY;
  return Array.from({ length: 7 }, (_, day) => indiaDate(monday + day * DAY));
}

async function feesHeldBy(ctx, driver) {
  const fees = await ctx.db
    .selectFrom("payments")
    .select(["charge", "refunded"])
    .where("collectorId", "=", driver.id)
    .where("owedSince", "is not", null)
    .execute();
  return fees.reduce((sum, fee) => sum + earnedOn(fee), 0);
}

/** Monday to Sunday around a date, or around today. A trip counts on the India day on which it ended. */
export async function weekOfEarnings(ctx, driver, date) {
  const dates = weekAround(date ? indiaInstant(date) : ctx.now());
  const days = new Map(dates.map((day) => [day, { date: day, trips: 0, cash: 0, digital: 0, unpaid: 0 }]));
  const payments = await paymentsTo(ctx, driver, { from: dates[0], to: dates.at(-1) })
    .select(["createdAt", "kind", "status", "method", "charge", "refunded"])
    .execute();
  for (const payment of payments) {
    const day = days.get(indiaDate(payment.createdAt));
    day[moneyKindOf(payment)] += earnedOn(payment);
    if (payment.kind === "trip") day.trips += 1;
  }
  return { days: [...days.values()], feesHeld: await feesHeldBy(ctx, driver) };
}

export async function listEarnings(ctx, driver, { cursor, ...dates }) {
  const query = paymentsTo(ctx, driver, dates)
    .innerJoin("bookings", "bookings.id", "payments.id")
    .selectAll("payments")
    .select(["pickupText", "dropText"]);
  const { rows, next } = await newestFirst(query, { cursor });
  const items = rows.map((row) => ({
    ...row,
    amount: earnedOn(row),
    moneyKind: moneyKindOf(row),
    owedToDriver: Boolean(row.owedSince) || undefined,
    createdAt: iso(row.createdAt)
  }));
  return { items, next };
}
