import { useState } from "react";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { Notice } from "@/components/notice";
import { errorText, useText } from "@/locales";

/**
 * Asks why, and stays open until `onSubmit(reason)` succeeds, so that a failed `write` loses no words.
 * `children(tried)` gives any fields that come before the reason.
 */
export function ReasonDialog({ title, message, label, confirmLabel, danger, write, onSubmit, onClose, children }) {
  const t = useText();
  const [reason, setReason] = useState("");
  const [tried, setTried] = useState(false);

  async function submit() {
    setTried(true);
    if (reason.trim() && (await onSubmit(reason.trim()))) onClose();
  }

  const actions = (
    <>
      <Button kind={danger ? "danger" : "primary"} label={confirmLabel} busy={write.busy} onPress={submit} />
      <Button kind="secondary" label={t("common.goBack")} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} message={message} actions={actions} onClose={onClose}>
      {children?.(tried)}
      <Field
        multiline
        label={label ?? t("common.reason")}
        maxLength={TEXT_LIMITS.note}
        value={reason}
        onChangeText={setReason}
        error={tried && !reason.trim() && t("errors.reason_required")}
      />
      {write.error && <Notice tone="danger" message={errorText(write.error)} />}
    </Dialog>
  );
}
