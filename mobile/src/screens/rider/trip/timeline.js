import { StyleSheet, View } from "react-native";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";
import { corner, palette, space } from "@/design/tokens";
import { dayAndTime } from "@/locales/format";
import { useAtServerTime } from "@/state/use-server-now";

/** Steps `{ at, text }` down a line, with those already reached filled in. */
export function Timeline({ steps }) {
  const reached = useAtServerTime((now) => steps.filter(({ at }) => at <= now).length);
  return (
    <View>
      {steps.map(({ at, text }, index) => (
        <Row key={text} gap={space.block} style={styles.step}>
          <Column center gap={0}>
            <View style={[styles.dot, index < reached && styles.reached]} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </Column>
          <Column grow gap={0} style={styles.words}>
            <Text bold size="small">
              {dayAndTime(at)}
            </Text>
            <Text size="small" tone="secondary">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "stretch" },
  dot: {
    width: 14,
    height: 14,
    marginVertical: 4,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.violet
  },
  reached: { backgroundColor: palette.violet },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  words: { paddingBottom: space.close }
});
