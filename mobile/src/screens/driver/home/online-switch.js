import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Row } from "@/components/layout";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { corner, palette, size, space, tint } from "@/design/tokens";
import { useText } from "@/locales";

export function OnlineSwitch({ online, disabled, busy, onPress }) {
  const t = useText();
  const tone = online ? "good" : "secondary";
  return (
    <Touchable
      role="switch"
      aria-label={t("driver.online")}
      aria-checked={online}
      disabled={disabled || busy}
      onPress={onPress}
    >
      <Row style={[styles.pill, { backgroundColor: tint(tone) }]}>
        <Text bold size="small" tone={tone} maxFontSizeMultiplier={1.15}>
          {t(online ? "driver.online" : "driver.offline")}
        </Text>
        <View style={[styles.track, online && styles.trackOn, { backgroundColor: tint(tone, 0.3) }]}>
          {busy ? (
            <ActivityIndicator aria-hidden color={palette[tone]} />
          ) : (
            <View style={[styles.knob, { backgroundColor: palette[tone] }]} />
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: size.target, paddingHorizontal: space.block, borderRadius: corner.round },
  track: { width: 40, height: 24, padding: 2, justifyContent: "center", alignItems: "flex-start", borderRadius: 12 },
  trackOn: { alignItems: "flex-end" },
  knob: { width: 20, height: 20, borderRadius: 10 }
});
