import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import Wrench from "lucide-react-native/icons/wrench";
import { useEffect } from "react";
import { Button } from "@/components/button";
import { Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { reportCrash } from "@/services/crash-reports";

/** Stands in for the whole app after a screen fails to draw. Queued actions are on disk, and go on when it restarts. */
export function CrashScreen({ error, retry }) {
  const t = useText();
  useEffect(() => void reportCrash(error), [error]);

  async function goHome() {
    await retry();
    router.replace("/");
  }

  return (
    <Screen footer={<Button icon={House} label={t("common.goHome")} onPress={goHome} />}>
      <Placeholder icon={Wrench} tone="caution" title={t("profile.crash.title")} message={t("profile.crash.message")} />
    </Screen>
  );
}
