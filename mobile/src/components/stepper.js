import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { useText } from "@/locales";
import { IconButton } from "./button";
import { Row } from "./layout";
import { Text } from "./text";

export function Stepper({ label, value, min = 1, max, onChange }) {
  const t = useText();
  return (
    <Row>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={t("common.fewer", { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text center size="title" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t("common.more", { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: 28 }
});
