import { DAY } from "../../rules/india-time.mjs";
import { newId } from "../db/ids.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { refusals } from "./refusals.mjs";

export const UPLOADS_A_DAY = 60;
// Long enough for a form that was begun on one market day and finished on the next.
export const UNUSED_LIFE = 8 * DAY;

export const urlOfUpload = (id) => `/uploads/${id}`;

const idOfUrl = (url) => /^\/uploads\/(\w+)$/.exec(url)?.[1] ?? "";

/** Stores what `cleanImage` gave, and answers its id. */
export async function saveUpload(ctx, userId, image) {
  const now = ctx.now();
  const { today } = await ctx.db
    .selectFrom("uploads")
    .select((eb) => eb.fn.countAll().as("today"))
    .where("userId", "=", userId)
    .where("createdAt", ">", now - DAY)
    .executeTakeFirst();
  if (today >= UPLOADS_A_DAY) throw refusals.too_many_uploads();

  const id = newId();
  await ctx.db
    .insertInto("uploads")
    .values({ id, userId, createdAt: now, sweepAt: now + UNUSED_LIFE, ...image })
    .execute();
  return id;
}

/**
 * Keeps a user's own upload for a record. If that is a booking or its vehicle, the booking's rider may see the photo.
 * `field` is named in the refusal.
 */
export async function attachUpload(ctx, url, { userId, recordId, field }) {
  const upload = await ctx.db
    .selectFrom("uploads")
    .select("id")
    .where("id", "=", idOfUrl(url))
    .where("userId", "=", userId)
    .forUpdate()
    .executeTakeFirst();
  if (!upload) throw refusals.photo_missing({ field });
  await ctx.db
    .insertInto("uploadUses")
    .values({ uploadId: upload.id, recordId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Undoes `attachUpload`. The sweep removes the photo later, unless something else keeps it. */
export async function detachUpload(ctx, url, recordId) {
  const id = idOfUrl(url);
  await ctx.db.deleteFrom("uploadUses").where("uploadId", "=", id).where("recordId", "=", recordId).execute();
  await ctx.db
    .updateTable("uploads")
    .set({ sweepAt: ctx.now() + UNUSED_LIFE })
    .where("id", "=", id)
    .execute();
}

function tripShowing(ctx, riderId, uploadId) {
  const keepers = ctx.db.selectFrom("uploadUses").select("recordId").where("uploadId", "=", uploadId);
  return ctx.db
    .selectFrom("bookings")
    .select("id")
    .where("riderId", "=", riderId)
    .where((eb) =>
      eb.or([eb("driverPhotoUrl", "=", urlOfUpload(uploadId)), eb("vehicleId", "in", keepers), eb("id", "in", keepers)])
    )
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
}

/** The JPEG, `size` "small" or "large", for its uploader, an operator, or a rider whose trip shows it. */
export async function readUpload(ctx, user, id, size) {
  const mayReadAny = user.role === "operator" || (user.role === "rider" && (await tripShowing(ctx, user.id, id)));
  const upload = await ctx.db
    .selectFrom("uploads")
    .select(size)
    .where("id", "=", id)
    .$if(!mayReadAny, (query) => query.where("userId", "=", user.id))
    .executeTakeFirst();
  if (!upload) throw general.not_found();
  return upload[size];
}

export async function eraseUploadsOf(ctx, userId) {
  const own = ctx.db.selectFrom("uploads").select("id").where("userId", "=", userId);
  await ctx.db.deleteFrom("uploadUses").where("uploadId", "in", own).execute();
  await ctx.db.deleteFrom("uploads").where("userId", "=", userId).execute();
}
