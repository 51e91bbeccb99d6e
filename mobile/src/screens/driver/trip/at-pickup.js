import Play from "lucide-react-native/icons/play";
import { useState } from "react";

import { hasPassed } from "@rules/cancellation.mjs";
import { Button } from "@/components/button";
import { CodeField } from "@/components/code-field";
import { useConfirm } from "@/components/confirm";
import { Notice } from "@/components/notice";
import { Text } from "@/components/text";
import { errorText, useText } from "@/locales";
import { clockTime } from "@/locales/format";
import { TripCharges } from "@/screens/payments/trip-charges";
import { useConnection } from "@/state/connection";
import { handOver, refusedStartOf, reportNoShow, startTrip } from "@/state/driver-trip";
import { useWrite } from "@/state/reads";
import { useAtServerTime } from "@/state/use-server-now";
import { GiveUpButton } from "./give-up-button";
import { RiderCard, TripFrame } from "./trip-frame";

const CODE_LENGTH = 4;

export function AtPickup({ booking, onChecking }) {
  const t = useText();
  const offline = useConnection() === "offline";
  const [code, setCode] = useState("");
  const [isShort, setIsShort] = useState(false);
  const starting = useWrite(startTrip, { quiet: true });
  const held = refusedStartOf(booking);
  // While a new code is being checked, the queue passes through states that the screen should not show.
  const [isCorrecting, setIsCorrecting] = useState(Boolean(held));
  if (!starting.busy && isCorrecting !== Boolean(held)) setIsCorrecting(Boolean(held));

  function type(digits) {
    setCode(digits);
    setIsShort(false);
    starting.reset();
  }

  async function start() {
    setIsShort(code.length < CODE_LENGTH);
    if (code.length < CODE_LENGTH || starting.busy) return;
    onChecking(true);
    await starting.run(booking, code);
    onChecking(false);
  }

  return (
    <TripFrame
      booking={booking}
      title={t("driver.step.arrived")}
      footer={
        <Button
          icon={Play}
          label={t(isCorrecting ? "driver.sendCode" : "driver.start")}
          busy={starting.busy}
          onPress={start}
        />
      }
    >
      {isCorrecting && <Notice tone="caution" title={t("driver.wrongCodeTitle")} message={t("driver.wrongCodeHint")} />}
      <CodeField
        length={CODE_LENGTH}
        label={t("driver.startCode")}
        value={code}
        onChangeText={type}
        onSubmitEditing={start}
        autoComplete="off"
        hint={t(offline ? "driver.codeOffline" : "driver.codeHint")}
        error={isShort ? t("driver.codeShort") : starting.error && errorText(starting.error)}
      />
      {!isCorrecting && <TripCharges booking={booking} />}
      <RiderCard booking={booking} />
      {isCorrecting ? held && <ReportButton booking={booking} /> : <RiderNoShow booking={booking} />}
      {!isCorrecting && <GiveUpButton booking={booking} />}
    </TripFrame>
  );
}

function RiderNoShow({ booking }) {
  const t = useText();
  const confirm = useConfirm();
  const isAllowed = useAtServerTime((now) => hasPassed(booking.riderNoShowAt, now));
  const reporting = useWrite(async () => {
    const question = {
      title: t("driver.noShowTitle"),
      message: t("driver.noShowHint"),
      confirmLabel: t("driver.noShowConfirm")
    };
    if (await confirm({ ...question, danger: true })) await reportNoShow(booking);
  });
  if (!booking.riderNoShowAt) return null;
  if (isAllowed) return <Button kind="danger" label={t("driver.noShow")} onPress={reporting.run} />;
  return (
    <Text size="small" tone="muted">
      {t("driver.noShowFrom", { time: clockTime(booking.riderNoShowAt) })}
    </Text>
  );
}

function ReportButton({ booking }) {
  const t = useText();
  const confirm = useConfirm();
  const reporting = useWrite(async () => {
    const question = {
      title: t("driver.reportTitle"),
      message: t("driver.reportHint"),
      confirmLabel: t("driver.reportConfirm")
    };
    if (await confirm(question)) await handOver(booking);
  });
  return <Button kind="quiet" label={t("driver.report")} onPress={reporting.run} />;
}
