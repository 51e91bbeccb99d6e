// Where the drawn map's texts go, so that none prints over another. A box is `{ left, right, top, bottom }`.
import { placeName } from "@/locales/format";
import { BADGE_SIZE } from "./marker-badge";
import { project } from "./projection";

export const MARKER_WIDTH = 132;
export const LINE_HEIGHT = 20;

const MOST_LABELS = 14;
const KIND_ORDER = ["city", "town", "market", "village"];
const LETTER_PX = 7.5;
// Points of the line that a name must keep clear of: closer together than a name is tall, on any phone.
const LINE_STEPS = 32;
const SCALE = { width: 136, height: 28 };
const CONTROLS_HEIGHT = 56;

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** A marker's label is on its outer side, away from the line. */
export const isLabelAbove = (marker, view) => marker.lat > view.lat;

function markerBox(marker, view, frame) {
  const { x, y } = project(marker, view, frame);
  const label = marker.label ?? "";
  const side = Math.max(BADGE_SIZE, Math.min(label.length * LETTER_PX, MARKER_WIDTH)) / 2;
  const box = { left: x - side, right: x + side, top: y - BADGE_SIZE / 2, bottom: y + BADGE_SIZE / 2 };
  if (!label) return box;
  return isLabelAbove(marker, view)
    ? { ...box, top: box.top - LINE_HEIGHT }
    : { ...box, bottom: box.bottom + LINE_HEIGHT };
}

/** On a map too low for it, a label is left out, not cut in half. */
export function withLabelIfItFits(marker, view, frame) {
  const { top, bottom } = markerBox(marker, view, frame);
  return top >= 0 && bottom <= frame.height ? marker : { ...marker, label: undefined };
}

function boxesAlong([from, to]) {
  return Array.from({ length: LINE_STEPS }, (_, step) => {
    const [x, y] = ["x", "y"].map((axis) => from[axis] + ((to[axis] - from[axis]) * step) / LINE_STEPS);
    return { left: x, right: x, top: y, bottom: y };
  });
}

function cornersOf({ width, height }) {
  return [height - SCALE.height, 0].flatMap((top) =>
    [0, width - SCALE.width].map((left) => ({ left, right: left + SCALE.width, top, bottom: top + SCALE.height }))
  );
}

/**
 * `scaleBox` is the first corner that the markers and any controls leave free, if there is one.
 * `labels` are the places whose names fit in the rest, off the line, bigger ones first.
 */
export function placeTexts({ places, markers, line, view, frame, hasControls }) {
  const taken = markers.map((marker) => markerBox(marker, view, frame));
  if (hasControls) taken.push({ left: 0, right: frame.width, top: 0, bottom: CONTROLS_HEIGHT });
  const isFree = (box) => !taken.some((other) => overlap(box, other));

  const scaleBox = cornersOf(frame).find(isFree);
  if (scaleBox) taken.push(scaleBox);

  if (line) taken.push(...boxesAlong(line.map((end) => project(end, view, frame))));

  const labels = [];
  for (const place of [...places].sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind))) {
    const name = placeName(place);
    const { x, y } = project(place, view, frame);
    const box = { left: x - 8, right: x + 14 + name.length * LETTER_PX, top: y - 14, bottom: y + 14 };
    const isInside = box.left > 0 && box.top > 0 && box.right < frame.width && box.bottom < frame.height;
    if (!isInside || !isFree(box)) continue;
    taken.push(box);
    labels.push({ key: `${place.lat},${place.lng}`, name, x, y, isVillage: place.kind === "village" });
    if (labels.length === MOST_LABELS) break;
  }
  return { scaleBox, labels };
}
