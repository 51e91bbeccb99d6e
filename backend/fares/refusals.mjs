import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  route_not_served: [422, "This route isn't served."],
  schedule_too_soon: [422, "Schedule at least 30 minutes ahead."],
  schedule_too_far: [422, "Schedule at most 7 days ahead."],
  fare_changed: [409, "The fare is now higher than the one shown."]
});
