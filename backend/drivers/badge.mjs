import { DATED_PAPERS, PHOTO_FIELDS } from "../../rules/driver-papers.mjs";
import { ratingAvgOf } from "../../rules/rating.mjs";
import { findBooking } from "../bookings/store.mjs";
import { refusals } from "../http/refusals.mjs";
import { array, instant, integer, iso, number, object, oneOf, string } from "../http/schemas.mjs";
import { applicationsOf, firstApplication, requireDriver } from "./store.mjs";

export const badgeSchema = object(
  {
    name: string,
    photoUrl: string,
    vehicle: object({ regNo: string, vehicleClass: string, seats: integer, photoUrl: string }),
    checked: array(oneOf(Object.keys(PHOTO_FIELDS))),
    checkedAt: instant,
    tripCount: integer
  },
  { experienceYears: integer, ratingAvg: number }
);

/** What was checked of this trip's driver and car, even if the driver has since changed cars. Never the papers. */
export async function showBadge(ctx, user, bookingId) {
  const booking = await findBooking(ctx, bookingId);
  if (!booking?.driverId || booking.riderId !== user.id) throw refusals.not_found();
  const driver = await requireDriver(ctx, booking.driverId);
  const { papers, decidedAt } = await firstApplication(
    applicationsOf(ctx, booking.driverId).where("review", "=", "approved").where("vehicleId", "=", booking.vehicleId)
  );
  return {
    name: booking.driverName,
    photoUrl: booking.driverPhotoUrl,
    vehicle: papers.vehicle,
    checked: ["portrait", "vehiclePhoto", ...DATED_PAPERS.filter((paper) => papers[PHOTO_FIELDS[paper]])],
    checkedAt: iso(decidedAt),
    experienceYears: papers.experienceYears,
    tripCount: driver.tripCount,
    ratingAvg: ratingAvgOf(driver)
  };
}
