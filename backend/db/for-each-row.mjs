import { setImmediate } from "node:timers/promises";
import { pageOf } from "./paging.mjs";

/**
 * Calls `work` for each row of a query, a page at a time, letting requests through in between.
 * One row's failure does not hold up the rest; the first is thrown at the end.
 */
export async function forEachRow(query, by, work) {
  const failures = [];
  let cursor;
  do {
    const page = await pageOf(query, { by, cursor, size: 100 });
    for (const row of page.rows) {
      await work(row).catch((error) => failures.push(error));
      await setImmediate();
    }
    cursor = page.next;
  } while (cursor);
  if (failures.length > 0) throw failures[0];
}
