import { newId } from "../db/ids.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { refusals } from "./refusals.mjs";

const MOST_SAVED_PLACES = 30;

export const savedPlacesOf = (ctx, userId) =>
  ctx.db.selectFrom("savedPlaces").selectAll().where("userId", "=", userId).orderBy("id").execute();

export const findSavedPlace = async (ctx, userId, id) =>
  (await savedPlacesOf(ctx, userId)).find((place) => place.id === id);

async function requireSavedPlace(ctx, userId, id) {
  if (!(await findSavedPlace(ctx, userId, id))) throw general.not_found();
}

const columnsOf = ({ label, lat, lng, addressText }) => ({
  label: label.trim(),
  lat,
  lng,
  addressText: addressText.trim()
});

export async function addSavedPlace(ctx, userId, place) {
  if ((await savedPlacesOf(ctx, userId)).length >= MOST_SAVED_PLACES) throw refusals.too_many_places();
  const id = newId();
  await ctx.db
    .insertInto("savedPlaces")
    .values({ id, userId, ...columnsOf(place) })
    .execute();
  return id;
}

export async function changeSavedPlace(ctx, userId, id, place) {
  await requireSavedPlace(ctx, userId, id);
  await ctx.db.updateTable("savedPlaces").set(columnsOf(place)).where("id", "=", id).execute();
  return id;
}

export async function removeSavedPlace(ctx, userId, id) {
  await requireSavedPlace(ctx, userId, id);
  await ctx.db.deleteFrom("savedPlaces").where("id", "=", id).execute();
}
