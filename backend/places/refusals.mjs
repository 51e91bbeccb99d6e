import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  place_outside_india: [400, "That position is outside India. Check that latitude and longitude are not swapped."],
  place_name_unreadable: [400, "Write the name in Hindi or English letters."],
  place_exists: [409, "A place of that name is already listed there."]
});
