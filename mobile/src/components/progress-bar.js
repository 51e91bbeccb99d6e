import { StyleSheet, View } from "react-native";
import { corner, palette, tint } from "@/design/tokens";
import { Row } from "./layout";

/** How much is done, as `share` from 0 to 1, in one piece or in several `parts`. */
export function ProgressBar({ label, share, parts = 1 }) {
  const percentOf = (part) => Math.round(Math.min(1, Math.max(0, share * parts - part)) * 100);
  return (
    <Row gap={6} role="progressbar" aria-label={label} aria-valuenow={Math.round(share * 100)}>
      {Array.from({ length: parts }, (_, part) => (
        <View key={part} style={styles.track}>
          <View style={[styles.done, { width: `${percentOf(part)}%` }]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 5, borderRadius: corner.round, backgroundColor: tint("white", 0.14), overflow: "hidden" },
  done: { height: "100%", backgroundColor: palette.accent }
});
