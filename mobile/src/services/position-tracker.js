import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import { hasLocationPermission } from "./location";
import { pointOf } from "./point-of";

const TASK = "driver-position";

let tracking = null;
let lastSwitch = Promise.resolve();

// Starting and stopping take turns, or a late stop would end the service that was started after it.
const inTurn = (step) => (lastSwitch = lastSwitch.then(step).catch(() => {}));
const stopService = () => inTurn(() => tracking ?? Location.stopLocationUpdatesAsync(TASK));

TaskManager.defineTask(TASK, async ({ data }) => {
  if (!tracking) return stopService();
  const newest = data?.locations?.at(-1);
  await (newest ? tracking.onPosition(pointOf(newest)) : tracking.check());
});

/**
 * Reports the position about every `everyMs`, with the screen off too: Android runs it as a foreground service that
 * shows `notice`. Returns the function that stops it.
 */
export function trackPosition({ everyMs, notice, onPosition, onDenied }) {
  let started = false;

  // Android lets the service start only while the app is in front, so a failed start is tried again.
  const check = () =>
    inTurn(async () => {
      if (tracking !== mine) return;
      if (!(await hasLocationPermission())) return void onDenied();
      if (started) return;
      await Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: everyMs,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notice.title,
          notificationBody: notice.body,
          killServiceOnDestroy: true
        }
      });
      started = true;
    });

  const mine = { onPosition, check };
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
