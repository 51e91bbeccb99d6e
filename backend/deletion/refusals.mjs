import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  active_trip: [409, "Data cannot be deleted during a trip. Finish or cancel the trip first."]
});
