import { prepared } from "../db/prepared.mjs";
import { iso } from "../http/schemas.mjs";

const PAGE_SIZE = 50;

const inbox = (db, arg) =>
  db
    .selectFrom("notifications")
    .select(["id", "type", "payload", "createdAt"])
    .where("userId", "=", arg("userId"))
    .limit(PAGE_SIZE);

const findNewest = prepared((db, arg) => inbox(db, arg).orderBy("id", "desc"));
const findAfter = prepared((db, arg) => inbox(db, arg).where("id", ">", arg("after")).orderBy("id"));

/** Oldest first: those that follow the id `after`, or else the latest page. */
export async function listNotifications(ctx, userId, after) {
  const rows = after ? await findAfter(ctx.db, { userId, after }) : (await findNewest(ctx.db, { userId })).reverse();
  return {
    items: rows.map((row) => ({ ...row, payload: JSON.parse(row.payload), createdAt: iso(row.createdAt) })),
    next: after && rows.length === PAGE_SIZE ? rows.at(-1).id : null
  };
}
