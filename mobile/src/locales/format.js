// Figures, times and places in the current language. Times are India's, given as milliseconds or ISO 8601.
import { DAY, HOUR, indiaClock, indiaDayStart, instantOf, MINUTE, partOfDay, SECOND } from "@rules/india-time.mjs";
import { serverNow } from "@/services/clock";
import { currentLanguage, translate } from "./index";

const time = (key, values) => translate(`common.time.${key}`, values);

/** ₹1,25,000, with paise only when there are some. */
export function rupees(amount) {
  const [whole, paise] = Math.abs(amount).toFixed(2).split(".");
  const grouped = whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ",");
  return `${amount < 0 ? "−" : ""}₹${grouped}${paise === "00" ? "" : `.${paise}`}`;
}

export function distance(km) {
  if (km < 1) return translate("common.metres", { metres: Math.round(km * 100) * 10 });
  return translate("common.km", { km: Math.round(km * 10) / 10 });
}

/** 4:30 am, or सुबह 4:30 बजे. */
export function clockTime(at) {
  const instant = instantOf(at);
  return time(`clock.${isSmallHours(instant) ? "smallHours" : partOfDay(instant)}`, {
    clock: indiaClock(instant).format("h:mm")
  });
}

const isSmallHours = (instant) => partOfDay(instant) === "night" && indiaClock(instant).hour() < 12;

function calendarParts(at) {
  const clock = indiaClock(instantOf(at));
  return {
    weekday: time("weekdays")[clock.day()],
    day: clock.date(),
    month: time("months")[clock.month()],
    year: clock.year()
  };
}

/** 7 Jan 2027. Also takes YYYY-MM-DD. */
export const fullDate = (at) => time("date", calendarParts(at));

/** Thu 7 Jan. */
export const weekdayAndDate = (at) => time("day", calendarParts(at));

const NEAR_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };
const nearDay = (at) => NEAR_DAYS[(indiaDayStart(instantOf(at)) - indiaDayStart(serverNow())) / DAY];

/** Today, Tomorrow, Yesterday, Thu 7 Jan, or in another year 7 Jan 2026. */
export function dayName(at) {
  if (nearDay(at)) return time(nearDay(at));
  return calendarParts(at).year === indiaClock(serverNow()).year() ? weekdayAndDate(at) : fullDate(at);
}

/** Tomorrow, 4:30 am. */
export const dayAndTime = (at) => time("when", { day: dayName(at), time: clockTime(at) });

/** Tomorrow (Thu 7 Jan), 4:30 in the morning: a time read back so that it cannot be mistaken. */
export function timeInWords(at) {
  const instant = instantOf(at);
  const part = isSmallHours(instant) ? "smallHours" : partOfDay(instant);
  return time("when", {
    day: nearDay(at) ? `${dayName(at)} (${weekdayAndDate(at)})` : dayName(at),
    time: time(`spoken.${part}`, { clock: indiaClock(instant).format("h:mm") })
  });
}

/** 45 sec, 12 min, 2 hr 5 min, 3 days. */
export function duration(ms) {
  if (ms < MINUTE) return time("seconds", { count: Math.max(0, Math.floor(ms / SECOND)) });
  if (ms >= 2 * DAY) return time("days", { count: Math.floor(ms / DAY) });
  const [hours, minutes] = [Math.floor(ms / HOUR), Math.floor((ms % HOUR) / MINUTE)];
  if (hours === 0) return time("minutes", { count: minutes });
  return minutes === 0 ? time("hours", { count: hours }) : time("hoursAndMinutes", { hours, minutes });
}

export function timeAgo(at, now = serverNow()) {
  const age = now - instantOf(at);
  return age < 5 * SECOND ? time("justNow") : time("ago", { duration: duration(age) });
}

/** 2:05, for countdowns. */
export const minutesAndSeconds = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

const inLanguage = (place, field) => (currentLanguage() === "hi" && place[`${field}Hi`]) || place[field];

/** The name of a place from the list of places. */
export const placeName = (place) => inLanguage(place, "name");

export const placeDistrict = (place) => inLanguage(place, "district");

/** Block, district, state. */
export const placeRegion = (place) =>
  [place.block, placeDistrict(place), inLanguage(place, "state")].filter(Boolean).join(", ");

/** The first words of a booking's pickup or drop, without its district. */
export const shortPlace = (place) => (place?.text || translate("common.placeRemoved")).split(", ")[0];

/** What follows them: the district, or the place that a landmark is near. */
export const placeDetail = (place) => (place?.text ?? "").split(", ").slice(1).join(", ");

/** UP41AT2046 as it is painted: UP 41 AT 2046. */
export { formatRegNo as numberPlate } from "@rules/driver-papers.mjs";
