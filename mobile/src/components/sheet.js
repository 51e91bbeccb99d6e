import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { Button, IconButton } from "./button";
import { Dialog } from "./dialog";
import { useGestureParts } from "./gestures";
import { useHardwareBack } from "./hardware-back";
import { Row } from "./layout";
import { Heading } from "./text";

/**
 * A bottom sheet. Mount it beside a Screen to show it. Keep text fields out: the keyboard closes it.
 * If the sheet's code has not come yet, it opens as a dialog and stays one.
 */
export function Sheet({ title, onClose, children }) {
  const t = useText();
  const insets = useSafeAreaInsets();
  const [parts] = useState(useGestureParts());
  useHardwareBack(onClose);

  if (!parts) {
    const close = <Button kind="secondary" label={t("common.close")} onPress={onClose} />;
    return (
      <Dialog title={title} onClose={onClose} actions={close}>
        {children}
      </Dialog>
    );
  }
  return (
    <parts.DismissibleSheet onClose={onClose}>
      <View role="dialog" aria-modal aria-label={title} style={[styles.content, { marginBottom: insets.bottom }]}>
        <Row>
          <Heading size="title" style={styles.title}>
            {title}
          </Heading>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        </Row>
        {children}
      </View>
    </parts.DismissibleSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.block, padding: space.gutter, paddingTop: 0 },
  title: { flex: 1 }
});
