import { addIndex, addSparseIndex, belongsTo, counter, primary, required } from "../columns.mjs";

async function createBookings(db) {
  await db.schema
    .createTable("bookings")
    .addColumn("id", "text", primary)
    .addColumn("riderId", "text", belongsTo("users.id"))
    .addColumn("clientRequestId", "text", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    // What the rider asked for.
    .addColumn("vehicleClass", "text", required)
    .addColumn("pickupLat", "double precision")
    .addColumn("pickupLng", "double precision")
    .addColumn("pickupText", "text")
    .addColumn("dropLat", "double precision")
    .addColumn("dropLng", "double precision")
    .addColumn("dropText", "text")
    .addColumn("scheduledAt", "bigint")
    .addColumn("passengers", "integer", required)
    .addColumn("passengerName", "text")
    .addColumn("passengerPhone", "text")
    .addColumn("note", "text")
    .addColumn("paymentMethod", "text", required)
    // The price, with the rule and the pickup time that it came from.
    .addColumn("distanceKm", "double precision", required)
    .addColumn("fareRule", "text", required)
    .addColumn("pricedAt", "bigint", required)
    .addColumn("fareEstimate", "integer", required)
    .addColumn("fareFinal", "integer")
    // A ride is a booking with its replacements and retries.
    .addColumn("rideId", "text", required)
    .addColumn("replacesId", "text")
    .addColumn("replacedById", "text")
    .addColumn("retryOfId", "text")
    // The search, and the driver and car as they were on assignment.
    .addColumn("searchEndsAt", "bigint", required)
    .addColumn("onlyCashDrivers", "integer", counter)
    .addColumn("driverId", "text", (column) => column.references("users.id"))
    .addColumn("vehicleId", "text")
    .addColumn("driverName", "text")
    .addColumn("driverPhotoUrl", "text")
    .addColumn("regNo", "text")
    .addColumn("assignedAt", "bigint")
    .addColumn("promisedAt", "bigint")
    .addColumn("busyFrom", "bigint")
    .addColumn("busyUntil", "bigint")
    // The trip.
    .addColumn("startCode", "text", required)
    .addColumn("wrongCodes", "integer", counter)
    .addColumn("startLockedUntil", "bigint")
    .addColumn("arrivedAt", "bigint")
    .addColumn("waitingFrom", "bigint")
    .addColumn("startedAt", "bigint")
    .addColumn("endedAt", "bigint")
    .addColumn("endedFar", "integer", counter)
    .addColumn("sosAt", "bigint")
    .addColumn("reportedAt", "bigint")
    .addColumn("flaggedAt", "bigint")
    .addColumn("stars", "integer")
    .addColumn("cancelledBy", "text")
    .addColumn("cancelCause", "text")
    .addColumn("cancelFee", "integer", counter)
    .addColumn("deadlinesMet", "text", required)
    // Derived on every save, and null once they no longer apply, which keeps their indexes small.
    .addColumn("dueAt", "bigint")
    .addColumn("eveningAlertAt", "bigint")
    .addColumn("offersFrom", "bigint")
    .addColumn("openPickupAt", "bigint")
    .addColumn("underWayDriverId", "text")
    .addColumn("strikeAt", "bigint")
    .execute();

  await addIndex(db, "bookings", ["riderId", "clientRequestId"]).unique().execute();
  await addIndex(db, "bookings", ["riderId", "id"]).execute();
  await addSparseIndex(db, "bookings", ["driverId", "id"]).execute();
  await addSparseIndex(db, "bookings", ["riderId", "openPickupAt"], "openPickupAt").execute();
  await addSparseIndex(db, "bookings", ["driverId", "openPickupAt"], "openPickupAt").execute();
  await addSparseIndex(db, "bookings", ["driverId", "strikeAt"], "strikeAt").execute();
  await addSparseIndex(db, "bookings", ["openPickupAt", "id"]).execute();
  await addSparseIndex(db, "bookings", ["flaggedAt", "id"]).execute();
  await addSparseIndex(db, "bookings", ["offersFrom", "id"]).execute();
  await addSparseIndex(db, "bookings", ["dueAt", "id"]).execute();
  await addSparseIndex(db, "bookings", ["eveningAlertAt"]).execute();
  await addSparseIndex(db, "bookings", ["underWayDriverId"]).unique().execute();
}

export async function up(db) {
  await createBookings(db);

  await db.schema
    .createTable("bookingEvents")
    .addColumn("bookingId", "text", belongsTo("bookings.id"))
    .addColumn("id", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("actorId", "text")
    .addColumn("reason", "text")
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("bookingEvents_key", ["bookingId", "id"])
    .execute();

  // `openUntil` is null once the offer is answered, withdrawn or lapsed.
  await db.schema
    .createTable("offers")
    .addColumn("id", "text", primary)
    .addColumn("bookingId", "text", belongsTo("bookings.id"))
    .addColumn("driverId", "text", belongsTo("drivers.userId"))
    .addColumn("openUntil", "bigint")
    .addColumn("lapsedAt", "bigint")
    .execute();
  await addSparseIndex(db, "offers", ["bookingId"], "openUntil").unique().execute();
  await addSparseIndex(db, "offers", ["driverId"], "openUntil").unique().execute();
  await addSparseIndex(db, "offers", ["openUntil"]).execute();
  await addSparseIndex(db, "offers", ["bookingId", "driverId", "lapsedAt"], "lapsedAt").execute();

  // Drivers who declined, cancelled or never came, and are not asked again for that ride.
  await db.schema
    .createTable("passes")
    .addColumn("rideId", "text", required)
    .addColumn("driverId", "text", required)
    .addPrimaryKeyConstraint("passes_key", ["rideId", "driverId"])
    .execute();
}
