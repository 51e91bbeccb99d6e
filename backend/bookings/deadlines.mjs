import { MINUTE } from "../../rules/india-time.mjs";
import { AT_RISK_LEAD, OFFERS_LEAD } from "../../rules/schedule.mjs";
import { forEachRow } from "../db/for-each-row.mjs";
import { transact } from "../db/transact.mjs";
import { findDriverRow } from "../drivers/row-lock.mjs";
import { notifyOperators } from "../notifications/notify.mjs";
import { askRiderIfNeeded } from "../payments/trip-fare.mjs";
import { replaceAndSearch } from "./cancelling.mjs";
import { lockBooking, saveBooking } from "./store.mjs";
import { tellDriver, tellOperators, tellRider, textPassenger } from "./telling.mjs";
import { deadlinesOf, markMet } from "./timeline.mjs";
import { moveBooking } from "./transitions.mjs";

// After an outage, drivers' phones need a moment to be heard again before anyone is called silent.
const START_UP_GRACE = 2 * MINUTE;

const ON_DEADLINE = {
  async search_over(ctx, booking) {
    await moveBooking(ctx, booking, "no_driver");
    // Someone who is watching a search needs no SMS; someone who booked ahead may be asleep.
    const sms = Boolean(booking.scheduledAt ?? booking.replacesId);
    await tellRider(ctx, booking, "no_driver", { sms });
    if (sms) await textPassenger(ctx, booking, "no_driver");
  },

  async at_risk(ctx, booking) {
    await tellRider(ctx, booking, "booking_at_risk", { sms: true });
    await tellOperators(ctx, booking, "operator_at_risk");
  },

  async silent_driver(ctx, booking) {
    const position = ctx.positions.latest(booking.driverId, await findDriverRow(ctx, booking.driverId));
    if (position?.seenAt >= booking.scheduledAt - OFFERS_LEAD) return;
    await replaceAndSearch(ctx, booking, { cause: "driver_silent" });
  },

  async driver_late(ctx, booking) {
    await tellRider(ctx, booking, "driver_late", { sms: Boolean(booking.scheduledAt) });
    await tellOperators(ctx, booking, "operator_driver_late");
  },

  long_wait: askRiderIfNeeded,

  async job_reminder(ctx, booking) {
    if (ctx.now() < booking.scheduledAt - AT_RISK_LEAD) await tellDriver(ctx, booking, "job_reminder", { sms: true });
  }
};

async function meetDeadlinesOf(ctx, id) {
  const now = ctx.now();
  const justStarted = now >= ctx.startedAt && now < ctx.startedAt + START_UP_GRACE;
  const booking = await lockBooking(ctx, id);
  const [kind] =
    deadlinesOf(booking).find(([kind, at]) => at <= now && !(kind === "silent_driver" && justStarted)) ?? [];
  if (!kind) return;
  await ON_DEADLINE[kind](ctx, await saveBooking(ctx, booking, markMet(booking, kind)));
  await meetDeadlinesOf(ctx, id);
}

export function meetDueDeadlines(ctx) {
  const due = ctx.db.selectFrom("bookings").select(["id", "dueAt"]).where("dueAt", "<=", ctx.now());
  return forEachRow(due, ["dueAt", "id"], ({ id }) => transact(ctx, (ctx) => meetDeadlinesOf(ctx, id)));
}

/** Tells riders whose overnight pickup has no driver yet, and sends the operators one SMS for them all. */
export async function sendEveningAlerts(ctx) {
  const selectDue = (ctx) => ctx.db.selectFrom("bookings").where("eveningAlertAt", "<=", ctx.now());
  if (!(await selectDue(ctx).select("id").limit(1).executeTakeFirst())) return;

  await transact(ctx, async (ctx) => {
    const due = await selectDue(ctx).selectAll().orderBy("eveningAlertAt").forNoKeyUpdate().execute();
    for (const booking of due) {
      await saveBooking(ctx, booking, markMet(booking, "evening_alert"));
      await tellRider(ctx, booking, "no_driver_yet", { sms: true });
    }
    if (due.length > 0) await notifyOperators(ctx, "overnight_unassigned", { count: due.length }, { sms: true });
  });
}
