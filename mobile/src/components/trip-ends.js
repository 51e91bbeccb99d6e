import CircleDot from "lucide-react-native/icons/circle-dot";
import MapPin from "lucide-react-native/icons/map-pin";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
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

/** A place's text leads with its name; the district or landmark after the first comma is set smaller. */
export function TripEnd({ end, place, note, brief }) {
  const t = useText();
  const [name, ...rest] = (place?.text || t("common.placeRemoved")).split(", ");
  const detail = [rest.join(", "), note].filter(Boolean).join(" · ");
  return (
    <Row gap={space.block}>
      <Icon {...END_LOOKS[end]} />
      <Column grow>
        <Text bold numberOfLines={brief ? 1 : undefined}>
          {name}
          {Boolean(detail) && <Text size="small" tone="muted" style={{ top: 0 }}>{`  ${detail}`}</Text>}
        </Text>
      </Column>
    </Row>
  );
}
