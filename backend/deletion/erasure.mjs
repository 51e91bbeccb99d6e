import { erasePapersOf } from "../drivers/erasing.mjs";
import { erasePaymentData } from "../payments/erasure.mjs";

const emptied = (columns) => Object.fromEntries(columns.map((column) => [column, null]));

const PASSENGER_COLUMNS = ["passengerName", "passengerPhone"];
const PLACE_COLUMNS = ["pickupLat", "pickupLng", "pickupText", "dropLat", "dropLng", "dropText"];

/** What a booking holds about each of its two parties. */
const PERSONAL_COLUMNS = {
  riderId: [...PLACE_COLUMNS, ...PASSENGER_COLUMNS, "note"],
  driverId: ["driverName", "driverPhotoUrl", "regNo"]
};

async function eraseFromBookings({ db }, party, userId) {
  const ids = db.selectFrom("bookings").select("id").where(party, "=", userId);
  // Whatever anyone typed or was told about a trip can name either party, so all of it goes.
  await db.updateTable("ratings").set({ comment: null }).where("bookingId", "in", ids).execute();
  await db.updateTable("bookingEvents").set({ reason: null }).where("bookingId", "in", ids).execute();
  for (const table of ["notifications", "smsOutbox", "shareLinks"]) {
    await db.deleteFrom(table).where("bookingId", "in", ids).execute();
  }
  await db.updateTable("bookings").set(emptied(PERSONAL_COLUMNS[party])).where(party, "=", userId).execute();
}

// Someone else may have booked for them. A trip that is still to come needs the number, and is the other rider's.
async function eraseAsPassenger({ db }, phone) {
  await db
    .updateTable("bookings")
    .set(emptied(PASSENGER_COLUMNS))
    .where("passengerPhone", "=", phone)
    .where("openPickupAt", "is", null)
    .execute();
}

async function eraseAccount({ db }, { id, phone }) {
  for (const table of ["sessions", "replays", "savedPlaces", "notifications"]) {
    await db.deleteFrom(table).where("userId", "=", id).execute();
  }
  for (const table of ["signInCodes", "smsOutbox"]) await db.deleteFrom(table).where("phone", "=", phone).execute();
  await db
    .updateTable("users")
    .set(emptied(["phone", "name", "role"]))
    .where("id", "=", id)
    .execute();
}

/** Removes every personal detail of a user, in the caller's transaction. Amounts, dates, distances and statuses stay. */
export async function eraseUser(ctx, user) {
  for (const party of Object.keys(PERSONAL_COLUMNS)) await eraseFromBookings(ctx, party, user.id);
  await eraseAsPassenger(ctx, user.phone);
  await erasePaymentData(ctx, user.id);
  await erasePapersOf(ctx, user.id);
  await eraseAccount(ctx, user);
}
