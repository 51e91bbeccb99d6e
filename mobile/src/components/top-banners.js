import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import { space, tint } from "@/design/tokens";
import { useText } from "@/locales";
import { useConnection } from "@/state/connection";
import { useServerInfo } from "@/state/reads";
import { useSession } from "@/state/session";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function OfflineBanner() {
  const t = useText();
  // An operator's actions and signing in are never queued, so nothing may be promised for them.
  const queues = useSession(({ user }) => ["rider", "driver"].includes(user?.role));
  if (useConnection() !== "offline") return null;
  return (
    <Row role="status" style={[styles.strip, styles.offline]}>
      <Icon icon={WifiOff} tone="caution" size={16} />
      <Text bold size="small" tone="caution" style={styles.text}>
        {t(queues ? "common.offline" : "common.noNetwork")}
      </Text>
    </Row>
  );
}

export function DemoMark() {
  const t = useText();
  if (!useServerInfo().data?.demo) return null;
  return (
    <Touchable hitSlop={space.block} onPress={() => router.navigate("/demo")}>
      <Row style={[styles.strip, styles.demo]}>
        <Text size="small" tone="violet" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.text}>
          {t("common.demo")}
        </Text>
        <Icon icon={SlidersHorizontal} tone="violet" size={14} />
        <Text bold size="small" tone="violet" maxFontSizeMultiplier={1}>
          {t("common.demoControls")}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: "center", paddingHorizontal: space.gutter },
  offline: { paddingVertical: space.close, backgroundColor: tint("caution", 0.14) },
  demo: { minHeight: 26, backgroundColor: tint("violet") },
  text: { flexShrink: 1 }
});
