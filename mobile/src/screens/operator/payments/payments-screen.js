import { router, useIsFocused } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";

import { AmountLine } from "@/components/amount-line";
import { IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { List } from "@/components/list";
import { Screen } from "@/components/screen";
import { useIsWide } from "@/components/screen-size";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { MoneySplit } from "@/screens/payments/money-split";
import { PaymentRow } from "@/screens/payments/payment-row";
import { useBooks, useExport } from "@/state/operator-payments";
import { NothingOpen } from "../nothing-open";
import { dotted } from "../texts";
import { BookFilters, filtersOf, FIRST_CHOICE } from "./book-filters";
import { PaymentDetail } from "./payment-detail";
import { standingOf } from "./standing";

export function PaymentsScreen() {
  const t = useText();
  const isWide = useIsWide();
  const [choice, setChoice] = useState(FIRST_CHOICE);
  const [openId, setOpenId] = useState(null);
  const filters = filtersOf(choice);
  const books = useBooks(filters, useIsFocused());
  const exporting = useExport(filters);
  const totals = books.data?.totals;

  const header = (
    <>
      <BookFilters choice={choice} onChange={setChoice} />
      {totals?.count > 0 && (
        <Card>
          <MoneySplit sums={totals} />
          {totals.refunded > 0 && <AmountLine label={t("payments.books.refunded")} amount={totals.refunded} />}
        </Card>
      )}
    </>
  );

  return (
    <Screen
      brand
      wide
      scroll={false}
      title={t("common.tabs.payments")}
      subtitle={totals && t("payments.books.count", { count: totals.count })}
      right={
        <IconButton
          icon={Download}
          label={t("payments.books.export")}
          disabled={exporting.busy}
          onPress={() => exporting.run()}
        />
      }
      detail={
        openId ? (
          <PaymentDetail key={openId} id={openId} />
        ) : (
          <NothingOpen list={books} icon={Wallet} title={t("payments.books.choose")} />
        )
      }
    >
      <List
        query={books}
        header={header}
        renderItem={(payment) => (
          <PaymentRow
            payment={payment}
            amount={payment.charge}
            standing={standingOf(t, payment)}
            subtitle={dotted(dayAndTime(payment.createdAt), payment.driverName)}
            selected={isWide ? payment.id === openId : undefined}
            onPress={() => (isWide ? setOpenId(payment.id) : router.push(`/operator/payment/${payment.id}`))}
          />
        )}
        empty={{ icon: Wallet, title: t("payments.books.none"), message: t("payments.books.noneHint") }}
      />
    </Screen>
  );
}
