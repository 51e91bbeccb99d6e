import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { palette } from "@/design/tokens";
import { minutesAndSeconds } from "@/locales/format";
import { useServerNow } from "@/state/use-server-now";
import { Text } from "./text";

/** Whole seconds until a moment, by the server's clock; 0 once it has come. */
export function useSecondsLeft(until) {
  return Math.max(0, Math.ceil((new Date(until) - useServerNow()) / 1000));
}

/** A ring that empties over `totalSec`, ending at `until`. */
export function Countdown({ until, totalSec, size = 56, tone = "accent" }) {
  const left = Math.min(useSecondsLeft(until), totalSec);
  const strokeWidth = Math.max(4, size / 22);
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: "none" };
  const length = 2 * Math.PI * ring.r;
  return (
    <View role="timer" style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.line} />
          <Circle
            {...ring}
            stroke={palette[tone]}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - left / totalSec)}
          />
        </Svg>
      </View>
      <Text size={size > 100 ? "display" : "title"} maxFontSizeMultiplier={1.2}>
        {totalSec > 60 ? minutesAndSeconds(left) : left}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] }
});
