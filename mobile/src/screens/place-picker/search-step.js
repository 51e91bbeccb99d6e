import History from "lucide-react-native/icons/history";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinned from "lucide-react-native/icons/map-pinned";
import SearchX from "lucide-react-native/icons/search-x";
import { ActivityIndicator, StyleSheet } from "react-native";
import { roadKm } from "@rules/distance.mjs";
import { Button, IconButton } from "@/components/button";
import { Column, Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { KIND_LOOKS } from "@/components/place-kind-looks";
import { Placeholder } from "@/components/placeholder";
import { savedPlaceIcon, savedPlaceName } from "@/components/saved-place-looks";
import { Screen } from "@/components/screen";
import { SearchField } from "@/components/search-field";
import { Heading } from "@/components/text";
import { Tile } from "@/components/tile";
import { palette, space } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { distance, placeDetail, placeName, placeRegion, shortPlace } from "@/locales/format";
import { usePlaceSearch, useRecentPlaces } from "@/state/places";
import { useFares, useSavedPlaces } from "@/state/reads";
import { fromListedPlace, fromSavedPlace } from "./place-text";
import { useLocate } from "./use-locate";

export function SearchStep({ title, typed, onType, centre, showDistances, onPick, onPin, onBack }) {
  const t = useText();
  const search = usePlaceSearch(typed, centre);
  return (
    <Screen title={title} back={onBack ?? true}>
      <SearchField
        autoFocus
        label={t("rider.place.search")}
        value={typed}
        onChangeText={onType}
        right={search.isLoading && <ActivityIndicator color={palette.accent} aria-label={t("common.loading")} />}
      />
      {typed.trim() ? (
        <Results {...search} from={showDistances && centre} onPick={onPick} onPin={onPin} />
      ) : (
        <Shortcuts onPick={onPick} onPin={onPin} />
      )}
    </Screen>
  );
}

function Results({ places, isLoading, error, offline, from, onPick, onPin }) {
  const t = useText();
  const roadFactor = useFares().data?.roadFactor;
  const howFar = (place) => from && roadFactor && distance(Math.max(1, Math.round(roadKm(from, place, roadFactor))));
  const pinAction = { label: t("rider.place.pin"), icon: MapPinned, onPress: () => onPin() };
  return (
    <Column grow={places.length === 0} gap={space.close}>
      {(offline || error) && <Notice tone="caution" message={offline ? t("rider.place.offline") : errorText(error)} />}
      {places.map((place) => (
        <Row key={`${place.name},${place.lat},${place.lng}`}>
          <Column grow>
            <Tile
              {...KIND_LOOKS[place.kind]}
              title={placeName(place)}
              subtitle={[placeRegion(place), howFar(place)].filter(Boolean).join(" · ")}
              right={null}
              onPress={() => onPick(fromListedPlace(place))}
            />
          </Column>
          <IconButton
            icon={MapPinned}
            tone="secondary"
            label={t("rider.place.pinNear", { name: placeName(place) })}
            onPress={() => onPin(place)}
            style={styles.pin}
          />
        </Row>
      ))}
      {places.length > 0 && <Button kind="quiet" {...pinAction} />}
      {places.length === 0 && !isLoading && (
        <Placeholder
          icon={SearchX}
          title={t("rider.place.none")}
          message={t("rider.place.noneHelp")}
          action={pinAction}
        />
      )}
    </Column>
  );
}

function Shortcuts({ onPick, onPin }) {
  const t = useText();
  const locate = useLocate(onPin);
  const saved = useSavedPlaces().data?.items ?? [];
  const recent = useRecentPlaces();
  return (
    <Column gap={space.close}>
      <Tile
        icon={LocateFixed}
        tone="good"
        title={t(locate.busy ? "rider.place.locating" : "rider.place.useGps")}
        onPress={() => locate.run()}
      />
      {locate.error && <Notice tone="caution" message={t(`rider.place.gpsProblem.${locate.error.code}`)} />}
      <Tile icon={MapPinned} title={t("rider.place.pin")} subtitle={t("rider.place.pinHelp")} onPress={() => onPin()} />
      {saved.length > 0 && <Heading>{t("rider.home.saved")}</Heading>}
      {saved.map((place) => (
        <Tile
          key={place.id}
          icon={savedPlaceIcon(place.label)}
          title={savedPlaceName(place.label)}
          subtitle={place.addressText}
          onPress={() => onPick(fromSavedPlace(place))}
        />
      ))}
      {recent.length > 0 && <Heading>{t("rider.place.recent")}</Heading>}
      {recent.map((place) => (
        <Tile
          key={place.text}
          icon={History}
          tone="violet"
          title={shortPlace(place)}
          subtitle={placeDetail(place)}
          onPress={() => onPick(place)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pin: { alignSelf: "stretch", height: "auto" }
});
