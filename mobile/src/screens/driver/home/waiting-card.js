import Radar from "lucide-react-native/icons/radar";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { Card } from "@/components/card";
import { useText } from "@/locales";
import { useConnection } from "@/state/connection";

export function WaitingCard() {
  const t = useText();
  return useConnection() === "offline" ? (
    <Card icon={WifiOff} tone="caution" title={t("driver.noSignalTitle")} subtitle={t("driver.noSignalHint")} />
  ) : (
    <Card icon={Radar} tone="good" title={t("driver.waitingTitle")} subtitle={t("driver.waitingHint")} />
  );
}
