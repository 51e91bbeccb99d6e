import { roundKm, straightKm } from "../../rules/distance.mjs";
import { dropOf, lockBooking, pickupOf } from "../bookings/store.mjs";
import { prepared } from "../db/prepared.mjs";
import { lockDriver } from "../drivers/row-lock.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { iso } from "../http/schemas.mjs";
import { assignDriver } from "./assignment.mjs";
import { findProblem } from "./eligibility.mjs";
import { passOver, whileOpen, withdrawOffer } from "./offer-store.mjs";
import { offerToNextDriver } from "./offering.mjs";
import { refusals } from "./refusals.mjs";

const findOpenOffers = prepared((db, arg) =>
  db
    .selectFrom("offers")
    .innerJoin("bookings", "bookings.id", "offers.bookingId")
    .innerJoin("drivers", "drivers.userId", "offers.driverId")
    .select(["offers.id", "bookingId", "openUntil", "bookings.vehicleClass", "passengers", "paymentMethod"])
    .select(["pickupLat", "pickupLng", "pickupText", "dropLat", "dropLng", "dropText", "lastLat", "lastLng"])
    .select(["distanceKm", "fareEstimate", "scheduledAt"])
    .where(whileOpen("driverId"), "=", arg("driverId"))
    .where("openUntil", ">", arg("now"))
);

export async function listOffers(ctx, driverId) {
  const offers = await findOpenOffers(ctx.db, { driverId, now: ctx.now() });
  return offers.map((offer) => ({
    ...offer,
    pickup: pickupOf(offer),
    drop: dropOf(offer),
    pickupKm: roundKm(straightKm({ lat: offer.lastLat, lng: offer.lastLng }, pickupOf(offer))),
    scheduledAt: iso(offer.scheduledAt),
    expiresAt: iso(offer.openUntil)
  }));
}

/** Locks the booking of a driver's offer, then closes the offer, and says whether it was still open. */
async function takeOffer(ctx, driverId, id) {
  const offer = await ctx.db.selectFrom("offers").selectAll().where("id", "=", id).executeTakeFirst();
  if (offer?.driverId !== driverId) throw general.not_found();
  const booking = await lockBooking(ctx, offer.bookingId);
  return { booking, wasOpen: Boolean(await withdrawOffer(ctx, { id, driverId })) && ctx.now() < offer.openUntil };
}

export async function acceptOffer(ctx, driverId, offerId) {
  const driver = await lockDriver(ctx, driverId);
  const { booking, wasOpen } = await takeOffer(ctx, driverId, offerId);
  if (!wasOpen || (await findProblem(ctx, booking, driverId))) throw refusals.offer_expired();
  return assignDriver(ctx, booking, driver, driverId);
}

/** A late decline still counts: the driver does not want to be asked again. */
export async function declineOffer(ctx, driverId, offerId) {
  const { booking } = await takeOffer(ctx, driverId, offerId);
  await passOver(ctx, booking, driverId);
  await withdrawOffer(ctx, { driverId, bookingId: booking.id });
  await offerToNextDriver(ctx, booking);
}
