import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { StyleSheet } from "react-native";
import { AmountLine } from "@/components/amount-line";
import { Button } from "@/components/button";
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
import { distance, rupees, timeAgo } from "@/locales/format";
import { useBookingTag } from "@/services/crash-reports";
import { coordinates } from "@/screens/safety/trip-message";
import { useBookingHistory, useOperatorBooking } from "@/state/operator-bookings";
import { useServerNow } from "@/state/use-server-now";
import { Person } from "../person";
import { dotted } from "../texts";
import { BookingActions, ReviewButton } from "./booking-actions";
import { BookingHistory } from "./booking-history";
import { carAndParty, pickupTime, Standing } from "./booking-row";
import { flagLook, reviewOf } from "./flags";

/** All that an operator can see of a booking and do with it. `onOpen(id)` moves to its replacement, or back. */
export function BookingDetail({ id, onOpen }) {
  const query = useOperatorBooking(id);
  useBookingTag(id);
  return query.data ? <Loaded booking={query.data} onOpen={onOpen} /> : <Awaiting query={query} />;
}

function Loaded({ booking, onOpen }) {
  const t = useText();
  const history = useBookingHistory(booking);
  const events = history.data?.items;
  const { flags, payment, replacedById, replacesId } = booking;
  return (
    <>
      {flags.map((flag) => (
        <FlagNotice key={flag} flag={flag} isDone={reviewOf(flag, events) === "done"} />
      ))}
      {replacedById && (
        <Notice message={t("operator.booking.replaced")}>
          <Button kind="secondary" label={t("operator.booking.openReplacement")} onPress={() => onOpen(replacedById)} />
        </Notice>
      )}
      <TripCard booking={booking} />
      <People booking={booking} />
      {booking.driver?.lastSeenAt && <Whereabouts booking={booking} />}
      {payment && (
        <Tile
          icon={Wallet}
          title={t("operator.booking.payment", { amount: rupees(payment.amount) })}
          subtitle={t(payment.status === "pending" ? "operator.booking.unpaidHint" : "operator.booking.paidHint")}
          onPress={() => router.push(`/operator/payment/${booking.id}`)}
        />
      )}
      {flags.some((flag) => reviewOf(flag, events) === "waiting") && <ReviewButton id={booking.id} />}
      <BookingActions booking={booking} onOpen={onOpen} />
      <BookingHistory history={history} cancelCause={booking.cancelCause} />
      {replacesId && (
        <Button kind="quiet" label={t("operator.booking.openEarlier")} onPress={() => onOpen(replacesId)} />
      )}
    </>
  );
}

function FlagNotice({ flag, isDone }) {
  const t = useText();
  const title = t(`operator.flags.${flag}.title`);
  if (isDone) return <Notice tone="good" title={title} message={t("operator.events.reviewed")} />;
  return <Notice {...flagLook(flag)} title={title} message={t(`operator.flags.${flag}.advice`)} />;
}

function TripCard({ booking }) {
  const t = useText();
  const terms = dotted(distance(booking.distanceKm), t(`common.method.${booking.paymentMethod}`));
  return (
    <Card gap={space.close}>
      <Row wrap style={styles.apart}>
        <Heading size="title">{pickupTime(booking)}</Heading>
        <Standing booking={booking} />
      </Row>
      <TripEnds pickup={booking.pickup} drop={booking.drop} />
      <Divider />
      <Text tone="secondary">{carAndParty(booking)}</Text>
      <AmountLine label={terms} amount={booking.fareFinal ?? booking.fareEstimate} />
      {Boolean(booking.note) && (
        <Text size="small" tone="secondary">
          {t("common.note", { note: booking.note })}
        </Text>
      )}
    </Card>
  );
}

function People({ booking: { rider, passengerName, passengerPhone, driver } }) {
  return (
    <Card>
      <Person {...rider} role="rider" />
      {Boolean(passengerName || passengerPhone) && (
        <Person role="passenger" name={passengerName} phone={passengerPhone} />
      )}
      {driver && <Person {...driver} role="driver" />}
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
