import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { formatPhone, parsePhone } from "@rules/phone.mjs";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { changeDraft } from "@/state/trip-draft";

export const passengerLine = ({ passengerName, passengerPhone }) =>
  [passengerName, passengerPhone && formatPhone(passengerPhone)].filter(Boolean).join(" · ");

/** Booking for someone else. */
export function PassengerFields({ trip }) {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const passenger = passengerLine(trip);
  return (
    <>
      <Tile
        icon={UserPlus}
        tone="violet"
        title={t(passenger ? "rider.passenger.bookedFor" : "rider.passenger.title")}
        subtitle={passenger}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PassengerDialog trip={trip} onClose={() => setOpen(false)} />}
    </>
  );
}

function PassengerDialog({ trip, onClose }) {
  const t = useText();
  const [name, setName] = useState(trip.passengerName ?? "");
  const [typedPhone, setTypedPhone] = useState(trip.passengerPhone ? formatPhone(trip.passengerPhone) : "");
  const [tried, setTried] = useState(false);
  const phone = parsePhone(typedPhone);
  const isPhoneWrong = Boolean(typedPhone.trim()) && !phone;

  function keep(passengerName, passengerPhone) {
    changeDraft({ passengerName, passengerPhone });
    onClose();
  }
  const save = () => (isPhoneWrong ? setTried(true) : keep(name.trim() || undefined, phone ?? undefined));

  return (
    <Dialog
      title={t("rider.passenger.title")}
      message={t("rider.passenger.help")}
      onClose={save}
      actions={
        <>
          <Button label={t("common.save")} onPress={save} />
          <Button kind="quiet" label={t("rider.passenger.myself")} onPress={() => keep()} />
        </>
      }
    >
      <Field label={t("rider.passenger.name")} value={name} onChangeText={setName} maxLength={TEXT_LIMITS.name} />
      <Field
        label={t("rider.passenger.phone")}
        prefix="+91"
        inputMode="tel"
        value={typedPhone}
        onChangeText={setTypedPhone}
        error={tried && isPhoneWrong && t("errors.invalid_phone")}
      />
    </Dialog>
  );
}
