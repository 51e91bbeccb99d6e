import { sql } from "kysely";
import { KM_PER_DEGREE, straightKm } from "../../rules/distance.mjs";
import { MINUTE } from "../../rules/india-time.mjs";
import { pickupOf } from "../bookings/store.mjs";
import { prepared } from "../db/prepared.mjs";
import { DRIVER_PROBLEMS, needsOf } from "./eligibility.mjs";
import { hasNoOpenOffer } from "./offer-store.mjs";

export const OFFER_RADIUS_KM = 15;
// Looking close by first keeps the search short in a town full of drivers.
const RADII_KM = [4, OFFER_RADIUS_KM];
const POSITION_LIFE = 2 * MINUTE;
const REST_AFTER_LAPSE = MINUTE;

/** A box that holds the circle, with a margin for the curve of the Earth. */
export function boxAround({ lat, lng }, radiusKm) {
  const latSpan = (radiusKm / KM_PER_DEGREE) * 1.01;
  const lngSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  return { south: lat - latSpan, north: lat + latSpan, west: lng - lngSpan, east: lng + lngSpan };
}

// The index of drivers is cut into bands of a tenth of a degree of latitude. The widest box crosses four.
const BAND = sql`round("lastLat" * 10)`;

function bandsOf({ south }) {
  // The engines round a half differently, so a box that begins on one takes in the band below.
  const first = Math.ceil(south * 10 - 0.5);
  return { band1: first, band2: first + 1, band3: first + 2, band4: first + 3 };
}

const findFreeDrivers = prepared((db, arg) => {
  const needs = new Proxy({}, { get: (_, name) => arg(name) });
  return db
    .selectFrom("drivers")
    .select(["userId", "upiId", "lastLat as lat", "lastLng as lng"])
    .select((eb) =>
      eb
        .selectFrom("offers")
        .select((eb) => eb.fn.max("lapsedAt").as("lapsedAt"))
        .where("bookingId", "=", arg("bookingId"))
        .whereRef("driverId", "=", "drivers.userId")
        .where("lapsedAt", "is not", null)
        .as("lapsedAt")
    )
    .where("vehicleClass", "=", arg("vehicleClass"))
    .where("online", "=", sql.lit(1))
    .where(BAND, "in", ["band1", "band2", "band3", "band4"].map(arg))
    .where((eb) => eb.between("lastLat", arg("south"), arg("north")))
    .where((eb) => eb.between("lastLng", arg("west"), arg("east")))
    .where("lastSeenAt", ">", arg("seenAfter"))
    .where(hasNoOpenOffer("driverId", "drivers.userId"))
    .where((eb) => eb.and(Object.values(DRIVER_PROBLEMS).map((applies) => eb.not(applies(eb, needs)))))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("passes")
            .select("rideId")
            .where("rideId", "=", arg("rideId"))
            .whereRef("passes.driverId", "=", "drivers.userId")
        )
      )
    );
});

/** Who is asked next: `{ driver }`, or else `{ onlyCashDrivers }`, which says whether cash would find one. */
export async function chooseDriver(ctx, booking) {
  const now = ctx.now();
  const pickup = pickupOf(booking);
  const search = {
    bookingId: booking.id,
    rideId: booking.rideId,
    seenAfter: now - POSITION_LIFE,
    ...needsOf(booking, now)
  };
  // With no processor, digital money can only go to the driver's own UPI ID.
  const canBePaid = (driver) => booking.paymentMethod === "cash" || ctx.processor || driver.upiId;

  let free;
  for (const radiusKm of RADII_KM) {
    const box = boxAround(pickup, radiusKm);
    free = (await findFreeDrivers(ctx.db, Object.assign(search, box, bandsOf(box))))
      .map((driver) => ({ km: straightKm(driver, pickup), ...driver }))
      .filter(({ km }) => km <= radiusKm + 1e-9)
      .sort((one, other) => one.km - other.km);
    const driver = free.find((driver) => !driver.lapsedAt && canBePaid(driver));
    if (driver) return { driver };
  }
  const payable = free.filter(canBePaid);
  const driver = payable.find(({ lapsedAt }) => now - lapsedAt >= REST_AFTER_LAPSE);
  return { driver, onlyCashDrivers: free.length > 0 && payable.length === 0 };
}
