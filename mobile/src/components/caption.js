import { IconDisc } from "./icon";
import { Column, Row } from "./layout";
import { useIsCramped, useIsTiny } from "./screen-size";
import { Text } from "./text";
import { space } from "@/design/tokens";

/**
 * An icon disc (or any `left`), a title over a muted line, and anything at the right: the head of cards and tiles.
 * With `isName`, the title gets the picture's room on a cramped screen, where a name would break in two.
 */
export function Caption({ icon, tone, left, title, titleSize, isName, subtitle, right }) {
  const isCramped = useIsCramped();
  const isTiny = useIsTiny();
  return (
    <Row gap={space.block}>
      {!(isName && isCramped) && (left ?? (icon && !isTiny && <IconDisc icon={icon} tone={tone} />))}
      <Column grow gap={0}>
        <Text bold size={isCramped ? "body" : titleSize}>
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
