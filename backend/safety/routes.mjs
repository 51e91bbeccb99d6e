import { bookingAction } from "../bookings/booking-action.mjs";
import { PUBLIC, read, write } from "../http/routes.mjs";
import { boolean, object, string } from "../http/schemas.mjs";
import { findSharedTrip, shareTrip } from "./share-links.mjs";
import { ENDED_PAGE, tripPage } from "./share-page.mjs";
import { raiseSos } from "./sos.mjs";

export async function safetyRoutes(app) {
  bookingAction(app, "/bookings/:id/sos", {
    summary: "Alert the operators",
    roles: ["rider"],
    act: raiseSos
  });

  write(app, "POST", "/bookings/:id/share", {
    summary: "Get the link by which anyone can follow this trip",
    roles: ["rider"],
    reply: object({ url: string }),
    act: (ctx, { user, params }) => shareTrip(ctx, user, params.id),
    answer: (ctx, { protocol, host }, token) => ({ url: `${ctx.publicUrl ?? `${protocol}://${host}`}/t/${token}` })
  });

  read(app, "/t/:token", {
    summary: "The page of a shared trip",
    roles: PUBLIC,
    query: object({}, { paused: boolean }),
    reply: null,
    answer: async (ctx, { params, query }, reply) => {
      const booking = await findSharedTrip(ctx, params.token);
      const { status, headers, html } = booking ? tripPage(booking, ctx.now(), query.paused) : ENDED_PAGE;
      reply.code(status).headers(headers);
      return html;
    }
  });
}
