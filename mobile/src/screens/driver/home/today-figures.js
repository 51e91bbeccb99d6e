import { Figure } from "@/components/figure";
import { Row } from "@/components/layout";
import { useIsCramped } from "@/components/screen-size";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { useTodayEarnings } from "@/state/earnings";

const UNKNOWN = "–";

export function TodayFigures({ rating }) {
  const t = useText();
  const today = useTodayEarnings();
  // A third of a cramped screen would cut the sum short.
  const isCramped = useIsCramped();
  return (
    <Row even={!isCramped} wrap={isCramped}>
      <Figure label={t("common.time.today")} value={today ? rupees(today.total) : UNKNOWN} />
      <Figure label={t("driver.trips")} value={today?.trips ?? UNKNOWN} />
      <Figure label={t("driver.rating")} value={rating?.toFixed(1) ?? UNKNOWN} />
    </Row>
  );
}
