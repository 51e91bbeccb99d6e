import { router } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import House from "lucide-react-native/icons/house";
import QrCode from "lucide-react-native/icons/qr-code";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Star from "lucide-react-native/icons/star";

import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { startPayment } from "@/services/start-payment";
import { billOf, hasAttemptFailed } from "@/state/bill.mjs";
import { switchToCash } from "@/state/payments";
import { useWrite } from "@/state/reads";
import { leaveForHome } from "../rider/navigation";
import { AmountDue } from "./amount-due";
import { BillCard } from "./bill-card";
import { BookingGate } from "./booking-gate";
import { FareApproval } from "./fare-approval";
import { CheckingNotice, PaymentSheet } from "./payment-sheet";
import { Receipt } from "./receipt";

const LOOKS = { cash: { icon: Banknote, tone: "good" }, digital: { icon: QrCode } };

/** The rider's Pay screen while the payment is pending, and its receipt from then on. */
export function PayScreen() {
  const t = useText();
  return (
    <BookingGate title={t("payments.pay.title")} applies={({ payment }) => payment} instead={t("payments.nothingDue")}>
      {(booking) => (
        <>
          {booking.payment.status === "pending" ? <Pay booking={booking} /> : <RiderReceipt booking={booking} />}
          <PaymentSheet booking={booking} />
        </>
      )}
    </BookingGate>
  );
}

function RiderReceipt({ booking }) {
  const t = useText();
  const rate = {
    icon: Star,
    label: t("payments.receipt.rate"),
    onPress: () => router.replace(`/rider/rate/${booking.id}`)
  };
  const home = { icon: House, label: t("payments.done"), onPress: leaveForHome };
  const next = booking.status === "completed" && !booking.stars ? rate : home;
  return <Receipt booking={booking} paidTwiceText={t("payments.twice.rider")} next={next} />;
}

function Pay({ booking }) {
  const t = useText();
  const { payment } = booking;
  const isFee = booking.status === "cancelled";
  const canPayDigitally = Boolean(booking.canPayOnline || (!isFee && booking.payeeUpiId));
  const way = isFee ? "fee" : payment.method === "cash" || !canPayDigitally ? "cash" : "digital";
  return (
    <Screen back title={t("payments.pay.title")} footer={canPayDigitally && <WaysToPay booking={booking} way={way} />}>
      <FareApproval booking={booking} />
      {payment.attempt === "checking" && <CheckingNotice />}
      {hasAttemptFailed(payment) && (
        <Notice tone="danger" title={t("payments.pay.failedTitle")} message={t(`payments.pay.${payment.attempt}`)} />
      )}
      <AmountDue
        {...(!payment.attempt && LOOKS[way])}
        label={t(`payments.pay.${way}`)}
        amount={payment.amount}
        hint={t(`payments.pay.${way}Hint`)}
      />
      {/* The question above shows the same lines, except an earlier fee. */}
      {(!booking.fareAwaitingApproval || payment.previousDues > 0) && (
        <BillCard booking={booking} bill={billOf(booking)} />
      )}
    </Screen>
  );
}

function WaysToPay({ booking, way }) {
  const t = useText();
  const confirm = useConfirm();
  const { amount, attempt } = booking.payment;
  const paying = useWrite(async (pay) => {
    const warning = { title: t("payments.pay.againTitle"), message: t("payments.pay.againHint") };
    if (attempt !== "checking" || (await confirm({ ...warning, confirmLabel: t("payments.pay.againConfirm") })))
      await pay();
  });
  const digitally = () => paying.run(() => startPayment(booking.id, amount));

  if (way === "cash")
    return <Button kind="secondary" icon={QrCode} label={t("payments.pay.byUpi")} onPress={digitally} />;
  const label = attempt ? t("payments.pay.retry") : t("payments.pay.amount", { amount: rupees(amount) });
  return (
    <>
      <Button
        kind={attempt === "checking" ? "secondary" : "primary"}
        icon={attempt ? RotateCw : QrCode}
        label={label}
        onPress={digitally}
      />
      {way === "digital" && (
        <Button
          kind="secondary"
          icon={Banknote}
          label={t("payments.pay.withCash")}
          onPress={() => paying.run(() => switchToCash(booking))}
        />
      )}
    </>
  );
}
