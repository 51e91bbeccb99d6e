import Siren from "lucide-react-native/icons/siren";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const flagLook = (flag) =>
  flag === "sos" ? { icon: Siren, tone: "danger" } : { icon: TriangleAlert, tone: "caution" };

// These flags stay on a booking for good, so only its history tells whether they were seen to.
const RAISED_BY = { sos: "sos", reported: "reported", ended_far: "completed" };

/** "waiting" or "done" for a flag that an operator must mark as dealt with; nothing for one that passes by itself. */
export function reviewOf(flag, events = []) {
  const lastAt = (wanted) => events.findLastIndex(({ kind }) => kind === wanted);
  const raisedAt = lastAt(RAISED_BY[flag]);
  if (raisedAt < 0) return undefined;
  return lastAt("reviewed") > raisedAt ? "done" : "waiting";
}
