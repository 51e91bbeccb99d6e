import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { read, write } from "../http/routes.mjs";
import { between, cursor, id, instant, integer, listOf, object, string, text } from "../http/schemas.mjs";
import { listComments, rateTrip, showRating } from "./ratings.mjs";

const stars = between(integer, 1, 5);
const comment = text(TEXT_LIMITS.note);
const ratingFields = { bookingId: string, riderId: string, driverId: string, stars, createdAt: instant };

export async function ratingRoutes(app) {
  write(app, "POST", "/ratings", {
    summary: "Rate a completed trip, once",
    roles: ["rider"],
    body: object({ bookingId: id, stars }, { comment }),
    reply: object(ratingFields, { comment }),
    act: (ctx, { user, body }) => rateTrip(ctx, user, body),
    answer: (ctx, request, bookingId) => showRating(ctx, bookingId)
  });

  read(app, "/operator/ratings", {
    summary: "Ratings that have a comment, newest first",
    roles: ["operator"],
    query: object({}, { cursor }),
    reply: listOf(object({ ...ratingFields, comment }, { riderName: string, driverName: string, regNo: string })),
    answer: (ctx, { query }) => listComments(ctx, query.cursor)
  });
}
