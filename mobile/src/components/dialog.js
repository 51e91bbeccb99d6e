import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { corner, palette, size, space } from "@/design/tokens";
import { Column } from "./layout";
import { Reveal, Scroller } from "./scroller";
import { Heading, Text } from "./text";

const PADDING = 20;

/** A question that must be answered first. Mount it to show it; `actions` are its buttons, which stay in view. */
export function Dialog({ title, message, actions, onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.panel}>
          <Scroller persistentScrollbar style={styles.body} contentContainerStyle={styles.content}>
            <Heading size="title">{title}</Heading>
            {Boolean(message) && <Text tone="secondary">{message}</Text>}
            {children}
          </Scroller>
          <Column gap={space.close} style={styles.actions}>
            {/* The screen behind must not scroll for an error here. */}
            <Reveal value={null}>{actions}</Reveal>
          </Column>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: palette.scrim },
  panel: {
    width: "91%",
    maxWidth: size.column - 2 * space.gutter,
    maxHeight: "90%",
    borderRadius: corner.bar,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised
  },
  body: { outlineWidth: 0, outlineStyle: "solid" },
  content: { gap: space.block, padding: PADDING, paddingBottom: space.close },
  actions: { padding: PADDING, paddingTop: space.close }
});
