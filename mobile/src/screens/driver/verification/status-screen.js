import House from "lucide-react-native/icons/house";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { CallOfficeTile } from "@/components/call-office-tile";
import { Row } from "@/components/layout";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { goHome, openFormAt } from "@/screens/driver/navigation";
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
        <Tile>
          <Row wrap style={styles.spread}>
            <Text bold>{t("verification.noRidesYet")}</Text>
            <OnlineSwitch disabled online={false} />
          </Row>
        </Tile>
      )}
      {papers && !isSending && <Heading>{t("verification.tapToChange")}</Heading>}
      {papers && <PaperList papers={papers} onEdit={isSending ? undefined : openFormAt} />}
      <CallOfficeTile />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: "space-between" }
});
