import { StyleSheet, View } from "react-native";

import { Row } from "@/components/layout";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { corner, palette, space, tint } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees, weekdayAndDate } from "@/locales/format";
import { MONEY_TONES } from "@/screens/payments/money-split";

const HEIGHT = 104;

const heightOf = (day) => day.cash + day.digital + day.unpaid;

/** A bar a day, Monday first. Tapping one chooses that day; tapping it again goes back to the week. */
export function WeekChart({ days, chosen, onChoose }) {
  const t = useText();
  const tallest = Math.max(1, ...days.map(heightOf));
  return (
    <Row gap={0} style={styles.chart}>
      {days.map((day, index) => {
        const isChosen = day.date === chosen;
        return (
          <Touchable
            key={day.date}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${weekdayAndDate(day.date)}, ${rupees(day.cash + day.digital)}`}
            onPress={() => onChoose(isChosen ? null : day.date)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <View style={styles.track}>
              <View style={styles.bar}>
                {Object.entries(MONEY_TONES).map(([kind, tone]) => (
                  <View key={kind} style={{ height: (day[kind] / tallest) * HEIGHT, backgroundColor: palette[tone] }} />
                ))}
              </View>
            </View>
            <Text size="small" tone={isChosen ? "primary" : "muted"} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t("payments.earnings.days")[index]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -space.block },
  day: { flex: 1, alignItems: "center", gap: space.tight, paddingVertical: space.close, borderRadius: corner.tile },
  chosen: { backgroundColor: tint("accent", 0.14) },
  track: { height: HEIGHT, justifyContent: "flex-end" },
  bar: {
    width: 22,
    minHeight: 3,
    flexDirection: "column-reverse",
    borderRadius: 5,
    overflow: "hidden",
    backgroundColor: palette.outline
  }
});
