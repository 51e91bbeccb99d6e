import { BottomSheetModal, BottomSheetScrollView, useBottomSheet } from "@gorhom/bottom-sheet";
import { LinearGradient } from "expo-linear-gradient";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, fills, palette, size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { useHardwareBack } from "./hardware-back";
import { IconButton } from "./button";
import { Row } from "./layout";
import { Heading } from "./text";

/** The look of every bottom sheet. The library's own parts announce themselves, in English, as sliders. */
export const sheetLook = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  handleComponent: () => <View style={styles.handle} />,
  backgroundComponent: ({ style }) => <LinearGradient {...fills.sheet} style={[style, styles.background]} />
};

/** A bottom sheet over the screen. Mount it to show it. Keep text fields out: the keyboard closes it. */
export function Sheet({ title, onClose, children }) {
  const t = useText();
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - size.column) / 2);

  useEffect(() => sheet.current.present(), []);
  useHardwareBack(onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      {...sheetLook}
      topInset={insets.top + space.section}
      style={{ marginHorizontal: margin }}
      backdropComponent={Scrim}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View role="dialog" aria-modal aria-label={title} style={[styles.content, { marginBottom: insets.bottom }]}>
          <Row>
            <Heading size="title" style={styles.title}>
              {title}
            </Heading>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Scrim({ style }) {
  const { close } = useBottomSheet();
  return <Pressable aria-hidden tabIndex={-1} onPress={() => close()} style={[style, styles.scrim]} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: corner.bar,
    borderTopRightRadius: corner.bar,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    margin: space.close,
    borderRadius: 2,
    backgroundColor: palette.muted
  },
  content: { gap: space.block, padding: space.gutter, paddingTop: 0 },
  title: { flex: 1 }
});
