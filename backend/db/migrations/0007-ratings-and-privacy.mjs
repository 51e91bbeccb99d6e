import { addIndex, addSparseIndex, belongsTo, primary, required } from "../columns.mjs";

export async function up(db) {
  await db.schema
    .createTable("ratings")
    .addColumn("bookingId", "text", (column) => primary(column).references("bookings.id"))
    .addColumn("riderId", "text", belongsTo("users.id"))
    .addColumn("driverId", "text", belongsTo("users.id"))
    .addColumn("stars", "integer", required)
    .addColumn("comment", "text")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addSparseIndex(db, "ratings", ["createdAt", "bookingId"], "comment").execute();

  await db.schema
    .createTable("shareLinks")
    .addColumn("token", "text", primary)
    .addColumn("bookingId", "text", (column) => belongsTo("bookings.id")(column).unique())
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addIndex(db, "shareLinks", ["createdAt"]).execute();

  // For deletion: the accounts that are still to be erased, and the copies of their details that others hold.
  await addSparseIndex(db, "users", ["deletionRequestedAt", "id"]).where("phone", "is not", null).execute();
  await addSparseIndex(db, "bookings", ["passengerPhone"]).execute();
  await addSparseIndex(db, "notifications", ["bookingId"]).execute();
}
