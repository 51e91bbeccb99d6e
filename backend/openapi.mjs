import swagger from "@fastify/swagger";
import { createApp } from "./app.mjs";
import { createContext } from "./context.mjs";
import { openDatabase } from "./db/database.mjs";
import { object, string } from "./http/schemas.mjs";

const refusal = {
  description: "A refusal (4xx) or a fault (5xx). Some codes add fields of their own to `error`.",
  ...object({ error: { ...object({ code: string, message: string }, { field: string }), additionalProperties: true } })
};

const UPLOAD = {
  consumes: ["multipart/form-data"],
  body: object({ file: { type: "string", format: "binary" } })
};

function describeRoute({ schema = {}, url }) {
  const success = schema.response?.[200] ?? { description: "Not JSON: see the summary.", type: "null" };
  return {
    url,
    schema: {
      ...schema,
      ...(url === "/uploads" && UPLOAD),
      tags: [url.split("/")[1]],
      response: { 200: { description: "Done.", ...success }, default: refusal }
    }
  };
}

// JSON Schema allows an empty list here, and OpenAPI 3.0 does not.
const withoutEmptyRequired = (key, value) => (key === "required" && value.length === 0 ? undefined : value);

/** The OpenAPI description, generated from the routes' own schemas. `x-roles` says who may call each. */
export async function describeApi(version) {
  const db = await openDatabase(":memory:");
  const openapi = {
    openapi: "3.0.3",
    info: { title: "Gaon Taxi", version, description: "docs/api.md has the conventions that hold for every route." },
    components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } }
  };
  const app = await createApp(createContext({ db }), {
    prepare: (app) => app.register(swagger, { openapi, transform: describeRoute })
  });
  await app.ready();
  const description = JSON.parse(JSON.stringify(app.swagger(), withoutEmptyRequired));
  await app.close();
  await db.destroy();
  return description;
}
