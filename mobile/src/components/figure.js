import { StyleSheet } from "react-native";
import { Text } from "./text";
import { Tile } from "./tile";

/** A number over what it counts, for an `even` Row. */
export function Figure({ label, value }) {
  return (
    <Tile style={styles.figure}>
      <Text size="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text size="small" tone="muted">
        {label}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, justifyContent: "flex-start", gap: 0 }
});
