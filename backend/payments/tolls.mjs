import { TOLL_LIMITS } from "../../rules/final-fare.mjs";
import { refusals as bookingRefusals } from "../bookings/refusals.mjs";
import { saveBooking } from "../bookings/store.mjs";
import { newId } from "../db/ids.mjs";
import { refusals as general } from "../http/refusals.mjs";
import { notify } from "../notifications/notify.mjs";
import { attachUpload, detachUpload } from "../uploads/store.mjs";
import { refusals } from "./refusals.mjs";
import { askRiderIfNeeded } from "./trip-fare.mjs";

// Removed tolls are kept, so adding and removing needs a limit of its own.
const MOST_ENTRIES = 3 * TOLL_LIMITS.count;

const entriesOf = (ctx, booking) =>
  ctx.db.selectFrom("tolls").selectAll().where("bookingId", "=", booking.id).orderBy("position").execute();

const stands = (toll) => !toll.removedAt;

export const tollsOf = async (ctx, booking) => (await entriesOf(ctx, booking)).filter(stands);

const changeTotal = (ctx, booking, by) =>
  saveBooking(ctx, booking, { tollTotal: booking.tollTotal + by, tollChanges: booking.tollChanges + 1 });

function requireInProgress(booking) {
  if (booking.status !== "in_progress") throw bookingRefusals.invalid_state();
}

/** The phone may name the toll with `tollId`, so that it can remove one that it has not sent yet. */
export async function addToll(ctx, booking, { amount, proofUrl, tollId }) {
  requireInProgress(booking);
  if (!proofUrl?.trim()) throw refusals.proof_required({ field: "proofUrl" });
  const entries = await entriesOf(ctx, booking);
  if (entries.some(({ id }) => id === tollId)) return;
  if (entries.filter(stands).length >= TOLL_LIMITS.count || entries.length >= MOST_ENTRIES) {
    throw refusals.too_many_tolls();
  }

  await attachUpload(ctx, proofUrl, { userId: booking.driverId, recordId: booking.id, field: "proofUrl" }).catch(
    (error) => {
      throw error.body?.error.code === "photo_missing" ? refusals.proof_required({ field: "proofUrl" }) : error;
    }
  );
  const toll = { bookingId: booking.id, id: tollId ?? newId(), position: entries.length, amount, proofUrl };
  await ctx.db
    .insertInto("tolls")
    .values({ ...toll, createdAt: ctx.now() })
    .execute();
  const asked = await askRiderIfNeeded(ctx, await changeTotal(ctx, booking, amount));
  if (!asked) await notify(ctx, booking.riderId, "toll_added", { bookingId: booking.id, amount });
}

export async function removeToll(ctx, booking, tollId) {
  requireInProgress(booking);
  const entries = await entriesOf(ctx, booking);
  const toll = entries.find(({ id }) => id === tollId);
  if (!toll) throw general.not_found();
  if (!stands(toll)) return;

  await ctx.db
    .updateTable("tolls")
    .set({ removedAt: ctx.now(), proofUrl: null })
    .where("bookingId", "=", booking.id)
    .where("id", "=", tollId)
    .execute();
  const stillShown = entries.some((other) => other !== toll && other.proofUrl === toll.proofUrl);
  if (!stillShown) await detachUpload(ctx, toll.proofUrl, booking.id);
  // A sum that the rider declined no longer stands, so a corrected toll is put to them afresh.
  await saveBooking(ctx, await changeTotal(ctx, booking, -toll.amount), { fareDeclined: 0 });
}
