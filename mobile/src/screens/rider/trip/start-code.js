import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { space } from "@/design/tokens";
import { useText } from "@/locales";

export function StartCode({ booking: { startCode, status, passengerPhone } }) {
  const t = useText();
  return (
    <Card gap={0} highlight={status === "arrived" && "accent"} style={styles.card}>
      <Text center size="small" tone="secondary">
        {t(passengerPhone ? "rider.live.codeForPassenger" : "rider.live.code")}
      </Text>
      <Text center size="huge" tone="accent" testID="start-code" style={styles.code}>
        {startCode}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.block, paddingBottom: space.tight },
  code: { letterSpacing: 12, paddingLeft: 12 }
});
