import { StyleSheet } from "react-native";
import { fontFamily, typeScale } from "@/design/tokens";
import { Field } from "./field";

/** A field for a code of `length` digits, in large type. */
export function CodeField({ length, ...field }) {
  return <Field keyboardType="number-pad" placeholder={"•".repeat(length)} {...field} style={styles.code} />;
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
