import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { parseRupees, TOLL_LIMITS } from "@rules/final-fare.mjs";
import { Button } from "@/components/button";
import { Field } from "@/components/field";
import { PhotoField } from "@/components/photo-field";
import { goBack, Screen } from "@/components/screen";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { failure } from "@/services/failure";
import { discardPhoto } from "@/services/photos";
import { useKept } from "@/state/kept";
import { addToll, useTolls } from "@/state/payments";
import { useWrite } from "@/state/reads";
import { BookingGate } from "./booking-gate";

const isRunning = ({ status }) => status === "in_progress";

export function TollScreen() {
  const t = useText();
  return (
    <BookingGate title={t("payments.toll.add")} applies={isRunning} instead={t("payments.toll.tooLate")}>
      {(booking) => <TollForm booking={booking} />}
    </BookingGate>
  );
}

function TollForm({ booking }) {
  const t = useText();
  // Kept on the phone, because Android may end the app while the camera is open.
  const [kept, keep] = useKept("tollDraft", null);
  const draft = kept?.bookingId === booking.id ? kept : { bookingId: booking.id, typed: "" };
  const [tried, setTried] = useState(false);
  const tolls = useTolls(booking);
  const amount = parseRupees(draft.typed);
  const isAmountValid = amount >= 1 && amount <= TOLL_LIMITS.amount;

  const saving = useWrite(async () => {
    setTried(true);
    if (!isAmountValid || !draft.photo) return;
    if (tolls.length >= TOLL_LIMITS.count) throw failure("too_many_tolls");
    await addToll(booking, amount, draft.photo);
    goBack();
    await keep(null);
  });

  return (
    <Screen
      back
      title={t("payments.toll.add")}
      footer={<Button icon={Plus} label={t("payments.toll.save")} busy={saving.busy} onPress={() => saving.run()} />}
    >
      <Field
        label={t("payments.toll.amount")}
        prefix="₹"
        inputMode="numeric"
        maxLength={12}
        value={draft.typed}
        onChangeText={(typed) => keep({ ...draft, typed })}
        error={tried && !isAmountValid && t("payments.wholeRupees", { most: rupees(TOLL_LIMITS.amount) })}
      />
      <PhotoField
        slot="toll"
        label={t("payments.toll.proof")}
        hint={t("payments.toll.proofHint")}
        photo={draft.photo}
        onChange={(photo) => keep({ ...draft, photo }).then(() => discardPhoto(kept?.photo))}
        error={tried && !draft.photo && t("errors.proof_required")}
      />
    </Screen>
  );
}
