import { addIndex, counter, required } from "../columns.mjs";

export async function up(db) {
  // What is in force for a driver: everything that dispatch and a booking read.
  await db.schema
    .createTable("drivers")
    .addColumn("userId", "text", (column) => column.primaryKey().notNull().references("users.id"))
    .addColumn("status", "text", required)
    .addColumn("name", "text")
    .addColumn("photoUrl", "text")
    .addColumn("vehicleId", "text", required)
    .addColumn("regNo", "text")
    .addColumn("vehicleClass", "text", required)
    .addColumn("seats", "integer", required)
    .addColumn("upiId", "text")
    .addColumn("papersLapseAt", "bigint")
    .addColumn("online", "integer", counter)
    .addColumn("lastLat", "double precision")
    .addColumn("lastLng", "double precision")
    .addColumn("lastSeenAt", "bigint")
    .addColumn("ratingSum", "integer", counter)
    .addColumn("ratingCount", "integer", counter)
    .addColumn("tripCount", "integer", counter)
    .execute();
  await addIndex(db, "drivers", ["vehicleClass", "online", "lastLat", "lastLng"]).execute();
}
