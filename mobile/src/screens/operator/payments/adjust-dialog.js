import { useState } from "react";

import { parseRupees } from "@rules/final-fare.mjs";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { Notice } from "@/components/notice";
import { Choice } from "@/components/tile";
import { errorText, useText } from "@/locales";
import { rupees } from "@/locales/format";
import { useAdjustment } from "@/state/operator-payments";

const isPending = ({ status }) => status === "pending";
const refundable = ({ charge, refunded = 0 }) => charge - refunded;

/** What an operator can do, and when. `sum` names the amount that one asks for, and its limit. */
export const ADJUSTMENTS = {
  returned: { applies: (payment) => payment.toReturnByHand },
  "passed-on": { applies: (payment) => payment.owedToDriver },
  settle: { applies: isPending, asksMethod: true },
  lower: { applies: isPending, sum: { field: "charge", most: ({ charge }) => charge - 1 } },
  waive: { applies: isPending },
  refund: {
    applies: (payment) => payment.status === "paid" && refundable(payment) > 0,
    sum: { field: "amount", most: refundable }
  }
};

export function AdjustDialog({ payment, name, onClose }) {
  const t = useText();
  const { sum, asksMethod } = ADJUSTMENTS[name];
  const adjusting = useAdjustment(payment.id, name);
  const [typed, setTyped] = useState("");
  const [method, setMethod] = useState("cash");
  const [reason, setReason] = useState("");
  const [tried, setTried] = useState(false);
  const [amount, most] = [parseRupees(typed), sum?.most(payment)];
  const isSumWrong = Boolean(sum) && !(amount >= 1 && amount <= most);
  const range = sum && t("payments.wholeRupees", { most: rupees(most) });

  async function submit() {
    setTried(true);
    if (isSumWrong || !reason.trim()) return;
    if (await adjusting.run({ reason, ...(sum && { [sum.field]: amount }), ...(asksMethod && { method }) })) onClose();
  }

  return (
    <Dialog
      title={t(`payments.adjust.${name}`)}
      message={t(`payments.adjust.${name}Hint`)}
      onClose={onClose}
      actions={
        <>
          <Button label={t("common.save")} busy={adjusting.busy} onPress={submit} />
          <Button kind="secondary" label={t("common.goBack")} onPress={onClose} />
        </>
      }
    >
      {adjusting.error && <Notice tone="danger" message={errorText(adjusting.error)} />}
      {sum && (
        <Field
          label={t(`payments.adjust.${sum.field}`)}
          prefix="₹"
          inputMode="numeric"
          maxLength={12}
          value={typed}
          onChangeText={setTyped}
          hint={range}
          error={tried && isSumWrong && range}
        />
      )}
      {asksMethod && (
        <Choice
          label={t("payments.receipt.method")}
          options={["cash", "upi"].map((value) => ({ value, label: t(`payments.method.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      <Field
        multiline
        label={t("common.reason")}
        maxLength={TEXT_LIMITS.note}
        value={reason}
        onChangeText={setReason}
        error={tried && !reason.trim() && t("errors.reason_required")}
      />
    </Dialog>
  );
}
