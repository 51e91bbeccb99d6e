/** The longest text that the forms take and the server accepts, in characters. */
export const TEXT_LIMITS = { name: 60, label: 40, place: 160, note: 300, search: 100 };
