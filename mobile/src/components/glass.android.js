import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { fills } from "@/design/tokens";

/** Fills its parent with plain navy: blur is too slow on cheap Android phones. */
export function Glass() {
  return <LinearGradient {...fills.card} style={StyleSheet.absoluteFill} />;
}
