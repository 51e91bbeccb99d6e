import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import SearchX from "lucide-react-native/icons/search-x";
import Star from "lucide-react-native/icons/star";
import { Button } from "@/components/button";
import { CallOfficeTile } from "@/components/call-office-tile";
import { Card } from "@/components/card";
import { Notice } from "@/components/notice";
import { Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { dayAndTime, rupees } from "@/locales/format";
import { useWrite } from "@/state/reads";
import { bookTrip, tripOf, useEstimate } from "@/state/trip-draft";
import { leaveForHome, openPayment, planTrip, showNewTrip } from "../navigation";
import { DriverCard } from "./driver-card";
import { TripSummary } from "./trip-summary";

const CAUSES_THAT_STRAND = ["driver", "driver_silent", "driver_unavailable", "operator"];

export function NoDriver({ booking }) {
  const t = useText();
  return (
    <Screen back title={t("rider.trip.title")} footer={<SearchAgain booking={booking} />}>
      <Placeholder
        icon={SearchX}
        tone="caution"
        title={t("common.status.no_driver")}
        message={t("rider.ended.noDriverHelp")}
      />
      <TripSummary booking={booking} />
    </Screen>
  );
}

export function Cancelled({ booking }) {
  const t = useText();
  const { cancelCause, cancelFee, unsent } = booking;
  const footer = CAUSES_THAT_STRAND.includes(cancelCause) ? (
    <SearchAgain booking={booking} />
  ) : (
    <>
      <Button label={t("common.goHome")} onPress={leaveForHome} />
      <BookAgain booking={booking} />
    </>
  );
  return (
    <Screen back title={t("rider.trip.title")} footer={footer}>
      <Placeholder
        icon={CircleX}
        tone="danger"
        title={t(`rider.ended.causes.${cancelCause}`, { defaults: [{ scope: "rider.ended.cancelled" }] })}
        message={!unsent && !cancelFee && t("rider.ended.nothingToPay")}
      />
      {unsent && <Notice tone="caution" message={t("rider.ended.cancelUnsent")} />}
      {cancelFee > 0 && <PaymentTile booking={booking} title={t("rider.cancel.fee", { fee: rupees(cancelFee) })} />}
      <TripSummary booking={booking} />
    </Screen>
  );
}

export function Completed({ booking }) {
  const t = useText();
  const { id, pickup, drop, endedAt, payment, stars } = booking;
  const bookReturn = () => planTrip({ ...tripOf(booking), pickup: drop, drop: pickup, note: "" });
  return (
    <Screen
      back
      title={t("rider.trip.title")}
      footer={
        <>
          <Button icon={ArrowLeftRight} label={t("rider.ended.bookReturn")} onPress={bookReturn} />
          <BookAgain booking={booking} />
        </>
      }
    >
      <Card icon={CircleCheck} tone="good" title={t("rider.ended.completed")} subtitle={dayAndTime(endedAt)} />
      <TripSummary booking={booking} hideTime />
      {payment && <PaymentTile booking={booking} title={rupees(payment.amount)} />}
      <Tile
        icon={Star}
        tone="caution"
        title={stars ? t("rider.ended.rated", { count: stars }) : t("rider.ended.rate")}
        onPress={stars ? undefined : () => router.navigate(`/rider/rate/${id}`)}
      />
      {booking.driver && <DriverCard booking={booking} />}
      <CallOfficeTile />
    </Screen>
  );
}

function PaymentTile({ booking, title }) {
  const t = useText();
  const isDue = booking.payment?.status === "pending";
  const due = booking.status === "cancelled" ? "rider.ended.feeDue" : "rider.ended.payNow";
  return (
    <Tile
      icon={ReceiptIndianRupee}
      tone={isDue ? "caution" : "good"}
      title={title}
      subtitle={t(isDue ? due : "rider.ended.receipt")}
      onPress={() => openPayment(booking)}
    />
  );
}

function BookAgain({ booking }) {
  const t = useText();
  return (
    <Button
      kind="secondary"
      icon={RotateCw}
      label={t("rider.ended.bookAgain")}
      onPress={() => planTrip(tripOf(booking))}
    />
  );
}

/** One tap searches again, at the fare on the button; or the same trip is scheduled for later. */
function SearchAgain({ booking }) {
  const t = useText();
  const trip = tripOf(booking);
  const { chosen, distanceKm } = useEstimate(trip);
  const retrying = useWrite(async () =>
    showNewTrip(await bookTrip(trip, { fareEstimate: chosen.fareEstimate, distanceKm, retryOfId: booking.id }))
  );
  return (
    <>
      {chosen && (
        <Button
          icon={RotateCw}
          label={t("rider.ended.searchAgain", { fare: rupees(chosen.fareEstimate) })}
          busy={retrying.busy}
          onPress={() => retrying.run()}
        />
      )}
      <Button
        kind="secondary"
        icon={CalendarClock}
        label={t("rider.ended.scheduleIt")}
        onPress={() => planTrip(trip, { schedule: true })}
      />
    </>
  );
}
