import * as Location from "expo-location";

import { failure } from "./failure";
import { pointOf } from "./point-of";

const FIX_TIMEOUT_MS = 15_000;
const PERMISSION_DENIED = 1;

export async function hasLocationPermission() {
  return (await Location.getForegroundPermissionsAsync().catch(() => null))?.granted ?? false;
}

// A browser asks for the permission as part of the first reading.
export async function currentPosition() {
  try {
    const options = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: FIX_TIMEOUT_MS };
    return pointOf(await Location.getCurrentPositionAsync(options));
  } catch (error) {
    throw failure(error.code === PERMISSION_DENIED ? "location_denied" : "location_unavailable");
  }
}

export const positionUnasked = async () =>
  (await hasLocationPermission()) ? currentPosition().catch(() => null) : null;
