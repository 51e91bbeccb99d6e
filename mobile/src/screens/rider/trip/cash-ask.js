import Banknote from "lucide-react-native/icons/banknote";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { useText } from "@/locales";
import { useBookingChange } from "@/state/booking-changes";

export function CashAsk({ booking }) {
  const t = useText();
  const switching = useBookingChange(booking, "payment-method");
  if (!booking.onlyCashDrivers) return null;
  return (
    <Notice
      tone="caution"
      icon={Banknote}
      title={t("rider.searching.onlyCash")}
      message={t("rider.searching.onlyCashHelp")}
    >
      <Button
        label={t("rider.searching.switchToCash")}
        busy={switching.busy}
        onPress={() => switching.run({ paymentMethod: "cash" })}
      />
    </Notice>
  );
}
