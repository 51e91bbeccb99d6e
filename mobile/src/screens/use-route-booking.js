import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useBookingTag } from "@/services/crash-reports";
import { useBooking } from "@/state/bookings";
import { whileBookingInView } from "@/state/notify";

/** The booking that the route names, as `useBooking` gives it. Crash reports and toasts learn that it is in view. */
export function useRouteBooking() {
  const read = useBooking(useLocalSearchParams().id);
  const id = read.booking?.id;
  useBookingTag(id);
  useFocusEffect(useCallback(() => whileBookingInView(id), [id]));
  return read;
}
