import { StyleSheet, View } from "react-native";
import { hasPassed } from "@rules/cancellation.mjs";
import { instantOf, MINUTE } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { TripMap } from "@/components/map/trip-map";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Screen } from "@/components/screen";
import { corner, palette } from "@/design/tokens";
import { useText } from "@/locales";
import { clockTime, duration, timeAgo } from "@/locales/format";
import { FareApproval } from "@/screens/payments/fare-approval";
import { TripCharges } from "@/screens/payments/trip-charges";
import { SosButton } from "@/screens/safety/sos-button";
import { useBookingChange } from "@/state/booking-changes";
import { useAtServerTime, useServerNow } from "@/state/use-server-now";
import { CancelOrCall } from "./cancel-or-call";
import { DriverCard } from "./driver-card";
import { StartCode } from "./start-code";
import { TripSummary } from "./trip-summary";

const OLD_POSITION = 2 * MINUTE;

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
  return (
    <Screen
      back
      title={headline(t, booking, isFresh, isAhead)}
      right={<SosButton booking={booking} />}
      footer={<CancelOrCall booking={booking} />}
    >
      <FareApproval booking={booking} />
      <DriverLate booking={booking} />
      <TripMap pickup={pickup} drop={isRiding ? drop : undefined} driver={driver} style={styles.map}>
        <View style={styles.age}>
          <PositionAge seenAt={driver.lastSeenAt} isFresh={isFresh} />
        </View>
      </TripMap>
      <DriverCard booking={booking} />
      {!isRiding && <StartCode booking={booking} />}
      <TripCharges booking={booking} />
      <TripSummary booking={booking} />
    </Screen>
  );
}

function PositionAge({ seenAt, isFresh }) {
  const t = useText();
  const now = useServerNow();
  const label = seenAt ? t("rider.live.seen", { ago: timeAgo(seenAt, now) }) : t("rider.live.notSeen");
  return <Pill label={label} tone={isFresh ? "secondary" : "caution"} />;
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
  map: { minHeight: 250 },
  age: {
    position: "absolute",
    right: 6,
    bottom: 6,
    maxWidth: "62%",
    borderRadius: corner.card,
    backgroundColor: palette.map
  }
});
