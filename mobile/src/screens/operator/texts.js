import { formatPhone } from "@rules/phone.mjs";
import { numberPlate } from "@/locales/format";

// A number split over two lines is misread.
export const unbroken = (text) => text.replaceAll(" ", "\u00a0");

export const phoneText = (phone) => phone && unbroken(formatPhone(phone));

export const plateText = (regNo) => regNo && unbroken(numberPlate(regNo));

/** One line of the facts that are known. */
export const dotted = (...facts) => facts.filter(Boolean).join(" · ");
