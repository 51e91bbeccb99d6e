import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { upiLink } from "@rules/upi.mjs";
import { useRevealed } from "@/components/scroller";
import { corner, palette, space } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";

const QUIET_ZONE = 14;
// The gutters of the screen and of the card.
const MARGINS = 4 * space.gutter;

/** Drawn on the phone, so it needs no signal. With `reveal`, it scrolls into view whole. */
export function UpiQr({ booking, amount, size, reveal = false }) {
  const t = useText();
  const view = useRevealed(reveal);
  const side = Math.min(size, useWindowDimensions().width - MARGINS);
  const link = upiLink({ upiId: booking.payeeUpiId, payeeName: booking.driver?.name, amount });
  return (
    <View
      ref={view}
      accessible
      role="img"
      aria-label={t("payments.qrLabel", { amount: rupees(amount) })}
      style={styles.paper}
    >
      <QRCode value={link} size={side - 2 * QUIET_ZONE} ecl="M" />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: "center", padding: QUIET_ZONE, borderRadius: corner.tile, backgroundColor: palette.white }
});
