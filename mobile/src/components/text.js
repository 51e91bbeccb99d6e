import { StyleSheet, Text as NativeText } from "react-native";
import { BASELINE_DROP, fontFamily, palette, typeScale } from "@/design/tokens";

const BOLD_SIZES = ["huge", "display", "title"];

export function Text({ size = "body", tone = "primary", bold = BOLD_SIZES.includes(size), center, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[styles[size], bold ? styles.bold : styles.regular, center && styles.center, tones[tone], style]}
    />
  );
}

export function Heading({ size = "body", level = 2, ...props }) {
  return <Text role="heading" aria-level={level} size={size} bold {...props} />;
}

const tones = StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])));

const styles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(typeScale).map(([name, type]) => [
      name,
      { ...type, top: Math.round(type.fontSize * BASELINE_DROP), includeFontPadding: false }
    ])
  ),
  regular: { fontFamily: fontFamily.regular },
  bold: { fontFamily: fontFamily.bold },
  center: { maxWidth: "100%", textAlign: "center" }
});
