import { button, expect, field, heading } from "./fixtures.mjs";

export const onlineSwitch = (page) => page.getByRole("switch", { name: "Online" });

export const moveTo = (page, { lat, lng }) => page.context().setGeolocation({ latitude: lat, longitude: lng });

/** A trip played up to `status`, open on its driver's phone at the pickup. `now()` is the booking on the server. */
export async function openDriverTrip({ world, open }, status, options) {
  const trip = await world.trip(status);
  const { id, pickup } = trip.booking;
  const page = await open(trip.driver, { path: `/driver/trip/${id}`, at: pickup, ...options });
  await expect(page.getByText("Test Rider")).toBeVisible();
  return { ...trip, page, now: () => trip.rider.get(`/bookings/${id}`) };
}

export async function startWith(page, code) {
  await field(page, "Start code").fill(code);
  await button(page, "Start trip").click();
}

export async function endTrip(page) {
  await expect(heading(page, "On the trip")).toBeVisible();
  await button(page, "End trip").click();
  await button(page, "Yes, end it").click();
}

export const anotherCode = (code) => (code === "0000" ? "1111" : "0000");
