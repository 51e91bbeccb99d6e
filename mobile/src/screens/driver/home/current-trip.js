import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { TripEnds } from "@/components/trip-ends";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { openTrip } from "@/screens/driver/navigation";

export function CurrentTrip({ booking }) {
  const t = useText();
  return (
    <Card
      highlight={booking.held ? "caution" : "accent"}
      icon={CarTaxiFront}
      title={t(`driver.step.${booking.status}`)}
      subtitle={booking.held ? t("driver.needsCorrection") : rupees(booking.fareEstimate)}
    >
      <TripEnds brief pickup={booking.pickup} drop={booking.drop} />
      <Button label={t("driver.openTrip")} onPress={() => openTrip(booking)} />
    </Card>
  );
}
