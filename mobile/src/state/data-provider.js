import { focusManager, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useClock } from "@/services/clock";
import { watchReachability } from "@/services/reachability";
import { phoneStorage } from "@/services/storage";
import { readUser, restoreSession } from "./account";
import { isOpen } from "./booking-phases";
import { useBooking, useBookings, useLiveBooking } from "./bookings";
import { useDriverDuty } from "./driver-duty";
import { useNoticeFeed } from "./notice-feed";
import { queryClient, refreshFailed } from "./query-client";
import { flushQueue } from "./queue";
import { useFares, useSavedPlaces } from "./reads";
import { useReminders } from "./reminders";
import { useSession } from "./session";

function watchPhone() {
  const stopWatching = watchReachability(() => {
    flushQueue();
    refreshFailed();
  });
  const stopSavingClock = useClock.subscribe(({ offsetMs }) =>
    phoneStorage.write("clockOffsetMs", offsetMs).catch(() => {})
  );
  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") flushQueue();
  });
  return () => {
    stopWatching();
    stopSavingClock();
    foreground.remove();
  };
}

/** Keeps the live trip polled and the reminders set, whatever screen is open. Says whether any booking is open. */
function useTripWatch() {
  const { bookings } = useBookings();
  useBooking(useLiveBooking()?.id);
  useReminders();
  return bookings.some((booking) => isOpen(booking) && booking.status !== "refused");
}

function RiderWork() {
  useNoticeFeed(useTripWatch());
  // Read now, so that they are on the phone when there is no signal.
  useFares();
  useSavedPlaces();
  return null;
}

function DriverWork() {
  useNoticeFeed(useTripWatch());
  useDriverDuty();
  return null;
}

function OperatorWork() {
  useNoticeFeed(true);
  return null;
}

const WORK_OF_ROLE = { rider: RiderWork, driver: DriverWork, operator: OperatorWork };

function SessionWork() {
  const user = useSession((session) => session.user);
  useQuery({ queryKey: ["/me", "session"], queryFn: readUser, staleTime: 60_000 });
  const Work = WORK_OF_ROLE[user?.role];
  return Work ? <Work /> : null;
}

/** Restores the session from the phone, then runs everything that goes on behind the screens. */
export function DataProvider({ children }) {
  const [ready, setReady] = useState(false);
  const token = useSession((session) => session.token);

  useEffect(() => {
    // A keystore that cannot be read, as after a restore to a new phone, leaves the user to sign in again.
    restoreSession()
      .catch(() => {})
      .then(() => setReady(true));
    return watchPhone();
  }, []);

  return (
    ready && (
      <QueryClientProvider client={queryClient}>
        {token && <SessionWork key={token} />}
        {children}
      </QueryClientProvider>
    )
  );
}
