import Archive from "lucide-react-native/icons/archive";
import Car from "lucide-react-native/icons/car";
import Eye from "lucide-react-native/icons/eye";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash2 from "lucide-react-native/icons/trash-2";
import { BulletList } from "@/components/bullet-list";
import { Card } from "@/components/card";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { useSession } from "@/state/session";

const SECTIONS = [
  { name: "location", icon: MapPin, hiddenFrom: "driver" },
  { name: "driverLocation", icon: Car, hiddenFrom: "rider" },
  { name: "kept", icon: Archive },
  { name: "others", icon: Eye },
  { name: "deleting", icon: Trash2 }
];

export function PrivacyScreen() {
  const t = useText();
  const role = useSession(({ user }) => user?.role ?? null);
  return (
    <Screen back title={t("profile.links.privacy.title")}>
      {SECTIONS.filter(({ hiddenFrom }) => hiddenFrom !== role).map(({ name, icon }) => (
        <Card key={name} icon={icon} title={t(`profile.privacy.${name}.title`)} gap={space.close}>
          <BulletList items={t(`profile.privacy.${name}.items`)} />
        </Card>
      ))}
      <Text size="small" tone="muted">
        {t("profile.privacy.credit")}
      </Text>
    </Screen>
  );
}
