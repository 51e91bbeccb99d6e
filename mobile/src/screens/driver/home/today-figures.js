import { Figure } from "@/components/figure";
import { Row } from "@/components/layout";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { useTodayEarnings } from "@/state/earnings";

const UNKNOWN = "–";

export function TodayFigures({ rating }) {
  const t = useText();
  const today = useTodayEarnings();
  return (
    <Row even>
      <Figure label={t("common.time.today")} value={today ? rupees(today.total) : UNKNOWN} />
      <Figure label={t("driver.trips")} value={today?.trips ?? UNKNOWN} />
      <Figure label={t("driver.rating")} value={rating?.toFixed(1) ?? UNKNOWN} />
    </Row>
  );
}
