import { formatPhone } from "@rules/phone.mjs";
import { Button } from "@/components/button";
import { Column } from "@/components/layout";
import { Awaiting } from "@/components/placeholder";
import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { itemNames, reasonText } from "@/screens/papers/paper-texts";
import { useDriverHistory } from "@/state/driver-queue";

export function DriverHistory({ id }) {
  const t = useText();
  const history = useDriverHistory(id);
  return (
    <Column gap={space.close}>
      <Heading>{t("verification.history.title")}</Heading>
      {!history.data && <Awaiting query={history} />}
      {history.items.map((event) => (
        <Event key={event.id} {...event} />
      ))}
      {history.hasMore && (
        <Button kind="quiet" label={t("common.showMore")} busy={history.isLoadingMore} onPress={history.loadMore} />
      )}
    </Column>
  );
}

function Event({ kind, version, reason, items, operatorName, operatorPhone, createdAt }) {
  const t = useText();
  const operator = operatorName ?? (operatorPhone && formatPhone(operatorPhone));
  const byline = [dayAndTime(createdAt), operator && t("verification.history.by", { operator })];
  return (
    <Tile title={t(`verification.history.${kind}`, { version })} subtitle={byline.filter(Boolean).join(" · ")}>
      {Boolean(reason) && <Text size="small">{reasonText(reason)}</Text>}
      {items.length > 0 && (
        <Text size="small" tone="secondary">
          {t(`verification.history.items.${kind}`, { items: itemNames(items) })}
        </Text>
      )}
    </Tile>
  );
}
