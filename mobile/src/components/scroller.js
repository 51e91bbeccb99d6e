import { createContext, use, useCallback, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { space } from "@/design/tokens";

// Room for the field that an error is written under.
const ROOM_ABOVE = 96;
const SETTLE_MS = 100;

export const Reveal = createContext(null);

/** A ref for a view that must not go unseen: the Scroller around it brings it into view when `isShown` turns true. */
export function useRevealed(isShown = true) {
  const reveal = use(Reveal);
  const view = useRef(null);
  useEffect(() => {
    if (isShown) reveal?.(view);
  }, [isShown, reveal]);
  return view;
}

/** The scrolling body of a screen or a dialog. Of several errors that appear at once, it shows the first. */
export function Scroller({ children, ...props }) {
  const scroller = useRef(null);
  const port = useRef({ offset: 0, height: 0, isRevealing: false });

  const reveal = useCallback((view) => {
    if (port.current.isRevealing) return;
    port.current.isRevealing = true;
    const scrollTo = (x, y, width, height) => {
      const least = y + height + space.block - port.current.height;
      const offset = Math.max(0, least, Math.min(port.current.offset, y - ROOM_ABOVE));
      if (port.current.height > 0) scroller.current?.scrollTo({ y: Math.min(offset, y) });
    };
    // An error can make the footer taller, and the body shorter, in the same render.
    setTimeout(() => {
      port.current.isRevealing = false;
      view.current?.measureLayout(scroller.current.getInnerViewRef(), scrollTo);
    }, SETTLE_MS);
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => void (port.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => void (port.current.height = nativeEvent.layout.height)}
      {...props}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}
