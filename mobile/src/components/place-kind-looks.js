import Building from "lucide-react-native/icons/building";
import Store from "lucide-react-native/icons/store";
import Trees from "lucide-react-native/icons/trees";

export const KIND_LOOKS = {
  city: { icon: Building, tone: "violet" },
  town: { icon: Building, tone: "violet" },
  market: { icon: Store, tone: "caution" },
  village: { icon: Trees, tone: "good" }
};
