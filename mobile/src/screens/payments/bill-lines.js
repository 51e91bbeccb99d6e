import { AmountLine } from "@/components/amount-line";
import { Column, Divider } from "@/components/layout";
import { space } from "@/design/tokens";
import { useText } from "@/locales";

/** The lines of a bill and, under `totalLabel`, their sum. */
export function BillLines({ bill, totalLabel }) {
  const t = useText();
  return (
    <Column gap={space.close}>
      {bill.lines.map(({ kind, amount }) => (
        <AmountLine key={kind} label={t(`payments.line.${kind}`)} amount={amount} />
      ))}
      {Boolean(totalLabel) && (
        <>
          <Divider />
          <AmountLine total label={totalLabel} amount={bill.due} />
        </>
      )}
    </Column>
  );
}
