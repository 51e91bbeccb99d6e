import { belongsTo, primary, required } from "../columns.mjs";

const STARTING_FARES = [
  { vehicleClass: "hatchback", baseFare: 80, perKm: 10, minFare: 250, waitPerMin: 2 },
  { vehicleClass: "sedan", baseFare: 100, perKm: 12, minFare: 300, waitPerMin: 2 },
  { vehicleClass: "suv", baseFare: 150, perKm: 16, minFare: 450, waitPerMin: 3 },
  { vehicleClass: "large", baseFare: 250, perKm: 22, minFare: 800, waitPerMin: 4 }
];

export async function up(db) {
  await db.schema
    .createTable("fareRules")
    .addColumn("vehicleClass", "text", primary)
    .addColumn("baseFare", "integer", required)
    .addColumn("perKm", "double precision", required)
    .addColumn("minFare", "integer", required)
    .addColumn("nightMultiplier", "double precision", required)
    .addColumn("waitPerMin", "double precision", required)
    .addColumn("roadFactor", "double precision", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();
  const common = { nightMultiplier: 1.25, roadFactor: 1.25, updatedAt: Date.now() };
  await db
    .insertInto("fareRules")
    .values(STARTING_FARES.map((rule) => ({ ...rule, ...common })))
    .execute();

  await db.schema
    .createTable("fareChanges")
    .addColumn("id", "text", primary)
    .addColumn("operatorId", "text", belongsTo("users.id"))
    .addColumn("vehicleClass", "text")
    .addColumn("changes", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
}
