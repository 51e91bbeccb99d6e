import { router, useFocusEffect } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";
import { useCallback } from "react";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { UnpaidBanner } from "@/screens/payments/unpaid-banner";
import { useBookings, useLiveBooking } from "@/state/bookings";
import { useFares } from "@/state/reads";
import { useUser } from "@/state/user";
import { markShown, openTrip, wasShown } from "../navigation";
import { groupTrips } from "../trips/trip-groups";
import { Destinations } from "./destinations";
import { NextTrip } from "./next-trip";
import { PickupMap } from "./pickup-map";

export function HomeScreen() {
  const t = useText();
  const firstName = useUser()?.name?.split(" ")[0];
  const live = useLiveBooking();
  const { bookings } = useBookings();
  const next = live ?? groupTrips(bookings).upcoming[0];
  // Read here so that the fares are on the phone before the network is lost.
  useFares();

  useFocusEffect(
    useCallback(() => {
      if (!live || wasShown(live)) return;
      markShown(live);
      openTrip(live);
    }, [live])
  );

  return (
    <Screen
      brand
      title={firstName ? t("rider.home.helloName", { name: firstName }) : t("rider.home.hello")}
      subtitle={t("rider.home.prompt")}
    >
      {next && <NextTrip booking={next} />}
      <UnpaidBanner />
      <PickupMap />
      <Card
        icon={Search}
        title={t("rider.whereTo")}
        highlight="accent"
        right={<Icon icon={ChevronRight} />}
        onPress={() => router.navigate("/rider/where-to")}
      />
      <Destinations />
    </Screen>
  );
}
