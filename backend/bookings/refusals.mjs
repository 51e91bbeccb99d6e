import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  too_many_passengers: [422, "There are more passengers than seats."],
  active_booking_exists: [409, "You already have a ride under way."],
  too_many_bookings: [409, "You already have 10 upcoming bookings."],
  invalid_state: [409, "The booking is not at this step."],
  too_early: [409, "It is too early to report this."],
  wrong_start_code: [400, "The start code is wrong."],
  start_code_locked: [409, "Too many wrong codes. Wait a minute."]
});
