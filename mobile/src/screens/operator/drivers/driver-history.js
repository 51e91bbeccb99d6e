import { Button } from "@/components/button";
import { Awaiting } from "@/components/placeholder";
import { useText } from "@/locales";
import { itemNames, reasonText } from "@/screens/papers/paper-texts";
import { useDriverHistory } from "@/state/driver-queue";
import { HistoryCard, HistoryEntry, Remark } from "../history";
import { phoneText } from "../texts";

export function DriverHistory({ id }) {
  const t = useText();
  const history = useDriverHistory(id);
  return (
    <HistoryCard>
      {!history.data && <Awaiting query={history} />}
      {history.items.map((event) => (
        <Event key={event.id} {...event} />
      ))}
      {history.hasMore && (
        <Button kind="quiet" label={t("common.showMore")} busy={history.isLoadingMore} onPress={history.loadMore} />
      )}
    </HistoryCard>
  );
}

function Event({ kind, version, reason, items, operatorName, operatorPhone, createdAt }) {
  const t = useText();
  const operator = operatorName ?? phoneText(operatorPhone);
  return (
    <HistoryEntry title={t(`verification.history.${kind}`, { version })} at={createdAt} details={[operator]}>
      {Boolean(reason) && <Remark>{reasonText(reason)}</Remark>}
      {items.length > 0 && <Remark>{t(`verification.history.items.${kind}`, { items: itemNames(items) })}</Remark>}
    </HistoryEntry>
  );
}
