import Constants from "expo-constants";
import { useEffect } from "react";
import { loadSentry } from "./sentry-sdk";

// Ten or more digits, in either script, however they are spaced.
const PHONE_NUMBER = /\+?[\d०-९](?:(?:%20|[\s().\-\u2010-\u2015\u200e\u200f]){0,3}[\d०-९]){9,}/g;

const withoutPhones = (text) => text?.replace(PHONE_NUMBER, "[number]");

let reporter = null;
let lastBookingId;

/** Only named parts are sent: the SDK's requests, breadcrumbs and extras can all hold what a user typed. */
function reportOf({ event_id, timestamp, platform, level, release, environment, sdk, contexts, message, exception }) {
  const values = exception?.values.map(({ type, value, stacktrace, mechanism }) => ({
    type,
    value: withoutPhones(value),
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled }
  }));
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    contexts: { device: contexts?.device, os: contexts?.os },
    message: withoutPhones(message),
    exception: values && { values },
    tags: { bookingId: lastBookingId }
  };
}

// The SDK finds unhandled rejections by replacing `Promise`, which Hermes' own async functions never use.
function leaveRejectionsToHermes({ captureException, Integrations }) {
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => captureException(error),
    onHandled() {}
  });
  // sentry-expo has a handler of its own for errors.
  return new Integrations.ReactNativeErrorHandlers({ onerror: false, onunhandledrejection: false });
}

async function start(dsn) {
  const sentry = await loadSentry();
  sentry.init({
    dsn,
    release: Constants.expoConfig.version,
    enableInExpoDevelopment: true,
    enableNative: false,
    autoSessionTracking: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: sentry.Native ? [leaveRejectionsToHermes(sentry.Native)] : [],
    beforeSend: reportOf
  });
  return sentry.Native ?? sentry.Browser;
}

/** Reports unhandled errors from now on. Off without a DSN, and silent when Sentry cannot be loaded or reached. */
export function startCrashReports(dsn = Constants.expoConfig?.extra?.sentryDsn) {
  if (dsn) reporter = start(dsn).catch(() => null);
  return reporter;
}

/** For an error that a boundary caught, which the global handlers never see. */
export async function reportCrash(error) {
  (await reporter)?.captureException(error);
}

/** Tags reports with the booking last on screen. It outlives the screen, which a crash unmounts before it is reported. */
export function useBookingTag(bookingId) {
  useEffect(() => {
    if (bookingId) lastBookingId = bookingId;
  }, [bookingId]);
}
