import { StyleSheet, View } from "react-native";
import { corner, palette, space, tint } from "@/design/tokens";
import { Caption } from "./caption";
import { Glass } from "./glass";
import { Touchable } from "./touchable";

export function Card({ highlight, dense, gap = space.block, onPress, label, style, children, ...caption }) {
  const Frame = onPress ? Touchable : View;
  const border = highlight && { borderColor: tint(highlight, 0.6) };
  return (
    <Frame
      onPress={onPress}
      aria-label={onPress && label}
      style={[styles.card, dense && styles.dense, { gap }, border, style]}
    >
      <Glass />
      {Boolean(caption.title) && <Caption titleSize="title" {...caption} />}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.gutter,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    overflow: "hidden"
  },
  dense: { paddingVertical: space.block }
});
