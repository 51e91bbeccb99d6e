import { instantOf } from "@rules/india-time.mjs";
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
import { flagLook } from "./flags";

const TICK_MS = 10_000;

export const pickupTime = (booking) => dayAndTime(booking.scheduledAt ?? booking.createdAt);

export const carAndParty = (booking) =>
  [
    translate(`common.vehicle.${booking.vehicleClass}`),
    translate("operator.bookings.passengers", { count: booking.passengers })
  ].join(" · ");

/** The time left to find a driver, or else the status. */
export function Standing({ booking }) {
  const t = useText();
  const now = useServerNow(TICK_MS);
  if (booking.status !== "requested" || !booking.scheduledAt) return <BookingStatus booking={booking} />;
  const left = duration(instantOf(booking.scheduledAt) - now);
  return <Pill tone="violet" label={t("operator.bookings.timeLeft", { left })} />;
}

export function BookingRow({ booking, selected, onPress }) {
  const t = useText();
  const details = [carAndParty(booking), rupees(booking.fareFinal ?? booking.fareEstimate), booking.driver?.name];
  return (
    <Tile selected={selected} onPress={onPress} style={{ paddingVertical: space.block }}>
      <Row wrap style={{ justifyContent: "space-between" }}>
        <Text bold>{pickupTime(booking)}</Text>
        <Standing booking={booking} />
      </Row>
      <TripEnds brief pickup={booking.pickup} drop={booking.drop} />
      <Text size="small" tone="muted">
        {details.filter(Boolean).join(" · ")}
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
