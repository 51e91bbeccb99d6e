import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Awaiting } from "@/components/placeholder";
import { FIXED_PLACES, savedPlaceIcon, savedPlaceName } from "@/components/saved-place-looks";
import { Screen } from "@/components/screen";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { PlacePicker } from "@/screens/place-picker/place-picker";
import { removePlace, savePlace } from "@/state/profile";
import { useSavedPlaces } from "@/state/reads";
import { NameDialog } from "./name-dialog";

const isFixed = ({ label }) => FIXED_PLACES.includes(label);

/** Home, Market and Hospital, set or not, and then the rider's own. */
const listed = (places) => [
  ...FIXED_PLACES.map((label) => places.find((place) => place.label === label) ?? { label }),
  ...places.filter((place) => !isFixed(place))
];

export function SavedPlacesScreen() {
  const t = useText();
  const query = useSavedPlaces();
  const places = query.data && listed(query.data.items);
  // `step` is "menu", "name" or "pick"; `label` says which place, since a queued place's id changes once it is sent.
  const [{ step, label }, setEditing] = useState({});
  const saved = places?.find((place) => place.label === label);
  const goTo = (next, of = label) => setEditing({ step: next, label: of });
  const close = () => setEditing({});
  const closeAfter = async (saving) => (await saving) && close();

  function problemWith(name) {
    const names = (place) => [place.label, savedPlaceName(place.label)].map((each) => each.toLowerCase());
    const isTaken = places.some((place) => place !== saved && names(place).includes(name.toLowerCase()));
    return isTaken && t("profile.places.nameTaken");
  }

  function rename(name) {
    const { id, lat, lng, addressText: text } = saved;
    closeAfter(savePlace({ id, label: name, place: { lat, lng, text } }));
  }

  if (step === "pick") {
    const save = (place) => closeAfter(savePlace({ id: saved?.id, label, place }));
    return <PlacePicker title={savedPlaceName(label)} current={saved?.id && saved} onPick={save} onBack={close} />;
  }

  return (
    <Screen
      back
      title={t("profile.links.savedPlaces.title")}
      footer={<Button icon={Plus} label={t("profile.places.add")} disabled={!places} onPress={() => goTo("name")} />}
    >
      {!places && <Awaiting query={query} />}
      {places?.map((place) => (
        <Tile
          key={place.id ?? place.label}
          icon={savedPlaceIcon(place.label)}
          tone={place.id ? "accent" : "muted"}
          title={savedPlaceName(place.label)}
          subtitle={place.addressText ?? t("profile.places.notSet")}
          onPress={() => goTo(place.id ? "menu" : "pick", place.label)}
        />
      ))}
      {step === "menu" && saved && (
        <PlaceMenu place={saved} onStep={goTo} onRemove={() => closeAfter(removePlace(saved.id))} onClose={close} />
      )}
      {step === "name" && (
        <NameDialog
          title={saved ? t("profile.places.rename") : t("profile.places.add")}
          label={t("profile.places.name")}
          hint={t("profile.places.nameHint")}
          initial={label}
          maxLength={TEXT_LIMITS.label}
          saveLabel={saved ? t("common.save") : t("common.next")}
          problemWith={problemWith}
          onSave={saved ? rename : (name) => goTo("pick", name)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

function PlaceMenu({ place, onStep, onRemove, onClose }) {
  const t = useText();
  return (
    <Dialog
      title={savedPlaceName(place.label)}
      message={place.addressText}
      onClose={onClose}
      actions={
        <>
          <Button kind="secondary" icon={MapPin} label={t("profile.places.move")} onPress={() => onStep("pick")} />
          {!isFixed(place) && (
            <Button kind="secondary" icon={Pencil} label={t("profile.places.rename")} onPress={() => onStep("name")} />
          )}
          <Button kind="danger" icon={Trash2} label={t("profile.places.remove")} onPress={onRemove} />
          <Button kind="secondary" label={t("common.close")} onPress={onClose} />
        </>
      }
    />
  );
}
