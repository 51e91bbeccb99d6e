// What the user has done but the server has not yet heard, laid over what the server last said.
import { flowingActions } from "@/services/queue-state.mjs";
import { actionTypes } from "./actions";

const inEffect = (actions) => flowingActions(actions, (action) => action.refusal);

export const readsOf = (action) => actionTypes[action.type].reads?.(action.payload) ?? [];

export const overRead = (data, action, path) => actionTypes[action.type].overRead?.(data, action, path) ?? data;

export const overBooking = (booking, action) => actionTypes[action.type].overBooking?.(booking, action) ?? booking;

export const actionsOver = (path, actions) => inEffect(actions).filter((action) => readsOf(action).includes(path));

export const isOverdue = (action, now) => Boolean(actionTypes[action.type].isOverdue?.(action, now));

function unsentBooking({ id, payload: { shown, ...trip }, createdAt, refusal }, overdue) {
  const status = refusal ? "refused" : overdue ? "unconfirmed" : "waiting";
  const at = new Date(createdAt).toISOString();
  return { ...shown, ...trip, id, clientRequestId: id, status, refusal, createdAt: at, unsent: true };
}

function overlaidBooking(booking, actions) {
  const own = actions.filter(({ payload }) =>
    [booking.id, booking.clientRequestId].includes(payload.bookingId ?? false)
  );
  if (own.length === 0) return booking;
  const refused = own.find((action) => action.refusal);
  const held = refused && { id: refused.id, type: refused.type, refusal: refused.refusal };
  return { ...inEffect(own).reduce(overBooking, booking), unsent: true, held };
}

export function overlaidBookings(bookings, actions, overdueIds) {
  const arrived = (action) => bookings.some((booking) => booking.clientRequestId === action.id);
  const unsent = actions
    .filter((action) => action.type === "book" && !arrived(action))
    .map((action) => unsentBooking(action, overdueIds.includes(action.id)));
  return [...unsent.reverse(), ...bookings].map((booking) => overlaidBooking(booking, actions));
}
