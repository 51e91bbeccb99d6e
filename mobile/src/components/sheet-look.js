import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { corner, fills, palette, space } from "@/design/tokens";

const GRIP_HEIGHT = 4;
export const HANDLE_HEIGHT = GRIP_HEIGHT + 2 * space.close;

export const SheetHandle = () => <View style={styles.grip} />;

export const SheetGround = ({ style }) => <LinearGradient {...fills.sheet} style={[style, styles.ground]} />;

const styles = StyleSheet.create({
  ground: {
    pointerEvents: "none",
    borderTopLeftRadius: corner.bar,
    borderTopRightRadius: corner.bar,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line
  },
  grip: {
    alignSelf: "center",
    width: 40,
    height: GRIP_HEIGHT,
    margin: space.close,
    borderRadius: corner.round,
    backgroundColor: palette.muted
  }
});
