import CalendarClock from "lucide-react-native/icons/calendar-clock";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";
import { RoleTabs } from "@/components/role-tabs";
import { useText } from "@/locales";
import { useWaitingDriverCount } from "@/state/driver-queue";
import { useRead } from "@/state/reads";

const COUNT_POLL_MS = 15_000;

export default function OperatorTabs() {
  const t = useText();
  const pending = useWaitingDriverCount();
  const unassigned = useRead("/operator/bookings", { params: { view: "unassigned" }, poll: COUNT_POLL_MS }).data?.total;
  return (
    <RoleTabs
      tabs={[
        { name: "index", label: t("common.tabs.drivers"), icon: ShieldCheck, count: pending },
        { name: "bookings", label: t("common.tabs.bookings"), icon: CalendarClock, count: unassigned },
        { name: "payments", label: t("common.tabs.payments"), icon: Wallet },
        { name: "fares", label: t("common.tabs.fares"), icon: IndianRupee },
        { name: "profile", label: t("common.tabs.profile"), icon: User }
      ]}
    />
  );
}
