import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { VEHICLE_CLASSES } from "../../rules/vehicles.mjs";
import { coordinates, filledText, integer, number, object, oneOf } from "../http/schemas.mjs";

export const vehicleClass = oneOf(VEHICLE_CLASSES);

export const place = object({ ...coordinates, text: filledText(TEXT_LIMITS.place) });

export const fareSettings = {
  baseFare: integer,
  perKm: number,
  minFare: integer,
  nightMultiplier: number,
  waitPerMin: number
};
