import { Vibration } from "react-native";

const PATTERN_MS = [0, 600, 300, 600, 300, 600];

export function buzz() {
  // A browser refuses, with an error, until the page has been touched.
  if (globalThis.navigator?.userActivation?.hasBeenActive !== false) Vibration.vibrate(PATTERN_MS);
}
