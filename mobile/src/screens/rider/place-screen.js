import { router, useLocalSearchParams } from "expo-router";
import { goBack } from "@/components/screen";
import { useText } from "@/locales";
import { PlacePicker } from "@/screens/place-picker/place-picker";
import { changeDraft, choosePickup, startDraft } from "@/state/trip-draft";
import { useDraftWithPickup, usePickup } from "./use-pickup";

/** Rider home's "Where to?". */
export function WhereToScreen() {
  const t = useText();
  const { pickup } = usePickup();
  function pick(drop) {
    startDraft({ drop });
    router.replace("/rider/setup");
  }
  return <PlacePicker title={t("rider.whereTo")} near={pickup} onPick={pick} />;
}

/** Rider home's pickup. */
export function PickupScreen() {
  const t = useText();
  const { pickup } = usePickup();
  function pick(place) {
    choosePickup(place);
    goBack();
  }
  return <PlacePicker title={t("rider.whereFrom")} near={pickup} onPick={pick} />;
}

/** One end of the trip in Trip setup. */
export function TripEndScreen() {
  const t = useText();
  const end = useLocalSearchParams().end === "pickup" ? "pickup" : "drop";
  const draft = useDraftWithPickup();
  function pick(place) {
    changeDraft({ [end]: place });
    goBack();
  }
  return (
    <PlacePicker
      title={t(end === "pickup" ? "rider.whereFrom" : "rider.whereTo")}
      near={draft.pickup ?? draft.drop}
      current={draft[end]}
      onPick={pick}
    />
  );
}
