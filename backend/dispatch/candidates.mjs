import { sql } from "kysely";
import { withoutSeparators } from "../../rules/digits.mjs";
import { roundKm, straightKm } from "../../rules/distance.mjs";
import { ratingAvgOf } from "../../rules/rating.mjs";
import { pickupOf } from "../bookings/store.mjs";
import { iso } from "../http/schemas.mjs";
import { problemWith } from "./eligibility.mjs";

const MOST_SUITABLE = 20;
const MOST_UNSUITABLE = 10;
const CLOSE_BY_DEGREES = 0.5;

const holds = (eb, column, typed) =>
  eb(eb.fn("lower", [column]), "like", sql`${`%${typed.toLowerCase().replace(/[!%_]/g, "!$&")}%`} escape '!'`);

const matches = (q) => (eb) => {
  const compact = withoutSeparators(q) || q;
  return eb.or([holds(eb, "drivers.name", q), holds(eb, "drivers.regNo", compact), holds(eb, "users.phone", compact)]);
};

/** Drivers for an operator to choose from, nearest first: the suitable, and then the others with the reason. */
export async function listCandidates(ctx, booking, q) {
  const pickup = pickupOf(booking);
  const lngScale = Math.cos((pickup.lat * Math.PI) / 180) ** 2;
  const nearness = sql`("lastLat" - ${pickup.lat}) * ("lastLat" - ${pickup.lat})
    + ("lastLng" - ${pickup.lng}) * ("lastLng" - ${pickup.lng}) * ${lngScale}`;
  const problem = (eb) => problemWith(eb, booking, ctx.now());
  const nearest = ctx.db
    .selectFrom("drivers")
    .innerJoin("users", "users.id", "drivers.userId")
    .selectAll("drivers")
    .select((eb) => ["users.phone", problem(eb).as("problem")])
    .where("drivers.userId", "!=", booking.driverId ?? "")
    .where("users.deletionRequestedAt", "is", null)
    .where("users.phone", "is not", null)
    .$if(Boolean(q?.trim()), (drivers) => drivers.where(matches(q.trim())))
    .orderBy(nearness, (order) => order.asc().nullsLast());

  // Judging every driver in the country is slow, and needless when there are enough close by.
  async function firstOf(query, count) {
    const close = await query
      .where(nearness, "<=", CLOSE_BY_DEGREES ** 2)
      .limit(count)
      .execute();
    return close.length === count ? close : query.limit(count).execute();
  }

  const suitable = nearest.where("drivers.vehicleClass", "=", booking.vehicleClass).where(problem, "is", null);
  const unsuitable = nearest.where(problem, "is not", null);
  const drivers = [...(await firstOf(suitable, MOST_SUITABLE)), ...(await firstOf(unsuitable, MOST_UNSUITABLE))];
  return drivers.map((driver) => {
    const position = ctx.positions.latest(driver.userId, driver);
    return {
      ...driver,
      online: driver.online === 1,
      lastSeenAt: iso(position?.seenAt),
      distanceKm: position ? roundKm(straightKm(position, pickup)) : undefined,
      ratingAvg: ratingAvgOf(driver),
      problem: driver.problem ?? undefined
    };
  });
}
