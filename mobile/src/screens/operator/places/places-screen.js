import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { useScreenBack } from "@/components/screen-back";
import { List } from "@/components/list";
import { KIND_LOOKS } from "@/components/place-kind-looks";
import { Screen } from "@/components/screen";
import { useIsWide } from "@/components/screen-size";
import { SearchField } from "@/components/search-field";
import { Heading } from "@/components/text";
import { Tile } from "@/components/tile";
import { palette } from "@/design/tokens";
import { useText } from "@/locales";
import { placeName, placeRegion } from "@/locales/format";
import { useOperatorPlaces } from "@/state/operator-places";
import { useAfterPause } from "@/state/use-after-pause";
import { NothingOpen } from "../nothing-open";
import { dotted } from "../texts";
import { PlaceFields, SavePlace } from "./place-form";
import { usePlaceDraft } from "./use-place-draft";

export function PlacesScreen() {
  const t = useText();
  const isWide = useIsWide();
  const [typed, setTyped] = useState("");
  const q = useAfterPause(typed.trim());
  const places = useOperatorPlaces(q);
  const draft = usePlaceDraft();
  const formTitle = t(draft.place?.id ? "places.correct" : "places.add");
  const closeForm = draft.place && (() => draft.open(null));
  useScreenBack(closeForm);

  if (draft.place && !isWide) {
    return (
      <Screen title={formTitle} back={closeForm} footer={<SavePlace draft={draft} />}>
        <PlaceFields draft={draft} />
      </Screen>
    );
  }

  const detail = draft.place ? (
    <>
      <Heading>{formTitle}</Heading>
      <PlaceFields draft={draft} />
      <SavePlace draft={draft} />
    </>
  ) : (
    <NothingOpen list={places} icon={MapPin} title={t("places.choose.title")} message={t("places.choose.message")} />
  );
  const empty = q
    ? { icon: Search, title: t("places.notFound.title"), message: t("places.notFound.message") }
    : { icon: MapPin, title: t("places.none.title"), message: t("places.none.message") };

  return (
    <Screen
      wide
      scroll={false}
      back={closeForm || true}
      title={t("places.title")}
      subtitle={t("places.subtitle")}
      detail={detail}
      footer={<Button icon={Plus} label={t("places.add")} onPress={() => draft.open({})} />}
    >
      <SearchField label={t("places.search")} value={typed} onChangeText={setTyped} />
      <List
        key={q}
        query={places}
        header={!q && places.items.length > 0 && <Heading>{t("places.ownHeading")}</Heading>}
        empty={empty}
        renderItem={(place) => (
          <Tile
            {...KIND_LOOKS[place.kind]}
            title={placeName(place)}
            subtitle={dotted(t(`places.kinds.${place.kind}`), placeRegion(place))}
            onPress={() => draft.open(place)}
            style={place.id === draft.place?.id && styles.open}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  open: { borderColor: palette.accent }
});
