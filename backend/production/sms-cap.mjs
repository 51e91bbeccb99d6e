import { takeAllowance } from "./hourly-counts.mjs";

// Anyone can ask for a code, so codes must not be able to crowd out the news of booked trips.
const SHARE_FOR_CODES = 0.8;

/** An SMS port that sends at most `hourlyLimit` messages through `gateway`. `ctx` needs `db` and `now`. */
export function capSms(ctx, gateway, hourlyLimit) {
  return {
    async send(message) {
      const limit = message.template === "sign_in_code" ? Math.ceil(hourlyLimit * SHARE_FOR_CODES) : hourlyLimit;
      const { granted, giveBack } = await takeAllowance(ctx, "sms", limit);
      if (!granted) throw new Error("SMS_HOURLY_LIMIT is reached");
      try {
        await gateway.send(message);
      } catch (error) {
        if (!error.mayArrive) await giveBack();
        throw error;
      }
    }
  };
}
