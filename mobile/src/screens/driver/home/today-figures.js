import { StyleSheet } from "react-native";

import { Row } from "@/components/layout";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { useTodayEarnings } from "@/state/earnings";

const UNKNOWN = "–";

export function TodayFigures({ rating }) {
  const t = useText();
  const today = useTodayEarnings();
  return (
    <Row even>
      <Figure label={t("driver.today")} value={today ? rupees(today.total) : UNKNOWN} />
      <Figure label={t("driver.trips")} value={today?.trips ?? UNKNOWN} />
      <Figure label={t("driver.rating")} value={rating?.toFixed(1) ?? UNKNOWN} />
    </Row>
  );
}

function Figure({ label, value }) {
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
  figure: { flexGrow: 1, gap: 0 }
});
