import { lockDriverOfBooking } from "../drivers/row-lock.mjs";
import { Refusal } from "../http/refusal.mjs";
import { write } from "../http/routes.mjs";
import { bookingSchema } from "./booking-schema.mjs";
import { showBooking } from "./booking-view.mjs";
import { lockBookingFor } from "./store.mjs";

export const answerWithBooking = { reply: bookingSchema, answer: (ctx, { user }, id) => showBooking(ctx, user, id) };

/** As `lockFirst`, for an action that may change the booking's driver too. */
export const itsDriver = (ctx, { params }) => lockDriverOfBooking(ctx, params.id);

/**
 * Adds a write on the caller's own booking `:id`. `act(ctx, booking, request)` gets it locked. The answer is that
 * booking or, if `act` returns one, the booking that replaces it. `lockFirst(ctx, request)` takes any lock that
 * must come before the booking's.
 */
export function bookingAction(app, url, { method = "POST", lockFirst, act, ...definition }) {
  write(app, method, url, {
    ...answerWithBooking,
    ...definition,
    act: async (ctx, request) => {
      await lockFirst?.(ctx, request);
      const booking = await lockBookingFor(ctx, request.user, request.params.id);
      const outcome = await act(ctx, booking, request);
      if (outcome instanceof Refusal) return outcome;
      return outcome?.replacesId === booking.id ? outcome.id : booking.id;
    }
  });
}
