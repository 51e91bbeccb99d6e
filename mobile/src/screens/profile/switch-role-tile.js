import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useConfirm } from "@/components/confirm";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { updateUser } from "@/state/account";
import { useBookings } from "@/state/bookings";
import { useDriverProfile } from "@/state/driver-profile";
import { useWrite } from "@/state/reads";

/** Undoes a wrong tap at sign-up. The server allows it until the first booking or application. */
export function SwitchRoleTile({ from }) {
  return from === "rider" ? <ForNewRider /> : <ForNewDriver />;
}

function ForNewRider() {
  const { bookings, isLoading } = useBookings();
  return !isLoading && bookings.length === 0 && <SwitchTo role="driver" />;
}

function ForNewDriver() {
  const { standing, unsent } = useDriverProfile();
  return standing === "none" && !unsent && <SwitchTo role="rider" />;
}

function SwitchTo({ role }) {
  const t = useText();
  const confirm = useConfirm();
  const title = t(`profile.switchRole.${role}`);
  const switching = useWrite(async () => {
    const question = { title, message: t("profile.switchRole.until"), confirmLabel: t("profile.switchRole.confirm") };
    if (await confirm(question)) await updateUser({ role });
  });
  return (
    <Tile
      icon={ArrowLeftRight}
      tone="violet"
      title={title}
      subtitle={t(`signIn.roleHints.${role}`)}
      onPress={() => switching.run()}
    />
  );
}
