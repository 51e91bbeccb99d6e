import BellRing from "lucide-react-native/icons/bell-ring";

import { instantOf } from "@rules/india-time.mjs";
import { AT_RISK_LEAD, JOB_REMINDER_LEAD, OFFERS_LEAD } from "@rules/schedule.mjs";
import { Notice } from "@/components/notice";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { useAtServerTime } from "@/state/use-server-now";

/** A job goes to someone else unless its driver is online in the hour before it. */
export function KeepJobNotice({ job }) {
  const t = useText();
  const pickupAt = instantOf(job.scheduledAt);
  const isSoon = useAtServerTime((now) => pickupAt - now <= JOB_REMINDER_LEAD);
  const isSettled = useAtServerTime((now) => pickupAt - now <= AT_RISK_LEAD);
  if (isSettled) return null;
  if (isSoon) return <Notice tone="caution" icon={BellRing} message={t("driver.keepJobNow")} />;
  return <Notice icon={BellRing} message={t("driver.keepJob", { when: dayAndTime(pickupAt - OFFERS_LEAD) })} />;
}
