import { Children, createContext } from "react";
import { StyleSheet, View } from "react-native";
import { palette, space } from "@/design/tokens";

/** True inside an `even` Row, where a button grows to the height of its neighbour. */
export const InEvenRow = createContext(false);

/** Children side by side. With `even` they share the width and the height equally. */
export function Row({ gap = space.close, even, wrap, style, children, ...props }) {
  return (
    <View {...props} style={[styles.row, even && styles.even, wrap && styles.wrap, gap > 0 && { gap }, style]}>
      {even
        ? Children.toArray(children).map((child) => (
            <View key={child.key} style={styles.share}>
              <InEvenRow value={true}>{child}</InEvenRow>
            </View>
          ))
        : children}
    </View>
  );
}

/** Children one under another. With `grow` it takes the room that is left in a Row or a Screen. */
export function Column({ gap = space.block, grow, center, style, ...props }) {
  return <View {...props} style={[grow && styles.grow, center && styles.center, { gap }, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  even: { alignItems: "stretch" },
  wrap: { flexWrap: "wrap" },
  share: { flex: 1 },
  grow: { flex: 1, minWidth: 0 },
  center: { alignItems: "center" },
  divider: { height: 1, backgroundColor: palette.line }
});
