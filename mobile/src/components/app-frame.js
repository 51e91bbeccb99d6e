import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette } from "@/design/tokens";
import { ConfirmHost } from "./confirm";
import { useDocumentLanguage } from "./document-language";
import { DemoMark, OfflineBanner } from "./top-banners";
import { ToastHost } from "./toast-host";

/** What surrounds every screen: the status bar and keyboard's room, the banners, questions and toasts. */
export function AppFrame({ children }) {
  const insets = useSafeAreaInsets();
  useDocumentLanguage();
  return (
    <View style={styles.page}>
      <StatusBar style="light" />

      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
        <DemoMark />
        <OfflineBanner />
        {children}
      </KeyboardAvoidingView>

      <ConfirmHost />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page, overflow: "hidden" }
});
