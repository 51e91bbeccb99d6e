import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { Column, Divider, Row } from "@/components/layout";
import { Touchable } from "@/components/touchable";
import { TripEnd } from "@/components/trip-ends";
import { size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { changeDraft } from "@/state/trip-draft";

export const chooseEnd = (end) => router.navigate(`/rider/place?end=${end}`);

export const EndsEditor = memo(function EndsEditor({ pickup, drop }) {
  const t = useText();
  return (
    <Card style={styles.card}>
      <Row gap={space.block}>
        <Column grow gap={0}>
          <EndButton end="pickup" place={pickup ?? { text: t("rider.whereFrom") }} />
          <Divider />
          <EndButton end="drop" place={drop ?? { text: t("rider.whereTo") }} />
        </Column>
        <IconButton
          icon={ArrowUpDown}
          label={t("rider.setup.swap")}
          disabled={!pickup || !drop}
          onPress={() => changeDraft({ pickup: drop, drop: pickup })}
        />
      </Row>
    </Card>
  );
});

function EndButton({ end, place }) {
  const t = useText();
  return (
    <Touchable aria-label={t(`rider.setup.ends.${end}`, place)} onPress={() => chooseEnd(end)} style={styles.end}>
      <TripEnd brief end={end} place={place} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: space.block },
  end: { minHeight: size.target, justifyContent: "center" }
});
