import Phone from "lucide-react-native/icons/phone";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { CANCEL_FEE, cancelFeeAt, hasPassed } from "@rules/cancellation.mjs";
import { HOUR, instantOf } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { call } from "@/components/call-button";
import { Dialog } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { useText } from "@/locales";
import { dayAndTime, minutesAndSeconds, rupees } from "@/locales/format";
import { cancelBooking } from "@/state/bookings";
import { useConnection } from "@/state/connection";
import { useWrite } from "@/state/reads";
import { useAtServerTime, useServerNow } from "@/state/use-server-now";

const CANCELLABLE = ["waiting", "unconfirmed", "requested", "searching", "assigned", "arrived"];

export const canCancel = ({ status }) => CANCELLABLE.includes(status);

/** Cancels, after a question that shows what it costs. `withCost` puts the cost on the button too. */
export function CancelButton({ booking, kind = "secondary", withCost, onCancelled }) {
  const t = useText();
  const [isAsking, setAsking] = useState(false);
  const fee = useAtServerTime((now) => cancelFeeAt(booking, now));
  const labelWithCost = fee ? t("rider.cancel.withFee", { fee: rupees(fee) }) : t("rider.cancel.forFree");
  return (
    <>
      <Button kind={kind} label={withCost ? labelWithCost : t("common.cancel")} onPress={() => setAsking(true)} />
      {isAsking && <CancelDialog booking={booking} onCancelled={onCancelled} onClose={() => setAsking(false)} />}
    </>
  );
}

function CancelDialog({ booking, onCancelled, onClose }) {
  const t = useText();
  const now = useServerNow();
  const isOffline = useConnection() === "offline";
  const fee = cancelFeeAt(booking, now);
  const phone = booking.driver?.phone;
  const cancelling = useWrite(async () => {
    await cancelBooking(booking.id);
    onClose();
    onCancelled?.();
  });
  return (
    <Dialog
      title={t("rider.cancel.question")}
      onClose={onClose}
      actions={
        <>
          {isOffline && phone && (
            <Button kind="secondary" icon={Phone} label={t("rider.cancel.callDriver")} onPress={() => call(phone)} />
          )}
          <Button
            kind="danger"
            label={fee ? t("rider.cancel.confirmWithFee", { fee: rupees(fee) }) : t("rider.cancel.confirm")}
            busy={cancelling.busy}
            onPress={() => cancelling.run()}
          />
          <Button kind="secondary" label={t("rider.cancel.keep")} onPress={onClose} />
        </>
      }
    >
      <Cost booking={booking} fee={fee} now={now} />
      {isOffline && !booking.unsent && <OfflineWarning booking={booking} fee={fee} />}
    </Dialog>
  );
}

function Cost({ booking: { freeCancelUntil, driverLateAt }, fee, now }) {
  const t = useText();
  const terms = { fee: rupees(CANCEL_FEE) };
  if (fee) return <Notice tone="caution" title={t("rider.cancel.fee", terms)} message={t("rider.cancel.feeWhy")} />;
  if (!freeCancelUntil || hasPassed(driverLateAt, now)) return <Notice tone="good" title={t("rider.cancel.free")} />;
  const left = instantOf(freeCancelUntil) - now;
  const title =
    left < HOUR
      ? t("rider.cancel.freeFor", { left: minutesAndSeconds(Math.floor(left / 1000)) })
      : t("rider.cancel.freeUntil", { when: dayAndTime(freeCancelUntil) });
  return <Notice tone="good" title={title} message={t("rider.cancel.feeAfter", terms)} />;
}

function OfflineWarning({ booking: { freeCancelUntil }, fee }) {
  const t = useText();
  const situation = fee ? "feeDue" : freeCancelUntil ? "feeFrom" : "noDriverYet";
  const terms = { fee: rupees(CANCEL_FEE), when: freeCancelUntil && dayAndTime(freeCancelUntil) };
  return <Notice tone="caution" icon={WifiOff} message={t(`rider.cancel.offline.${situation}`, terms)} />;
}
