import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { corner, palette, size, space } from "@/design/tokens";
import { Notice } from "./notice";

function toastIn(tone) {
  return function ToastBody({ text1, text2, isVisible }) {
    return (
      isVisible && (
        <View style={styles.toast}>
          <Notice tone={tone} title={text1} message={text2} />
        </View>
      )
    );
  };
}

const looks = { success: toastIn("good"), info: toastIn("accent"), error: toastIn("danger") };

export function ToastHost() {
  return <Toast config={looks} topOffset={useSafeAreaInsets().top + space.close} />;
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
