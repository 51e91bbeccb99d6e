import { MINUTE } from "../../../rules/india-time.mjs";
import { samplePhoto } from "../../testing/samples.mjs";

export const bookingNow = ({ rider, booking }) => rider.get(`/bookings/${booking.id}`);

export const paymentNow = async (trip) => (await bookingNow(trip)).payment;

export async function addToll({ driver, booking }, amount, extra) {
  const { url: proofUrl } = await driver.upload(await samplePhoto());
  return driver.post(`/bookings/${booking.id}/tolls`, { amount, proofUrl, ...extra });
}

export const end = ({ driver, booking }) => driver.post(`/bookings/${booking.id}/end`);

export const answerFare = ({ rider, booking }, approved, amount) =>
  rider.post(`/bookings/${booking.id}/fare-approval`, { approved, amount });

export const pay = ({ rider, booking }, method, extra) =>
  rider.post("/payments", { bookingId: booking.id, method, ...extra });

export const confirm = ({ driver, booking }, amount, method = "cash") =>
  driver.post(`/payments/${booking.id}/confirm`, { method, amount });

export const settle = (world, { booking }, result, webhook) =>
  world.anonymous.post(`/demo/payments/${booking.id}`, { result, webhook });

export const entryOf = async (world, { booking }) => (await world.operator()).get(`/operator/payments/${booking.id}`);

export const recordKinds = async (world, trip) => (await entryOf(world, trip)).records.map(({ kind }) => kind);

export const adjust = async (world, { booking }, name, body) =>
  (await world.operator()).post(`/operator/payments/${booking.id}/${name}`, { reason: "Agreed by phone", ...body });

/** A trip that its rider cancels after the free time, and whose driver then goes offline. */
export async function lateCancel(world, people) {
  const trip = await world.trip("assigned", people);
  await world.advance(6 * MINUTE);
  await trip.rider.post(`/bookings/${trip.booking.id}/cancel`);
  await trip.driver.post(`/drivers/${trip.driver.id}/online`, { online: false });
  return trip;
}
