// The trip that the rider is putting together. It is kept on the phone, so a closed app or a reload loses none of it.
import { useState } from "react";
import { estimateFares } from "@rules/fare.mjs";
import { HOUR, isNight } from "@rules/india-time.mjs";
import { serverNow } from "@/services/clock";
import { bookRide } from "./bookings";
import { getKept, keepCopy, useKept } from "./kept";
import { useFares } from "./reads";
import { useAtServerTime } from "./use-server-now";

const BLANK_DRAFT = { vehicleClass: "sedan", passengers: 1, paymentMethod: "cash", note: "" };
const CHOSEN_PICKUP_LASTS = HOUR;

export const useTripDraft = () => useKept("tripDraft", BLANK_DRAFT)[0];

export const changeDraft = (change) => keepCopy("tripDraft", { ...BLANK_DRAFT, ...getKept("tripDraft"), ...change });

export const startDraft = (trip) => keepCopy("tripDraft", { ...BLANK_DRAFT, ...trip });

export const clearDraft = () => keepCopy("tripDraft", undefined);

/** A pickup chosen on Rider home stands in for the GPS, until the rider may well have moved on. */
export const choosePickup = (place) => keepCopy("chosenPickup", place && { place, at: serverNow() });

export function useChosenPickup() {
  const [chosen] = useKept("chosenPickup", null);
  const isFresh = useAtServerTime((now) => Boolean(chosen) && now - chosen.at < CHOSEN_PICKUP_LASTS);
  return isFresh ? chosen.place : undefined;
}

/** What a rider chose for a booking, other than its time: enough to book the same trip again. */
export function tripOf({ pickup, drop, vehicleClass, passengers, paymentMethod, note, passengerName, passengerPhone }) {
  return { pickup, drop, vehicleClass, passengers, paymentMethod, note: note ?? "", passengerName, passengerPhone };
}

/** Queues the booking at the fare that the rider saw, and resolves with its id on this phone. */
export function bookTrip(trip, { fareEstimate, distanceKm, retryOfId }) {
  const scheduledAt = trip.scheduledAt && new Date(trip.scheduledAt).toISOString();
  return bookRide({ ...tripOf(trip), scheduledAt, fareEstimate, retryOfId }, { distanceKm });
}

function estimateOf(table, { pickup, drop, scheduledAt, vehicleClass }, now) {
  if (!table || !pickup || !drop) return {};
  const estimate = estimateFares(table, { pickup, drop, pickupAt: scheduledAt ?? now });
  const ofClass = (each) => each.vehicleClass === vehicleClass;
  return { ...estimate, chosen: estimate.options.find(ofClass), rule: table.rules.find(ofClass) };
}

/** Prices a trip on the phone, from the kept fare table. `chosen` and `rule` are those of the trip's own class. */
export function useEstimate(trip) {
  const fares = useFares();
  // The time changes a fare only where day turns to night, or back.
  useAtServerTime(isNight);
  return { fares, ...estimateOf(fares.data, trip, serverNow()) };
}

/** The same, at the prices of the moment that the screen opened, so that a fare never changes under the finger. */
export function useHeldEstimate(trip) {
  const fares = useFares();
  const [held] = useState(() => ({ table: fares.data, now: serverNow() }));
  return { fares, ...estimateOf(held.table, trip, held.now) };
}
