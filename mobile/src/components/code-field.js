import { StyleSheet } from "react-native";
import { toLatinDigits } from "@rules/digits.mjs";
import { fontFamily, typeScale } from "@/design/tokens";
import { Field } from "./field";

/** A field for a code of `length` digits, in large type. `onChangeText` gets the digits alone, as 0–9. */
export function CodeField({ length, onChangeText, ...field }) {
  const type = (text) => onChangeText(toLatinDigits(text).replace(/\D/g, "").slice(0, length));
  return (
    <Field
      keyboardType="number-pad"
      placeholder={"•".repeat(length)}
      onChangeText={type}
      {...field}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fontFamily.bold,
    fontSize: typeScale.display.fontSize,
    letterSpacing: 10,
    textAlign: "center"
  }
});
