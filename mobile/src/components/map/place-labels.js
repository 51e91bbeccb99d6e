import { placeName } from "@/locales/format";
import { project } from "./projection";

const MOST_LABELS = 14;
const KIND_ORDER = ["city", "town", "market", "village"];
const LETTER_PX = 7.5;

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The places whose names fit on the map, bigger ones first, clear of each other, the markers, the scale and any controls. */
export function placeLabels(places, markers, view, frame, hasControls) {
  const taken = markers
    .map((marker) => project(marker, view, frame))
    .map(({ x, y }) => ({ left: x - 52, right: x + 52, top: y - 42, bottom: y + 42 }));
  taken.push({ left: 0, right: 130, top: frame.height - 34, bottom: frame.height });
  if (hasControls) taken.push({ left: 0, right: frame.width, top: 0, bottom: 56 });

  const labels = [];
  for (const place of [...places].sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind))) {
    const name = placeName(place);
    const { x, y } = project(place, view, frame);
    const box = { left: x - 8, right: x + 14 + name.length * LETTER_PX, top: y - 14, bottom: y + 14 };
    const isInside = box.left > 0 && box.top > 0 && box.right < frame.width && box.bottom < frame.height;
    if (!isInside || taken.some((other) => overlap(box, other))) continue;
    taken.push(box);
    labels.push({ key: `${place.lat},${place.lng}`, name, x, y, isVillage: place.kind === "village" });
    if (labels.length === MOST_LABELS) break;
  }
  return labels;
}
