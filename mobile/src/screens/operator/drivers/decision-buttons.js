import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Undo from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { useIsCramped } from "@/components/screen-size";
import { useText } from "@/locales";
import { expiryText } from "@/screens/papers/paper-texts";
import { useDriverDecision } from "@/state/driver-queue";
import { showMessage } from "@/state/notify";
import { ReasonDialog } from "../reason-dialog";
import { RejectDialog } from "./reject-dialog";

function useDecision({ userId, name }) {
  const t = useText();
  const decision = useDriverDecision(userId);
  async function decide(kind, body) {
    const isDone = await decision.run(kind, body);
    if (isDone) showMessage(t(`verification.done.${kind}`, { name }));
    return isDone;
  }
  return { ...decision, decide };
}

/** Approve and Reject, for the version that was on screen when the operator began to look. */
export function ReviewButtons({ driver, concerns, onDecided }) {
  const t = useText();
  const confirm = useConfirm();
  const isCramped = useIsCramped();
  const { decide, busy, error, reset } = useDecision(driver);
  const [version, setVersion] = useState(driver.version);
  const [isRejecting, setRejecting] = useState(false);

  async function approve() {
    const expired = concerns.filter(({ kind }) => kind === "expired");
    const question = {
      title: expired.map(({ item, daysLeft }) => expiryText(item, daysLeft)).join("\n"),
      message: t("verification.review.approveExpired"),
      confirmLabel: t("verification.review.approve")
    };
    if (expired.length > 0 && !(await confirm(question))) return;
    if (await decide("approve", { version })) onDecided?.();
  }

  async function reject(faults) {
    if (await decide("reject", { version, ...faults })) onDecided?.();
  }

  function setDialog(isOpen) {
    reset();
    setRejecting(isOpen);
  }

  function lookAgain() {
    setDialog(false);
    setVersion(driver.version);
  }

  if (version !== driver.version) {
    return (
      <Notice tone="caution" message={t("verification.review.newVersion")}>
        <Button kind="secondary" icon={RefreshCw} label={t("verification.review.lookAgain")} onPress={lookAgain} />
      </Notice>
    );
  }
  return (
    <>
      <Row even>
        <Button
          kind="secondary"
          icon={!isCramped && X}
          label={t("verification.review.reject")}
          disabled={busy}
          onPress={() => setDialog(true)}
        />
        <Button icon={!isCramped && Check} label={t("verification.review.approve")} busy={busy} onPress={approve} />
      </Row>
      {isRejecting && <RejectDialog busy={busy} error={error} onReject={reject} onClose={() => setDialog(false)} />}
    </>
  );
}

export function SuspensionButton({ driver }) {
  const t = useText();
  const confirm = useConfirm();
  const decision = useDecision(driver);
  const [isAsking, setAsking] = useState(false);
  const wordsOf = (kind) => ({
    title: t(`verification.${kind}.title`, { name: driver.name }),
    message: t(`verification.${kind}.message`),
    confirmLabel: t(`verification.${kind}.label`)
  });

  async function reinstate() {
    if (await confirm(wordsOf("reinstate"))) await decision.decide("reinstate", {});
  }

  function askWhy() {
    decision.reset();
    setAsking(true);
  }

  if (driver.status === "rejected") return null;
  const button =
    driver.status === "suspended"
      ? { kind: "secondary", icon: Undo, label: t("verification.reinstate.label"), onPress: reinstate }
      : { kind: "danger", icon: Ban, label: t("verification.suspend.label"), onPress: askWhy };
  return (
    <>
      <Button {...button} busy={decision.busy} />
      {isAsking && (
        <ReasonDialog
          danger
          {...wordsOf("suspend")}
          write={decision}
          onSubmit={(reason) => decision.decide("suspend", { reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
