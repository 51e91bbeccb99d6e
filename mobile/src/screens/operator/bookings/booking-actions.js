import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Repeat from "lucide-react-native/icons/repeat";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { canBecome, isActive, isFinished, needsDriver } from "@rules/booking-states.mjs";
import { Button } from "@/components/button";
import { confirm } from "@/components/confirm";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { serverNow } from "@/services/clock";
import { showMessage } from "@/state/notify";
import { useBookingAction } from "@/state/operator-bookings";
import { DriverChoices } from "./driver-choices";

export function BookingActions({ booking, onOpen }) {
  const t = useText();
  const action = useBookingAction(booking.id);
  const [changingDriver, setChangingDriver] = useState(false);
  if (isFinished(booking)) return null;

  const canReassign = !needsDriver(booking) && canBecome(booking.status, "cancelled");
  const canComplete = isActive(booking, serverNow()) && canBecome(booking.status, "completed", { stuck: true });

  async function assign({ userId, name }) {
    const kind = canReassign ? "reassign" : "assign";
    const when = dayAndTime(booking.scheduledAt ?? serverNow());
    const answer = await confirm({
      title: t(`operator.actions.${kind}.question`, { name }),
      message: t(`operator.actions.${kind}.effect`, { name, when }),
      confirmLabel: t(`operator.actions.${kind}.confirm`),
      reasonLabel: canReassign ? t("operator.actions.reason") : undefined
    });
    if (!answer) return;
    // Naming the driver that was on screen keeps this from displacing one who accepted meanwhile.
    const body = {
      driverId: userId,
      replacesDriverId: booking.driverId ?? null,
      ...(canReassign && { reason: answer })
    };
    const assigned = await action.run("assign", body);
    if (!assigned) return;
    showMessage(t("operator.actions.assigned", { name }));
    onOpen(assigned.id);
  }

  async function close(outcome) {
    const reason = await confirm({
      title: t(`operator.actions.${outcome}.question`),
      message: t(`operator.actions.${outcome}.effect`),
      confirmLabel: t(`operator.actions.${outcome}.confirm`),
      reasonLabel: t("operator.actions.reason"),
      danger: outcome === "cancelled"
    });
    if (reason) await action.run("close", { outcome, reason });
  }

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
        <DriverChoices bookingId={booking.id} busy={action.busy} onChoose={assign} />
      )}
      {canComplete && buttonFor("completed", CircleCheck, () => close("completed"))}
      {buttonFor("cancelled", X, () => close("cancelled"), "danger")}
    </>
  );
}

/** Shown until an operator's review follows the last thing that flagged the booking. */
export function ReviewButton({ booking, events }) {
  const t = useText();
  const action = useBookingAction(booking.id);
  const flagging = ["sos", "reported", booking.flags.includes("ended_far") && "completed"];
  const last = events?.findLast(({ kind }) => kind === "reviewed" || flagging.includes(kind));
  if (!last || last.kind === "reviewed") return null;
  return (
    <Button icon={Check} label={t("operator.actions.review")} busy={action.busy} onPress={() => action.run("review")} />
  );
}
