import { useState } from "react";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { useText } from "@/locales";

/** Asks for one name. `problemWith(name)` may object to it; `onSave(name)` gets it trimmed. */
export function NameDialog({ title, initial, saveLabel, problemWith, onSave, onClose, ...field }) {
  const t = useText();
  const [typed, setTyped] = useState(initial ?? "");
  const [tried, setTried] = useState(false);
  const name = typed.trim();
  const problem = name ? problemWith?.(name) : t("profile.nameRequired");
  const save = () => (problem ? setTried(true) : onSave(name));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={saveLabel ?? t("common.save")} onPress={save} />
          <Button kind="secondary" label={t("common.goBack")} onPress={onClose} />
        </>
      }
    >
      <Field
        autoFocus
        autoCapitalize="words"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={tried && problem}
        {...field}
      />
    </Dialog>
  );
}
