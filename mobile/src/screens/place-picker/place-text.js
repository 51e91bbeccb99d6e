// A booking's pickup and drop are `{ lat, lng, text }`. The text leads with what a driver would ask the way to.
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { translate } from "@/locales";
import { placeDistrict, placeName } from "@/locales/format";
import { nearestPlace } from "@/state/places-around";

function tripEnd({ lat, lng }, parts) {
  const text = [...new Set(parts.filter(Boolean))].join(", ").slice(0, TEXT_LIMITS.place);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)), text };
}

export const fromListedPlace = (place) => tripEnd(place, [placeName(place), place.block, placeDistrict(place)]);

export const fromSavedPlace = (place) => tripEnd(place, [place.addressText]);

/** A GPS position or a pin: the rider's landmark, then "near X". */
export function fromPoint(point, places, landmark = "") {
  const near = nearestPlace(point, places);
  const where = near
    ? [translate("rider.place.near", { name: placeName(near) }), near.name !== near.district && placeDistrict(near)]
    : [translate("rider.place.onTheMap")];
  return tripEnd(point, [landmark.trim(), ...where]);
}
