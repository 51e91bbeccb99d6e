import { StyleSheet } from "react-native";
import { SEARCH_DURATION } from "@rules/booking-states.mjs";
import { SECOND } from "@rules/india-time.mjs";
import { Countdown } from "@/components/countdown";
import { Column } from "@/components/layout";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { CancelButton } from "./cancel-button";
import { CashAsk } from "./cash-ask";
import { TripSummary } from "./trip-summary";

export function Searching({ booking }) {
  const t = useText();
  return (
    <Screen back title={t("common.status.searching")} footer={<CancelButton booking={booking} />}>
      <CashAsk booking={booking} />
      <Column center style={styles.middle}>
        <Countdown until={booking.searchEndsAt} totalSec={SEARCH_DURATION / SECOND} size={156} />
        <Text center tone="secondary">
          {t(booking.replacesId ? "rider.searching.replacing" : "rider.searching.help")}
        </Text>
      </Column>
      <TripSummary booking={booking} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", paddingVertical: space.block }
});
