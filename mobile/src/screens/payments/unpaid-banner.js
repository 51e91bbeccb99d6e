import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { StyleSheet } from "react-native";

import { Tile } from "@/components/tile";
import { tint } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { useUnpaidTrips } from "@/state/payments";
import { useSession } from "@/state/session";

const PATHS = { rider: "/rider/pay", driver: "/driver/collect" };

/** Keeps the newest unpaid trip in view on a home screen, and counts the others. */
export function UnpaidBanner() {
  const t = useText();
  const role = useSession((session) => session.user?.role);
  const trips = useUnpaidTrips();
  if (trips.length === 0 || !role) return null;

  const trip = trips.find(({ reported }) => !reported) ?? trips[0];
  const state = role === "driver" && trip.reported ? "reported" : role;
  return (
    <Tile
      icon={Wallet}
      tone="caution"
      title={t(`payments.unpaid.${role}Title`, { amount: rupees(trip.amount) })}
      subtitle={
        trips.length > 1 ? t("payments.unpaid.several", { count: trips.length }) : t(`payments.unpaid.${state}`)
      }
      onPress={() => router.push(`${PATHS[role]}/${trip.id}`)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderColor: tint("caution", 0.45), backgroundColor: tint("caution", 0.08) }
});
