// A booking that the server does not have: on its way, grown too old to send unasked, or refused.
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import Send from "lucide-react-native/icons/send";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { router } from "expo-router";
import { useEffect } from "react";
import { instantOf } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { Placeholder } from "@/components/placeholder";
import { goBack, Screen } from "@/components/screen";
import { errorText, useText } from "@/locales";
import { rupees } from "@/locales/format";
import { cancelBooking, confirmBooking } from "@/state/bookings";
import { useConnection } from "@/state/connection";
import { refresh } from "@/state/query-client";
import { useWrite } from "@/state/reads";
import { startDraft, tripOf } from "@/state/trip-draft";
import { CancelButton } from "./cancel-button";
import { TripSummary } from "./trip-summary";

function Unsent({ booking, footer, ...message }) {
  const t = useText();
  return (
    <Screen back title={t("rider.unsent.title")} footer={footer}>
      <Placeholder {...message} />
      <TripSummary booking={booking} />
    </Screen>
  );
}

function DropButton({ booking, label }) {
  const dropping = useWrite(() => cancelBooking(booking.id).then(goBack));
  return <Button kind="secondary" label={label} onPress={() => dropping.run()} />;
}

export function Waiting({ booking }) {
  const t = useText();
  const isOffline = useConnection() === "offline";
  return (
    <Unsent
      booking={booking}
      icon={isOffline ? WifiOff : Send}
      tone={isOffline ? "caution" : "accent"}
      title={t(isOffline ? "common.status.waiting" : "rider.unsent.sending")}
      message={isOffline && t("rider.unsent.waitingHelp")}
      footer={<CancelButton booking={booking} onCancelled={goBack} />}
    />
  );
}

export function Unconfirmed({ booking }) {
  const t = useText();
  const sending = useWrite(() => confirmBooking(booking.id));
  return (
    <Unsent
      booking={booking}
      icon={Hourglass}
      tone="caution"
      title={t("rider.unsent.stillWanted")}
      message={t("rider.unsent.stillWantedHelp")}
      footer={
        <>
          <Button label={t("rider.unsent.sendIt")} onPress={() => sending.run()} />
          <DropButton booking={booking} label={t("rider.unsent.dropIt")} />
        </>
      }
    />
  );
}

export function Refused({ booking }) {
  const t = useText();
  const { id, refusal, scheduledAt } = booking;
  const newFare = refusal.code === "fare_changed" && refusal.details.fareEstimate;
  const accepting = useWrite(() => confirmBooking(id, { fareEstimate: newFare }));
  const changing = useWrite(async () => {
    startDraft({ ...tripOf(booking), scheduledAt: instantOf(scheduledAt) ?? undefined });
    await cancelBooking(id);
    router.replace("/rider/setup");
  });
  useEffect(() => {
    if (newFare) refresh("/fares");
  }, [newFare]);

  const fares = newFare && { before: rupees(booking.fareEstimate), after: rupees(newFare) };
  return (
    <Unsent
      booking={newFare ? { ...booking, fareEstimate: newFare } : booking}
      icon={CircleAlert}
      tone={newFare ? "caution" : "danger"}
      title={newFare ? t("rider.unsent.fareIsNow", fares) : t("rider.unsent.refused")}
      message={newFare ? t("rider.unsent.fareWas", fares) : errorText(refusal)}
      footer={
        <>
          {newFare ? (
            <Button label={t("rider.confirm.book", { fare: fares.after })} onPress={() => accepting.run()} />
          ) : (
            <Button label={t("rider.unsent.changeTrip")} onPress={() => changing.run()} />
          )}
          <DropButton booking={booking} label={t("rider.unsent.dropIt")} />
        </>
      }
    />
  );
}
