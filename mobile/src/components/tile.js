import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { corner, palette, size, space, tint } from "@/design/tokens";
import { Caption } from "./caption";
import { Icon } from "./icon";
import { Row } from "./layout";
import { useIsTiny } from "./screen-size";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A row of a list or a menu. With `selected` (true or false) it is one of several options. */
export function Tile({ selected, disabled, onPress, label, role, style, children, ...caption }) {
  const isOption = selected !== undefined;
  const content = (
    <>
      {Boolean(caption.title) && (
        <Caption right={onPress && !isOption && <Icon icon={ChevronRight} tone="muted" />} {...caption} />
      )}
      {children}
    </>
  );
  const look = [styles.tile, selected && styles.selected, style];
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable
      role={role ?? (isOption ? "radio" : "button")}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={look}
    >
      {content}
    </Touchable>
  );
}

/** Two or three options side by side, of which one is chosen. */
export function Choice({ label, options, value, onChange }) {
  const isTiny = useIsTiny();
  return (
    <Row even role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tile
            key={option.value}
            label={option.label}
            selected={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {option.icon && !isTiny && <Icon icon={option.icon} tone={selected ? "accent" : "secondary"} />}
            <Text bold center tone={selected ? "primary" : "secondary"} style={styles.optionLabel}>
              {option.label}
            </Text>
          </Tile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: size.target,
    justifyContent: "center",
    gap: space.close,
    paddingHorizontal: space.block,
    paddingVertical: space.close,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.tile
  },
  selected: { borderColor: palette.accent, backgroundColor: tint("accent", 0.09) },
  option: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingHorizontal: space.tight },
  optionLabel: { flexShrink: 1 }
});
