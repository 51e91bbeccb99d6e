import { instantOf } from "@rules/india-time.mjs";
import { AT_RISK_LEAD, OFFERS_LEAD } from "@rules/schedule.mjs";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { dayAndTime, numberPlate } from "@/locales/format";
import { useAtServerTime } from "@/state/use-server-now";

/** Where an advance booking with no driver stands: `later`, `looking` or `atRisk`. */
export function useSearchStage({ scheduledAt }) {
  return useAtServerTime((now) => {
    const left = instantOf(scheduledAt) - now;
    if (left > OFFERS_LEAD) return "later";
    return left > AT_RISK_LEAD ? "looking" : "atRisk";
  });
}

/** One line on who is coming, or on what happens next and when. */
export function NextStep({ booking }) {
  const t = useText();
  const stage = useSearchStage(booking);
  const { status, driver, scheduledAt } = booking;
  if (driver) {
    return <Text size="small" tone="secondary">{`${driver.name} · ${numberPlate(driver.regNo)}`}</Text>;
  }
  if (status !== "requested") return null;
  return (
    <Text size="small" tone={stage === "atRisk" ? "caution" : "secondary"}>
      {t(`rider.upcoming.next.${stage}`, { when: dayAndTime(instantOf(scheduledAt) - OFFERS_LEAD) })}
    </Text>
  );
}
