import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { IconDisc } from "@/components/icon";
import { Column } from "@/components/layout";
import { Text } from "@/components/text";
import { space } from "@/design/tokens";
import { rupees } from "@/locales/format";

/** The sum, large enough to read from the other seat, in the room that is left. Children, such as a QR, go beneath. */
export function AmountDue({ icon, tone, label, amount, hint, children }) {
  return (
    <Card gap={space.close} style={styles.fill}>
      {icon && (
        <Column center>
          <IconDisc icon={icon} tone={tone} size={64} />
        </Column>
      )}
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

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: "center" }
});
