import { useState } from "react";
import { create } from "zustand";
import { useText } from "@/locales";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { Field } from "./field";

const REASON_LIMIT = 300;

const useQuestion = create(() => ({ question: null, answer: null, asked: 0 }));

/** Asks before acting. Resolves to false if declined; otherwise to true, or to the reason if `reasonLabel` asks for one. */
export function confirm(question) {
  useQuestion.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (value) => {
      useQuestion.setState({ question: null, answer: null });
      resolve(value);
    };
    useQuestion.setState(({ asked }) => ({ question, answer, asked: asked + 1 }));
  });
}

export function ConfirmHost() {
  const { question, answer, asked } = useQuestion();
  return question && <Question key={asked} {...question} answer={answer} />;
}

function Question({ title, message, content, confirmLabel, cancelLabel, danger, reasonLabel, answer }) {
  const t = useText();
  const [reason, setReason] = useState("");
  const [tried, setTried] = useState(false);
  const lacksReason = Boolean(reasonLabel) && !reason.trim();
  const accept = () => (lacksReason ? setTried(true) : answer(reason.trim() || true));
  const decline = () => answer(false);
  return (
    <Dialog
      title={title}
      message={message}
      onClose={decline}
      actions={
        <>
          <Button kind={danger ? "danger" : "primary"} label={confirmLabel} onPress={accept} />
          <Button kind="secondary" label={cancelLabel ?? t("common.goBack")} onPress={decline} />
        </>
      }
    >
      {content}
      {Boolean(reasonLabel) && (
        <Field
          multiline
          label={reasonLabel}
          value={reason}
          onChangeText={setReason}
          maxLength={REASON_LIMIT}
          error={tried && lacksReason && t("errors.reason_required")}
        />
      )}
    </Dialog>
  );
}
