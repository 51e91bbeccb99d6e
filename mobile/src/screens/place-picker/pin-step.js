import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Caption } from "@/components/caption";
import { Field } from "@/components/field";
import { PinMap } from "@/components/map/pin-map";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { usePlacesAround } from "@/state/places-around";
import { fromPoint } from "./place-text";

// Further out than this, a fingertip covers several villages.
const COARSEST_KM_PER_PX = 0.2;

export function PinStep({ title, start, onPick, onBack }) {
  const t = useText();
  const [view, setView] = useState(start);
  const [landmark, setLandmark] = useState("");
  const places = usePlacesAround(view);
  const isCloseEnough = view.kmPerPx <= COARSEST_KM_PER_PX;
  return (
    <Screen
      title={title}
      subtitle={t("rider.place.dragHint")}
      back={onBack}
      footer={
        <>
          <Caption icon={MapPin} title={isCloseEnough ? fromPoint(view, places).text : t("rider.place.zoomIn")} />
          <Field
            label={t("rider.place.landmark")}
            placeholder={t("rider.place.landmarkExample")}
            value={landmark}
            onChangeText={setLandmark}
            maxLength={TEXT_LIMITS.name}
          />
          <Button
            icon={Check}
            label={t("rider.place.useThis")}
            disabled={!isCloseEnough}
            onPress={() => onPick(fromPoint(view, places, landmark))}
          />
        </>
      }
    >
      <PinMap view={view} onMove={setView} places={places} />
    </Screen>
  );
}
