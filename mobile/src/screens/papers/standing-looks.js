import Ban from "lucide-react-native/icons/ban";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";

export const STANDING_LOOKS = {
  pending: { icon: Hourglass, tone: "caution" },
  approved: { icon: ShieldCheck, tone: "good" },
  rejected: { icon: ShieldAlert, tone: "danger" },
  suspended: { icon: Ban, tone: "danger" },
  expired: { icon: CalendarX, tone: "danger" }
};
