import { hasLiveDriver, isActive, needsDriver } from "../../rules/booking-states.mjs";
import { cancellationTimes } from "../../rules/cancellation.mjs";
import { drivingMinutes, roadKm } from "../../rules/distance.mjs";
import { ratingAvgOf } from "../../rules/rating.mjs";
import { prepared } from "../db/prepared.mjs";
import { iso } from "../http/schemas.mjs";
import { paymentFieldsOf } from "../payments/booking-fields.mjs";
import { contactNumber } from "./contact-number.mjs";
import { flagsOf } from "./flags.mjs";
import { dropOf, pickupOf, requireOwn, ruleOf } from "./store.mjs";

/** Bookings with all that their view needs, so that a poll is one query. */
export const selectForView = (db) =>
  db
    .selectFrom("bookings")
    .innerJoin("users as riders", "riders.id", "bookings.riderId")
    .leftJoin("users as driverUsers", "driverUsers.id", "bookings.driverId")
    .leftJoin("drivers", "drivers.userId", "bookings.driverId")
    .selectAll("bookings")
    .select(["riders.name as riderName", "riders.phone as riderPhone", "driverUsers.phone as driverPhone"])
    .select(["drivers.status as driverStatus", "drivers.upiId as driverUpiId", "drivers.papersLapseAt"])
    .select(["drivers.ratingSum", "drivers.ratingCount", "drivers.lastLat", "drivers.lastLng", "drivers.lastSeenAt"]);

const findForView = prepared((db, arg) => selectForView(db).where("bookings.id", "=", arg("id")));

function whereabouts(row, position) {
  const target = row.status === "in_progress" ? dropOf(row) : pickupOf(row);
  const etaMin = row.status === "arrived" ? 0 : drivingMinutes(roadKm(position, target, ruleOf(row).roadFactor));
  return { lat: position.lat, lng: position.lng, lastSeenAt: iso(position.seenAt), etaMin };
}

async function driverOf(row, user, position, now) {
  // A driver who took a job days ahead is not followed around until it is near.
  const isFollowed = user.role !== "driver" && position && hasLiveDriver(row) && isActive(row, now);
  const driver = {
    name: row.driverName ?? undefined,
    photoUrl: row.driverPhotoUrl ?? undefined,
    regNo: row.regNo ?? undefined,
    verified: row.driverStatus === "approved" && now < (row.papersLapseAt ?? Infinity),
    ratingAvg: ratingAvgOf(row),
    phone: user.role === "rider" ? await contactNumber(row, "driver") : undefined
  };
  if (user.role === "operator") driver.phone = row.driverPhone;
  return isFollowed ? Object.assign(driver, whereabouts(row, position)) : driver;
}

const FIELDS_BY_ROLE = {
  rider: (row) => ({
    clientRequestId: row.clientRequestId,
    startCode: row.startCode,
    passengerPhone: row.passengerPhone ?? undefined,
    // The phone prices a change of time with it.
    fareRule: row.status === "requested" ? ruleOf(row) : undefined
  }),
  driver: async (row) => ({
    rider: { name: row.passengerName ?? row.riderName ?? undefined, phone: await contactNumber(row, "rider") },
    startLockedUntil: iso(row.startLockedUntil)
  }),
  operator: (row, position, now) => ({
    rider: { name: row.riderName, phone: row.riderPhone },
    passengerPhone: row.passengerPhone ?? undefined,
    flags: flagsOf(row, position, now)
  })
};

/** A row of `selectForView` as this user may see it. Empty fields are left out: a poll is counted in bytes. */
export async function viewOf(ctx, user, row) {
  const now = ctx.now();
  const position = row.driverId && ctx.positions.latest(row.driverId, row);
  const { freeCancelUntil, driverLateAt, riderNoShowAt } = cancellationTimes(row);
  const view = {
    id: row.id,
    riderId: row.riderId,
    driverId: row.driverId ?? undefined,
    vehicleId: row.vehicleId ?? undefined,
    status: row.status,
    vehicleClass: row.vehicleClass,
    pickup: pickupOf(row),
    drop: dropOf(row),
    distanceKm: row.distanceKm,
    fareEstimate: row.fareEstimate,
    fareFinal: row.fareFinal ?? undefined,
    scheduledAt: iso(row.scheduledAt),
    passengers: row.passengers,
    passengerName: row.passengerName ?? undefined,
    note: row.note ?? undefined,
    paymentMethod: row.paymentMethod,
    searchEndsAt: iso(needsDriver(row) && row.searchEndsAt),
    onlyCashDrivers: (needsDriver(row) && row.onlyCashDrivers === 1) || undefined,
    freeCancelUntil: iso(freeCancelUntil),
    driverLateAt: iso(driverLateAt),
    riderNoShowAt: iso(user.role === "driver" && riderNoShowAt),
    waitingFrom: iso(row.waitingFrom),
    startedAt: iso(row.startedAt),
    endedAt: iso(row.endedAt),
    cancelledBy: row.cancelledBy ?? undefined,
    cancelCause: row.cancelCause ?? undefined,
    cancelFee: row.cancelFee,
    replacedById: row.replacedById ?? undefined,
    replacesId: row.replacesId ?? undefined,
    retryOfId: row.retryOfId ?? undefined,
    stars: row.stars ?? undefined,
    createdAt: iso(row.createdAt),
    updatedAt: iso(row.updatedAt),
    driver: row.driverId ? await driverOf(row, user, position, now) : undefined
  };
  const ownFields = await FIELDS_BY_ROLE[user.role](row, position, now);
  return Object.assign(view, ownFields, await paymentFieldsOf(ctx, row, user));
}

export async function showBooking(ctx, user, id) {
  const [row] = await findForView(ctx.db, { id });
  return viewOf(ctx, user, requireOwn(row, user));
}
