import { router } from "expo-router";
import { useEffect, useState } from "react";
import { Button } from "@/components/button";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { outcomeOf } from "@/state/queue";
import { useWrite } from "@/state/reads";
import { bookTrip, choosePickup, clearDraft } from "@/state/trip-draft";
import { showNewTrip } from "../navigation";

const DOUBLE_TAP_MS = 500;

// Book appears exactly where Continue was, so the second half of a double tap would call a car.
function useIsPastDoubleTap() {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setPast, DOUBLE_TAP_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return isPast;
}

/** Books `trip` and leaves the screen. `onBooked(trip)` is called just before the draft is cleared. */
export function BookButton({ trip, fareEstimate, distanceKm, onBooked }) {
  const t = useText();
  const canBook = useIsPastDoubleTap();
  const [isLeaving, setLeaving] = useState(false);
  const booking = useWrite(async () => {
    const id = await bookTrip(trip, { fareEstimate, distanceKm });
    const isListed = trip.scheduledAt && !(await outcomeOf(id)).refusal;
    setLeaving(true);
    onBooked(trip);
    clearDraft();
    choosePickup(undefined);
    if (isListed) router.dismissTo("/rider/trips");
    else showNewTrip(id);
  });
  return (
    <Button
      label={t("rider.confirm.book", { fare: rupees(fareEstimate) })}
      disabled={!canBook}
      dimWhenDisabled={canBook}
      busy={booking.busy || isLeaving}
      onPress={() => booking.run()}
    />
  );
}
