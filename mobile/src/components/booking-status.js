import { useText } from "@/locales";
import { Pill } from "./pill";

export const STATUS_TONES = {
  waiting: "caution",
  unconfirmed: "caution",
  refused: "danger",
  requested: "violet",
  completed: "good",
  cancelled: "secondary",
  no_driver: "danger"
};

export function BookingStatus({ booking: { status } }) {
  const t = useText();
  return <Pill label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
