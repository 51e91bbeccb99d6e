import { useEffect, useId } from "react";
import { create } from "zustand";
import { useText } from "@/locales";
import { Button } from "./button";
import { Dialog } from "./dialog";

const useQuestion = create(() => ({ question: null, answer: null }));

/** Asks before acting. Resolves to whether the user agreed. */
export function confirm(question) {
  useQuestion.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (value) => {
      useQuestion.setState({ question: null, answer: null });
      resolve(value);
    };
    useQuestion.setState({ question, answer });
  });
}

/** `confirm` for a component. Its question goes when it does: "Pay anyway?" must not stay over a receipt. */
export function useConfirm() {
  const askerId = useId();
  useEffect(
    () => () => {
      const { question, answer } = useQuestion.getState();
      if (question?.askerId === askerId) answer(false);
    },
    [askerId]
  );
  return (question) => confirm({ ...question, askerId });
}

export function ConfirmHost() {
  const { question, answer } = useQuestion();
  return question && <Question {...question} answer={answer} />;
}

function Question({ title, message, content, confirmLabel, cancelLabel, danger, answer }) {
  const t = useText();
  const decline = () => answer(false);
  return (
    <Dialog
      title={title}
      message={message}
      onClose={decline}
      actions={
        <>
          <Button kind={danger ? "danger" : "primary"} label={confirmLabel} onPress={() => answer(true)} />
          <Button kind="secondary" label={cancelLabel ?? t("common.goBack")} onPress={decline} />
        </>
      }
    >
      {content}
    </Dialog>
  );
}
