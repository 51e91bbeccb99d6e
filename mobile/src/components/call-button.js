import Phone from "lucide-react-native/icons/phone";
import { translate, useText } from "@/locales";
import { dial } from "@/services/links";
import { showMessage } from "@/state/notify";
import { IconButton } from "./button";

/** Opens the dialler, or says that this device has none. */
export async function call(phone) {
  if (!(await dial(phone))) showMessage(translate("common.noDialler"));
}

export function CallButton({ name, phone }) {
  const t = useText();
  return <IconButton icon={Phone} tone="accent" label={t("common.callPerson", { name })} onPress={() => call(phone)} />;
}
