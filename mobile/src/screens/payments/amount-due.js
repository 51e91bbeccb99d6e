import { Card } from "@/components/card";
import { Column } from "@/components/layout";
import { Text } from "@/components/text";
import { space } from "@/design/tokens";
import { rupees } from "@/locales/format";

/** The sum, large enough to read from the other seat. Children, such as a QR, go beneath it. */
export function AmountDue({ label, amount, hint, children }) {
  return (
    <Card gap={space.close}>
      <Column center gap={0}>
        <Text center tone="secondary">
          {label}
        </Text>
        <Text center size="huge">
          {rupees(amount)}
        </Text>
      </Column>
      {children}
      {Boolean(hint) && (
        <Text center size="small" tone="muted">
          {hint}
        </Text>
      )}
    </Card>
  );
}
