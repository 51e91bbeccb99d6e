import { pageOf } from "../db/paging.mjs";
import { prepared } from "../db/prepared.mjs";

const BATCH_SIZE = 500;
// SQLite keeps a prepared statement for each length of insert, so there must be few lengths.
const ROWS_IN_INSERT = 25;

const selectAfter = prepared((db, arg) =>
  db.selectFrom("places").selectAll().where("version", ">", arg("version")).orderBy("version").limit(BATCH_SIZE)
);

/** Yields the rows newer than `version` in batches, oldest first. */
export async function* rowsAfter(db, version) {
  for (let rows = await selectAfter(db, { version }); rows.length > 0;) {
    yield rows;
    rows = await selectAfter(db, { version: rows.at(-1).version });
  }
}

/** Makes other writers of places wait for this transaction, and answers the newest version. */
export async function lockPlaces(db) {
  const { lastVersion } = await db.selectFrom("placeCounter").selectAll().forUpdate().executeTakeFirstOrThrow();
  return lastVersion;
}

/** Stores places after `lastVersion`, which `lockPlaces` gave in the same transaction. */
export async function appendPlaces(db, lastVersion, places) {
  if (places.length === 0) return;
  const rows = places.map((place, at) => ({ ...place, version: lastVersion + at + 1 }));
  for (let at = 0; at < rows.length; at += ROWS_IN_INSERT) {
    await db
      .insertInto("places")
      .values(rows.slice(at, at + ROWS_IN_INSERT))
      .execute();
  }
  await db
    .updateTable("placeCounter")
    .set({ lastVersion: rows.at(-1).version })
    .execute();
}

export const supersede = (db, id) => db.updateTable("places").set({ superseded: 1 }).where("id", "=", id).execute();

/** The operator's places, the latest change first. */
export const pageOfPlaces = (db, cursor) =>
  pageOf(db.selectFrom("places").select(["version", "id"]).where("superseded", "=", 0), {
    by: ["version", "id"],
    direction: "desc",
    cursor
  });
