import { DAY } from "./india-time.mjs";

export const DAYS_TO_ERASURE = 28;

/** How long after its request an account is erased. Until then its owner can sign in and keep it. */
export const ERASURE_DELAY = DAYS_TO_ERASURE * DAY;
