import { AmountLine } from "@/components/amount-line";
import { Column } from "@/components/layout";
import { Heading } from "@/components/text";
import { space } from "@/design/tokens";
import { translate, useText } from "@/locales";
import { distance, rupees } from "@/locales/format";
import { ROAD_FACTOR, sampleFares } from "./fare-draft";

const FACTORS = ["nightMultiplier", ROAD_FACTOR];

export const settingSign = (name) => (FACTORS.includes(name) ? "×" : "₹");

export const settingText = (name, value) => (FACTORS.includes(name) ? `×${value}` : rupees(value));

export const partName = (part) =>
  translate(part === ROAD_FACTOR ? "operator.fares.settings.roadFactor" : `common.vehicle.${part}`);

/** What sample trips cost with the `saved` settings, and would cost with `values` laid over them. */
export function FarePreview({ saved, values }) {
  const t = useText();
  const edited = { ...saved, ...values };
  return (
    <Column gap={space.tight}>
      <Heading>{t("operator.fares.samples", { vehicle: partName(saved.vehicleClass) })}</Heading>
      {sampleFares(saved, edited, edited.roadFactor / saved.roadFactor).map(({ km, night, before, after }) => {
        const label = night ? t("operator.fares.atNight", { distance: distance(km) }) : distance(km);
        if (before === after) return <AmountLine key={label} label={label} amount={before} />;
        const change = t("operator.fares.fromTo", { from: rupees(before), to: rupees(after) });
        return <AmountLine key={label} label={label} value={change} tone="accent" />;
      })}
    </Column>
  );
}
