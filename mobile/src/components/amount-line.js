import { StyleSheet } from "react-native";
import { space } from "@/design/tokens";
import { rupees } from "@/locales/format";
import { Row } from "./layout";
import { Text } from "./text";

/** A label at the left, and at the right a sum of rupees (`amount`) or any text (`value`). */
export function AmountLine({ label, amount, value = rupees(amount), total, tone }) {
  return (
    <Row gap={space.block}>
      <Text bold={Boolean(total)} tone={total ? "primary" : "secondary"} style={styles.label}>
        {label}
      </Text>
      <Text bold size={total ? "display" : "body"} tone={tone} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: "62%", textAlign: "right" }
});
