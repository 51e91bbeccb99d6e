import { changedItems } from "@rules/driver-papers.mjs";
import { indiaInstant } from "@rules/india-time.mjs";
import { draftFrom, previewOf, problemsOf, unfixedItems } from "../application-form";

const NOW = indiaInstant("2027-03-10", 23, 59);

const papers = {
  name: "Ramesh Yadav",
  photoUrl: "/uploads/a",
  experienceYears: 0,
  licenceNo: "UP4120150012345",
  licencePhotoUrl: "/uploads/b",
  licenceExpiresOn: "2031-03-05",
  vehicle: { regNo: "DL1CAA1111", vehicleClass: "suv", seats: 6, photoUrl: "/uploads/c" },
  permitPhotoUrl: "/uploads/d",
  upiId: "ramesh@bank"
};

function edited(typed, photos) {
  const draft = draftFrom(papers);
  return { typed: { ...draft.typed, ...typed }, photos: { ...draft.photos, ...photos } };
}

test("papers opened in the form and sent untouched are the same papers, so no approval is lost", () => {
  expect(previewOf(draftFrom(papers))).toEqual(papers);
  const retyped = edited({ name: " Ramesh  Yadav", licenceNo: "up41-2015/0012345", upiId: "Ramesh@Bank " });
  expect(changedItems(papers, previewOf(retyped))).toEqual([]);
});

test("an empty form asks for the required fields only", () => {
  expect(Object.keys(problemsOf(draftFrom({}), NOW)).sort()).toEqual([
    "licenceNo",
    "licencePhotoUrl",
    "name",
    "photoUrl",
    "vehicle.photoUrl",
    "vehicle.regNo",
    "vehicle.seats",
    "vehicle.vehicleClass"
  ]);
});

test.each([
  [{ experienceYears: "१२" }, {}],
  [{ experienceYears: "2.5" }, { experienceYears: "years" }],
  [{ experienceYears: "2015" }, { experienceYears: "years" }],
  [{ licenceExpiresOn: "10.03.2027" }, {}],
  [{ licenceExpiresOn: "09.03.2027" }, { licenceExpiresOn: "expired" }],
  [{ licenceExpiresOn: "30.02.2031" }, { licenceExpiresOn: "date" }],
  [{ insuranceExpiresOn: "1.1.2030" }, { insurancePhotoUrl: "photo" }],
  [{ upiId: "  " }, {}],
  [{ upiId: "9800000001" }, { upiId: "upiId" }]
])("%j has the problems %j", (typed, problems) => {
  expect(problemsOf(edited(typed), NOW)).toEqual(problems);
});

test("a fault counts as fixed once its item has changed", () => {
  const profile = { ...papers, rejectItems: ["licence", "vehicle"] };
  expect(unfixedItems(edited(), profile)).toEqual(["licence", "vehicle"]);
  expect(unfixedItems(edited({}, { licence: { id: "new", uri: "file:///new.jpg" } }), profile)).toEqual(["vehicle"]);
});
