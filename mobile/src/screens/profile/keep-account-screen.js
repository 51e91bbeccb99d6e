import CalendarX from "lucide-react-native/icons/calendar-x";
import { ERASURE_DELAY } from "@rules/deletion.mjs";
import { instantOf } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { fullDate } from "@/locales/format";
import { deleteMyData, keepAccount } from "@/state/profile";
import { useWrite } from "@/state/reads";
import { useSession } from "@/state/session";

export function KeepAccountScreen() {
  const t = useText();
  const requestedAt = useSession(({ user }) => user?.deletionRequestedAt);
  const keeping = useWrite(keepAccount);
  const leaving = useWrite(deleteMyData);
  if (!requestedAt) return null;
  return (
    <Screen
      brand
      title={t("profile.keep.title")}
      footer={
        <>
          <Button label={t("profile.keep.keep")} busy={keeping.busy} onPress={() => keeping.run()} />
          <Button kind="secondary" label={t("profile.keep.leave")} busy={leaving.busy} onPress={() => leaving.run()} />
        </>
      }
    >
      <Placeholder
        icon={CalendarX}
        tone="caution"
        title={t("profile.keep.due", { date: fullDate(instantOf(requestedAt) + ERASURE_DELAY) })}
        message={t("profile.keep.message")}
      />
    </Screen>
  );
}
