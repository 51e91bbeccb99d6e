import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { StyleSheet, View } from "react-native";
import { corner, palette } from "@/design/tokens";
import { IconDisc } from "../icon";
import { END_LOOKS } from "../trip-ends";

export const BADGE_SIZE = 34;

const LOOKS = { ...END_LOOKS, driver: { icon: CarTaxiFront, tone: "caution" } };

export function MarkerBadge({ kind }) {
  return (
    <View style={styles.ground}>
      <IconDisc {...LOOKS[kind]} size={BADGE_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: corner.round, backgroundColor: palette.map }
});
