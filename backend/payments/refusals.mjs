import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  proof_required: [400, "A toll needs a photo of its receipt."],
  invalid_signature: [400, "The webhook is not signed by the payment processor."],
  amount_changed: [409, "That is not the amount due."],
  too_many_tolls: [409, "This trip has as many tolls as it can take."],
  method_unavailable: [409, "This way of paying is not available for this trip."],
  too_many_attempts: [409, "This payment has been tried online too often. Pay the driver directly."],
  processor_unavailable: [503, "The payment processor did not answer. Try again, or pay the driver directly."]
});
