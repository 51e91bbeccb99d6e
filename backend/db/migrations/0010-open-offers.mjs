import { sql } from "kysely";

// These shared one condition, `openUntil is not null`. After a quiet spell PostgreSQL takes all such indexes for empty,
// and reads the whole of any one of them. With an expression of its own, each look-up fits one index only.
export async function up(db) {
  for (const column of ["bookingId", "driverId"]) {
    // Without the cast, SQLite does not use the index to compare with a column.
    const whileOpen = sql`cast(case when "openUntil" is not null then ${sql.ref(column)} end as text)`;
    await db.schema.dropIndex(`offers_${column}`).execute();
    await sql`
      create unique index ${sql.id(`offers_open_${column}`)} on offers (${whileOpen}) where ${whileOpen} is not null
    `.execute(db);
  }
}
