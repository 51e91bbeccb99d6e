import { useRevealed } from "./scroller";
import { Text } from "./text";

/** What is wrong with the input above it. */
export function Problem({ children, ...props }) {
  return (
    <Text ref={useRevealed()} size="small" tone="danger" role="alert" {...props}>
      {children}
    </Text>
  );
}
