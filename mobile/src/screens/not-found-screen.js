import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import { Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";

export function NotFoundScreen() {
  const t = useText();
  return (
    <Screen brand title={t("common.appName")}>
      <Placeholder
        icon={Signpost}
        title={t("common.noSuchScreen")}
        action={{ label: t("common.goHome"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
