import { findUser } from "../accounts/users.mjs";
import { iso } from "../http/schemas.mjs";
import { notify, notifyOperators } from "../notifications/notify.mjs";
import { queueSms } from "../notifications/sms-outbox.mjs";
import { pickupTimeOf } from "./timeline.mjs";

const about = (booking, details) => ({ bookingId: booking.id, pickupAt: iso(pickupTimeOf(booking)), ...details });

export const tellRider = (ctx, booking, type, { sms, ...details } = {}) =>
  notify(ctx, booking.riderId, type, about(booking, details), { sms });

export const tellDriver = (ctx, booking, type, { sms, driverId = booking.driverId, ...details } = {}) =>
  notify(ctx, driverId, type, about(booking, details), { sms });

export const tellOperators = (ctx, booking, type) => notifyOperators(ctx, type, about(booking));

/** Someone for whom the ride was booked has no app, and gets the SMS in the rider's language. */
export async function textPassenger(ctx, booking, template, details) {
  if (!booking.passengerPhone) return;
  const { language } = await findUser(ctx, booking.riderId);
  await queueSms(ctx, { phone: booking.passengerPhone, language }, template, about(booking, details));
}
