import { isRouteServed, roadKm } from "./distance.mjs";
import { isNight } from "./india-time.mjs";
import { CLASS_SEATS } from "./vehicles.mjs";

/** What the operator may set. The decimals are bounded so that every sum is exact in whole numbers. */
export const FARE_LIMITS = {
  baseFare: { min: 0, max: 5000, decimals: 0 },
  perKm: { min: 1, max: 200, decimals: 2 },
  minFare: { min: 0, max: 10000, decimals: 0 },
  nightMultiplier: { min: 1, max: 3, decimals: 3 },
  waitPerMin: { min: 0, max: 50, decimals: 2 },
  roadFactor: { min: 1, max: 2.5, decimals: 2 }
};

export function isFareSettingValid(name, value) {
  const { min, max, decimals } = FARE_LIMITS[name];
  return value >= min && value <= max && Number(value.toFixed(decimals)) === value;
}

const MICROS_PER_RUPEE = 1e6;
const MICROS_PER_PAISA = 1e4;
const divideHalfUp = (amount, unit) => Math.floor((amount + unit / 2) / unit);

/** The estimate in whole rupees, and lines (to the paisa) that add up to it. */
export function priceTrip(rule, distanceKm, pickupAt) {
  const base = rule.baseFare * MICROS_PER_RUPEE;
  const distance = Math.round(rule.perKm * 100) * Math.round(distanceKm * 10) * 1000;
  const minimum = Math.max(0, rule.minFare * MICROS_PER_RUPEE - base - distance);
  const dayFare = base + distance + minimum;
  const night = isNight(pickupAt) ? (dayFare / 1000) * (Math.round(rule.nightMultiplier * 1000) - 1000) : 0;
  const fareEstimate = divideHalfUp(dayFare + night, MICROS_PER_RUPEE);

  const lines = Object.entries({ base, distance, minimum, night }).map(([kind, micros]) => [
    kind,
    divideHalfUp(micros, MICROS_PER_PAISA)
  ]);
  lines.push(["rounding", lines.reduce((left, [, paise]) => left - paise, fareEstimate * 100)]);
  const breakdown = lines.filter(([, paise]) => paise !== 0).map(([kind, paise]) => ({ kind, amount: paise / 100 }));
  return { fareEstimate, breakdown };
}

/** Prices every class of a fare table (`GET /fares`). A route that is not served has no options. */
export function estimateFares({ roadFactor, rules }, { pickup, drop, pickupAt }) {
  const distanceKm = roadKm(pickup, drop, roadFactor);
  const served = isRouteServed(distanceKm);
  const options = (served ? rules : []).map((rule) => ({
    vehicleClass: rule.vehicleClass,
    seats: CLASS_SEATS[rule.vehicleClass],
    ...priceTrip(rule, distanceKm, pickupAt)
  }));
  return { distanceKm, served, options };
}
