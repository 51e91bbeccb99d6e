import { isInIndia, isSearchable } from "../../rules/place-fields.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { newId } from "../db/ids.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { bundledIdOf } from "./bundled-list.mjs";
import { showPlace } from "./directory.mjs";
import { cleanName, isCalled, SAME_PLACE_KM } from "./names.mjs";
import { refusals } from "./refusals.mjs";
import { appendPlaces, lockPlaces, pageOfPlaces, supersede } from "./store.mjs";

const SEARCH_LIMIT = 20;

const showToOperator = (place) => ({
  ...showPlace(place),
  id: place.id ?? bundledIdOf(place),
  source: place.id ? "operator" : "bundled"
});

export async function showOwnPlace(ctx, id) {
  await ctx.places.refresh();
  return showToOperator(await ctx.places.find(id));
}

/** Searches every place; with no `q`, lists those that the operator added or corrected. */
export async function listPlaces(ctx, { q, cursor }) {
  if (q?.trim()) {
    await ctx.places.refresh();
    return { items: (await ctx.places.match({ q, limit: SEARCH_LIMIT })).map(showToOperator), next: null };
  }
  const { rows, next } = await pageOfPlaces(ctx.db, cursor);
  await ctx.places.refresh();
  return { items: (await Promise.all(rows.map(({ id }) => ctx.places.find(id)))).map(showToOperator), next };
}

function columnsOf({ kind, lat, lng, ...body }) {
  if (!isInIndia({ lat, lng })) throw refusals.place_outside_india({ field: "lat" });
  const names = ["name", "nameHi", "block", "district", "state"].map((field) => {
    const name = cleanName(body[field] ?? "");
    if (body[field]?.trim() && !isSearchable(name)) throw refusals.place_name_unreadable({ field });
    return [field, name || null];
  });
  return { ...Object.fromEntries(names), kind, lat, lng };
}

async function save(ctx, id, body, earlier) {
  const place = columnsOf(body);
  const key = phoneticKey(place.name);
  const neighbours = await ctx.places.around(place, { limit: Infinity, withinKm: SAME_PLACE_KM });
  const twins = neighbours.filter((other) => isCalled(other, key));
  // Two that were listed side by side already can still be corrected.
  if (twins.length > 0 && !twins.includes(earlier)) throw refusals.place_exists({ field: "name" });

  const lastVersion = await lockPlaces(ctx.db);
  await supersede(ctx.db, id);
  await appendPlaces(ctx.db, lastVersion, [{ id, ...place }]);
  return id;
}

export const addPlace = (ctx, body) => save(ctx, newId(), body);

export async function correctPlace(ctx, id, body) {
  const earlier = await ctx.places.find(id);
  if (!earlier) throw general.not_found();
  return save(ctx, id, body, earlier);
}
