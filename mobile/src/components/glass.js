import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { fills } from "@/design/tokens";

/** Fills its parent with frosted navy. */
export function Glass() {
  return (
    <BlurView intensity={24} tint="dark" style={styles.fill}>
      <LinearGradient {...fills.card} style={styles.fill} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" }
});
