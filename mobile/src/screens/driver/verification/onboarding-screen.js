import { router, useLocalSearchParams } from "expo-router";
import Send from "lucide-react-native/icons/send";
import Undo from "lucide-react-native/icons/undo-2";
import { useEffect } from "react";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { useScreenBack } from "@/components/screen-back";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Awaiting } from "@/components/placeholder";
import { ProgressBar } from "@/components/progress-bar";
import { goBack, Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { itemNames, reasonText } from "@/screens/papers/paper-texts";
import { STEP_ITEMS, STEPS } from "@/state/application-form";
import { useDriverProfile } from "@/state/driver-profile";
import { STEP_VIEWS } from "./form-steps";
import { useApplicationForm } from "./use-application-form";

export function OnboardingScreen() {
  const t = useText();
  const driver = useDriverProfile();
  const isSending = Boolean(driver.unsent && !driver.unsent.refusal);

  useEffect(() => {
    if (isSending) router.dismissTo("/driver/status");
  }, [isSending]);

  if (driver.standing && !isSending) return <Application driver={driver} />;
  return (
    <Screen back title={t("verification.title")}>
      <Awaiting query={driver} />
    </Screen>
  );
}

function Application({ driver }) {
  const t = useText();
  const confirm = useConfirm();
  const { step: firstStep, item: firstItem } = useLocalSearchParams();
  const form = useApplicationForm(driver, { firstStep, firstItem, onLeave: goBack });
  useScreenBack(form.back);
  const { profile } = driver;
  const Step = STEP_VIEWS[form.step];
  const number = STEPS.indexOf(form.step) + 1;
  const isLast = form.step === "check";
  const faults = isLast ? form.unfixed : form.unfixed.filter((item) => STEP_ITEMS[form.step].includes(item));
  const hasUnplacedFault = isLast && profile?.rejectItems?.length === 0;

  async function discard() {
    const label = t("verification.form.discard");
    const message = t("verification.ask.discard");
    if (!(await confirm({ danger: true, title: label, message, confirmLabel: label }))) return;
    await form.discard();
    goBack();
  }

  const footer = (
    <>
      {form.isBlocked && (
        <Text center size="small" tone="danger">
          {t("verification.form.blocked")}
        </Text>
      )}
      <Button
        icon={isLast ? Send : undefined}
        label={t(isLast ? "verification.form.send" : "common.next")}
        busy={form.isBusy}
        onPress={form.next}
      />
    </>
  );

  return (
    // Keyed, so that each step starts scrolled to its top.
    <Screen
      key={form.step}
      back={form.back}
      title={t("verification.title")}
      right={<Pill label={`${number} / ${STEPS.length}`} />}
      footer={footer}
    >
      <ProgressBar
        label={t("verification.form.step", { number, total: STEPS.length })}
        share={number / STEPS.length}
        parts={STEPS.length}
      />
      {(faults.length > 0 || hasUnplacedFault) && (
        <Notice
          tone="caution"
          title={reasonText(profile.rejectReason)}
          message={faults.length > 0 && t("verification.toFix", { items: itemNames(faults) })}
        />
      )}
      <Step form={form} />
      {isLast && profile && form.isStarted && (
        <Button kind="quiet" icon={Undo} label={t("verification.form.discard")} onPress={discard} />
      )}
    </Screen>
  );
}
