import Hourglass from "lucide-react-native/icons/hourglass";

import { FREE_WAITING, waitingAt } from "@rules/final-fare.mjs";
import { SECOND } from "@rules/india-time.mjs";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { clockTime, minutesAndSeconds, rupees } from "@/locales/format";
import { useServerNow } from "@/state/use-server-now";

function reading(t, booking, now) {
  const { freeLeft, minutes, charge } = waitingAt(booking, now);
  const rate = rupees(booking.waitPerMin);
  // A driver who is early for an advance booking waits for nothing until its time.
  if (freeLeft > FREE_WAITING + SECOND) {
    return { title: t("payments.waiting.notYet", { time: clockTime(booking.waitingFrom) }), tone: "secondary" };
  }
  if (freeLeft === 0) {
    const subtitle = t("payments.waiting.sum", { minutes, rate });
    return { title: t("payments.waiting.charged"), subtitle, figure: rupees(charge), tone: "caution" };
  }
  const figure = minutesAndSeconds(Math.ceil(Math.min(freeLeft, FREE_WAITING) / SECOND));
  return { title: t("payments.waiting.free"), subtitle: t("payments.waiting.then", { rate }), figure, tone: "good" };
}

/** The same on both phones, as both count from the server's moment by the server's clock. */
export function WaitingClock({ booking }) {
  const { figure, ...caption } = reading(useText(), booking, useServerNow());
  return (
    <Tile
      icon={Hourglass}
      isName
      {...caption}
      right={
        <Text role="timer" size="title" tone={caption.tone}>
          {figure}
        </Text>
      }
    />
  );
}
