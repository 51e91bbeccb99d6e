const wordOr = (value, fallback) => (typeof value === "string" && /^\w+$/.test(value) ? value : fallback);

function stepOf({ type, at, amount, method, photoUrl }) {
  return {
    type: wordOr(type, "other"),
    at: new Date(at).toISOString(),
    amount: Number.isFinite(amount) ? amount : undefined,
    method: wordOr(method),
    // Only our own uploads: an address of the driver's choosing would tell its owner who opened the report.
    photoUrl: typeof photoUrl === "string" && /^\/uploads\/[\w-]+$/.test(photoUrl) ? photoUrl : undefined
  };
}

/** A report is a cause and, on the next line, its steps as JSON. A phone wrote it, so anything else stays plain text. */
export function readWorkReport(text) {
  const [cause, ...rest] = text.split("\n");
  try {
    return { cause, steps: JSON.parse(rest.join("\n")).map(stepOf) };
  } catch {
    return { cause: text, steps: [] };
  }
}
