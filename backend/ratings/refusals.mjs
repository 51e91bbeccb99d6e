import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  already_rated: [409, "This trip has been rated already."]
});
