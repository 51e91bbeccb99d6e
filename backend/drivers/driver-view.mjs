import { ratingAvgOf } from "../../rules/rating.mjs";
import { strikeCount } from "../dispatch/strikes.mjs";
import { array, boolean, instant, integer, iso, number, object, oneOf, string } from "../http/schemas.mjs";
import { papersSchema } from "./papers.mjs";
import { requireDriver } from "./store.mjs";

export const DRIVER_STATUSES = ["pending", "approved", "rejected", "suspended"];

const { vehicle } = papersSchema.properties;

export const driverSchema = {
  ...papersSchema,
  properties: {
    ...papersSchema.properties,
    ...object(
      {
        userId: string,
        phone: string,
        status: oneOf(DRIVER_STATUSES),
        version: integer,
        review: oneOf(["waiting", "approved", "rejected"]),
        vehicle: { ...vehicle, properties: { id: string, driverId: string, ...vehicle.properties } },
        online: boolean,
        ratingCount: integer,
        tripCount: integer,
        submittedAt: instant
      },
      {
        renewal: papersSchema,
        waitingSince: instant,
        approvedAt: instant,
        papersLapseAt: instant,
        rejectReason: string,
        rejectItems: array(string),
        suspendReason: string,
        lastLat: number,
        lastLng: number,
        lastSeenAt: instant,
        ratingAvg: number,
        strikes: integer
      }
    ).properties
  }
};

/**
 * A DriverProfile. Its papers are those in force, or the latest if none are; newer ones that wait or were rejected
 * are its `renewal`. `version` and `review` are always of the latest.
 */
export function profileOf(driver) {
  const { userId, latest, approved, approvalStands } = driver;
  const shown = approvalStands ? approved : latest;
  return {
    ...shown.papers,
    vehicle: { ...shown.papers.vehicle, id: shown.vehicleId, driverId: userId },
    renewal: shown.id === latest.id ? undefined : latest.papers,
    userId,
    phone: driver.phone,
    status: driver.status,
    version: latest.version,
    review: latest.review,
    submittedAt: iso(latest.submittedAt),
    waitingSince: iso(driver.waitingSince),
    approvedAt: iso(approvalStands && approved.decidedAt),
    papersLapseAt: iso(approvalStands && driver.papersLapseAt),
    rejectReason: latest.rejectReason ?? undefined,
    rejectItems: latest.rejectItems ?? undefined,
    suspendReason: driver.suspendReason ?? undefined,
    online: Boolean(driver.online),
    lastLat: driver.lastLat ?? undefined,
    lastLng: driver.lastLng ?? undefined,
    lastSeenAt: iso(driver.lastSeenAt),
    tripCount: driver.tripCount,
    ratingCount: driver.ratingCount,
    ratingAvg: ratingAvgOf(driver)
  };
}

export async function showDriver(ctx, userId) {
  const driver = await requireDriver(ctx, userId);
  return { ...profileOf(driver), strikes: await strikeCount(ctx, userId) };
}
