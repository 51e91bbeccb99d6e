import CircleDot from "lucide-react-native/icons/circle-dot";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet } from "react-native";
import { space } from "@/design/tokens";
import { placeDetail, shortPlace } from "@/locales/format";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

export const END_LOOKS = {
  pickup: { icon: CircleDot, tone: "good" },
  drop: { icon: MapPin, tone: "accent" }
};

/** Where a trip starts and ends. `brief` keeps each end to one line, for lists. */
export function TripEnds({ pickup, drop, pickupNote, dropNote, brief }) {
  return (
    <Column gap={space.close}>
      <TripEnd end="pickup" place={pickup} note={pickupNote} brief={brief} />
      <TripEnd end="drop" place={drop} note={dropNote} brief={brief} />
    </Column>
  );
}

export function TripEnd({ end, place, note, brief }) {
  const detail = [placeDetail(place), note].filter(Boolean).join(" · ");
  return (
    <Row gap={space.block}>
      <Icon {...END_LOOKS[end]} />
      <Text bold numberOfLines={brief ? 1 : undefined} style={styles.name}>
        {shortPlace(place)}
        {Boolean(detail) && <Text size="small" tone="muted" style={styles.detail}>{`  ${detail}`}</Text>}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: 0 },
  detail: { top: 0 }
});
