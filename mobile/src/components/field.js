import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { corner, fontFamily, palette, size, space, typeScale } from "@/design/tokens";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Problem } from "./problem";
import { Text } from "./text";

/** A labelled text input with its error or hint beneath. Other props go to the TextInput. */
export function Field({ label, hideLabel, error, hint, icon, prefix, right, style, onFocus, onBlur, ...input }) {
  const [focused, setFocused] = useState(false);
  const trackFocus = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <Column gap={space.tight}>
      {!hideLabel && (
        <Text size="small" tone="secondary">
          {label}
        </Text>
      )}
      <Row style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} tone="muted" />}
        {Boolean(prefix) && (
          <Text bold tone="secondary">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          {...input}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {right}
      </Row>
      {Boolean(error) && <Problem>{error}</Problem>}
      {!error && Boolean(hint) && (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.block,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.tile
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target + 2,
    paddingTop: space.tight,
    paddingBottom: 0,
    color: palette.primary,
    fontFamily: fontFamily.regular,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid"
  },
  multiline: { minHeight: 84, paddingTop: space.block, paddingBottom: space.close, textAlignVertical: "top" }
});
