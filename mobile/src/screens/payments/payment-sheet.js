import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import CreditCard from "lucide-react-native/icons/credit-card";
import Landmark from "lucide-react-native/icons/landmark";
import QrCode from "lucide-react-native/icons/qr-code";
import Smartphone from "lucide-react-native/icons/smartphone";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";

import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { errorText, useText } from "@/locales";
import { rupees } from "@/locales/format";
import { openPage } from "@/services/links";
import { usePaymentRequest } from "@/services/start-payment";
import { hasAttemptFailed } from "@/state/bill.mjs";
import { showMessage } from "@/state/notify";
import { chooseTestResult, openCheckout } from "@/state/payments";
import { useWrite } from "@/state/reads";
import { UpiQr } from "./upi-qr";

const ONLINE_METHODS = { upi: Smartphone, card: CreditCard, other: Landmark };
const DIRECT = { kind: "upi_qr" };

/** Shows the sheet that `startPayment` asks for, and ends it by what the server says of the booking. */
export function PaymentSheet({ booking }) {
  const request = usePaymentRequest();
  useEffect(() => () => usePaymentRequest.getState()?.finish("cancelled"), []);
  return request?.bookingId === booking.id && <OpenSheet booking={booking} {...request} />;
}

function OpenSheet({ booking, amount, finish }) {
  const t = useText();
  const { payment } = booking;
  const [checkout, setCheckout] = useState(booking.canPayOnline ? null : DIRECT);
  const isOnline = Boolean(checkout) && checkout !== DIRECT;
  const hasFailed = isOnline && hasAttemptFailed(payment);

  useEffect(() => {
    if (payment.status !== "pending") finish("paid");
    else if (hasFailed) finish("failed");
    // The rider must never pay from a sheet that shows an old sum.
    else if (payment.amount !== amount) finish("cancelled");
  }, [payment.status, payment.amount, hasFailed, amount, finish]);

  const shown = { booking, amount, checkout };
  return (
    <Sheet title={t("payments.pay.amount", { amount: rupees(amount) })} onClose={() => finish("cancelled")}>
      {!checkout && <Methods {...shown} onCheckout={setCheckout} />}
      {checkout === DIRECT && <ToDriver {...shown} />}
      {checkout?.kind === "processor" && <AtProcessor {...shown} />}
      {checkout?.kind === "test" && <TestResults {...shown} />}
    </Sheet>
  );
}

function Methods({ booking, amount, onCheckout }) {
  const t = useText();
  const opening = useWrite(
    async (method) => {
      const checkout = await openCheckout({ bookingId: booking.id, method, amount });
      if (checkout?.kind === "processor") await openPage(checkout.url);
      onCheckout(checkout);
    },
    { quiet: true, refreshes: [`/bookings/${booking.id}`] }
  );
  const caption = (name) => ({ title: t(`payments.sheet.${name}`), subtitle: t(`payments.sheet.${name}Hint`) });
  return (
    <>
      {opening.error && <Notice tone="danger" message={errorText(opening.error)} />}
      {Object.entries(ONLINE_METHODS).map(([method, icon]) => (
        <Tile
          key={method}
          icon={icon}
          {...caption(method)}
          disabled={opening.busy}
          onPress={() => opening.run(method)}
        />
      ))}
      {booking.status === "completed" && Boolean(booking.payeeUpiId) && (
        <Tile
          icon={QrCode}
          tone="good"
          {...caption("direct")}
          disabled={opening.busy}
          onPress={() => onCheckout(DIRECT)}
        />
      )}
    </>
  );
}

// No button opens a UPI app here: they all refuse a tapped link to a personal UPI ID.
function ToDriver({ booking, amount }) {
  const t = useText();
  const { id: bookingId, payeeUpiId, driver } = booking;
  // This only turns the driver's screen to the QR. Paying does not depend on it, so a failure is not the rider's concern.
  useEffect(() => {
    openCheckout({ bookingId, method: "upi", toDriver: true }).catch(() => {});
  }, [bookingId]);

  const copy = async () => (await setStringAsync(payeeUpiId)) && showMessage(t("payments.sheet.copied"));
  return (
    <>
      <Text tone="secondary">{t("payments.sheet.scan")}</Text>
      <Tile title={payeeUpiId} subtitle={driver.name}>
        <Button kind="secondary" icon={Copy} label={t("payments.sheet.copy")} onPress={copy} />
      </Tile>
      <UpiQr booking={booking} amount={amount} size={184} />
      <Text center size="small" tone="muted">
        {t("payments.sheet.companion")}
      </Text>
      <Notice message={t("payments.sheet.awaitDriver")} />
    </>
  );
}

export function CheckingNotice() {
  const t = useText();
  return <Notice tone="caution" title={t("payments.pay.checking")} message={t("payments.pay.notTwice")} />;
}

function AtProcessor({ checkout }) {
  const t = useText();
  const open = async () => (await openPage(checkout.url)) || showMessage(t("payments.sheet.noBrowser"));
  return (
    <>
      <CheckingNotice />
      <Button kind="secondary" label={t("payments.sheet.reopen")} onPress={open} />
    </>
  );
}

function TestResults({ booking }) {
  const t = useText();
  const choosing = useWrite((result) => chooseTestResult(booking.id, result));
  return (
    <>
      <Notice title={t("payments.test.title")} message={t("payments.test.hint")} />
      <Button icon={Check} label={t("payments.test.paid")} onPress={() => choosing.run("paid")} />
      <Button kind="danger" icon={X} label={t("payments.test.failed")} onPress={() => choosing.run("failed")} />
    </>
  );
}
