import { toLatinDigits } from "@rules/digits.mjs";
import { FARE_LIMITS, isFareSettingValid, priceTrip } from "@rules/fare.mjs";
import { parseRupees } from "@rules/final-fare.mjs";
import { indiaInstant } from "@rules/india-time.mjs";

/** The part of the editor that is not a vehicle class. */
export const ROAD_FACTOR = "roadFactor";

const CLASS_SETTINGS = Object.keys(FARE_LIMITS).filter((name) => name !== ROAD_FACTOR);

const NOON = indiaInstant("2000-01-01", 12);
const MIDNIGHT = indiaInstant("2000-01-01", 0);
const SAMPLES = [{ km: 10 }, { km: 30 }, { km: 100 }, { km: 30, night: true }];

export const settingsOf = (part) => (part === ROAD_FACTOR ? [ROAD_FACTOR] : CLASS_SETTINGS);

/** A number as people type it ("₹1,250", "१२.५", "×1.25"), or null. "12,5" is null: it could be 12.5 or 125. */
export function parseSetting(typed) {
  const bare = toLatinDigits(typed).replace(/^[\s₹×x]*|[\s×x]*$/gi, "");
  return /^\d*\.?\d+$|^\d+\.$/.test(bare) ? Number(bare) : parseRupees(typed);
}

/** What the typed texts of one part come to, beside the `saved` values that they would replace. */
export function readDraft(part, saved, typed = {}) {
  const names = settingsOf(part);
  const values = Object.fromEntries(
    names.map((name) => [name, name in typed ? parseSetting(typed[name]) : saved[name]])
  );
  const invalid = names.filter((name) => values[name] === null || !isFareSettingValid(name, values[name]));
  return { values, invalid, changed: names.some((name) => values[name] !== saved[name]) };
}

/** Sample trips with their fare `before` and `after`. `stretch` is the new road factor over the old. */
export const sampleFares = (rule, newRule, stretch = 1) =>
  SAMPLES.map(({ km, night }) => {
    const at = night ? MIDNIGHT : NOON;
    const [before, after] = [priceTrip(rule, km, at), priceTrip(newRule, km * stretch, at)];
    return { km, night, before: before.fareEstimate, after: after.fareEstimate };
  });
