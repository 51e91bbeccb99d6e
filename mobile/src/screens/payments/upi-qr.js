import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { upiLink } from "@rules/upi.mjs";
import { corner, palette } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";

const QUIET_ZONE = 14;

/** Drawn on the phone, so it needs no signal. */
export function UpiQr({ booking, amount, size }) {
  const t = useText();
  const link = upiLink({ upiId: booking.payeeUpiId, payeeName: booking.driver?.name, amount });
  return (
    <View accessible role="img" aria-label={t("payments.qrLabel", { amount: rupees(amount) })} style={styles.paper}>
      <QRCode value={link} size={size - 2 * QUIET_ZONE} ecl="M" />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: "center", padding: QUIET_ZONE, borderRadius: corner.tile, backgroundColor: palette.white }
});
