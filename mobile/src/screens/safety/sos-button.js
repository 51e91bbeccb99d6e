import Phone from "lucide-react-native/icons/phone";
import Share2 from "lucide-react-native/icons/share-2";
import Siren from "lucide-react-native/icons/siren";
import { useState } from "react";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { useText } from "@/locales";
import { dial } from "@/services/links";
import { useSosAlert } from "@/state/safety";
import { ShareTripDialog } from "./share-trip-dialog";

const EMERGENCY_NUMBER = "112";

export function SosButton({ booking }) {
  const t = useText();
  const [step, setStep] = useState(null);
  const [dialled, setDialled] = useState(true);
  const alert = useSosAlert(booking.id);
  const close = () => setStep(null);

  function callForHelp() {
    dial(EMERGENCY_NUMBER).then(setDialled);
    alert.run();
    setStep("called");
  }

  return (
    <>
      <Pill tone="danger" icon={Siren} label={t("profile.sos.button")} onPress={() => setStep("asking")} />
      {step === "asking" && (
        <Dialog
          title={t("profile.sos.title")}
          message={t("profile.sos.message")}
          onClose={close}
          actions={
            <>
              <Button kind="danger" icon={Phone} label={t("profile.sos.call")} onPress={callForHelp} />
              <Button
                kind="secondary"
                icon={Share2}
                label={t("profile.sos.onlyShare")}
                onPress={() => setStep("sharing")}
              />
              <Button kind="secondary" label={t("common.goBack")} onPress={close} />
            </>
          }
        />
      )}
      {(step === "called" || step === "sharing") && (
        <ShareTripDialog booking={booking} urgent={step === "called"} onClose={close}>
          {step === "called" && !dialled && <Notice tone="danger" title={t("profile.sos.dialYourself")} />}
          {step === "called" && <AlertOutcome alert={alert} />}
        </ShareTripDialog>
      )}
    </>
  );
}

function AlertOutcome({ alert }) {
  const t = useText();
  if (alert.busy) return <Notice message={t("profile.sos.telling")} />;
  if (!alert.error) return <Notice tone="good" message={t("profile.sos.told")} />;
  return (
    <Notice tone="caution" message={t("profile.sos.notTold")}>
      <Button kind="quiet" label={t("common.tryAgain")} onPress={() => alert.run()} />
    </Notice>
  );
}
