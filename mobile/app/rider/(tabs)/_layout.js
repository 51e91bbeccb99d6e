import House from "lucide-react-native/icons/house";
import Route from "lucide-react-native/icons/route";
import User from "lucide-react-native/icons/user";
import { RoleTabs } from "@/components/role-tabs";
import { useText } from "@/locales";

export default function RiderTabs() {
  const t = useText();
  return (
    <RoleTabs
      tabs={[
        { name: "index", label: t("common.tabs.home"), icon: House },
        { name: "trips", label: t("common.tabs.trips"), icon: Route },
        { name: "profile", label: t("common.tabs.profile"), icon: User }
      ]}
    />
  );
}
