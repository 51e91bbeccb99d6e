// The driver's application as a form: what is typed, in which step, and how it becomes a request.
import { toLatinDigits } from "@rules/digits.mjs";
import {
  changedItems,
  DATED_PAPERS,
  fieldOf,
  formatLicenceNo,
  formatRegNo,
  OPTIONAL_PAPERS,
  PAPER_ITEMS,
  PAPER_LIMITS,
  parseLicenceNo,
  parseRegNo,
  PHOTO_FIELDS,
  tidyName
} from "@rules/driver-papers.mjs";
import { indiaDate } from "@rules/india-time.mjs";
import { formatTypedDate, parseTypedDate } from "@rules/typed-date.mjs";
import { parseUpiId } from "@rules/upi.mjs";

export const DRAFT = "applicationDraft";

export const STEP_ITEMS = {
  you: ["name", "portrait", "experience"],
  licence: ["licenceNo", "licence"],
  vehicle: ["vehicle", "vehiclePhoto"],
  extras: ["upi", ...OPTIONAL_PAPERS],
  check: []
};

export const STEPS = Object.keys(STEP_ITEMS);

export const stepOfItem = (item) => STEPS.find((step) => STEP_ITEMS[step].includes(item));

/** Of `items`, the one that the form asks for first. */
export const firstItemOf = (items) =>
  Object.values(STEP_ITEMS)
    .flat()
    .find((item) => items.includes(item));

export const itemOfField = (field) => Object.keys(PAPER_ITEMS).find((item) => PAPER_ITEMS[item].includes(field));

function parseYears(typed) {
  const years = toLatinDigits(typed).trim();
  return /^\d+$/.test(years) && years <= PAPER_LIMITS.experienceYears ? Number(years) : null;
}

// By the request's own paths. `parse` gives null for what cannot be used; `problem` names the text that says why.
const FIELDS = {
  name: { required: true, parse: tidyName, problem: "name" },
  experienceYears: { parse: parseYears, problem: "years" },
  licenceNo: { required: true, parse: parseLicenceNo, show: formatLicenceNo, problem: "licenceNo" },
  "vehicle.regNo": { required: true, parse: parseRegNo, show: formatRegNo, problem: "regNo" },
  "vehicle.vehicleClass": { required: true, parse: String, problem: "vehicleClass" },
  "vehicle.seats": { required: true, parse: Number, problem: "vehicleClass" },
  upiId: { parse: parseUpiId, problem: "upiId" },
  ...Object.fromEntries(
    DATED_PAPERS.map((paper) => [
      `${paper}ExpiresOn`,
      { parse: parseTypedDate, show: formatTypedDate, problem: "date" }
    ])
  )
};

/** A draft is `{ typed, photos, step }`: the texts by field, and the photos by item. */
export function draftFrom(papers) {
  const given = (field) => fieldOf(papers, field) !== null;
  const typed = Object.entries(FIELDS)
    .filter(([field]) => given(field))
    .map(([field, { show = String }]) => [field, show(fieldOf(papers, field))]);
  const photos = Object.entries(PHOTO_FIELDS)
    .filter(([, field]) => given(field))
    .map(([item, field]) => [item, { url: fieldOf(papers, field) }]);
  return { typed: Object.fromEntries(typed), photos: Object.fromEntries(photos), step: STEPS[0] };
}

function valueOf(typed, field) {
  return typed[field]?.trim() ? FIELDS[field].parse(typed[field]) : undefined;
}

/** The body of `POST /drivers/documents`, given an address for each photo. */
export function papersFrom(typed, photoUrls) {
  const papers = { vehicle: {} };
  const values = [
    ...Object.keys(FIELDS).map((field) => [field, valueOf(typed, field) ?? undefined]),
    ...Object.entries(PHOTO_FIELDS).map(([item, field]) => [field, photoUrls[item]])
  ];
  for (const [field, value] of values) {
    const [name, part] = field.split(".");
    if (part) papers[name][part] = value;
    else papers[name] = value;
  }
  return papers;
}

/** The draft as papers to look over, with the phone's own address for a new photo. */
export function previewOf({ typed, photos }) {
  const addresses = Object.entries(photos).map(([item, photo]) => [item, photo.url ?? photo.uri]);
  return papersFrom(typed, Object.fromEntries(addresses));
}

/** What stops the draft from being sent, as `{ field: problem }`. */
export function problemsOf({ typed, photos }, now) {
  const problems = {};
  for (const [field, { required, problem }] of Object.entries(FIELDS)) {
    const value = valueOf(typed, field);
    if (value === null || (required && value === undefined)) problems[field] = problem;
    else if (problem === "date" && value < indiaDate(now)) problems[field] = "expired";
  }
  for (const [item, field] of Object.entries(PHOTO_FIELDS)) {
    const isNeeded = !OPTIONAL_PAPERS.includes(item) || valueOf(typed, `${item}ExpiresOn`) !== undefined;
    if (isNeeded && !photos[item]) problems[field] = "photo";
  }
  return problems;
}

/** The newest papers that the server has of a driver. */
export const latestPapers = (profile) => profile.renewal ?? profile;

export const editedItems = (draft, profile) => changedItems(latestPapers(profile), previewOf(draft));

/** The items that an operator found at fault and the draft has left as they were. */
export function unfixedItems(draft, profile) {
  const changed = profile ? editedItems(draft, profile) : [];
  return (profile?.rejectItems ?? []).filter((item) => !changed.includes(item));
}
