import { StyleSheet } from "react-native";
import { HOUR, instantOf } from "@rules/india-time.mjs";
import { BookingStatus } from "@/components/booking-status";
import { Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { TripEnds } from "@/components/trip-ends";
import { space } from "@/design/tokens";
import { translate, useText } from "@/locales";
import { dayAndTime, duration, rupees } from "@/locales/format";
import { useServerNow } from "@/state/use-server-now";
import { dotted } from "../texts";
import { flagLook } from "./flags";

const TICK_MS = 10_000;
const MINUTES_MATTER_WITHIN = 2 * HOUR;

export const pickupTime = (booking) => dayAndTime(booking.scheduledAt ?? booking.createdAt);

export const carAndParty = (booking) =>
  dotted(
    translate(`common.vehicle.${booking.vehicleClass}`),
    translate("common.passengers", { count: booking.passengers })
  );

/** The time left to find a driver, or else the status. */
export function Standing({ booking }) {
  const t = useText();
  const now = useServerNow(TICK_MS);
  if (booking.status !== "requested" || !booking.scheduledAt) return <BookingStatus booking={booking} />;
  const ms = instantOf(booking.scheduledAt) - now;
  const left = duration(ms < MINUTES_MATTER_WITHIN ? ms : ms - (ms % HOUR));
  return <Pill tone="violet" label={t("operator.bookings.timeLeft", { left })} />;
}

export function BookingRow({ booking, selected, onPress }) {
  const t = useText();
  const details = dotted(carAndParty(booking), rupees(booking.fareFinal ?? booking.fareEstimate), booking.driver?.name);
  return (
    <Tile selected={selected} onPress={onPress} style={styles.tile}>
      <Row wrap style={styles.apart}>
        <Text bold>{pickupTime(booking)}</Text>
        <Standing booking={booking} />
      </Row>
      <TripEnds brief pickup={booking.pickup} drop={booking.drop} />
      <Text size="small" tone="muted">
        {details}
      </Text>
      {booking.flags.length > 0 && (
        <Row wrap>
          {booking.flags.map((flag) => (
            <Pill key={flag} {...flagLook(flag)} label={t(`operator.flags.${flag}.title`)} />
          ))}
        </Row>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: space.block },
  apart: { justifyContent: "space-between" }
});
