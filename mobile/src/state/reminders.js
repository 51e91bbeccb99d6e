import { useEffect } from "react";

import { instantOf } from "@rules/india-time.mjs";
import { AT_RISK_LEAD, eveningBefore, JOB_REMINDER_LEAD } from "@rules/schedule.mjs";
import { translate, useLanguage } from "@/locales";
import { clockTime, shortPlace } from "@/locales/format";
import { useClock } from "@/services/clock";
import { allowNotifications, setReminders } from "@/services/local-notifications";
import { useKnownBookings } from "./bookings";
import { useSession } from "./session";

/** When a booking reminds its driver or its rider, by the server's clock. */
function reminderTimes(booking, role) {
  const pickupAt = instantOf(booking.scheduledAt);
  if (!pickupAt) return {};
  if (role === "rider")
    return ["requested", "assigned"].includes(booking.status) ? { rideSoon: pickupAt - AT_RISK_LEAD } : {};
  if (booking.status !== "assigned") return {};
  const jobSoon = pickupAt - JOB_REMINDER_LEAD;
  return { jobTomorrow: eveningBefore(jobSoon - 1), jobSoon };
}

/** Keeps the phone's reminders equal to the bookings, so that one is withdrawn when its booking changes. */
export function useReminders() {
  const bookings = useKnownBookings();
  const role = useSession((session) => session.user?.role);
  const offsetMs = useClock((clock) => clock.offsetMs);
  useLanguage();

  const wanted = JSON.stringify(
    bookings.flatMap((booking) =>
      Object.entries(reminderTimes(booking, role)).map(([kind, at]) => ({
        id: `${booking.id}:${kind}`,
        at: at - offsetMs,
        body: translate(`notices.${kind}`, { time: clockTime(booking.scheduledAt), pickup: shortPlace(booking.pickup) })
      }))
    )
  );

  useEffect(() => {
    const reminders = JSON.parse(wanted).filter(({ at }) => at > Date.now());
    if (reminders.length > 0) allowNotifications(translate("notices.channel"));
    setReminders(reminders);
  }, [wanted]);
}
