import { read } from "../http/routes.mjs";
import { cursor, instant, listOf, object, string } from "../http/schemas.mjs";
import { listNotifications } from "./inbox.mjs";

const payload = { type: "object", additionalProperties: true };

export async function notificationRoutes(app) {
  read(app, "/notifications", {
    summary: "The caller's notifications after an id, oldest first",
    query: object({}, { after: cursor }),
    reply: listOf(object({ id: string, type: string, payload, createdAt: instant })),
    answer: (ctx, { user, query }) => listNotifications(ctx, user.id, query.after)
  });
}
