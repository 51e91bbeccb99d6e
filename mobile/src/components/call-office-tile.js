import Headset from "lucide-react-native/icons/headset";
import { formatPhone } from "@rules/phone.mjs";
import { useText } from "@/locales";
import { useServerInfo } from "@/state/reads";
import { call } from "./call-button";
import { Tile } from "./tile";

/** Shows only where the server names a number for its office. */
export function CallOfficeTile() {
  const t = useText();
  const phone = useServerInfo().data?.officePhone;
  if (!phone) return null;
  return (
    <Tile icon={Headset} title={t("common.callOffice")} subtitle={formatPhone(phone)} onPress={() => call(phone)} />
  );
}
