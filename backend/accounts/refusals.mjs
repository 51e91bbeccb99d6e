import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  invalid_phone: [400, "Enter a 10-digit Indian mobile number."],
  invalid_code: [400, "The code is wrong or has expired."],
  role_locked: [409, "The role cannot change after a booking or an application."],
  too_many_places: [409, "No more places can be saved. Remove one first."],
  sms_failed: [503, "The code could not be sent. Try again."]
});
