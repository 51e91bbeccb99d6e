import { create } from "zustand";

// `Date` has whole seconds, so smaller disagreements are noise, and following them would make countdowns stutter.
const TOLERANCE_MS = 1000;

export const useClock = create(() => ({ offsetMs: 0 }));

export const serverNow = () => Date.now() + useClock.getState().offsetMs;

/** Learns the server's clock from the `Date` header of an answer that took `tookMs` to come. */
export function noteServerDate(header, tookMs) {
  const stamped = Date.parse(header);
  if (Number.isNaN(stamped)) return;
  const now = serverNow();
  if (now > stamped - TOLERANCE_MS && now < stamped + tookMs + 2 * TOLERANCE_MS) return;
  useClock.setState({ offsetMs: stamped + Math.round(tookMs / 2) - Date.now() });
}
