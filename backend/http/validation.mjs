import Ajv from "ajv";
import addFormats from "ajv-formats";

function createAjv(coerceTypes) {
  const ajv = addFormats(new Ajv({ coerceTypes, removeAdditional: true, useDefaults: true }), ["date"]);
  const isDate = ajv.formats.date.validate;
  // Only what Date.parse reads the same everywhere: a real date, and an offset.
  const shape = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
  return ajv.addFormat("date-time", (time) => shape.test(time) && isDate(time.slice(0, 10)) && Date.parse(time) > 0);
}

// Fastify's default also coerces bodies, which would read a null latitude as the equator.
const forBodies = createAjv(false);
const forUrls = createAjv(true);

export const compileValidator = ({ schema, httpPart }) => (httpPart === "body" ? forBodies : forUrls).compile(schema);
