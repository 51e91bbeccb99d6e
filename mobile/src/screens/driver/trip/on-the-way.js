import Flag from "lucide-react-native/icons/flag";

import { NEARBY_KM } from "@rules/cancellation.mjs";
import { straightKm } from "@rules/distance.mjs";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { useText } from "@/locales";
import { distance, shortPlace } from "@/locales/format";
import { TripCharges } from "@/screens/payments/trip-charges";
import { freshPosition } from "@/state/driver-duty";
import { endTrip, useUnsentSteps } from "@/state/driver-trip";
import { useWrite } from "@/state/reads";
import { CarMap, NavigateButton, RiderCard, TripFrame } from "./trip-frame";

export function OnTheWay({ booking }) {
  const t = useText();
  const confirm = useConfirm();
  const isCodeUnchecked = useUnsentSteps(booking.id).some((step) => step.type === "start");

  // Always asked: it cannot be undone, and no toll can be added after it.
  const ending = useWrite(async () => {
    const position = freshPosition();
    const km = position ? straightKm(position, booking.drop) : 0;
    const message = km > NEARBY_KM ? t("driver.endFar", { distance: distance(km) }) : t("driver.endHint");
    if (await confirm({ title: t("driver.endTitle"), message, confirmLabel: t("driver.endConfirm") }))
      await endTrip(booking);
  });

  return (
    <TripFrame
      booking={booking}
      title={t("driver.step.in_progress")}
      subtitle={shortPlace(booking.drop)}
      footer={
        <Row even>
          <NavigateButton to={booking.drop} />
          <Button icon={Flag} label={t("driver.end")} onPress={ending.run} />
        </Row>
      }
    >
      {isCodeUnchecked && <Notice tone="caution" message={t("driver.codeUnchecked")} />}
      <CarMap drop={booking.drop} />
      <TripCharges booking={booking} />
      <RiderCard booking={booking} />
    </TripFrame>
  );
}
