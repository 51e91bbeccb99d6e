import { useState } from "react";

import { parseRupees } from "@rules/final-fare.mjs";
import { Field } from "@/components/field";
import { Choice } from "@/components/tile";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { useAdjustment } from "@/state/operator-payments";
import { ReasonDialog } from "../reason-dialog";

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
  const [amount, most] = [parseRupees(typed), sum?.most(payment)];
  const isSumWrong = Boolean(sum) && !(amount >= 1 && amount <= most);
  const range = sum && t("payments.wholeRupees", { most: rupees(most) });

  const submit = (reason) =>
    !isSumWrong && adjusting.run({ reason, ...(sum && { [sum.field]: amount }), ...(asksMethod && { method }) });

  return (
    <ReasonDialog
      title={t(`payments.adjust.${name}`)}
      message={t(`payments.adjust.${name}Hint`)}
      confirmLabel={t("common.save")}
      write={adjusting}
      onSubmit={submit}
      onClose={onClose}
    >
      {(tried) => (
        <>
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
        </>
      )}
    </ReasonDialog>
  );
}
