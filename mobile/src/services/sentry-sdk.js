/** Loaded on demand, so that an app with no DSN never starts it and the web build leaves it out of its first load. */
export const loadSentry = () => import("sentry-expo");
