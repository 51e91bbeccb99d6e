import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    if (!onBack) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
