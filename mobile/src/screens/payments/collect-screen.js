import { Redirect } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";

import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { Notice } from "@/components/notice";
import { Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { goHome } from "@/screens/driver/navigation";
import { billOf } from "@/state/bill.mjs";
import { confirmCollected, reportNotPaid } from "@/state/payments";
import { useWrite } from "@/state/reads";
import { AmountDue } from "./amount-due";
import { BillCard } from "./bill-card";
import { BookingGate } from "./booking-gate";
import { CapNotice } from "./cap-notice";
import { Receipt } from "./receipt";
import { UpiQr } from "./upi-qr";

/** The driver takes the money here, with or without signal. */
export function CollectScreen() {
  const t = useText();
  const done = { icon: House, label: t("payments.done"), onPress: goHome };

  function show(booking) {
    // A trip that was ended offline comes undone if its start code is refused, or if the rider had cancelled.
    if (booking.status !== "completed" && !booking.payment) return <Redirect href={`/driver/trip/${booking.id}`} />;
    if (booking.payment && booking.payment.status !== "pending") {
      return <Receipt booking={booking} paidTwiceText={t("payments.twice.driver")} next={done} />;
    }
    if (!booking.collected) return <Collect booking={booking} />;
    return (
      <Screen title={t("payments.collect.title")} footer={<Button {...done} />}>
        <Placeholder
          icon={Check}
          tone="good"
          title={t("payments.collect.noted", { amount: rupees(booking.collected) })}
          message={t("payments.collect.notedHint")}
        />
      </Screen>
    );
  }

  return <BookingGate title={t("payments.collect.title")}>{show}</BookingGate>;
}

function cashWords(t, { status, canPayOnline }, isDigital) {
  if (status === "cancelled") return { label: t("payments.line.cancelFee"), hint: t("payments.collect.feeHint") };
  return { label: t("payments.collect.cash"), hint: isDigital && canPayOnline && t("payments.collect.awaitOnline") };
}

function Collect({ booking }) {
  const t = useText();
  const { payment, payeeUpiId } = booking;
  const bill = billOf(booking);
  const [qrAskedFor, setQrAskedFor] = useState(false);
  const isDigital = payment ? payment.method !== "cash" : booking.paymentMethod === "digital";
  const showsQr = Boolean(payeeUpiId) && (isDigital || qrAskedFor);
  const isPayingOnline = payment?.attempt === "checking";
  const collecting = useWrite((method) => confirmCollected(booking, method, bill.due));

  // A confirmation cannot be undone, so "Cash collected" keeps its place and no other button ever sits there.
  const footer = (
    <>
      {showsQr && <Button icon={Check} label={t("payments.collect.upiTaken")} onPress={() => collecting.run("upi")} />}
      <Button
        kind={showsQr ? "secondary" : "primary"}
        icon={Banknote}
        label={t("payments.collect.cashTaken")}
        onPress={() => collecting.run("cash")}
      />
    </>
  );

  return (
    // Keyed, so that the warning at the top is in view when the rider starts to pay online.
    <Screen key={isPayingOnline} back title={t("payments.collect.title")} footer={footer}>
      {isPayingOnline && <Notice tone="caution" message={t("payments.collect.online")} />}
      {showsQr ? (
        <AmountDue label={t("payments.collect.scan")} amount={bill.due} hint={t("payments.collect.checkOwnApp")}>
          <UpiQr reveal={!isPayingOnline} booking={booking} amount={bill.due} size={216} />
          <Text center selectable size="small" tone="secondary">
            {payeeUpiId}
          </Text>
        </AmountDue>
      ) : (
        <AmountDue icon={Banknote} tone="good" {...cashWords(t, booking, isDigital)} amount={bill.due}>
          {Boolean(payeeUpiId) && (
            <Button
              kind="quiet"
              icon={QrCode}
              label={t("payments.collect.showQr")}
              onPress={() => setQrAskedFor(true)}
            />
          )}
        </AmountDue>
      )}
      <CapNotice booking={booking} bill={bill} />
      <BillCard booking={booking} bill={bill} />
      <NotPaid booking={booking} />
    </Screen>
  );
}

function NotPaid({ booking }) {
  const t = useText();
  const confirm = useConfirm();
  const reporting = useWrite(async () => {
    const question = { title: t("payments.collect.notPaidTitle"), message: t("payments.collect.notPaidHint") };
    if (!(await confirm({ ...question, confirmLabel: t("payments.collect.report") }))) return;
    await reportNotPaid(booking);
    goHome();
  });
  if (booking.status === "cancelled") return null;
  if (booking.reportedUnpaid || booking.payment?.reported) return <Notice message={t("payments.unpaid.reported")} />;
  return <Button kind="quiet" icon={Flag} label={t("payments.collect.notPaid")} onPress={() => reporting.run()} />;
}
