import { Redirect } from "expo-router";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";

import { CallOfficeTile } from "@/components/call-office-tile";
import { Awaiting, Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { goHome } from "@/screens/driver/navigation";
import { useRouteBooking } from "@/screens/use-route-booking";
import { useIsHandedOver } from "@/state/driver-trip";
import { AtPickup } from "./at-pickup";
import { OnTheWay } from "./on-the-way";
import { ToPickup } from "./to-pickup";

export function DriverTripScreen() {
  const t = useText();
  const { booking, error, refetch } = useRouteBooking();
  // The screen stays at the code until the server has had its chance to check it.
  const [checkingCode, setCheckingCode] = useState(false);
  const isHandedOver = useIsHandedOver(booking);

  if (!booking) {
    return (
      <Screen back={goHome} title={t("driver.trip")}>
        <Awaiting query={{ error, refetch }} />
      </Screen>
    );
  }
  if (isHandedOver) {
    return (
      <NothingToDo icon={Hourglass} title={t("driver.reportedTitle")} message={t("driver.reportedHint")}>
        <CallOfficeTile />
      </NothingToDo>
    );
  }
  if (booking.status === "arrived" || checkingCode) return <AtPickup booking={booking} onChecking={setCheckingCode} />;
  if (booking.status === "assigned") return <ToPickup booking={booking} />;
  if (booking.status === "in_progress") return <OnTheWay booking={booking} />;
  if (booking.status === "completed") return <Redirect href={`/driver/collect/${booking.id}`} />;
  const why = t(`driver.cancelled.${booking.cancelCause}`, { defaults: [{ scope: "driver.cancelled.other" }] });
  return <NothingToDo icon={CircleX} title={t("driver.cancelledTitle")} message={why} />;
}

function NothingToDo({ children, ...placeholder }) {
  const t = useText();
  return (
    <Screen back={goHome} title={t("driver.trip")}>
      <Placeholder {...placeholder} tone="caution" action={{ label: t("common.goHome"), onPress: goHome }} />
      {children}
    </Screen>
  );
}
