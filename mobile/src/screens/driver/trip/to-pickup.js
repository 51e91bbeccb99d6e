import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";

import { NEARBY_KM } from "@rules/cancellation.mjs";
import { straightKm } from "@rules/distance.mjs";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { useText } from "@/locales";
import { distance, timeInWords } from "@/locales/format";
import { isLive } from "@/state/booking-phases";
import { freshPosition, useDriverState } from "@/state/driver-duty";
import { markArrived } from "@/state/driver-trip";
import { useWrite } from "@/state/reads";
import { useAtServerTime } from "@/state/use-server-now";
import { GiveUpButton } from "./give-up-button";
import { KeepJobNotice } from "./keep-job-notice";
import { CarMap, NavigateButton, RiderCard, TripFrame } from "./trip-frame";

export function ToPickup({ booking }) {
  const t = useText();
  const confirm = useConfirm();
  const { online, trip } = useDriverState();
  const isDue = useAtServerTime((now) => isLive(booking, now)) && (!trip || trip.id === booking.id);

  const arriving = useWrite(async () => {
    const position = freshPosition();
    const km = position ? straightKm(position, booking.pickup) : 0;
    const question = {
      title: t("driver.farTitle", { distance: distance(km) }),
      message: t("driver.farHint"),
      confirmLabel: t("driver.farConfirm")
    };
    if (km <= NEARBY_KM || (await confirm(question))) await markArrived(booking);
  });

  const steps = (
    <Row even>
      <NavigateButton to={booking.pickup} />
      <Button icon={MapPinCheck} label={t("driver.arrived")} onPress={arriving.run} />
    </Row>
  );
  return (
    <TripFrame booking={booking} title={t(isDue ? "driver.step.assigned" : "driver.job")} footer={isDue && steps}>
      {Boolean(booking.scheduledAt) && (
        <Notice tone="violet" icon={CalendarClock} title={timeInWords(booking.scheduledAt)} />
      )}
      {Boolean(booking.scheduledAt) && !online && <KeepJobNotice job={booking} />}
      <CarMap pickup={booking.pickup} />
      <RiderCard booking={booking} />
      <GiveUpButton booking={booking} />
    </TripFrame>
  );
}
