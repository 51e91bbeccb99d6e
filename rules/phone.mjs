import { withoutSeparators } from "./digits.mjs";

/** An Indian mobile number in E.164, or null. */
export function parsePhone(typed) {
  const match = /^(?:\+91|91|0)?([6-9]\d{9})$/.exec(withoutSeparators(typed));
  return match && `+91${match[1]}`;
}

export const formatPhone = (phone) => `${phone.slice(3, 8)} ${phone.slice(8)}`;
