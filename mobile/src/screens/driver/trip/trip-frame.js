import Navigation from "lucide-react-native/icons/navigation";
import User from "lucide-react-native/icons/user";

import { Button } from "@/components/button";
import { CallButton } from "@/components/call-button";
import { Caption } from "@/components/caption";
import { Card } from "@/components/card";
import { TripMap } from "@/components/map/trip-map";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Screen } from "@/components/screen";
import { useIsCramped } from "@/components/screen-size";
import { Text } from "@/components/text";
import { TripEnds } from "@/components/trip-ends";
import { useText } from "@/locales";
import { distance, rupees } from "@/locales/format";
import { goHome } from "@/screens/driver/navigation";
import { navigateTo } from "@/services/links";
import { billOf } from "@/state/bill.mjs";
import { useDuty } from "@/state/driver-duty";
import { showMessage } from "@/state/notify";

/** The header, and the warning, that every step of a trip shares. */
export function TripFrame({ booking, title, subtitle, footer, children }) {
  const t = useText();
  const locationLost = useDuty((duty) => duty.locationLost);
  const fare = rupees(booking.status === "in_progress" ? billOf(booking).due : booking.fareEstimate);
  const header = useIsCramped() ? { subtitle: fare } : { subtitle, right: <Pill label={fare} /> };
  return (
    <Screen back={goHome} title={title} {...header} footer={footer}>
      {locationLost && <Notice tone="caution" title={t("driver.locationTitle")} message={t("driver.locationHint")} />}
      {children}
    </Screen>
  );
}

export function CarMap({ pickup, drop }) {
  return <TripMap pickup={pickup} drop={drop} driver={useDuty((duty) => duty.position)} />;
}

export function NavigateButton({ to }) {
  const t = useText();
  const open = async () => (await navigateTo(to)) || showMessage(t("driver.noMapsApp"));
  return <Button kind="secondary" icon={Navigation} label={t("driver.navigate")} onPress={open} />;
}

/** The rider's number goes to the dialler and is never printed. */
export function RiderCard({ booking: { rider, passengers, paymentMethod, pickup, drop, distanceKm, note } }) {
  const t = useText();
  const name = rider?.name || t("common.roles.rider");
  return (
    <Card>
      <Caption
        icon={User}
        tone="violet"
        isName
        title={name}
        subtitle={`${t("common.passengers", { count: passengers })} · ${t(`common.method.${paymentMethod}`)}`}
        right={Boolean(rider?.phone) && <CallButton name={name} phone={rider.phone} />}
      />
      <TripEnds pickup={pickup} drop={drop} dropNote={t("driver.tripLength", { distance: distance(distanceKm) })} />
      {Boolean(note) && <Text tone="secondary">{t("common.note", { note })}</Text>}
    </Card>
  );
}
