import { addIndex, counter, primary, required } from "../columns.mjs";

export async function up(db) {
  // A correction is a new row with the same id, so that a server catches up by reading the versions it lacks.
  await db.schema
    .createTable("places")
    .addColumn("version", "integer", primary)
    .addColumn("id", "text", required)
    .addColumn("superseded", "integer", counter)
    .addColumn("name", "text", required)
    .addColumn("nameHi", "text")
    .addColumn("block", "text")
    .addColumn("district", "text", required)
    .addColumn("state", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("pin", "text")
    .addColumn("population", "integer")
    .execute();
  await addIndex(db, "places", ["id"]).execute();

  // Writers lock this one row, which makes versions commit in order.
  await db.schema.createTable("placeCounter").addColumn("lastVersion", "integer", primary).execute();
  await db.insertInto("placeCounter").values({ lastVersion: 0 }).execute();
}
