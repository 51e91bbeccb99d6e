import { useIsFocused } from "expo-router";
import { useHardwareBack } from "./hardware-back";

/** `useHardwareBack` for a screen, which stays mounted behind the next one and must not hear the button there. */
export function useScreenBack(onBack) {
  useHardwareBack(useIsFocused() ? onBack : null);
}
