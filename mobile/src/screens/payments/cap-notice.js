import { Notice } from "@/components/notice";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";

/** Tells the driver what may be collected while the rider has not approved the rest. */
export function CapNotice({ booking, bill }) {
  const t = useText();
  if (!bill.isCapped) return null;
  const declined = booking.fareDeclined >= bill.full;
  return (
    <Notice
      tone="caution"
      title={t(declined ? "payments.cap.declined" : "payments.cap.asking", { full: rupees(bill.full) })}
      message={t(declined ? "payments.cap.takeOnly" : "payments.cap.meanwhile", { due: rupees(bill.due) })}
    />
  );
}
