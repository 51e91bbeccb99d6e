import { LinearGradient } from "expo-linear-gradient";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { corner, fills, palette, size as sizes, tint } from "@/design/tokens";

export const Icon = memo(function Icon({ icon: Glyph, tone = "secondary", size = sizes.icon, ...props }) {
  return (
    <View aria-hidden>
      <Glyph color={palette[tone]} size={size} {...props} />
    </View>
  );
});

export function IconDisc({ icon, tone = "accent", size = sizes.disc }) {
  const look = { width: size, height: size, backgroundColor: tint(tone), borderColor: tint(tone, 0.32) };
  return (
    <View style={[styles.centred, styles.disc, look]}>
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

export function BrandMark({ size = sizes.target }) {
  return (
    <LinearGradient
      {...fills.action}
      style={[styles.centred, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Icon icon={CarTaxiFront} tone="white" size={size * 0.54} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  disc: { borderRadius: corner.round, borderWidth: 1 }
});
