import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { WIDE_FROM } from "@/design/tokens";

const CRAMPED_BELOW = 340;

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

// Unlike `useWindowDimensions`, this renders nothing again when the keyboard changes the window's height.
const useWindowFact = (read) => useSyncExternalStore(subscribe, () => read(Dimensions.get("window")));

export const useIsWide = () => useWindowFact(({ width }) => width >= WIDE_FROM);

/** True on a narrow phone, and on an ordinary one whose text is enlarged. */
export const useIsCramped = () => useWindowFact(({ width, fontScale }) => width / fontScale < CRAMPED_BELOW);
