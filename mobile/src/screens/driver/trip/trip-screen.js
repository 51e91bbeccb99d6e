import { Redirect } from "expo-router";
import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";

import { Awaiting, Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { goHome } from "@/screens/driver/navigation";
import { useRouteBooking } from "@/screens/use-route-booking";
import { AtPickup } from "./at-pickup";
import { OnTheWay } from "./on-the-way";
import { ToPickup } from "./to-pickup";

export function DriverTripScreen() {
  const t = useText();
  const { booking, error, refetch } = useRouteBooking();
  // The screen stays at the code until the server has had its chance to check it.
  const [checkingCode, setCheckingCode] = useState(false);

  if (!booking) {
    return (
      <Screen back={goHome} title={t("driver.trip")}>
        <Awaiting query={{ error, refetch }} />
      </Screen>
    );
  }
  if (booking.status === "arrived" || checkingCode) return <AtPickup booking={booking} onChecking={setCheckingCode} />;
  if (booking.status === "assigned") return <ToPickup booking={booking} />;
  if (booking.status === "in_progress") return <OnTheWay booking={booking} />;
  if (booking.status === "completed") return <Redirect href={`/driver/collect/${booking.id}`} />;
  return (
    <Screen back={goHome} title={t("driver.trip")}>
      <Placeholder
        icon={CircleX}
        tone="caution"
        title={t("driver.cancelledTitle")}
        message={t(`driver.cancelled.${booking.cancelCause}`, { defaults: [{ scope: "driver.cancelled.other" }] })}
        action={{ label: t("common.goHome"), onPress: goHome }}
      />
    </Screen>
  );
}
