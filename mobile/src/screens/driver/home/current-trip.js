import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { TripEnds } from "@/components/trip-ends";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { openTrip } from "@/screens/driver/navigation";
import { useIsHandedOver } from "@/state/driver-trip";

export function CurrentTrip({ booking }) {
  const t = useText();
  const step = {
    title: t(`driver.step.${booking.status}`),
    subtitle: booking.held ? t("driver.needsCorrection") : rupees(booking.fareEstimate)
  };
  const handedOver = { title: t("driver.reportedTitle"), subtitle: t("driver.reportedHint") };
  const caption = useIsHandedOver(booking) ? handedOver : step;
  return (
    <Card highlight={booking.held ? "caution" : "accent"} icon={CarTaxiFront} {...caption}>
      <TripEnds brief pickup={booking.pickup} drop={booking.drop} />
      <Button label={t("driver.openTrip")} onPress={() => openTrip(booking)} />
    </Card>
  );
}
