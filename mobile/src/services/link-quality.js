import { create } from "zustand";

import { PACE } from "./pace.mjs";

const SAMPLES = 6;
const SLOW_MS = 750;
const POOR_SAMPLES_WHEN_WEAK = 3;

/** "offline" while the last request went unanswered; "weak" while half of the last six were slow or lost. */
export const useLinkQuality = create(() => ({ quality: "online", poor: [] }));

export const linkQuality = () => useLinkQuality.getState().quality;

export const currentPace = () => (linkQuality() === "online" ? PACE.good : PACE.weak);

function note(isPoor, answered) {
  const poor = [...useLinkQuality.getState().poor, isPoor].slice(-SAMPLES);
  const isWeak = poor.filter(Boolean).length >= POOR_SAMPLES_WHEN_WEAK;
  useLinkQuality.setState({ poor, quality: !answered ? "offline" : isWeak ? "weak" : "online" });
}

export const noteAnswer = (tookMs) => note(tookMs > SLOW_MS, true);

// An outage counts once, however many requests meet it: a link that comes back strong is not weak.
export function noteSilence() {
  if (linkQuality() !== "offline") note(true, false);
}
