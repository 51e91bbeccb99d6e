import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  offer_expired: [409, "This offer is over."],
  driver_not_approved: [409, "Awaiting verification."],
  documents_expired: [409, "A document has expired. Renew it to go online."],
  driver_not_eligible: [409, "This driver cannot take this booking."]
});
