import { useState } from "react";
import { endsApproval, expiringPapers, fieldOf } from "@rules/driver-papers.mjs";
import { useConfirm } from "@/components/confirm";
import { errorText, useText } from "@/locales";
import { itemNames } from "@/screens/papers/paper-texts";
import { useApplicationDraft } from "@/state/application-draft";
import {
  editedItems,
  itemOfField,
  previewOf,
  problemsOf,
  STEP_ITEMS,
  stepOfItem,
  STEPS,
  unfixedItems
} from "@/state/application-form";
import { showMessage } from "@/state/notify";
import { useWrite } from "@/state/reads";

const stepOfField = (field) => stepOfItem(itemOfField(field));

/** The server's refusal of a field, for as long as the draft still holds what was refused. */
function refusedField(unsent, draft) {
  const field = unsent?.refusal?.details?.field;
  const isNumberInUse = unsent?.refusal?.code.endsWith("_in_use");
  return isNumberInUse && fieldOf(previewOf(unsent.payload), field) === fieldOf(previewOf(draft), field) ? field : null;
}

/** Leads through the steps: all of them the first time, and afterwards only those that need something. */
export function useApplicationForm({ profile, unsent, now }, { firstStep, firstItem, onLeave }) {
  const t = useText();
  const confirm = useConfirm();
  const application = useApplicationDraft({ profile, unsent });
  const { draft } = application;
  const [step, setStep] = useState(STEPS.includes(firstStep) ? firstStep : draft.step);
  const [wantedItem, setWantedItem] = useState(firstItem);
  const [showsProblems, setShowsProblems] = useState(false);
  const sending = useWrite(application.send);

  const problems = problemsOf(draft, now);
  const refused = refusedField(unsent, draft);
  const unfixed = unfixedItems(draft, profile);
  const blockedSteps = [...Object.keys(problems), refused].map(stepOfField);
  const isRevising = Boolean(profile || draft.wasChecked);
  const stepsAhead = STEPS.slice(STEPS.indexOf(step) + 1);
  const unfixedIn = (each) => STEP_ITEMS[each].find((item) => unfixed.includes(item));
  const needsVisit = (each) => blockedSteps.includes(each) || unfixedIn(each);

  function goTo(next, { item, withProblems = false } = {}) {
    setStep(next);
    setWantedItem(item);
    setShowsProblems(withProblems);
    // Looking at papers that are already sent starts no draft.
    if (application.isStarted) application.move({ step: next, wasChecked: draft.wasChecked || next === "check" });
  }

  async function agreesToSend() {
    const ask = (name, values) =>
      confirm({
        title: t(`verification.ask.${name}.title`),
        message: t(`verification.ask.${name}.message`, values),
        confirmLabel: t("verification.ask.send")
      });
    if (unfixed.length > 0 && !(await ask("unfixed", { items: itemNames(unfixed) }))) return false;
    return profile?.status !== "approved" || !endsApproval(profile, previewOf(draft)) || ask("endsApproval");
  }

  async function send() {
    const blocked = STEPS.find((each) => blockedSteps.includes(each));
    if (blocked) return goTo(blocked, { withProblems: true });
    const isUnchanged = profile && editedItems(draft, profile).length === 0;
    if (isUnchanged && profile.review !== "rejected") {
      showMessage(t("verification.form.unchanged"));
      await application.discard();
      return onLeave();
    }
    if (await agreesToSend()) await sending.run();
  }

  function next() {
    if (step === "check") return send();
    if (blockedSteps.includes(step)) return setShowsProblems(true);
    const ahead = isRevising ? (stepsAhead.find(needsVisit) ?? "check") : stepsAhead[0];
    return goTo(ahead, { item: unfixedIn(ahead) });
  }

  return {
    ...application,
    step,
    wantedItem,
    goToItem: (item) => goTo(stepOfItem(item), { item }),
    next,
    unfixed,
    isBusy: sending.busy,
    isBlocked: showsProblems && blockedSteps.includes(step),
    back: () => (step === STEPS[0] || step === firstStep ? onLeave() : goTo(STEPS[STEPS.indexOf(step) - 1])),

    needsLook: (item) =>
      unfixed.includes(item) || Boolean(profile && expiringPapers(profile, now).some(({ paper }) => paper === item)),

    errorOf(field) {
      if (field === refused) return errorText(unsent.refusal);
      return showsProblems && problems[field] && t(`verification.problem.${problems[field]}`);
    }
  };
}
