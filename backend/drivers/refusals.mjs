import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  licence_in_use: [409, "This licence number belongs to another driver's account."],
  vehicle_in_use: [409, "This vehicle number belongs to another driver's account."],
  application_changed: [409, "The application has changed or has been decided. Look at it again."],
  wrong_driver_status: [409, "This does not apply to a driver with this status."]
});
