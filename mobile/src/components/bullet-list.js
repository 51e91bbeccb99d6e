import { StyleSheet } from "react-native";
import { space } from "@/design/tokens";
import { Column, Row } from "./layout";
import { Text } from "./text";

export function BulletList({ items }) {
  return (
    <Column role="list" gap={space.close}>
      {items.map((item) => (
        <Row key={item} role="listitem" style={styles.item}>
          <Text aria-hidden tone="accent">
            •
          </Text>
          <Column grow>
            <Text tone="secondary">{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: "flex-start" }
});
