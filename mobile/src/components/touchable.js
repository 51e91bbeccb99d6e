import { Pressable } from "react-native";
import { disabledLook, pressedLook } from "@/design/tokens";

/** Anything that can be tapped: a button unless `role` says otherwise, dimmed while pressed or disabled. */
export function Touchable({ role = "button", disabled, dimWhenDisabled = true, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && pressedLook, disabled && dimWhenDisabled && disabledLook]}
    />
  );
}
