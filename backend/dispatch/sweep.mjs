import { SECOND } from "../../rules/india-time.mjs";
import { meetDueDeadlines, sendEveningAlerts } from "../bookings/deadlines.mjs";
import { lapseOffers } from "./offer-store.mjs";
import { offerWaitingBookings } from "./offering.mjs";

export const sweepTasks = [
  (ctx) => ctx.positions.flush(ctx),
  lapseOffers,
  meetDueDeadlines,
  offerWaitingBookings,
  sendEveningAlerts
].map((run) => ({ everyMs: SECOND, run }));
