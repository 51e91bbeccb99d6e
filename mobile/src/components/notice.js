import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { corner, space, tint } from "@/design/tokens";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { useRevealed } from "./scroller";
import { Text } from "./text";

const ICONS = { good: CircleCheck, caution: TriangleAlert, danger: CircleAlert };

/** A message in the flow of a screen. Children, such as a button, go beneath it. */
export function Notice({ tone = "accent", icon = ICONS[tone] ?? Info, title, message, children }) {
  return (
    <Column
      ref={useRevealed(tone === "danger")}
      role={tone === "danger" ? "alert" : "status"}
      gap={space.close}
      style={[styles.notice, { borderColor: tint(tone, 0.45), backgroundColor: tint(tone, 0.08) }]}
    >
      <Row gap={space.block}>
        <Icon icon={icon} tone={tone} />
        <Column grow gap={0}>
          {Boolean(title) && (
            <Text bold tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text size="small">{message}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.block, paddingVertical: 10, borderRadius: corner.tile, borderWidth: 1 }
});
