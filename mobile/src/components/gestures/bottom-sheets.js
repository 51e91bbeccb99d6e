import BottomSheet, { BottomSheetScrollView, useBottomSheet } from "@gorhom/bottom-sheet";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { palette, size, space } from "@/design/tokens";
import { SheetGround, SheetHandle } from "../sheet-look";
import { GestureArea } from "./area";

const [LOWERED, RAISED] = [0, 1];

/** Fills its parent. The library's own parts would announce themselves, in English, as sliders. */
function SheetOverParent({ frame: Frame, children, ...props }) {
  return (
    <Frame style={styles.overParent}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={SheetGround}
        {...props}
      >
        <BottomSheetScrollView showsVerticalScrollIndicator={false}>{children}</BottomSheetScrollView>
      </BottomSheet>
    </Frame>
  );
}

/**
 * Rests at one of two `heights` in a GestureArea of height `room`, starting at the greater, which takes some frames.
 * `onRest` hears "raised" or "lowered".
 */
export function LowerableSheet({ room, heights, onRest, children }) {
  const raisedTop = room - heights[RAISED];
  // Not the library's index, which can say "raised" while the sheet is still on its way.
  const top = useSharedValue(room);
  useAnimatedReaction(
    () => top.get() < raisedTop + 1,
    (isRaised, wasRaised) => {
      if (isRaised && !wasRaised) scheduleOnRN(onRest, "raised");
    }
  );
  return (
    <SheetOverParent
      frame={View}
      index={RAISED}
      animatedPosition={top}
      snapPoints={heights}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={(reached) => reached === LOWERED && onRest("lowered")}
    >
      {children}
    </SheetOverParent>
  );
}

/** As tall as its content. Pulling it down, or a tap above it, closes it. */
export function DismissibleSheet({ onClose, children }) {
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - size.column) / 2);
  return (
    <SheetOverParent
      frame={GestureArea}
      enablePanDownToClose
      topInset={space.section}
      style={{ marginHorizontal }}
      backdropComponent={Scrim}
      onClose={onClose}
    >
      {children}
    </SheetOverParent>
  );
}

function Scrim({ style }) {
  const { close } = useBottomSheet();
  return <Pressable aria-hidden tabIndex={-1} onPress={() => close()} style={[style, styles.scrim]} />;
}

const styles = StyleSheet.create({
  overParent: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  scrim: { backgroundColor: palette.scrim }
});
