import { withoutSeparators } from "./digits.mjs";
import { DAY, HOUR, indiaDayStart, indiaInstant } from "./india-time.mjs";
import { CLASS_SEATS } from "./vehicles.mjs";

export const PAPER_LIMITS = { seats: 20, experienceYears: 60, typedNumber: 40, upiId: 100 };

/** The parts of an application that an operator can point at, each with its fields. */
export const PAPER_ITEMS = {
  name: ["name"],
  portrait: ["photoUrl"],
  licenceNo: ["licenceNo"],
  licence: ["licencePhotoUrl", "licenceExpiresOn"],
  vehicle: ["vehicle.regNo", "vehicle.vehicleClass", "vehicle.seats"],
  vehiclePhoto: ["vehicle.photoUrl"],
  registration: ["registrationPhotoUrl", "registrationExpiresOn"],
  insurance: ["insurancePhotoUrl", "insuranceExpiresOn"],
  permit: ["permitPhotoUrl", "permitExpiresOn"],
  experience: ["experienceYears"],
  upi: ["upiId"]
};

export const OPTIONAL_PAPERS = ["registration", "insurance", "permit"];

export const DATED_PAPERS = ["licence", ...OPTIONAL_PAPERS];

export const PHOTO_FIELDS = {
  portrait: "photoUrl",
  licence: "licencePhotoUrl",
  vehiclePhoto: "vehicle.photoUrl",
  ...Object.fromEntries(OPTIONAL_PAPERS.map((paper) => [paper, `${paper}PhotoUrl`]))
};

// Who drives, and what. A change to any of these ends an approval.
const IDENTITY_ITEMS = ["name", "portrait", "licenceNo", "vehicle", "vehiclePhoto"];

const REMINDER_DAYS = [30, 7, 1];
// Reminders also go by SMS, so not at midnight.
const REMINDER_HOUR = 8;

// State, office, year of issue, serial.
const USUAL_LICENCE = /^([A-Z]{2}\d\d[A-Z]?)((?:19|20)\d{9})$/;
const USUAL_PLATE = /^[A-Z]{2}\d\d?[A-Z]{0,3}\d{4}$/;
// The Bharat series is issued to private vehicles only.
const PRIVATE_PLATE = /^\d\dBH\d{4}[A-Z]{1,2}$/;

/** Upper case, without separators. */
export const bareNumber = (typed) =>
  withoutSeparators(typed)
    .replace(/[/\\,_]/g, "")
    .toUpperCase();

const matching = (shape, text) => (shape.test(text) ? text : null);

// Older and local series vary too much to refuse by shape.
export const parseLicenceNo = (typed) => matching(/^[A-Z\d]{5,20}$/, bareNumber(typed));

export const parseRegNo = (typed) => matching(/^[A-Z\d]{4,20}$/, bareNumber(typed));

export const tidyName = (typed) => typed.normalize().trim().replace(/\s+/g, " ");

export const formatLicenceNo = (licenceNo) => licenceNo.replace(USUAL_LICENCE, "$1 $2");

/** UP41AT2046 as it is painted: UP 41 AT 2046. */
export const formatRegNo = (regNo) => regNo.match(/\d+|\D+/g).join(" ");

/** The value at a path such as "vehicle.regNo"; null if it is empty. */
export const fieldOf = (papers, path) => path.split(".").reduce((part, name) => part?.[name], papers) ?? null;

export const changedItems = (before, after) =>
  Object.keys(PAPER_ITEMS).filter((item) =>
    PAPER_ITEMS[item].some((path) => fieldOf(before, path) !== fieldOf(after, path))
  );

export const endsApproval = (approved, sent) =>
  changedItems(approved, sent).some((item) => IDENTITY_ITEMS.includes(item));

/** Each paper that has a date, soonest first. It is valid through that date, so it lapses at the next midnight. */
export const expiriesOf = (papers) =>
  DATED_PAPERS.map((paper) => ({ paper, expiresOn: papers[`${paper}ExpiresOn`] }))
    .filter(({ expiresOn }) => expiresOn)
    .map((expiry) => ({ ...expiry, lapsesAt: indiaInstant(expiry.expiresOn) + DAY }))
    .sort((a, b) => a.lapsesAt - b.lapsesAt);

/** The papers that have lapsed or are due for renewal. `daysLeft` is 0 on the last valid day, and below 0 after it. */
export const expiringPapers = (papers, now) =>
  expiriesOf(papers)
    .map(({ lapsesAt, ...expiry }) => ({ ...expiry, daysLeft: (lapsesAt - indiaDayStart(now)) / DAY - 1 }))
    .filter(({ daysLeft }) => daysLeft <= REMINDER_DAYS[0]);

/** Every moment at which the driver is told about a paper, soonest first: each reminder, and its lapse. */
export const expiryNotices = (papers) =>
  expiriesOf(papers)
    .flatMap(({ paper, expiresOn, lapsesAt }) => {
      const reminders = REMINDER_DAYS.map((days) => lapsesAt - (days + 1) * DAY + REMINDER_HOUR * HOUR);
      return [...reminders, lapsesAt].map((at) => ({ paper, expiresOn, at }));
    })
    .sort((a, b) => a.at - b.at);

function plateConcern(regNo) {
  if (PRIVATE_PLATE.test(regNo)) return "private_plate";
  return !USUAL_PLATE.test(regNo) && "odd_plate";
}

function seatsConcern({ vehicleClass, seats }) {
  const usual = CLASS_SEATS[vehicleClass];
  if (seats < usual) return "few_seats";
  // One over is the driver's own seat, counted by mistake or as the certificate does.
  return vehicleClass !== "large" && seats > usual + 1 && "many_seats";
}

/** What an operator should look at twice, as `{ item, kind, daysLeft? }`. None of it stops an approval. */
export function concernsOf(papers, now) {
  const photos = Object.values(PHOTO_FIELDS).map((path) => fieldOf(papers, path));
  const hasPhoto = (paper) => Boolean(papers[PHOTO_FIELDS[paper]]);
  return [
    ...expiringPapers(papers, now).map(({ paper, daysLeft }) => ({
      item: paper,
      kind: daysLeft < 0 ? "expired" : "expiring",
      daysLeft
    })),
    { item: "licenceNo", kind: !USUAL_LICENCE.test(papers.licenceNo) && "odd_licence" },
    { item: "vehicle", kind: plateConcern(papers.vehicle.regNo) },
    { item: "vehicle", kind: seatsConcern(papers.vehicle) },
    ...Object.keys(PHOTO_FIELDS).map((item, index) => ({
      item,
      kind: photos[index] && photos.indexOf(photos[index]) < index && "same_photo"
    })),
    ...DATED_PAPERS.map((paper) => ({
      item: paper,
      kind: hasPhoto(paper) ? !papers[`${paper}ExpiresOn`] && "no_expiry" : "missing"
    }))
  ].filter(({ kind }) => kind);
}
