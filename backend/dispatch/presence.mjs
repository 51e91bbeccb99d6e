import { prepared } from "../db/prepared.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { boxAround, OFFER_RADIUS_KM } from "./nearest-driver.mjs";
import { withdrawOffer } from "./offer-store.mjs";
import { offerBooking, selectAwaitingOffer } from "./offering.mjs";
import { refusals } from "./refusals.mjs";

// The sweep takes up any others a moment later.
const MOST_OFFERED_AT_ONCE = 5;

const findOnline = prepared((db, arg) =>
  db.selectFrom("drivers").select("online").where("userId", "=", arg("driverId"))
);

const saveDriver = (ctx, driverId, values) =>
  ctx.db.updateTable("drivers").set(values).where("userId", "=", driverId).execute();

async function offerBookingsNear(ctx, position, vehicleClass) {
  const { south, north, west, east } = boxAround(position, OFFER_RADIUS_KM);
  const waiting = await selectAwaitingOffer(ctx)
    .where("vehicleClass", "=", vehicleClass)
    .where((eb) => eb.and([eb.between("pickupLat", south, north), eb.between("pickupLng", west, east)]))
    .orderBy("offersFrom")
    .limit(MOST_OFFERED_AT_ONCE)
    .execute();
  for (const { id } of waiting) await offerBooking(ctx, id);
}

export async function goOnline(ctx, driverId, { lat, lng }) {
  const driver = await lockDriver(ctx, driverId);
  if (driver?.status !== "approved") throw refusals.driver_not_approved();
  if (ctx.now() >= (driver.papersLapseAt ?? Infinity)) throw refusals.documents_expired();
  const missing = Object.entries({ lat, lng }).find(([, value]) => typeof value !== "number");
  if (missing) throw general.invalid_request({ field: missing[0], message: "Going online needs a position." });

  ctx.positions.forget(driverId);
  await saveDriver(ctx, driverId, { online: 1, lastLat: lat, lastLng: lng, lastSeenAt: ctx.now() });
  await offerBookingsNear(ctx, { lat, lng }, driver.vehicleClass);
}

export async function goOffline(ctx, driverId) {
  await saveDriver(ctx, driverId, { online: 0 });
  const bookingId = await withdrawOffer(ctx, { driverId });
  if (bookingId) await offerBooking(ctx, bookingId);
}

export async function reportPosition(ctx, driverId, position) {
  const [driver] = await findOnline(ctx.db, { driverId });
  if (!driver) throw refusals.driver_not_approved();
  ctx.positions.put(driverId, position, ctx.now());
  return { online: driver.online === 1 };
}
