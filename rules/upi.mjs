import { toLatinDigits } from "./digits.mjs";

/** A UPI ID as typed or pasted, in lower case and without spaces; null if it is not one. */
export function parseUpiId(text) {
  const upiId = toLatinDigits(text)
    .replace(/[\s\u200b-\u200f\u202a-\u202e]/g, "")
    .toLowerCase();
  return /^[a-z0-9._-]{2,64}@[a-z0-9]{2,32}$/.test(upiId) ? upiId : null;
}

// A Hindi letter takes nine characters in a link, and a dense QR does not scan from a cracked screen in sunlight.
// The payer's app shows the name that the bank holds in any case.
const NAME_LENGTH = 20;

/**
 * What a payment QR holds. UPI apps refuse this link when it is tapped and the ID is a personal one, so it is only
 * ever drawn. They also misread `+` for a space and `%40` for `@`, which rules out URLSearchParams.
 */
export function upiLink({ upiId, payeeName, amount }) {
  const name = [...(payeeName ?? "").trim()].slice(0, NAME_LENGTH).join("").trim();
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(name || "Driver")}&am=${amount.toFixed(2)}&cu=INR`;
}
