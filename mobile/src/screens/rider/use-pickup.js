import { useMemo } from "react";
import { useLanguage } from "@/locales";
import { fromPoint } from "@/screens/place-picker/place-text";
import { useHere } from "@/state/here";
import { useNearbyPlaces } from "@/state/places";
import { usePlacesAround } from "@/state/places-around";
import { useChosenPickup, useTripDraft } from "@/state/trip-draft";

/** Where a new trip would start: the pickup chosen on Rider home, or else where the phone is. */
export function usePickup() {
  const { here, isLocating } = useHere();
  const chosen = useChosenPickup();
  const places = usePlacesAround(here);
  // Keeps the places around the rider on the phone, for booking with no network.
  useNearbyPlaces(here ?? chosen);
  const language = useLanguage();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the text is in the current language
  const located = useMemo(() => here && fromPoint(here, places), [here, places, language]);
  return { pickup: chosen ?? located, isLocating };
}

/** The draft, starting from `usePickup` until the rider gives it a pickup of its own. */
export function useDraftWithPickup() {
  const draft = useTripDraft();
  const { pickup } = usePickup();
  return { ...draft, pickup: draft.pickup ?? pickup };
}
