import { addIndex, addSparseIndex, belongsTo, counter, primary, required } from "../columns.mjs";

// The parts of the final fare sit on the booking, so that polling it stays one query.
const FARE_PARTS = ["waitingCharge", "tollTotal", "tollChanges", "fareApproved", "fareDeclined", "fareWaived"];

async function createPayments(db) {
  await db.schema
    .createTable("payments")
    // A payment has its booking's id, so a driver's phone can confirm one that the server has not opened yet.
    .addColumn("id", "text", (column) => primary(column).references("bookings.id"))
    .addColumn("kind", "text", required)
    .addColumn("riderId", "text", belongsTo("users.id"))
    .addColumn("driverId", "text", belongsTo("users.id"))
    .addColumn("createdAt", "bigint", required)
    // `charge` is this booking's own fare or fee; `previousDues` sums the fees whose `carriedById` names this payment.
    .addColumn("charge", "integer", required)
    .addColumn("previousDues", "integer", counter)
    .addColumn("carriedById", "text")
    .addColumn("refunded", "integer", counter)
    .addColumn("method", "text", required)
    .addColumn("status", "text", required)
    // The latest attempt through the processor; once paid, the one that paid.
    .addColumn("attemptId", "text")
    .addColumn("attemptState", "text")
    .addColumn("providerOrderId", "text")
    .addColumn("paidAt", "bigint")
    .addColumn("settledBy", "text")
    .addColumn("receiptNo", "integer")
    .addColumn("collectorId", "text")
    // Set while a fee is in other hands than those of the driver who earned it.
    .addColumn("owedSince", "bigint")
    .addColumn("reportedAt", "bigint")
    .addColumn("paidTwiceAt", "bigint")
    .execute();

  for (const filters of [[], ["status"], ["method"], ["status", "method"], ["kind"], ["driverId"]]) {
    await addIndex(db, "payments", [...filters, "createdAt", "id"]).execute();
  }
  await addIndex(db, "payments", ["riderId", "status", "createdAt"]).execute();
  await addIndex(db, "payments", ["driverId", "status", "createdAt"]).execute();
  await addSparseIndex(db, "payments", ["createdAt", "id", "paidTwiceAt"], "paidTwiceAt").execute();
  await addSparseIndex(db, "payments", ["carriedById"]).execute();
  await addSparseIndex(db, "payments", ["collectorId", "owedSince"], "owedSince").execute();

  // A few rows a day, so that totals cost the same however many payments there are.
  await db.schema
    .createTable("paymentTotals")
    .addColumn("day", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("status", "text", required)
    .addColumn("method", "text", required)
    .addColumn("paidTwice", "integer", required)
    .addColumn("count", "integer", required)
    .addColumn("charge", "bigint", required)
    .addColumn("refunded", "bigint", required)
    .addPrimaryKeyConstraint("paymentTotals_key", ["day", "kind", "status", "method", "paidTwice"])
    .execute();

  // A sequence would leave gaps, and receipts must run without any.
  await db.schema
    .createTable("receiptBooks")
    .addColumn("id", "text", primary)
    .addColumn("lastNo", "integer", required)
    .execute();
}

async function createProcessorWork(db) {
  await db.schema
    .createTable("paymentAttempts")
    .addColumn("id", "text", primary)
    .addColumn("paymentId", "text", belongsTo("payments.id"))
    .addColumn("method", "text", required)
    .addColumn("amount", "integer", required)
    .addColumn("status", "text", required)
    .addColumn("orderId", "text")
    .addColumn("checkoutUrl", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("nextCheckAt", "bigint")
    .execute();

  // One with no attempt is handed back in person.
  await db.schema
    .createTable("refunds")
    .addColumn("id", "text", primary)
    .addColumn("paymentId", "text", belongsTo("payments.id"))
    .addColumn("attemptId", "text", (column) => column.references("paymentAttempts.id"))
    .addColumn("paise", "bigint", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("nextCheckAt", "bigint")
    .execute();

  for (const table of ["paymentAttempts", "refunds"]) {
    await addIndex(db, table, ["paymentId"]).execute();
    await addSparseIndex(db, table, ["nextCheckAt"]).execute();
  }
  await addIndex(db, "refunds", ["status", "paymentId"]).execute();
}

export async function up(db) {
  for (const part of FARE_PARTS) await db.schema.alterTable("bookings").addColumn(part, "integer", counter).execute();

  await db.schema
    .createTable("tolls")
    .addColumn("bookingId", "text", belongsTo("bookings.id"))
    .addColumn("id", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("amount", "integer", required)
    .addColumn("proofUrl", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("removedAt", "bigint")
    .addPrimaryKeyConstraint("tolls_key", ["bookingId", "id"])
    .execute();

  await createPayments(db);
  await createProcessorWork(db);

  // Append-only: the one later change is that deleting an account blanks the reasons.
  await db.schema
    .createTable("paymentRecords")
    .addColumn("paymentId", "text", belongsTo("payments.id"))
    .addColumn("position", "integer", required)
    .addColumn("kind", "text", required)
    .addColumn("paise", "bigint", required)
    .addColumn("method", "text")
    .addColumn("reference", "text")
    .addColumn("actorId", "text")
    .addColumn("reason", "text")
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("paymentRecords_key", ["paymentId", "position"])
    .execute();
}
