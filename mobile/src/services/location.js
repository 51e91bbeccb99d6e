import * as Location from "expo-location";

import { failure } from "./failure";
import { pointOf } from "./point-of";

const FIX_TIMEOUT_MS = 15_000;
const RECENT_FIX_MS = 120_000;

export async function hasLocationPermission() {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

// Indoors the GPS can search for ever.
function freshFix() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve())
      .finally(() => clearTimeout(timer));
  });
}

export async function currentPosition() {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) throw failure("location_denied");
  const fix =
    (await freshFix()) ?? (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }).catch(() => null));
  if (!fix) throw failure("location_unavailable");
  return pointOf(fix);
}
