import { addIndex, addSparseIndex, belongsTo, counter, primary, required } from "../columns.mjs";

export async function up(db) {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("phone", "text", (column) => column.unique())
    .addColumn("name", "text")
    .addColumn("role", "text")
    .addColumn("language", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("deletionRequestedAt", "bigint")
    .execute();
  await addIndex(db, "users", ["role"]).execute();
  await addSparseIndex(db, "users", ["deletionRequestedAt"]).execute();

  await db.schema
    .createTable("signInCodes")
    .addColumn("phone", "text", primary)
    .addColumn("codeHash", "text")
    .addColumn("expiresAt", "bigint", required)
    .addColumn("wrongTries", "integer", counter)
    .addColumn("sentTimes", "text", required)
    .execute();
  await addIndex(db, "signInCodes", ["expiresAt"]).execute();

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", belongsTo("users.id"))
    .addColumn("lastUsedAt", "bigint", required)
    .execute();
  await addIndex(db, "sessions", ["userId"]).execute();
  await addIndex(db, "sessions", ["lastUsedAt"]).execute();

  await db.schema
    .createTable("replays")
    .addColumn("userId", "text", belongsTo("users.id"))
    .addColumn("clientRequestId", "text", required)
    .addColumn("route", "text", required)
    .addColumn("recordId", "text")
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("replays_key", ["userId", "clientRequestId", "route"])
    .execute();
  await addIndex(db, "replays", ["createdAt"]).execute();

  await db.schema
    .createTable("savedPlaces")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users.id"))
    .addColumn("label", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("addressText", "text", required)
    .execute();
  await addIndex(db, "savedPlaces", ["userId"]).execute();

  await db.schema
    .createTable("notifications")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users.id"))
    .addColumn("type", "text", required)
    .addColumn("payload", "text", required)
    .addColumn("bookingId", "text")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addIndex(db, "notifications", ["userId", "id"]).execute();
  await addIndex(db, "notifications", ["createdAt"]).execute();

  await db.schema
    .createTable("smsOutbox")
    .addColumn("id", "text", primary)
    .addColumn("phone", "text", required)
    .addColumn("template", "text", required)
    .addColumn("language", "text", required)
    .addColumn("text", "text", required)
    .addColumn("bookingId", "text")
    .addColumn("tries", "integer", counter)
    .addColumn("nextTryAt", "bigint", required)
    .addColumn("staleAt", "bigint", required)
    .execute();
  await addIndex(db, "smsOutbox", ["nextTryAt"]).execute();
  await addIndex(db, "smsOutbox", ["bookingId"]).execute();
}
