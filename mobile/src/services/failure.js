/** The one kind of error that screens meet: `code` names its text, and `status` is 0 unless the server answered. */
export function failure(code, { status = 0, details } = {}) {
  return Object.assign(new Error(code), { code, status, details, field: details?.field });
}
