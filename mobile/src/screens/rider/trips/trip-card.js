import { StyleSheet } from "react-native";
import { isFinished } from "@rules/booking-states.mjs";
import { BookingStatus } from "@/components/booking-status";
import { Card } from "@/components/card";
import { Divider, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { TripEnds } from "@/components/trip-ends";
import { space } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { dayAndTime, rupees } from "@/locales/format";
import { openTrip } from "../navigation";
import { CancelButton, canCancel } from "../trip/cancel-button";
import { NextStep } from "../trip/next-step";
import { pickupTimeOf } from "./trip-groups";

function chargeOf({ status, fareFinal, fareEstimate, cancelFee }) {
  if (status === "cancelled") return cancelFee || undefined;
  return status === "no_driver" ? undefined : (fareFinal ?? fareEstimate);
}

export function TripCard({ booking }) {
  const t = useText();
  const charge = chargeOf(booking);
  return (
    <Card gap={0} style={styles.card}>
      <Touchable onPress={() => openTrip(booking)} style={styles.summary}>
        <Row>
          <Text bold tone="secondary" style={styles.grow}>
            {dayAndTime(pickupTimeOf(booking))}
          </Text>
          {charge !== undefined && <Text size="title">{rupees(charge)}</Text>}
        </Row>
        <TripEnds brief pickup={booking.pickup} drop={booking.drop} />
        <Row wrap>
          <BookingStatus booking={booking} />
          {booking.status === "cancelled" && booking.unsent && (
            <Pill tone="caution" label={t("common.status.waiting")} />
          )}
          {booking.payment?.status === "pending" && <Pill tone="caution" label={t("rider.trips.unpaid")} />}
          <Text size="small" tone="muted">
            {t(`common.vehicle.${booking.vehicleClass}`)}
          </Text>
        </Row>
        {booking.refusal && (
          <Text size="small" tone="danger">
            {errorText(booking.refusal)}
          </Text>
        )}
        {!isFinished(booking) && <NextStep booking={booking} />}
      </Touchable>
      {canCancel(booking) && (
        <>
          <Divider />
          <CancelButton booking={booking} kind="quiet" withCost />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: space.close, paddingHorizontal: space.gutter, paddingVertical: space.block },
  grow: { flex: 1 }
});
