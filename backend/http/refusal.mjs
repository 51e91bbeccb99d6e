/** An answer of "no" that the app can translate. Not an Error: it is no fault, and needs no stack. */
export class Refusal {
  constructor(status, code, message, details) {
    this.status = status;
    this.body = { error: { code, message, ...details } };
  }
}

/** Turns `{ code: [status, message] }` into `{ code: (details) => Refusal }`. */
export const defineRefusals = (table) =>
  Object.fromEntries(
    Object.entries(table).map(([code, [status, message]]) => [
      code,
      (details) => new Refusal(status, code, message, details)
    ])
  );
