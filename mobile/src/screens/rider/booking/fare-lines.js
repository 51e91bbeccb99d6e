import { AmountLine } from "@/components/amount-line";
import { Card } from "@/components/card";
import { Divider } from "@/components/layout";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { distance, rupees } from "@/locales/format";

export function FareLines({ option, rule, distanceKm, previousDues }) {
  const t = useText();
  const terms = {
    distance: distance(distanceKm),
    perKm: rupees(rule.perKm),
    minFare: rupees(rule.minFare),
    multiplier: rule.nightMultiplier
  };
  return (
    <Card dense gap={space.tight}>
      {option.breakdown.map(({ kind, amount }) => (
        <AmountLine key={kind} label={t(`rider.fare.${kind}`, terms)} amount={amount} />
      ))}
      <AmountLine label={t("rider.fare.tolls")} value={t("rider.fare.atActuals")} />
      <Divider />
      <AmountLine total label={t("rider.fare.estimate")} amount={option.fareEstimate} />
      {previousDues > 0 && (
        <AmountLine label={t("payments.line.previousDues")} value={`+ ${rupees(previousDues)}`} tone="caution" />
      )}
    </Card>
  );
}
