import { memo, useState } from "react";
import { shortPlace } from "@/locales/format";
import { usePlacesAround } from "@/state/places-around";
import { MapFrame } from "./map-frame";
import { fitted } from "./projection";

const isPosition = (point) => Number.isFinite(point?.lat);

/** Shows whichever of `pickup`, `drop` and `driver` are given, with a line from the car to where it is going. */
export const TripMap = memo(function TripMap({ pickup, drop, driver, style, children }) {
  const markers = Object.entries({ pickup, drop, driver })
    .filter(([, point]) => isPosition(point))
    .map(([kind, { lat, lng, text }]) => ({ kind, lat, lng, label: text && shortPlace({ text }) }));
  const [from, to] = isPosition(driver) ? [driver, drop ?? pickup] : [pickup, drop];
  const line = isPosition(from) && isPosition(to) ? [from, to] : undefined;
  const places = usePlacesAround(markers[0]);

  // The view keeps the place where the car was first seen, so that it is seen to travel and the map holds still.
  const [carStart, setCarStart] = useState(null);
  if (!carStart && isPosition(driver)) setCarStart(driver);
  const shown = carStart && line && !drop ? [...markers, carStart] : markers;

  return (
    <MapFrame
      viewFor={(frame) => shown.length > 0 && fitted(shown, frame)}
      markers={markers}
      line={line}
      places={places}
      style={style}
    >
      {children}
    </MapFrame>
  );
});
