import { clockTime, distance, fullDate, numberPlate, rupees } from "@/locales/format";

/** What a receipt states besides its sums, as `[label, value]`. All of it is in the cached booking. */
export function receiptFacts(t, { payment, driver, distanceKm, status }) {
  const facts = {
    number: payment.receiptNo && String(payment.receiptNo),
    method: !payment.waived && t(`payments.method.${payment.method}`),
    date: fullDate(payment.paidAt),
    time: clockTime(payment.paidAt),
    distance: status === "completed" && distance(distanceKm),
    driver: driver?.name,
    vehicle: driver?.regNo && numberPlate(driver.regNo),
    refunded: payment.refunded && rupees(payment.refunded)
  };
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => [t(`payments.receipt.${name}`), value]);
}

export function receiptText(t, booking, bill) {
  const { pickup, drop } = booking;
  const rows = (pairs) => pairs.map(([label, value]) => `${label}: ${value}`).join("\n");
  const sums = bill.lines.map(({ kind, amount }) => [t(`payments.line.${kind}`), rupees(amount)]);
  return [
    t("payments.receipt.heading", { app: t("common.appName") }),
    pickup.text && t("common.route", { pickup: pickup.text, drop: drop.text }),
    rows([...sums, [t("payments.receipt.total"), rupees(bill.due)]]),
    rows(receiptFacts(t, booking))
  ]
    .filter(Boolean)
    .join("\n\n");
}
