import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";
import { palette } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";

export const MONEY_TONES = { cash: "good", digital: "accent", unpaid: "caution" };

/** Cash, digital and unpaid side by side. It is also the key to the earnings chart. */
export function MoneySplit({ sums }) {
  const t = useText();
  return (
    <Row wrap style={styles.spread}>
      {Object.entries(MONEY_TONES).map(([kind, tone]) => (
        <Column key={kind} gap={0}>
          <Row gap={6}>
            <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
            <Text size="small" tone="muted">
              {t(`payments.money.${kind}`)}
            </Text>
          </Row>
          <Text size="title">{rupees(sums[kind])}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: "space-between" },
  dot: { width: 10, height: 10, borderRadius: 5 }
});
