import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AmountLine } from "@/components/amount-line";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Divider, Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { dayAndTime, rupees } from "@/locales/format";
import { BillLines } from "@/screens/payments/bill-lines";
import { paymentTitle } from "@/screens/payments/payment-row";
import { TollList } from "@/screens/payments/toll-list";
import { billOf } from "@/state/bill.mjs";
import { useBilledBooking, useBookEntry } from "@/state/operator-payments";
import { HistoryCard, HistoryEntry, Remark } from "../history";
import { Person } from "../person";
import { dotted } from "../texts";
import { AdjustDialog, ADJUSTMENTS } from "./adjust-dialog";
import { standingOf } from "./standing";

export function PaymentScreen() {
  const t = useText();
  return (
    <Screen back title={t("payments.books.one")}>
      <PaymentDetail id={useLocalSearchParams().id} />
    </Screen>
  );
}

export function PaymentDetail({ id }) {
  const t = useText();
  const entry = useBookEntry(id);
  const booking = useBilledBooking(id);
  const [adjusting, setAdjusting] = useState(null);
  const payment = entry.data;
  if (!payment) return <Awaiting query={entry} />;

  const { receiptNo, riderName, riderPhone, driverName, driverPhone, regNo } = payment;
  const subtitle = dotted(dayAndTime(payment.createdAt), receiptNo && t("payments.books.receipt", { receiptNo }));
  return (
    <>
      <Card title={paymentTitle(t, payment)} subtitle={subtitle}>
        <Pill {...standingOf(t, payment)} />
        {booking && <BillLines bill={billOf(booking)} totalLabel={t("payments.receipt.total")} />}
        {payment.refunded > 0 && <AmountLine label={t("payments.books.refunded")} amount={payment.refunded} />}
        {booking && <TollList booking={booking} />}
        <Divider />
        <Person role="rider" name={riderName} phone={riderPhone} />
        <Person role="driver" name={driverName} phone={driverPhone} regNo={regNo} />
      </Card>
      <WhereTheMoneyIs payment={payment} />
      <Row wrap>
        {Object.keys(ADJUSTMENTS)
          .filter((name) => ADJUSTMENTS[name].applies(payment))
          .map((name) => (
            <Button
              key={name}
              kind="secondary"
              label={t(`payments.adjust.${name}`)}
              onPress={() => setAdjusting(name)}
              style={styles.action}
            />
          ))}
      </Row>
      <History records={payment.records} />
      <Button
        kind="quiet"
        label={t("payments.books.openTrip")}
        onPress={() => router.push(`/operator/booking/${id}`)}
      />
      {adjusting && <AdjustDialog payment={payment} name={adjusting} onClose={() => setAdjusting(null)} />}
    </>
  );
}

function WhereTheMoneyIs({ payment }) {
  const t = useText();
  const { status, carriedById, owedToDriver, collectorName, driverName, toReturnByHand, refundUnderWay } = payment;
  const owed = { collector: collectorName, driver: driverName ?? t("common.roles.driver") };
  const messages = [
    status === "pending" && carriedById && t("payments.books.carried"),
    owedToDriver && t(collectorName ? "payments.books.collectedBy" : "payments.books.collectedOnline", owed),
    toReturnByHand && t("payments.books.toReturn", { amount: rupees(toReturnByHand) }),
    refundUnderWay && t("payments.books.refunding", { amount: rupees(refundUnderWay) })
  ];
  return messages.filter(Boolean).map((message) => <Notice key={message} tone="caution" message={message} />);
}

function History({ records }) {
  const t = useText();
  return (
    <HistoryCard>
      {records.map(({ position, kind, amount, method, actorName, reason, createdAt }) => (
        <HistoryEntry
          key={position}
          title={t(`payments.record.${kind}`)}
          amount={amount}
          at={createdAt}
          details={[method && t(`payments.method.${method}`), actorName]}
        >
          {Boolean(reason) && <Remark>{reason}</Remark>}
        </HistoryEntry>
      ))}
    </HistoryCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 }
});
