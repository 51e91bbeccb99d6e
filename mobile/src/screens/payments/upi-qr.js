import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { upiLink } from "@rules/upi.mjs";
import { corner, palette, space } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";

const QUIET_ZONE = 14;
// The gutters of the screen and of the card.
const MARGINS = 4 * space.gutter;

/** Drawn on the phone, so it needs no signal. */
export function UpiQr({ booking, amount, size, ref }) {
  const t = useText();
  const side = Math.min(size, useWindowDimensions().width - MARGINS);
  const link = upiLink({ upiId: booking.payeeUpiId, payeeName: booking.driver?.name, amount });
  return (
    <View
      ref={ref}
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
