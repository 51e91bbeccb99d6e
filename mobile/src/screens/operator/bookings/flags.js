import Siren from "lucide-react-native/icons/siren";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const flagLook = (flag) =>
  flag === "sos" ? { icon: Siren, tone: "danger" } : { icon: TriangleAlert, tone: "caution" };
