import MapPin from "lucide-react-native/icons/map-pin";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { palette, space } from "@/design/tokens";
import { useText } from "@/locales";
import { IconButton } from "../button";
import { Icon } from "../icon";
import { Column } from "../layout";
import { MapFrame } from "./map-frame";
import { zoomed } from "./projection";

const PIN_SIZE = 44;

/** A map that is dragged under a fixed pin. `view` and `onMove` are a useState pair holding `{ lat, lng, kmPerPx }`. */
export function PinMap({ view, onMove, places }) {
  const t = useText();
  return (
    <MapFrame viewFor={() => view} markers={[]} places={places} onMove={onMove}>
      <View style={styles.pin}>
        <Icon icon={MapPin} tone="accent" size={PIN_SIZE} fill={palette.map} />
      </View>
      <Column gap={space.close} style={styles.zoom}>
        <IconButton icon={Plus} label={t("common.zoomIn")} onPress={() => onMove(zoomed(view, 2))} style={styles.key} />
        <IconButton
          icon={Minus}
          label={t("common.zoomOut")}
          onPress={() => onMove(zoomed(view, 0.5))}
          style={styles.key}
        />
      </Column>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    left: "50%",
    top: "50%",
    marginLeft: -PIN_SIZE / 2,
    marginTop: 4 - PIN_SIZE,
    pointerEvents: "none"
  },
  zoom: { position: "absolute", right: space.close, bottom: space.close },
  key: { backgroundColor: palette.raised }
});
