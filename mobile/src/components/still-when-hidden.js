import { useIsFocused } from "expo-router";
import { memo } from "react";

const Held = memo(
  function Held({ children }) {
    return children;
  },
  (_before, { isHidden }) => isHidden
);

/** Keeps its children as they were while another screen is in front. Keep dialogs out: one could not be closed. */
export function StillWhenHidden({ children }) {
  return <Held isHidden={!useIsFocused()}>{children}</Held>;
}
