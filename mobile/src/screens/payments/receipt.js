import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Share2 from "lucide-react-native/icons/share-2";

import { AmountLine } from "@/components/amount-line";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Column, Divider, Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { TripEnds } from "@/components/trip-ends";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { shareText } from "@/services/share-text";
import { billOf } from "@/state/bill.mjs";
import { showMessage } from "@/state/notify";
import { BillLines } from "./bill-lines";
import { receiptFacts, receiptText } from "./receipt-text";
import { TollList } from "./toll-list";

function headline(t, { waived, status, amount }) {
  if (waived) return t("payments.receipt.waived");
  return t(status === "refunded" ? "payments.receipt.wasRefunded" : "payments.receipt.paid", {
    amount: rupees(amount)
  });
}

/** A settled payment, as either side sees it. `next` is the props of the main button. */
export function Receipt({ booking, paidTwiceText, next }) {
  const t = useText();
  const bill = billOf(booking);

  async function share() {
    const text = receiptText(t, booking, bill);
    if (!(await shareText(text)) && (await setStringAsync(text))) showMessage(t("payments.receipt.copied"));
  }

  return (
    <Screen
      back
      title={t("payments.receipt.title")}
      footer={
        <Row even>
          <Button kind="secondary" icon={Share2} label={t("payments.receipt.share")} onPress={share} />
          <Button {...next} />
        </Row>
      }
    >
      {booking.payment.paidTwice && <Notice tone="caution" title={t("payments.twice.title")} message={paidTwiceText} />}
      <Card highlight="good" icon={Check} tone="good" title={headline(t, booking.payment)}>
        <TripEnds pickup={booking.pickup} drop={booking.drop} />
        <Divider />
        <BillLines bill={bill} totalLabel={t("payments.receipt.total")} />
      </Card>
      <Card>
        <Column gap={space.close}>
          {receiptFacts(t, booking).map(([label, value]) => (
            <AmountLine key={label} label={label} value={value} />
          ))}
        </Column>
        {booking.status === "completed" && <TollList booking={booking} />}
      </Card>
    </Screen>
  );
}
