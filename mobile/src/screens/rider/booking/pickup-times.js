import { DAY, HOUR, indiaDayStart, MINUTE } from "@rules/india-time.mjs";
import { CONFIRM_GRACE, scheduleProblem } from "@rules/schedule.mjs";
import { useAtServerTime } from "@/state/use-server-now";

const TIDY_STEP = 5 * MINUTE;
const MORNING = 6 * HOUR;

/** The one-tap times. Past midnight, the morning that people mean is today's. */
export function quickTimes(now) {
  const thisMorning = indiaDayStart(now) + MORNING;
  return {
    inAnHour: Math.round((now + HOUR) / TIDY_STEP) * TIDY_STEP,
    ...(scheduleProblem(thisMorning, now) ? { tomorrowMorning: thisMorning + DAY } : { thisMorning })
  };
}

/** A picker has no seconds, so at 10:00:40 the time 10:30 still counts as 30 minutes ahead. */
export const pickedTimeProblem = (time, now) => scheduleProblem(time, Math.floor(now / MINUTE) * MINUTE);

/** A time already chosen stays good for as long as the server would take it. */
export const chosenTimeProblem = (time, now) => (time ? scheduleProblem(time, now, CONFIRM_GRACE) : null);

export const useChosenTimeProblem = (time) => useAtServerTime((now) => chosenTimeProblem(time, now));
