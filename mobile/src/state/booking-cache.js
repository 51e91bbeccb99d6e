import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import { isOpen } from "./booking-phases";
import { getKept, keepCopy } from "./kept";

const KEPT_TRIPS = 20;

/** Every booking that the server has told this phone of, newest first, whichever request brought it. */
export const useBookingCache = create(() => ({ bookings: [] }));

let turn = 0;
let turnOfBooking = new Map();

export const cachedBookings = () => useBookingCache.getState().bookings;

export const cachedBooking = (id) => cachedBookings().find((booking) => booking.id === id);

/** Taken before a read is sent, so that its answer, if slow, cannot undo a newer one. */
export const nextTurn = () => ++turn;

export function loadBookings() {
  turnOfBooking = new Map();
  useBookingCache.setState({ bookings: getKept("bookings") ?? [] });
}

function publish(bookings) {
  const before = cachedBookings();
  if (bookings.length === before.length && bookings.every((booking, at) => booking === before[at])) return;
  useBookingCache.setState({ bookings });
  keepCopy(
    "bookings",
    bookings.filter((booking, at) => at < KEPT_TRIPS || isOpen(booking))
  );
}

export function storeBookings(incoming, readAt = nextTurn()) {
  const byId = new Map(cachedBookings().map((booking) => [booking.id, booking]));
  const added = [];
  for (const booking of incoming) {
    if (turnOfBooking.get(booking.id) > readAt) continue;
    turnOfBooking.set(booking.id, readAt);
    if (byId.has(booking.id)) byId.set(booking.id, replaceEqualDeep(byId.get(booking.id), booking));
    else added.push(booking);
  }
  publish([...added, ...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)));
}

export const storeBooking = (booking) => storeBookings([booking]);

export const forgetBooking = (id) => publish(cachedBookings().filter((booking) => booking.id !== id));
