import fc from "fast-check";

const AWKWARD_TEXTS = [
  ...["", " ", "\u0000", "\ud800", "' or 1=1 --", "%_\\", "<script>alert(1)</script>", "=1+1", "a\r\nb", "__proto__"],
  ...[
    "constructor",
    "१२३४",
    "9876543210",
    "0",
    "-1",
    "1e99",
    "99999999999999999999.a",
    "a".repeat(100),
    "क".repeat(300)
  ]
];
const AWKWARD_NUMBERS = [0, -1, 1, 0.5, 1e-9, 2 ** 31, 2 ** 53, 1e21, -1e21, Number.MAX_VALUE];
const AWKWARD_TIMES = {
  date: ["0000-01-01", "1969-12-31", "9999-12-31", "2027-02-30"],
  "date-time": ["1970-01-01T00:00:01Z", "9999-12-31T23:59:59-23:59", "2027-03-10T24:00:00Z", "2027-03-11T10:00:00"]
};

/** A plain value that `schema` accepts. `known` has the values to use for fields of those names. */
export function plainValue(schema, known, name) {
  if (name in known) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.format) return known[schema.format];
  if (schema.type === "array") return [plainValue(schema.items, known)];
  if (schema.type !== "object") return { string: "1", boolean: true }[schema.type] ?? Math.max(schema.minimum ?? 1, 1);
  return Object.fromEntries(
    (schema.required ?? []).map((key) => [key, plainValue(schema.properties[key], known, key)])
  );
}

function edgesOf(schema) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format) return fc.constantFrom(...AWKWARD_TIMES[schema.format]);
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "string") return fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: "binary" }));
  return fc.constantFrom(...AWKWARD_NUMBERS, schema.minimum ?? 0, schema.maximum ?? 0);
}

/** Mostly what `schema` accepts, so that it gets past validation, with edge values and some of any type mixed in. */
export function awkwardValue(schema, known, name) {
  const mix = (usual, edges) =>
    fc.oneof(
      { arbitrary: usual, weight: 15 },
      { arbitrary: edges, weight: 5 },
      { arbitrary: fc.jsonValue(), weight: 1 }
    );
  if (schema.type === "array")
    return mix(fc.array(awkwardValue(schema.items, known), { maxLength: 3 }), fc.constant([]));
  if (schema.type !== "object") return mix(fc.constant(plainValue(schema, known, name)), edgesOf(schema));
  const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
    key,
    awkwardValue(field, known[name] ?? known, key)
  ]);
  const record = fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
  return mix(record, record);
}
