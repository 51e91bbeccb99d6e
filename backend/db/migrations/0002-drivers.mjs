import { addIndex, addSparseIndex, belongsTo, counter, primary, required } from "../columns.mjs";

async function createUploads(db) {
  // SQLite takes PostgreSQL's name for the type. The large value comes last, so reading the others never walks it.
  await db.schema
    .createTable("uploads")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users.id"))
    .addColumn("createdAt", "bigint", required)
    .addColumn("sweepAt", "bigint")
    .addColumn("small", "bytea", required)
    .addColumn("large", "bytea", required)
    .execute();
  await addIndex(db, "uploads", ["userId", "createdAt"]).execute();
  await addSparseIndex(db, "uploads", ["sweepAt"]).execute();

  // What keeps a photo: an application, an approved vehicle, or a booking that has it as a toll proof.
  await db.schema
    .createTable("uploadUses")
    .addColumn("uploadId", "text", belongsTo("uploads.id"))
    .addColumn("recordId", "text", required)
    .addPrimaryKeyConstraint("uploadUses_key", ["uploadId", "recordId"])
    .execute();
}

async function createDrivers(db) {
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
    // Verification. `approvedId` is the last approved application, which is in force while `approvalStands`.
    .addColumn("latestId", "text")
    .addColumn("approvedId", "text")
    .addColumn("approvalStands", "integer", counter)
    .addColumn("suspendReason", "text")
    .addColumn("waitingSince", "bigint")
    .addColumn("queueKey", "text", required)
    .addColumn("searchText", "text")
    .addColumn("noticeAt", "bigint")
    .execute();
  await addIndex(db, "drivers", ["vehicleClass", "online", "lastLat", "lastLng"]).execute();
  // With `searchText` in them, a search reads the index alone until it finds a match.
  await addIndex(db, "drivers", ["queueKey", "searchText"]).execute();
  await addIndex(db, "drivers", ["status", "queueKey", "searchText"]).execute();
  await addSparseIndex(db, "drivers", ["queueKey", "searchText", "waitingSince"], "waitingSince").execute();
  await addSparseIndex(db, "drivers", ["noticeAt", "userId"]).execute();
}

async function createApplications(db) {
  await db.schema
    .createTable("applications")
    .addColumn("id", "text", primary)
    .addColumn("driverId", "text", belongsTo("users.id"))
    .addColumn("version", "integer", required)
    .addColumn("vehicleId", "text", required)
    .addColumn("papers", "text", required)
    .addColumn("submittedAt", "bigint", required)
    .addColumn("review", "text", required)
    .addColumn("decidedAt", "bigint")
    .addColumn("rejectReason", "text")
    .addColumn("rejectItems", "text")
    .execute();
  await addIndex(db, "applications", ["driverId", "version"]).unique().execute();

  // The key is what gives a licence or a plate to one driver only.
  await db.schema
    .createTable("heldNumbers")
    .addColumn("kind", "text", required)
    .addColumn("number", "text", required)
    .addColumn("driverId", "text", belongsTo("users.id"))
    .addColumn("pinned", "integer", counter)
    .addPrimaryKeyConstraint("heldNumbers_key", ["kind", "number"])
    .execute();
  await addIndex(db, "heldNumbers", ["driverId"]).execute();

  await db.schema
    .createTable("driverEvents")
    .addColumn("driverId", "text", belongsTo("users.id"))
    .addColumn("id", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("version", "integer")
    .addColumn("operatorId", "text")
    .addColumn("reason", "text")
    .addColumn("items", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("driverEvents_key", ["driverId", "id"])
    .execute();
}

export async function up(db) {
  await createUploads(db);
  await createDrivers(db);
  await createApplications(db);
}
