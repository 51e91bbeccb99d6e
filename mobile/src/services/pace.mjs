/** How often the app speaks to the server, in milliseconds, on a good link and on a weak or absent one. */
export const PACE = {
  good: { poll: 5000, position: 10_000, notices: 30_000 },
  weak: { poll: 15_000, position: 30_000, notices: 90_000 }
};

// An offer lasts 30 seconds, so even a weak link is asked this often.
export const OFFER_POLL_MS = 5000;
