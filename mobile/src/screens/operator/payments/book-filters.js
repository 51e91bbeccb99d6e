import { indiaClock } from "@rules/india-time.mjs";
import { Column } from "@/components/layout";
import { PeriodStepper } from "@/components/period-stepper";
import { Chips } from "@/components/pill";
import { useText } from "@/locales";
import { dayName } from "@/locales/format";
import { serverNow } from "@/services/clock";

const VIEWS = {
  all: {},
  pending: { status: "pending" },
  paid: { status: "paid" },
  paid_twice: { view: "paid_twice" },
  to_return: { view: "to_return" },
  fees: { view: "fees" },
  refunded: { status: "refunded" }
};
const METHODS = ["any", "cash", "upi", "card", "other"];
const SPANS = ["ever", "month", "day"];

export const FIRST_CHOICE = { view: "all", method: "any", span: "ever", back: 0 };

const periodOf = ({ span, back }) => indiaClock(serverNow()).subtract(back, span);

/** The operator's choice as the server's filters. */
export function filtersOf(choice) {
  const { view, method, span } = choice;
  const date = (edge) => periodOf(choice)[edge](span).format("YYYY-MM-DD");
  return {
    ...VIEWS[view],
    ...(method !== "any" && { method }),
    ...(span !== "ever" && { from: date("startOf"), to: date("endOf") })
  };
}

function periodName(t, choice) {
  const period = periodOf(choice);
  if (choice.span === "day") return dayName(period.format("YYYY-MM-DD"));
  return `${t("common.time.months")[period.month()]} ${period.year()}`;
}

export function BookFilters({ choice, onChange }) {
  const t = useText();
  const chips = (name, values, scope, reset) => (
    <Chips
      label={t(`payments.books.filter.${name}`)}
      options={values.map((value) => ({ value, label: t(`payments.${scope}.${value}`) }))}
      value={choice[name]}
      onChange={(value) => onChange({ ...choice, ...reset, [name]: value })}
    />
  );
  return (
    <Column gap={0}>
      {chips("view", Object.keys(VIEWS), "books")}
      {chips("method", METHODS, "method")}
      {chips("span", SPANS, "books", { back: 0 })}
      {choice.span !== "ever" && (
        <PeriodStepper
          label={periodName(t, choice)}
          back={choice.back}
          onChange={(back) => onChange({ ...choice, back })}
        />
      )}
    </Column>
  );
}
