import { sql } from "kysely";
import { refusals } from "../http/refusals.mjs";

const PAGE_SIZE = 20;

/**
 * One page of a query, by key. `by` is a unique text column, or a number column and then a unique text one;
 * each must be selected under its own name. Answers `{ rows, next }`.
 */
export async function pageOf(query, { by, direction = "asc", cursor, size = PAGE_SIZE }) {
  let paged = by.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(size + 1);
  if (cursor) {
    const match = (by.length === 1 ? /^(\w+)$/ : /^(-?\d{1,15})\.(\w+)$/).exec(cursor);
    if (!match) throw refusals.invalid_request({ field: "cursor" });
    const key = by.length === 1 ? [match[1]] : [Number(match[1]), match[2]];
    const columns = sql.join(by.map((column) => sql.ref(column)));
    paged = paged.where(sql`(${columns})`, direction === "asc" ? ">" : "<", sql`(${sql.join(key)})`);
  }
  const found = await paged.execute();
  // Moved, not copied: on a busy server V8 makes the driver's result old at birth, and rows left in it swell the heap.
  const rows = found.splice(0, size);
  const keyOf = (row) => by.map((column) => row[column.split(".").at(-1)]).join(".");
  return { rows, next: found.length > 0 ? keyOf(rows.at(-1)) : null };
}
