import { LinearGradient } from "expo-linear-gradient";
import { use } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { corner, fills, palette, size, space, tint } from "@/design/tokens";
import { Icon } from "./icon";
import { InEvenRow } from "./layout";
import { useIsTiny } from "./screen-size";
import { Text } from "./text";
import { Touchable } from "./touchable";

const LABEL_TONES = { primary: "white", secondary: "primary", danger: "danger", quiet: "accent" };

export function Button({ label, icon, kind = "primary", busy, disabled, style, ...props }) {
  const tone = LABEL_TONES[kind];
  const isPaired = use(InEvenRow);
  const isTiny = useIsTiny();
  const hasIcon = icon && !(isPaired && isTiny);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      {...props}
      style={[styles.button, styles[kind], isPaired && styles.paired, style]}
    >
      {kind === "primary" && <LinearGradient {...fills.action} style={StyleSheet.absoluteFill} />}
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : hasIcon && <Icon icon={icon} tone={tone} />}
      <Text bold center tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, tone = "primary", style, ...props }) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.square, style]}>
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.close,
    paddingHorizontal: space.block,
    paddingVertical: space.tight,
    borderRadius: corner.tile,
    overflow: "hidden"
  },
  primary: { backgroundColor: fills.action.colors[1] },
  secondary: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.tile },
  danger: { borderWidth: 1, borderColor: tint("danger", 0.5), backgroundColor: tint("danger", 0.08) },
  quiet: { minHeight: size.target },
  paired: { flexGrow: 1, paddingHorizontal: space.close },
  label: { flexShrink: 1 },
  square: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.tile
  }
});
