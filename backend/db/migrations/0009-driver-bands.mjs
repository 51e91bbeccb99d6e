import { sql } from "kysely";

// By latitude alone, a search reads every driver on a strip across India. By band, it goes straight to the longitude.
// The columns after that are all that dispatch asks of a driver, so it never reads the table.
export async function up(db) {
  await db.schema.dropIndex("drivers_vehicleClass_online_lastLat_lastLng").execute();
  await sql`
    create index drivers_whereabouts on drivers (
      "vehicleClass", online, round("lastLat" * 10), "lastLng",
      "lastLat", "lastSeenAt", "userId", status, seats, "papersLapseAt", "upiId"
    )`.execute(db);
}
