import { DROP, PICKUP } from "../../backend/testing/samples.mjs";
import { button, expect, option } from "./fixtures.mjs";

/** A rider at the pickup whose saved Market is 30 km off: ₹460 in a sedan by day. */
async function riderWithMarket(world) {
  const rider = await world.rider();
  await rider.post("/me/places", { label: "market", lat: DROP.lat, lng: DROP.lng, addressText: DROP.text });
  return rider;
}

/** Opens Trip setup for that trip, in English. */
export async function openSetup({ world, open }, options) {
  const rider = await riderWithMarket(world);
  const page = await open(rider, { at: PICKUP, ...options });
  await button(page, "Market").click();
  await expect(option(page, /^Sedan/)).toBeVisible();
  return { rider, page };
}

export async function pickTime(page, date, time) {
  await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByLabel("Time", { exact: true }).fill(time);
}

/** The rider's bookings on the server, newest first. */
export const bookingsOf = async (rider) => (await rider.get("/bookings")).items;
