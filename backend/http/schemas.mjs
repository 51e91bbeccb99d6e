import { TEXT_LIMITS } from "../../rules/text-limits.mjs";

export const string = { type: "string" };
export const number = { type: "number" };
export const integer = { type: "integer" };
export const boolean = { type: "boolean" };
export const instant = { type: "string", format: "date-time" };
export const date = { type: "string", format: "date" };
export const id = { type: "string", pattern: "^[\\w-]{1,64}$" };

// PostgreSQL cannot store a NUL character.
export const text = (maxLength) => ({ type: "string", maxLength, pattern: "^[^\\u0000]*$" });
export const filledText = (maxLength) => ({ ...text(maxLength), allOf: [{ type: "string", pattern: "\\S" }] });
export const oneOf = (values) => ({ type: "string", enum: values });
export const between = (schema, minimum, maximum) => ({ ...schema, minimum, maximum });
export const array = (items) => ({ type: "array", items });
export const nullable = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] })
});

/** An object with `required` fields, and `optional` ones that may be null or left out. Other fields are dropped. */
export const object = (required, optional = {}) => ({
  type: "object",
  additionalProperties: false,
  required: Object.keys(required),
  properties: {
    ...required,
    ...Object.fromEntries(Object.entries(optional).map(([name, schema]) => [name, nullable(schema)]))
  }
});

export const listOf = (item, extra = {}) => object({ items: array(item) }, { next: string, ...extra });

export const cursor = text(100);
export const reason = text(TEXT_LIMITS.note);
export const rupees = between(integer, 0, 1_000_000);
export const coordinates = { lat: between(number, -90, 90), lng: between(number, -180, 180) };

/** An instant for a reply; an empty one is left out. */
export const iso = (at) => (at ? new Date(at).toISOString() : undefined);
