import House from "lucide-react-native/icons/house";
import Wallet from "lucide-react-native/icons/wallet";
import User from "lucide-react-native/icons/user";
import { RoleTabs } from "@/components/role-tabs";
import { useText } from "@/locales";

export default function DriverTabs() {
  const t = useText();
  return (
    <RoleTabs
      tabs={[
        { name: "index", label: t("common.tabs.home"), icon: House },
        { name: "earnings", label: t("common.tabs.earnings"), icon: Wallet },
        { name: "profile", label: t("common.tabs.profile"), icon: User }
      ]}
    />
  );
}
