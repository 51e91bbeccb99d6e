import { useState } from "react";
import { useScreenBack } from "@/components/screen-back";
import { useHere } from "@/state/here";
import { useNearbyPlaces } from "@/state/places";
import { PinStep } from "./pin-step";
import { SearchStep } from "./search-step";

const MIDDLE_OF_INDIA = { lat: 23, lng: 80, kmPerPx: 6 };
const VILLAGE_SCALE = 0.04;

/**
 * A whole screen that gives `onPick` a `{ lat, lng, text }`: by search, a saved or recent place, the GPS or a pin.
 * Results nearer to `near` come first, and the pin starts at `current`.
 */
export function PlacePicker({ title, near, current, onPick, onBack }) {
  const { here } = useHere();
  const [keptPlace] = useNearbyPlaces();
  const [typed, setTyped] = useState("");
  const [pinStart, setPinStart] = useState(null);
  const centre = near ?? here ?? keptPlace;

  const openPin = (point = current ?? centre) =>
    setPinStart(point ? { lat: point.lat, lng: point.lng, kmPerPx: VILLAGE_SCALE } : MIDDLE_OF_INDIA);
  const closePin = () => setPinStart(null);
  useScreenBack(pinStart ? closePin : null);

  if (pinStart) return <PinStep title={title} start={pinStart} onPick={onPick} onBack={closePin} />;
  return (
    <SearchStep
      title={title}
      typed={typed}
      onType={setTyped}
      centre={centre}
      showDistances={Boolean(near ?? here)}
      onPick={onPick}
      onPin={openPin}
      onBack={onBack}
    />
  );
}
