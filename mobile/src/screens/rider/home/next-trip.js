import { useFocusEffect } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { useCallback } from "react";
import { STATUS_TONES } from "@/components/booking-status";
import { StillWhenHidden } from "@/components/still-when-hidden";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { dayAndTime, shortPlace } from "@/locales/format";
import { useBookings, useLiveBooking } from "@/state/bookings";
import { markShown, openTrip, wasShown } from "../navigation";
import { groupTrips } from "../trips/trip-groups";

/** The live trip, which opens by itself the first time, or else the next one that is booked. */
export function NextTrip() {
  const live = useLiveBooking();
  const { bookings } = useBookings();
  const next = live ?? groupTrips(bookings).upcoming[0];

  useFocusEffect(
    useCallback(() => {
      if (!live || wasShown(live)) return;
      markShown(live);
      openTrip(live);
    }, [live])
  );

  return <StillWhenHidden>{next && <TripTile booking={next} />}</StillWhenHidden>;
}

function TripTile({ booking }) {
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
