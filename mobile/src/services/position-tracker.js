import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import { hasLocationPermission } from "./location";
import { pointOf } from "./point-of";

const TASK = "driver-position";
const EARLIEST_SHARE = 0.8;
// Started while the GPS is off, Android's service runs but never reports, even once it is back on.
const RESTART_AFTER_SILENCE_MS = 30_000;

let tracking = null;
let lastSwitch = Promise.resolve();

// Starting and stopping take turns, or a late stop would end the service that was started after it.
const inTurn = (step) => (lastSwitch = lastSwitch.then(step).catch(() => {}));
const stopService = () => inTurn(() => tracking ?? Location.stopLocationUpdatesAsync(TASK));

TaskManager.defineTask(TASK, async ({ data }) => {
  if (!tracking) return stopService();
  const newest = data?.locations?.at(-1);
  await (newest ? tracking.hear(newest) : tracking.check());
});

/**
 * Reports the position about every `everyMs`, with the screen off too: Android runs it as a foreground service that
 * shows `notice`. Returns the function that stops it.
 */
export function trackPosition({ everyMs, notice, onPosition, onDenied }) {
  let serviceHeardAt = -Infinity;
  let isReading = false;
  let reportedAt = -Infinity;

  // iOS takes no interval, and reports every second.
  function report(fix) {
    if (tracking !== mine || Math.abs(Date.now() - reportedAt) < everyMs * EARLIEST_SHARE) return undefined;
    reportedAt = Date.now();
    return onPosition(pointOf(fix));
  }

  async function startService() {
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: everyMs,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body, killServiceOnDestroy: true }
    });
    serviceHeardAt = Date.now();
  }

  async function readOnce() {
    if (isReading) return;
    isReading = true;
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    const fix = await Location.getCurrentPositionAsync(options).catch(() => null);
    isReading = false;
    if (fix) report(fix);
  }

  // Android starts the service only while the app is in front, and Expo Go never: until it runs, the app reads for itself.
  const check = () =>
    inTurn(async () => {
      if (tracking !== mine) return;
      if (!(await hasLocationPermission())) onDenied();
      else if (Math.abs(Date.now() - serviceHeardAt) > RESTART_AFTER_SILENCE_MS) {
        await startService().catch(() => void readOnce());
      }
    });

  function hear(fix) {
    serviceHeardAt = Date.now();
    return report(fix);
  }

  const mine = { hear, check };
  tracking = mine;
  check();
  const timer = setInterval(check, everyMs);
  const foreground = AppState.addEventListener("change", (state) => state === "active" && check());

  return () => {
    clearInterval(timer);
    foreground.remove();
    if (tracking === mine) tracking = null;
    stopService();
  };
}
