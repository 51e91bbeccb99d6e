import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import { ScrollView, StyleSheet } from "react-native";
import { Icon, IconDisc } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { FIXED_PLACES, savedPlaceIcon, savedPlaceName } from "@/components/saved-place-looks";
import { StillWhenHidden } from "@/components/still-when-hidden";
import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { shortPlace } from "@/locales/format";
import { fromSavedPlace } from "@/screens/place-picker/place-text";
import { useRecentPlaces } from "@/state/places";
import { useSavedPlaces } from "@/state/reads";
import { planTrip } from "../navigation";

/** Saved and recent places. One tap opens Trip setup, the next Confirm, and the third books. */
export function Destinations() {
  const t = useText();
  const saved = useSavedPlaces().data?.items ?? [];
  const recent = useRecentPlaces().filter((drop) => !saved.some((place) => place.addressText === drop.text));
  const others = [
    ...saved
      .filter((place) => !FIXED_PLACES.includes(place.label))
      .map((place) => ({
        key: place.id,
        label: place.label,
        icon: savedPlaceIcon(place.label),
        drop: fromSavedPlace(place)
      })),
    ...recent.map((drop) => ({ key: drop.text, label: shortPlace(drop), icon: History, drop }))
  ];
  return (
    <StillWhenHidden>
      <Column gap={space.close}>
        <Heading>{t("rider.home.saved")}</Heading>
        <Row even>
          {FIXED_PLACES.map((label) => (
            <FixedPlace key={label} label={label} place={saved.find((place) => place.label === label)} />
          ))}
        </Row>
        {others.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.others}>
            {others.map(({ key, drop, ...look }) => (
              <Pill key={key} tone="violet" {...look} onPress={() => planTrip({ drop })} />
            ))}
          </ScrollView>
        )}
      </Column>
    </StillWhenHidden>
  );
}

function FixedPlace({ label, place }) {
  const t = useText();
  const name = savedPlaceName(label);
  return (
    <Tile
      label={place ? name : t("rider.home.addPlace", { name })}
      onPress={() =>
        place ? planTrip({ drop: fromSavedPlace(place) }) : router.navigate(`/rider/saved-place?label=${label}`)
      }
      style={styles.fixed}
    >
      <IconDisc icon={savedPlaceIcon(label)} tone={place ? "accent" : "muted"} />
      <Row gap={2}>
        {!place && <Icon icon={Plus} size={14} />}
        <Text bold center size="small" tone={place ? "primary" : "secondary"} style={styles.name}>
          {name}
        </Text>
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  fixed: { flexGrow: 1, alignItems: "center", gap: space.tight, paddingHorizontal: 2 },
  name: { flexShrink: 1 },
  others: { gap: space.close }
});
