// How a driver's papers are put into words, for the driver and the operator alike.
import Car from "lucide-react-native/icons/car";
import FileBadge from "lucide-react-native/icons/file-badge";
import FileText from "lucide-react-native/icons/file-text";
import IdCard from "lucide-react-native/icons/id-card";
import Umbrella from "lucide-react-native/icons/umbrella";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";
import { DATED_PAPERS, fieldOf, formatLicenceNo, OPTIONAL_PAPERS, PHOTO_FIELDS } from "@rules/driver-papers.mjs";
import { translate } from "@/locales";
import { fullDate, numberPlate } from "@/locales/format";

const PAPER_ICONS = { registration: FileText, insurance: Umbrella, permit: FileBadge };

/** Each photo with the fields that it is the proof of. */
export const SECTIONS = [
  { name: "portrait", icon: User, fields: ["name", "experienceYears"] },
  { name: "licence", icon: IdCard, fields: ["licenceNo", "licenceExpiresOn"] },
  { name: "vehiclePhoto", icon: Car, fields: ["vehicle.regNo", "vehicle.vehicleClass", "vehicle.seats"] },
  ...OPTIONAL_PAPERS.map((name) => ({ name, icon: PAPER_ICONS[name], fields: [`${name}ExpiresOn`] })),
  { name: "upi", icon: Wallet, fields: ["upiId"] }
].map((section) => ({ ...section, photoField: PHOTO_FIELDS[section.name] }));

export const sectionNamed = (name) => SECTIONS.find((section) => section.name === name);

export const photoOf = (papers, { photoField }) => (photoField ? fieldOf(papers, photoField) : null);

export const isGiven = (papers, section) =>
  Boolean(photoOf(papers, section)) || section.fields.some((field) => fieldOf(papers, field) !== null);

/** The reasons that an operator gives in one tap, each with the items that it usually means. */
export const COMMON_REASONS = {
  licence_unclear: ["licence"],
  portrait_unclear: ["portrait"],
  plate_unclear: ["vehiclePhoto"],
  details_differ: [],
  paper_expired: [],
  paper_needed: [],
  private_vehicle: ["vehicle"]
};

/** A common reason, or the system's own, in the reader's language. Any other is the operator's words. */
export const reasonText = (reason) =>
  [...Object.keys(COMMON_REASONS), "strikes"].includes(reason) ? translate(`verification.reason.${reason}`) : reason;

export const itemName = (item) => translate(`verification.item.${item}`);

export const itemNames = (items) => items.map(itemName).join(", ");

const isDate = (field) => DATED_PAPERS.some((paper) => field === `${paper}ExpiresOn`);

export const fieldLabel = (field) => translate(`verification.field.${isDate(field) ? "expiresOn" : field}`);

const FORMATS = {
  licenceNo: formatLicenceNo,
  experienceYears: (count) => translate("verification.years", { count }),
  "vehicle.regNo": numberPlate,
  "vehicle.vehicleClass": (vehicleClass) => translate(`common.vehicle.${vehicleClass}`),
  "vehicle.seats": (count) => translate("common.seats", { count })
};

/** A field's value as it is shown, or null if it was not given. */
export function fieldText(papers, field) {
  const value = fieldOf(papers, field);
  if (value === null) return null;
  return isDate(field) ? fullDate(value) : (FORMATS[field] ?? String)(value);
}

export function expiryText(paper, daysLeft) {
  const when = daysLeft < 0 ? "past" : daysLeft === 0 ? "today" : "soon";
  return translate(`verification.expiry.${when}`, { paper: itemName(paper), count: daysLeft });
}
