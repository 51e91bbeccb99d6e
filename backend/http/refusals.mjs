import { defineRefusals } from "./refusal.mjs";

export const refusals = defineRefusals({
  invalid_request: [400, "The request is not valid."],
  reason_required: [400, "Give a reason."],
  unauthorized: [401, "Sign in again."],
  forbidden: [403, "This is not open to your role."],
  not_found: [404, "There is no such record."],
  deletion_pending: [409, "This account is due for deletion. Keep the account to use it again."],
  too_large: [413, "The request is too large."],
  rate_limited: [429, "Too many tries. Wait, then try again."],
  server_error: [500, "Something went wrong on the server."],
  unavailable: [503, "The server cannot do this now. Try again soon."]
});

export function requireReason(reason) {
  if (!reason?.trim()) throw refusals.reason_required({ field: "reason" });
  return reason.trim();
}
