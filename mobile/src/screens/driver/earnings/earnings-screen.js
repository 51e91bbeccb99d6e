import { router, useFocusEffect } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { useCallback, useState } from "react";

import { DAY, indiaDate, indiaInstant } from "@rules/india-time.mjs";
import { Caption } from "@/components/caption";
import { Card } from "@/components/card";
import { Divider } from "@/components/layout";
import { List } from "@/components/list";
import { Notice } from "@/components/notice";
import { PeriodStepper } from "@/components/period-stepper";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { dayAndTime, dayName, rupees, weekdayAndDate } from "@/locales/format";
import { MONEY_TONES, MoneySplit } from "@/screens/payments/money-split";
import { PaymentRow } from "@/screens/payments/payment-row";
import { sumOfDays, useEarningTrips, useToday, useTodayEarnings, useWeekOfEarnings } from "@/state/earnings";
import { refresh } from "@/state/query-client";
import { WeekChart } from "./week-chart";

export function EarningsScreen() {
  const t = useText();
  const today = useToday();
  const [{ weeksBack, day }, setPeriod] = useState({ weeksBack: 0 });
  const week = useWeekOfEarnings(weeksBack > 0 && indiaDate(indiaInstant(today) - weeksBack * 7 * DAY));
  const days = week.data?.days ?? [];
  const trips = useEarningTrips({ from: day ?? days[0]?.date, to: day ?? days.at(-1)?.date });
  const earnedToday = useTodayEarnings();
  useFocusEffect(useCallback(() => void refresh("/earnings"), []));

  const sums = sumOfDays(day ? days.filter(({ date }) => date === day) : days);
  const isEmpty = days.every((each) => each.trips + each.cash + each.digital + each.unpaid === 0);
  const dates = days.length > 0 && `${weekdayAndDate(days[0].date)} – ${weekdayAndDate(days.at(-1).date)}`;
  const header = (
    <>
      <PeriodStepper
        label={weeksBack === 0 ? t("payments.earnings.thisWeek") : dates}
        back={weeksBack}
        onChange={(back) => setPeriod({ weeksBack: back })}
      />
      {!isEmpty && (
        <Card>
          <Caption
            title={day ? dayName(day) : t("payments.earnings.week")}
            subtitle={t("payments.trips", { count: sums.trips })}
            right={<Text size="display">{rupees(sums.total)}</Text>}
          />
          <WeekChart days={days} chosen={day} onChoose={(chosen) => setPeriod({ weeksBack, day: chosen })} />
          <Divider />
          <MoneySplit sums={sums} />
        </Card>
      )}
      {week.data?.feesHeld > 0 && (
        <Notice tone="caution" message={t("payments.earnings.feesHeld", { amount: rupees(week.data.feesHeld) })} />
      )}
    </>
  );

  return (
    <Screen
      brand
      scroll={false}
      title={t("common.tabs.earnings")}
      subtitle={earnedToday && t("payments.earnings.today", { amount: rupees(earnedToday.total) })}
    >
      <List
        query={week.data ? trips : week}
        header={header}
        renderItem={(earning) => <Earning earning={earning} />}
        empty={{ icon: Wallet, title: t("payments.earnings.none"), message: t("payments.earnings.noneHint") }}
      />
    </Screen>
  );
}

function Earning({ earning }) {
  const t = useText();
  const { id, amount, moneyKind, owedToDriver, createdAt } = earning;
  const standing = owedToDriver
    ? { label: t("payments.earnings.toCome"), tone: "violet" }
    : { label: t(`payments.money.${moneyKind}`), tone: MONEY_TONES[moneyKind] };
  return (
    <PaymentRow
      payment={earning}
      amount={amount}
      standing={standing}
      subtitle={dayAndTime(createdAt)}
      onPress={() => router.push(`/driver/collect/${id}`)}
    />
  );
}
