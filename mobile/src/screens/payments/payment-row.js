import { StyleSheet } from "react-native";

import { Column } from "@/components/layout";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { rupees, shortPlace } from "@/locales/format";

export const paymentTitle = (t, { kind, pickupText, dropText }) =>
  kind === "fee"
    ? t("payments.line.cancelFee")
    : t("common.route", { pickup: shortPlace({ text: pickupText }), drop: shortPlace({ text: dropText }) });

/** A fare or a fee in a list: what it was for, its sum, and how it stands, as `{ label, tone }`. */
export function PaymentRow({ payment, amount, standing, ...tile }) {
  const t = useText();
  return (
    <Tile
      {...tile}
      title={paymentTitle(t, payment)}
      right={
        <Column gap={0} style={styles.figures}>
          <Text bold>{rupees(amount)}</Text>
          <Text size="small" tone={standing.tone} style={styles.standing}>
            {standing.label}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: "40%", alignItems: "flex-end" },
  standing: { textAlign: "right" }
});
