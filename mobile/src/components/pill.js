import { ScrollView, StyleSheet } from "react-native";
import { corner, palette, size, space, tint } from "@/design/tokens";
import { Icon } from "./icon";
import { Row } from "./layout";
import { useIsWide } from "./screen-size";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A status in a word. With `onPress` it is a button, with a full-size target around it. */
export function Pill({ label, icon, tone = "accent", onPress, ...props }) {
  const pill = (
    <Row gap={6} style={[styles.pill, { backgroundColor: tint(tone) }, props["aria-checked"] && styles.chosen]}>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text bold size="small" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
  if (!onPress) return <Row style={styles.alone}>{pill}</Row>;
  return (
    <Touchable aria-label={label} onPress={onPress} {...props} style={styles.target}>
      {pill}
    </Touchable>
  );
}

/** A row of filters, of which one is chosen. It scrolls sideways, or with `wrap` runs onto more lines. */
export function Chips({ label, options, value, onChange, wrap }) {
  // A mouse cannot swipe a strip sideways.
  const wraps = useIsWide() || wrap;
  const chips = (
    <Row wrap={wraps} gap={0} role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.count ? `${option.label} ${option.count}` : option.label}
          icon={option.icon}
          tone={option.value === value ? "accent" : "secondary"}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, minHeight: 32, paddingHorizontal: space.block, paddingVertical: 2, borderRadius: corner.card },
  alone: { maxWidth: "100%" },
  chosen: { borderWidth: 1, borderColor: palette.accent, paddingHorizontal: space.block - 1 },
  label: { flexShrink: 1 },
  target: { minHeight: size.target, maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  chips: { columnGap: space.close },
  strip: { flexGrow: 0, flexShrink: 0 }
});
