import { replaceEqualDeep } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { memo, useEffect, useRef } from "react";
import { isActive } from "@rules/booking-states.mjs";
import { Awaiting, Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { useRouteBooking } from "@/screens/use-route-booking";
import { useAtServerTime } from "@/state/use-server-now";
import { leaveForHome, markShown } from "../navigation";
import { Cancelled, Completed, NoDriver } from "./ended-trip";
import { LiveTrip } from "./live-trip";
import { Searching } from "./searching";
import { Refused, Unconfirmed, Waiting } from "./unsent-trip";
import { UpcomingTrip } from "./upcoming-trip";

const VIEWS = {
  waiting: Waiting,
  unconfirmed: Unconfirmed,
  refused: Refused,
  requested: UpcomingTrip,
  searching: Searching,
  assigned: LiveTrip,
  arrived: LiveTrip,
  in_progress: LiveTrip,
  completed: Completed,
  cancelled: Cancelled,
  no_driver: NoDriver
};

/** One booking, from the tap on Book to its end. A replacement takes the place of the booking that it replaces. */
export function TripScreen() {
  const { booking, ...read } = useRouteBooking();
  const isLive = useAtServerTime((now) => Boolean(booking) && (!booking.scheduledAt || isActive(booking, now)));
  usePayWhenItEnds(booking);
  useEffect(() => {
    if (booking && isLive) markShown(booking);
  }, [booking, isLive]);

  if (!booking || booking.replacedById) return <Missing {...read} />;
  return <TripView booking={booking} isLive={isLive} />;
}

// Each step of the queue makes an unsent booking anew, mostly with nothing changed in it.
const TripView = memo(
  function TripView({ booking, isLive }) {
    const View = booking.status === "assigned" && !isLive ? UpcomingTrip : VIEWS[booking.status];
    return <View booking={booking} />;
  },
  (before, after) => replaceEqualDeep(before, after) === before
);

function usePayWhenItEnds({ id, status } = {}) {
  const isFocused = useIsFocused();
  const wasRunning = useRef(false);
  useEffect(() => {
    if (status !== "completed") wasRunning.current = Boolean(status);
    else if (isFocused && wasRunning.current) router.replace(`/rider/pay/${id}`);
  }, [id, status, isFocused]);
}

function Missing({ error, refetch }) {
  const t = useText();
  return (
    <Screen back title={t("rider.trip.title")}>
      {error?.status === 404 ? (
        <Placeholder
          icon={Route}
          title={t("rider.trip.gone")}
          action={{ label: t("common.goHome"), onPress: leaveForHome }}
        />
      ) : (
        <Awaiting query={{ error, refetch }} />
      )}
    </Screen>
  );
}
