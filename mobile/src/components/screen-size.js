import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { WIDE_FROM } from "@/design/tokens";

const CRAMPED_BELOW = 340;
const TINY_BELOW = 270;

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

// Unlike `useWindowDimensions`, this renders nothing again when the keyboard changes the window's height.
const useWindowFact = (read) => useSyncExternalStore(subscribe, () => read(Dimensions.get("window")));

export const useIsWide = () => useWindowFact(({ width }) => width >= WIDE_FROM);

const useIsNarrowerThan = (points) => useWindowFact(({ width, fontScale }) => width / fontScale < points);

/** True on a narrow phone, and on an ordinary one whose text is enlarged. */
export const useIsCramped = () => useIsNarrowerThan(CRAMPED_BELOW);

/** True on a narrow phone whose text is also enlarged. Icons give their room to words there, which would break in two. */
export const useIsTiny = () => useIsNarrowerThan(TINY_BELOW);
