import {
  DATED_PAPERS,
  fieldOf,
  OPTIONAL_PAPERS,
  PAPER_LIMITS,
  parseLicenceNo,
  parseRegNo,
  PHOTO_FIELDS,
  tidyName
} from "../../rules/driver-papers.mjs";
import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { parseUpiId } from "../../rules/upi.mjs";
import { VEHICLE_CLASSES } from "../../rules/vehicles.mjs";
import { refusals } from "../http/refusals.mjs";
import { between, date, filledText, integer, object, oneOf, text } from "../http/schemas.mjs";

const photoUrl = filledText(100);
const typedNumber = text(PAPER_LIMITS.typedNumber);
const eachOf = (papers, suffix, schema) => Object.fromEntries(papers.map((paper) => [paper + suffix, schema]));

export const papersSchema = object(
  {
    name: filledText(TEXT_LIMITS.name),
    photoUrl,
    licenceNo: typedNumber,
    licencePhotoUrl: photoUrl,
    vehicle: object({
      regNo: typedNumber,
      vehicleClass: oneOf(VEHICLE_CLASSES),
      seats: between(integer, 1, PAPER_LIMITS.seats),
      photoUrl
    })
  },
  {
    experienceYears: between(integer, 0, PAPER_LIMITS.experienceYears),
    upiId: text(PAPER_LIMITS.upiId),
    ...eachOf(OPTIONAL_PAPERS, "PhotoUrl", photoUrl),
    ...eachOf(DATED_PAPERS, "ExpiresOn", date)
  }
);

function parsed(value, field, message) {
  if (!value) throw refusals.invalid_request({ field, message });
  return value;
}

/** A valid request as it is stored: numbers bare, and empty fields left out. */
export function tidyPapers(sent) {
  const fields = Object.keys(papersSchema.properties).map((field) => [field, sent[field] ?? undefined]);
  const upiId = sent.upiId?.trim() || undefined;
  return {
    ...Object.fromEntries(fields),
    name: tidyName(sent.name),
    licenceNo: parsed(parseLicenceNo(sent.licenceNo), "licenceNo", "A licence number has 5 to 20 letters and digits."),
    vehicle: {
      ...sent.vehicle,
      regNo: parsed(parseRegNo(sent.vehicle.regNo), "vehicle.regNo", "A vehicle number has 4 to 20 letters and digits.")
    },
    upiId: upiId && parsed(parseUpiId(upiId), "upiId", "A UPI ID looks like name@bank.")
  };
}

export const photosOf = (papers) =>
  Object.values(PHOTO_FIELDS)
    .map((field) => ({ field, url: fieldOf(papers, field) }))
    .filter(({ url }) => url);
