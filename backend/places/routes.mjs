import { LONGEST_PLACE_NAME, PLACE_KINDS } from "../../rules/place-fields.mjs";
import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { refusals } from "../http/refusals.mjs";
import { read, write } from "../http/routes.mjs";
import {
  between,
  coordinates,
  cursor,
  filledText,
  integer,
  listOf,
  object,
  oneOf,
  string,
  text
} from "../http/schemas.mjs";
import { DEFAULT_LIMIT } from "./directory.mjs";
import { addPlace, correctPlace, listPlaces, showOwnPlace } from "./own-places.mjs";

const MOST_RESULTS = 200;

const q = text(TEXT_LIMITS.search);
const placeFields = { name: string, district: string, state: string, kind: oneOf(PLACE_KINDS), ...coordinates };
const otherNames = { nameHi: string, block: string, districtHi: string, stateHi: string };
const ownPlaceSchema = object({ id: string, source: oneOf(["bundled", "operator"]), ...placeFields }, otherNames);

async function findPlaces({ places }, query) {
  // An empty value in the address arrives as null.
  const [lat, lng] = [query.lat ?? undefined, query.lng ?? undefined];
  const limit = query.limit ?? DEFAULT_LIMIT;
  if ((lat === undefined) !== (lng === undefined)) {
    throw refusals.invalid_request({ field: lat === undefined ? "lat" : "lng" });
  }
  await places.ready();
  if (query.q?.trim()) return places.search({ q: query.q, lat, lng, limit });
  return lat === undefined ? [] : places.nearest({ lat, lng }, limit);
}

export async function placeRoutes(app) {
  read(app, "/places", {
    summary: "Search villages, towns and markets by name or PIN code; with no q, the nearest",
    query: object({}, { q, ...coordinates, limit: between(integer, 1, MOST_RESULTS) }),
    reply: listOf(object(placeFields, otherNames)),
    answer: async (ctx, { query }) => ({ items: await findPlaces(ctx, query), next: null })
  });

  read(app, "/operator/places", {
    summary: "Search every place; with no q, list the operator's own",
    roles: ["operator"],
    query: object({}, { q, cursor }),
    reply: listOf(ownPlaceSchema),
    answer: (ctx, { query }) => listPlaces(ctx, query)
  });

  const name = filledText(LONGEST_PLACE_NAME);
  const optionalName = text(LONGEST_PLACE_NAME);
  const saving = {
    roles: ["operator"],
    body: object({ ...placeFields, name, district: name, state: name }, { nameHi: optionalName, block: optionalName }),
    reply: ownPlaceSchema,
    // A save is checked against the directory, which cannot read the database once the transaction is open.
    options: { preHandler: () => app.ctx.places.refresh() },
    answer: (ctx, request, id) => showOwnPlace(ctx, id)
  };

  write(app, "POST", "/operator/places", {
    ...saving,
    summary: "Add a place",
    act: (ctx, { body }) => addPlace(ctx, body)
  });

  write(app, "PUT", "/operator/places/:id", {
    ...saving,
    summary: "Correct a place, bundled or not",
    act: (ctx, { params, body }) => correctPlace(ctx, params.id, body)
  });
}
