const DEVANAGARI_ZERO = 0x0966;

/** Hindi keyboards type ०–९. */
export const toLatinDigits = (text) => text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO);

/** Digits as typed or pasted, without spaces, dashes and the direction marks that contact lists add. */
export const withoutSeparators = (text) =>
  toLatinDigits(text).replace(/[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g, "");
