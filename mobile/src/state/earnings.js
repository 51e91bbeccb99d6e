import { indiaDate } from "@rules/india-time.mjs";

import { usePagedList, useRead } from "./reads";
import { useAtServerTime } from "./use-server-now";

export const useToday = () => useAtServerTime(indiaDate);

/** Sums days of earnings. `total` is what has been paid. */
export function sumOfDays(days) {
  const sum = (field) => days.reduce((total, day) => total + day[field], 0);
  const [cash, digital] = [sum("cash"), sum("digital")];
  return { trips: sum("trips"), cash, digital, unpaid: sum("unpaid"), total: cash + digital };
}

/** Monday to Sunday around a date. With none it is this week, which is kept on the phone. */
export const useWeekOfEarnings = (date) => useRead("/earnings", date ? { params: { date } } : { keep: true });

export function useTodayEarnings() {
  const today = useToday();
  const { data } = useWeekOfEarnings();
  return data && sumOfDays(data.days.filter(({ date }) => date === today));
}

export const useEarningTrips = (dates) => usePagedList("/earnings/trips", { params: dates, enabled: dates.from });
