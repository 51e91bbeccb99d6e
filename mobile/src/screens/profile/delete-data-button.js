import Trash2 from "lucide-react-native/icons/trash-2";
import { DAYS_TO_ERASURE } from "@rules/deletion.mjs";
import { Button } from "@/components/button";
import { useConfirm } from "@/components/confirm";
import { Dialog } from "@/components/dialog";
import { errorText, useText } from "@/locales";
import { showMessage } from "@/state/notify";
import { deleteMyData } from "@/state/profile";
import { useUnsentCount } from "@/state/queue";
import { useWrite } from "@/state/reads";

export function DeleteDataButton({ role }) {
  const t = useText();
  const confirm = useConfirm();
  const unsent = useUnsentCount();
  const deletion = useWrite(deleteMyData, { quiet: true });
  const days = DAYS_TO_ERASURE;

  async function ask() {
    const paragraphs = [
      t(`profile.deletion.atOnce.${role}`),
      unsent > 0 && t("profile.deletion.unsent", { count: unsent }),
      t("profile.deletion.later", { days }),
      t("profile.deletion.stays")
    ];
    const agreed = await confirm({
      title: t("profile.deletion.question"),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("profile.deletion.confirm"),
      danger: true
    });
    if (agreed && (await deletion.run())) showMessage(t("profile.deletion.done", { days }));
  }

  return (
    <>
      <Button kind="danger" icon={Trash2} label={t("profile.deletion.button")} busy={deletion.busy} onPress={ask} />
      {deletion.error && (
        <Dialog
          title={t("profile.deletion.refused")}
          message={errorText(deletion.error)}
          onClose={deletion.reset}
          actions={<Button kind="secondary" label={t("common.close")} onPress={deletion.reset} />}
        />
      )}
    </>
  );
}
