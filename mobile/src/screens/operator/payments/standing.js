function nameAndTone({ status, waived, paidTwice, reported, owedToDriver, toReturnByHand, method }) {
  if (toReturnByHand) return ["books.to_return", "danger"];
  if (status === "pending") return reported ? ["reported", "danger"] : ["money.unpaid", "caution"];
  if (paidTwice) return ["books.paid_twice", "violet"];
  if (status === "refunded") return ["books.refunded", "violet"];
  if (waived) return ["books.waived", "violet"];
  return owedToDriver ? ["books.owed", "caution"] : [`method.${method}`, "good"];
}

/** How a payment stands, in a word: whatever most needs the operator's eye. */
export function standingOf(t, payment) {
  const [name, tone] = nameAndTone(payment);
  return { label: t(`payments.${name}`), tone };
}
