import { IconDisc } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { space } from "@/design/tokens";

/** An icon disc (or any `left`), a title over a muted line, and anything at the right: the head of cards and tiles. */
export function Caption({ icon, tone, left, title, titleSize, subtitle, right }) {
  return (
    <Row gap={space.block}>
      {left ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <Column grow gap={0}>
        <Text bold size={titleSize}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {right}
    </Row>
  );
}
