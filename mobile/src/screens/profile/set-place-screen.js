import { Redirect, useLocalSearchParams } from "expo-router";
import { FIXED_PLACES, savedPlaceName } from "@/components/saved-place-looks";
import { goBack } from "@/components/screen";
import { PlacePicker } from "@/screens/place-picker/place-picker";
import { savePlace } from "@/state/profile";
import { useSavedPlaces } from "@/state/reads";

/** Sets Home, Market or Hospital straight from its tile on Rider home. */
export function SetPlaceScreen() {
  const { label } = useLocalSearchParams();
  const id = useSavedPlaces().data?.items.find((place) => place.label === label)?.id;
  if (!FIXED_PLACES.includes(label)) return <Redirect href="/rider/saved-places" />;
  const save = async (place) => (await savePlace({ id, label, place })) && goBack();
  return <PlacePicker title={savedPlaceName(label)} onPick={save} />;
}
