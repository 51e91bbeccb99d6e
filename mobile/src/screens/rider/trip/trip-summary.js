import { AmountLine } from "@/components/amount-line";
import { Card } from "@/components/card";
import { Divider } from "@/components/layout";
import { Text } from "@/components/text";
import { TripEnds } from "@/components/trip-ends";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { distance, rupees, timeInWords } from "@/locales/format";
import { passengerLine } from "../booking/passenger-fields";

/** What was booked. A trip that never ran shows no fare, which would read as a sum to pay. */
export function TripSummary({ booking, hideTime }) {
  const t = useText();
  const { pickup, drop, scheduledAt, vehicleClass, distanceKm, paymentMethod, fareFinal, fareEstimate, note } = booking;
  const terms = [t(`common.vehicle.${vehicleClass}`), distance(distanceKm), t(`common.method.${paymentMethod}`)];
  const isCharged = !["cancelled", "no_driver"].includes(booking.status);
  const passenger = passengerLine(booking);
  return (
    <Card gap={space.close}>
      {Boolean(scheduledAt) && !hideTime && (
        <Text bold tone="violet">
          {timeInWords(scheduledAt)}
        </Text>
      )}
      <TripEnds pickup={pickup} drop={drop} />
      <Divider />
      <AmountLine label={terms.join(" · ")} value={isCharged ? rupees(fareFinal ?? fareEstimate) : ""} />
      {Boolean(passenger) && <Detail>{t("rider.passenger.is", { passenger })}</Detail>}
      {Boolean(note) && <Detail>{t("rider.trip.note", { note })}</Detail>}
    </Card>
  );
}

function Detail(props) {
  return <Text size="small" tone="muted" {...props} />;
}
