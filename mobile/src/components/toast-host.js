import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { corner, palette, size, space } from "@/design/tokens";
import { Notice } from "./notice";

function toastIn(tone) {
  return function ToastBody({ text1, text2, isVisible, hide }) {
    return (
      isVisible && (
        <Pressable accessible={false} onPress={() => hide()} style={styles.toast}>
          <Notice tone={tone} title={text1} message={text2} />
        </Pressable>
      )
    );
  };
}

const looks = { success: toastIn("good"), info: toastIn("accent"), error: toastIn("danger") };

/** Toasts show below the header, so that they never cover Back or SOS. A tap dismisses one. */
export function ToastHost() {
  return <Toast config={looks} topOffset={useSafeAreaInsets().top + size.header + space.section} />;
}

const styles = StyleSheet.create({
  toast: {
    width: "91%",
    maxWidth: size.column - 2 * space.gutter,
    borderRadius: corner.tile,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px ${palette.scrim}`
  }
});
