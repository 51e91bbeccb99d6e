import House from "lucide-react-native/icons/house";
import { Button } from "@/components/button";
import { CallOfficeTile } from "@/components/call-office-tile";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { Heading } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { goHome, openForm } from "@/screens/driver/navigation";
import { latestPapers, previewOf } from "@/state/application-form";
import { useDriverProfile } from "@/state/driver-profile";
import { OnlineSwitch } from "../home/online-switch";
import { PaperList } from "./paper-list";
import { VerificationCard } from "./verification-card";

export function StatusScreen() {
  const t = useText();
  const { profile, standing, canWork, unsent, error, refetch } = useDriverProfile();
  const papers = unsent ? previewOf(unsent.payload) : profile && latestPapers(profile);
  const isSending = unsent && !unsent.refusal;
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
      <CallOfficeTile />
    </Screen>
  );
}
