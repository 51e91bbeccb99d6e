import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { UnpaidBanner } from "@/screens/payments/unpaid-banner";
import { useUser } from "@/state/user";
import { Destinations } from "./destinations";
import { NextTrip } from "./next-trip";
import { PickupMap } from "./pickup-map";

export function HomeScreen() {
  const t = useText();
  const firstName = useUser()?.name?.split(" ")[0];
  return (
    <Screen
      brand
      title={firstName ? t("rider.home.helloName", { name: firstName }) : t("rider.home.hello")}
      subtitle={t("rider.home.prompt")}
    >
      <NextTrip />
      <UnpaidBanner />
      <PickupMap />
      <Card
        icon={Search}
        title={t("rider.whereTo")}
        highlight="accent"
        right={<Icon icon={ChevronRight} />}
        onPress={() => router.navigate("/rider/where-to")}
      />
      <Destinations />
    </Screen>
  );
}
