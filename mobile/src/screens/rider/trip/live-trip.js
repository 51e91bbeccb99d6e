import { StyleSheet, useWindowDimensions } from "react-native";
import { hasPassed } from "@rules/cancellation.mjs";
import { instantOf, MINUTE } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { TripMap } from "@/components/map/trip-map";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { useIsCramped } from "@/components/screen-size";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { clockTime, duration, timeAgo } from "@/locales/format";
import { FareApproval } from "@/screens/payments/fare-approval";
import { TripCharges } from "@/screens/payments/trip-charges";
import { ShareTripButton } from "@/screens/safety/share-trip-dialog";
import { SosButton } from "@/screens/safety/sos-button";
import { useBookingChange } from "@/state/booking-changes";
import { useAtServerTime, useServerNow } from "@/state/use-server-now";
import { CancelOrCall } from "./cancel-or-call";
import { DriverCard } from "./driver-card";
import { StartCode } from "./start-code";
import { TripSummary } from "./trip-summary";

const OLD_POSITION = 2 * MINUTE;
const LEAST_MAP_HEIGHT = 150;
// The status bar, the header, the driver, the start code and the buttons.
const HEIGHT_BESIDES_MAP = 480;

function headline(t, { status, scheduledAt, driver: { etaMin } }, isEtaKnown, isAhead) {
  const eta = isEtaKnown && duration(etaMin * MINUTE);
  if (status === "arrived") return t("rider.live.arrived");
  if (status === "in_progress") return eta ? t("rider.live.toGo", { eta }) : t("common.status.in_progress");
  if (isAhead) return t("rider.live.pickupAt", { time: clockTime(scheduledAt) });
  return eta ? t("rider.live.arrivingIn", { eta }) : t("rider.live.coming");
}

export function LiveTrip({ booking }) {
  const t = useText();
  const { status, driver, pickup, drop, scheduledAt } = booking;
  const isRiding = status === "in_progress";
  // An arrival time worked out from an old position would mislead.
  const isFresh = useAtServerTime(
    (now) => Boolean(driver.lastSeenAt) && now - instantOf(driver.lastSeenAt) < OLD_POSITION
  );
  const isAhead = useAtServerTime((now) => instantOf(scheduledAt) - now > (driver.etaMin ?? 0) * MINUTE);
  // The plate and the code matter more than the map once the car is here, or when not all three fit.
  const isCramped = useIsCramped();
  const isMapFirst = isRiding || (status === "assigned" && !isCramped);
  const minHeight = Math.max(LEAST_MAP_HEIGHT, useWindowDimensions().height - HEIGHT_BESIDES_MAP);
  const map = <TripMap pickup={pickup} drop={isRiding ? drop : undefined} driver={driver} style={{ minHeight }} />;
  return (
    <Screen
      back
      title={headline(t, booking, isFresh, isAhead)}
      subtitle={<PositionAge seenAt={driver.lastSeenAt} isFresh={isFresh} />}
      right={<SosButton booking={booking} />}
      footer={<CancelOrCall booking={booking} />}
    >
      <FareApproval booking={booking} />
      <DriverLate booking={booking} />
      {isMapFirst && map}
      <DriverCard booking={booking} />
      {!isRiding && <StartCode booking={booking} />}
      <TripCharges booking={booking} />
      {!isMapFirst && map}
      <TripSummary booking={booking} />
      <ShareTripButton booking={booking} />
    </Screen>
  );
}

function PositionAge({ seenAt, isFresh }) {
  const t = useText();
  const now = useServerNow();
  const label = seenAt ? t("rider.live.seen", { ago: timeAgo(seenAt, now) }) : t("rider.live.notSeen");
  return (
    <Text size="small" tone={isFresh ? "muted" : "caution"} style={styles.age}>
      {label}
    </Text>
  );
}

function DriverLate({ booking }) {
  const t = useText();
  const replacing = useBookingChange(booking, "driver-no-show");
  if (!useAtServerTime((now) => hasPassed(booking.driverLateAt, now))) return null;
  return (
    <Notice tone="caution" title={t("rider.live.late")} message={t("rider.live.lateHelp")}>
      <Button
        kind="secondary"
        label={t("rider.live.findAnother")}
        busy={replacing.busy}
        onPress={() => replacing.run()}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  age: { top: 0 }
});
