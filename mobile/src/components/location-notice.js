import { translate } from "@/locales";
import { hasLocationPermission } from "@/services/location";
import { getKept, keepCopy } from "@/state/kept";
import { useSession } from "@/state/session";
import { BulletList } from "./bullet-list";
import { confirm } from "./confirm";

const AGREED = "locationNoticeAgreed";

/** Says who will see the user's location, before the phone first asks for it. False if they would rather not. */
export async function agreeToLocation() {
  if (getKept(AGREED) || (await hasLocationPermission())) return true;
  const section = useSession.getState().user.role === "driver" ? "driverLocation" : "location";
  const items = [...translate(`profile.privacy.${section}.items`), translate("profile.locationNotice.kept")];
  const agreed = await confirm({
    title: translate(`profile.privacy.${section}.title`),
    content: <BulletList items={items} />,
    confirmLabel: translate("profile.locationNotice.agree"),
    cancelLabel: translate("profile.notNow")
  });
  if (agreed) keepCopy(AGREED, true);
  return agreed;
}
