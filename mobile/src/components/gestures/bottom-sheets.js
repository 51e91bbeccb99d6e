import BottomSheet, { BottomSheetScrollView, useBottomSheet } from "@gorhom/bottom-sheet";
import { Pressable, StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { palette, size, space } from "@/design/tokens";
import { SheetGround, SheetHandle } from "../sheet-look";

const [LOWERED, RAISED] = [0, 1];
const NEARLY_RAISED = 0.99;

/** Fills its parent. The library's own parts would announce themselves, in English, as sliders. */
function SheetOverParent({ children, ...props }) {
  return (
    <GestureHandlerRootView style={styles.overParent}>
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
    </GestureHandlerRootView>
  );
}

/** Rests at one of two `heights`, starting at the greater. `onRest` hears "raised", some frames later, or "lowered". */
export function LowerableSheet({ heights, onRest, children }) {
  const index = useSharedValue(-1);
  useAnimatedReaction(
    () => index.get() > NEARLY_RAISED,
    (isRaised, wasRaised) => {
      if (isRaised && !wasRaised) scheduleOnRN(onRest, "raised");
    }
  );
  return (
    <SheetOverParent
      index={RAISED}
      animatedIndex={index}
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
