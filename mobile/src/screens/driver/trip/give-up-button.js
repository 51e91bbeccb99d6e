import { STRIKES_TO_SUSPEND } from "@rules/cancellation.mjs";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { useText } from "@/locales";
import { cancelBooking } from "@/state/bookings";
import { useDriverState } from "@/state/driver-duty";
import { useWrite } from "@/state/reads";

export function GiveUpButton({ booking }) {
  const t = useText();
  const confirm = useConfirm();
  const strikes = useDriverState().profile?.strikes ?? 0;
  const givingUp = useWrite(async () => {
    const isLast = strikes + 1 >= STRIKES_TO_SUSPEND;
    const agreed = await confirm({
      danger: true,
      title: t("driver.giveUpTitle"),
      message: t(isLast ? "driver.giveUpLast" : "driver.giveUpWarning", { strikes, most: STRIKES_TO_SUSPEND }),
      confirmLabel: t("driver.giveUpConfirm"),
      cancelLabel: t("driver.keepTrip")
    });
    if (agreed) await cancelBooking(booking.id);
  });
  return <Button kind="quiet" label={t("driver.giveUp")} onPress={givingUp.run} />;
}
