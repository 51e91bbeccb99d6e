import { primary, required } from "../columns.mjs";

export async function up(db) {
  // One row, which says whether this is a demo's database or a real one.
  await db.schema
    .createTable("databaseUse")
    .addColumn("id", "integer", primary)
    .addColumn("kind", "text", required)
    .execute();

  await db.schema
    .createTable("hourlyCounts")
    .addColumn("hourEndsAt", "bigint", required)
    .addColumn("subject", "text", required)
    .addColumn("used", "integer", required)
    .addPrimaryKeyConstraint("hourlyCounts_key", ["hourEndsAt", "subject"])
    .execute();
}
