import * as Location from "expo-location";

import { failure } from "./failure";
import { pointOf } from "./point-of";

const FIX_TIMEOUT_MS = 15_000;
const RECENT_FIX_MS = 120_000;

export async function hasLocationPermission() {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

// Indoors the GPS can search for ever.
function freshFix(mayShowUserSettingsDialog) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog })
      .then(resolve, () => resolve())
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition({ mayAsk }) {
  const fix =
    (await freshFix(mayAsk)) ?? (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }).catch(() => null));
  return fix && pointOf(fix);
}

/** Asks for the permission, and on Android for the GPS to be switched on, if need be. */
export async function currentPosition() {
  // Android pauses the app for a request even when it has nothing to ask.
  const isAllowed = (await hasLocationPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
  if (!isAllowed) throw failure("location_denied");
  const position = await readPosition({ mayAsk: true });
  if (!position) throw failure("location_unavailable");
  return position;
}

/** Where the phone is, if that can be known without a question; otherwise null. */
export const positionUnasked = async () => ((await hasLocationPermission()) ? readPosition({ mayAsk: false }) : null);
