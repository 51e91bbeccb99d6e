import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import { Button } from "@/components/button";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { Heading } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { latestPapers, previewOf } from "@/state/application-form";
import { useDriverProfile } from "@/state/driver-profile";
import { OnlineSwitch } from "../home/online-switch";
import { PaperList } from "./paper-list";
import { openForm, VerificationCard } from "./verification-card";

export function StatusScreen() {
  const t = useText();
  const { profile, standing, canWork, unsent, error, refetch } = useDriverProfile();
  const papers = unsent ? previewOf(unsent.payload) : profile && latestPapers(profile);
  const isSending = unsent && !unsent.refusal;
  const goHome = () => router.dismissTo("/driver");
  return (
    // Keyed, so that the news at the top is in view after each sending.
    <Screen
      key={unsent?.id}
      back
      title={t("verification.title")}
      footer={canWork && <Button icon={House} label={t("common.goHome")} onPress={goHome} />}
    >
      {!standing && <Awaiting query={{ error, refetch }} />}
      <VerificationCard inFull />
      {profile && !canWork && (
        <Tile title={t("verification.noRidesYet")} right={<OnlineSwitch disabled online={false} />} />
      )}
      {papers && !isSending && <Heading>{t("verification.tapToChange")}</Heading>}
      {papers && <PaperList papers={papers} onEdit={isSending ? undefined : openForm} />}
    </Screen>
  );
}
