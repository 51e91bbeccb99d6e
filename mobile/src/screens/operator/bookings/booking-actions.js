import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Repeat from "lucide-react-native/icons/repeat";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { canBecome, isActive, isFinished, needsDriver } from "@rules/booking-states.mjs";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { serverNow } from "@/services/clock";
import { showMessage } from "@/state/notify";
import { useBookingAction } from "@/state/operator-bookings";
import { ReasonDialog } from "../reason-dialog";
import { DriverChoices } from "./driver-choices";

export function BookingActions({ booking, onOpen }) {
  const t = useText();
  const confirm = useConfirm();
  const action = useBookingAction(booking.id);
  const [changingDriver, setChangingDriver] = useState(false);
  const [question, setQuestion] = useState(null);
  if (isFinished(booking)) return null;

  const canReassign = !needsDriver(booking) && canBecome(booking.status, "cancelled");
  const canComplete = isActive(booking, serverNow()) && canBecome(booking.status, "completed", { stuck: true });

  const wordsOf = (name, values) => ({
    title: t(`operator.actions.${name}.question`, values),
    message: t(`operator.actions.${name}.effect`, values),
    confirmLabel: t(`operator.actions.${name}.confirm`)
  });

  function askWhy(asked) {
    action.reset();
    setQuestion(asked);
  }

  async function choose({ userId, name }) {
    async function assign(reason) {
      // Naming the driver that was on screen keeps this from displacing one who accepted meanwhile.
      const body = { driverId: userId, replacesDriverId: booking.driverId ?? null, reason };
      const assigned = await action.run("assign", body);
      if (!assigned) return false;
      showMessage(t("operator.actions.assigned", { name }));
      onOpen(assigned.id);
      return true;
    }
    const values = { name, when: dayAndTime(booking.scheduledAt ?? serverNow()) };
    if (canReassign) askWhy({ ...wordsOf("reassign", values), onSubmit: assign });
    else if (await confirm(wordsOf("assign", values))) await assign();
  }

  const close = (outcome) =>
    askWhy({
      ...wordsOf(outcome),
      danger: outcome === "cancelled",
      onSubmit: (reason) => action.run("close", { outcome, reason })
    });

  const buttonFor = (name, icon, onPress, kind = "secondary") => (
    <Button
      kind={kind}
      icon={icon}
      label={t(`operator.actions.${name}.button`)}
      disabled={action.busy}
      onPress={onPress}
    />
  );
  return (
    <>
      {canReassign && !changingDriver && buttonFor("reassign", Repeat, () => setChangingDriver(true))}
      {(needsDriver(booking) || (canReassign && changingDriver)) && (
        <DriverChoices bookingId={booking.id} busy={action.busy} onChoose={choose} />
      )}
      {canComplete && buttonFor("completed", CircleCheck, () => close("completed"))}
      {buttonFor("cancelled", X, () => close("cancelled"), "danger")}
      {question && (
        <ReasonDialog
          {...question}
          label={t("operator.actions.reason")}
          write={action}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}

export function ReviewButton({ id }) {
  const t = useText();
  const action = useBookingAction(id);
  return (
    <Button icon={Check} label={t("operator.actions.review")} busy={action.busy} onPress={() => action.run("review")} />
  );
}
