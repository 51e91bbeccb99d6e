import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// A fixed offset: India has no summer time, and dayjs's timezone plugin is wrong on Hermes.
const INDIA_OFFSET = 5 * HOUR + 30 * MINUTE;

/** A dayjs whose fields read as the wall clock in India. For reading and formatting, not for its instant. */
export const indiaClock = (at) => dayjs.utc(at + INDIA_OFFSET);

export const indiaDate = (at) => indiaClock(at).format("YYYY-MM-DD");

export const indiaDayStart = (at) => Math.floor((at + INDIA_OFFSET) / DAY) * DAY - INDIA_OFFSET;

/** The instant of a wall-clock time in India on a YYYY-MM-DD date. */
export const indiaInstant = (date, hour = 0, minute = 0) =>
  dayjs.utc(date).valueOf() + hour * HOUR + minute * MINUTE - INDIA_OFFSET;

export function isNight(at) {
  const hour = indiaClock(at).hour();
  return hour >= 22 || hour < 6;
}

/** Rules take instants as the database holds them (milliseconds) or as the API sends them (ISO 8601). */
export const instantOf = (time) => (typeof time === "string" ? Date.parse(time) : (time ?? null));

/** Times are read back with this word, so that 4 in the morning is never taken for 4 in the afternoon. */
export function partOfDay(at) {
  const hour = indiaClock(at).hour();
  if (hour < 4 || hour >= 20) return "night";
  if (hour < 12) return "morning";
  return hour < 16 ? "afternoon" : "evening";
}
