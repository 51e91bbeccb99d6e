import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { STATUS_TONES } from "@/components/booking-status";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { dayAndTime, shortPlace } from "@/locales/format";
import { openTrip } from "../navigation";

export function NextTrip({ booking }) {
  const t = useText();
  const { status, scheduledAt, drop } = booking;
  return (
    <Tile
      icon={scheduledAt ? CalendarClock : CarTaxiFront}
      tone={STATUS_TONES[status]}
      title={t("rider.home.tripTo", { place: shortPlace(drop) })}
      subtitle={[t(`common.status.${status}`), scheduledAt && dayAndTime(scheduledAt)].filter(Boolean).join(" · ")}
      onPress={() => openTrip(booking)}
    />
  );
}
