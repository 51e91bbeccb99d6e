import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { parsePhone } from "@rules/phone.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Screen } from "@/components/screen";
import { useLanguage, useText } from "@/locales";
import { serverNow } from "@/services/clock";
import { useServerInfo } from "@/state/reads";
import { setLanguage, useSession } from "@/state/session";
import { DemoSignIns } from "./demo-sign-ins";
import { RoadPicture } from "./road-picture";
import { useSendCode } from "./send-code";

export function PhoneStep({ typed, onType, sent, onSent }) {
  const t = useText();
  const otherLanguage = useLanguage() === "hi" ? "en" : "hi";
  const expired = useSession((session) => session.expired);
  const demo = useServerInfo().data?.demo;
  const sending = useSendCode(onSent);
  const [isInvalid, setInvalid] = useState(false);

  function submit() {
    const phone = parsePhone(typed);
    if (!phone) return setInvalid(true);
    const wasJustSent = sent?.phone === phone && serverNow() < sent.resendAt;
    return wasJustSent ? onSent(sent) : sending.run(phone);
  }

  function type(text) {
    onType(text);
    setInvalid(false);
    sending.reset();
  }

  return (
    <Screen
      brand
      title={t("common.appName")}
      right={
        <Pill
          icon={Languages}
          label={t(`common.languages.${otherLanguage}`)}
          onPress={() => setLanguage(otherLanguage)}
        />
      }
      footer={<Button label={t("signIn.sendCode")} busy={sending.busy} onPress={submit} />}
    >
      {expired && <Notice tone="caution" message={t("signIn.expired")} />}
      <Card icon={MessageSquareText} title={t("signIn.title")} subtitle={t("signIn.smsHint")}>
        <Field
          label={t("signIn.phone")}
          prefix="+91"
          inputMode="tel"
          autoComplete="tel"
          value={typed}
          onChangeText={type}
          onSubmitEditing={submit}
          error={isInvalid ? t("errors.invalid_phone") : sending.problem}
        />
      </Card>
      {demo ? <DemoSignIns {...demo} /> : <RoadPicture />}
      <Button kind="quiet" label={t("signIn.privacy")} onPress={() => router.navigate("/privacy")} />
    </Screen>
  );
}
