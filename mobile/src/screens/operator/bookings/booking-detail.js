import { router } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import Wallet from "lucide-react-native/icons/wallet";
import { StyleSheet } from "react-native";
import { formatPhone } from "@rules/phone.mjs";
import { AmountLine } from "@/components/amount-line";
import { Button, IconButton } from "@/components/button";
import { Caption } from "@/components/caption";
import { Card } from "@/components/card";
import { Divider, Row } from "@/components/layout";
import { TripMap } from "@/components/map/trip-map";
import { Notice } from "@/components/notice";
import { Awaiting } from "@/components/placeholder";
import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { TripEnds } from "@/components/trip-ends";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { distance, numberPlate, rupees, timeAgo } from "@/locales/format";
import { useBookingTag } from "@/services/crash-reports";
import { dial } from "@/services/links";
import { coordinates } from "@/screens/safety/trip-message";
import { useBookingHistory, useOperatorBooking } from "@/state/operator-bookings";
import { useServerNow } from "@/state/use-server-now";
import { BookingActions, ReviewButton } from "./booking-actions";
import { BookingHistory } from "./booking-history";
import { carAndParty, pickupTime, Standing } from "./booking-row";
import { flagLook } from "./flags";

/** All that an operator can see of a booking and do with it. `onOpen(id)` moves to its replacement, or back. */
export function BookingDetail({ id, onOpen }) {
  const query = useOperatorBooking(id);
  useBookingTag(id);
  return query.data ? <Loaded booking={query.data} onOpen={onOpen} /> : <Awaiting query={query} />;
}

function Loaded({ booking, onOpen }) {
  const t = useText();
  const history = useBookingHistory(booking);
  const { replacedById, replacesId } = booking;
  return (
    <>
      {booking.flags.map((flag) => (
        <Notice
          key={flag}
          {...flagLook(flag)}
          title={t(`operator.flags.${flag}.title`)}
          message={t(`operator.flags.${flag}.advice`)}
        />
      ))}
      {replacedById && (
        <Notice message={t("operator.booking.replaced")}>
          <Button kind="secondary" label={t("operator.booking.openReplacement")} onPress={() => onOpen(replacedById)} />
        </Notice>
      )}
      <TripCard booking={booking} />
      <People booking={booking} />
      {booking.driver?.lastSeenAt && <Whereabouts booking={booking} />}
      {booking.payment && (
        <Tile
          icon={Wallet}
          title={t("operator.booking.payment", { amount: rupees(booking.payment.amount) })}
          subtitle={t("operator.booking.paymentHint")}
          onPress={() => router.push(`/operator/payment/${booking.id}`)}
        />
      )}
      <ReviewButton booking={booking} events={history.data?.items} />
      <BookingActions booking={booking} onOpen={onOpen} />
      <BookingHistory history={history} cancelCause={booking.cancelCause} />
      {replacesId && (
        <Button kind="quiet" label={t("operator.booking.openEarlier")} onPress={() => onOpen(replacesId)} />
      )}
    </>
  );
}

function TripCard({ booking }) {
  const t = useText();
  const terms = [distance(booking.distanceKm), t(`common.method.${booking.paymentMethod}`)];
  return (
    <Card gap={space.close}>
      <Row wrap style={styles.apart}>
        <Heading size="title">{pickupTime(booking)}</Heading>
        <Standing booking={booking} />
      </Row>
      <TripEnds pickup={booking.pickup} drop={booking.drop} />
      <Divider />
      <Text tone="secondary">{carAndParty(booking)}</Text>
      <AmountLine label={terms.join(" · ")} amount={booking.fareFinal ?? booking.fareEstimate} />
      {Boolean(booking.note) && (
        <Text size="small" tone="secondary">
          {t("operator.booking.note", { note: booking.note })}
        </Text>
      )}
    </Card>
  );
}

function People({ booking: { rider, passengerName, passengerPhone, driver } }) {
  const t = useText();
  const people = [
    { ...rider, role: "rider" },
    (passengerName || passengerPhone) && { name: passengerName, phone: passengerPhone, role: "passenger" },
    driver && { ...driver, role: "driver" }
  ].filter(Boolean);
  return (
    <Card>
      {people.map(({ role, name, phone, regNo }) => {
        const roleName = t(`operator.roles.${role}`);
        const details = [name && roleName, phone && formatPhone(phone)].filter(Boolean).join(" · ");
        const label = t("operator.booking.call", { name: name ?? roleName });
        return (
          <Caption
            key={role}
            title={name ?? roleName}
            subtitle={regNo ? `${details}\n${numberPlate(regNo)}` : details}
            right={phone && <IconButton icon={Phone} tone="accent" label={label} onPress={() => dial(phone)} />}
          />
        );
      })}
    </Card>
  );
}

function Whereabouts({ booking: { status, pickup, drop, driver } }) {
  const t = useText();
  const now = useServerNow(5000);
  return (
    <>
      <TripMap pickup={pickup} drop={status === "in_progress" ? drop : undefined} driver={driver} style={styles.map} />
      <Text selectable size="small" tone="muted">
        {t("operator.booking.lastSeen", { at: coordinates(driver), ago: timeAgo(driver.lastSeenAt, now) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: "space-between" },
  map: { flexGrow: 0, flexShrink: 0, flexBasis: 200 }
});
