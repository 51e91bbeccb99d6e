import { useFocusEffect } from "expo-router";
import Power from "lucide-react-native/icons/power";
import Radar from "lucide-react-native/icons/radar";

import { Button } from "@/components/button";
import { CallOfficeTile } from "@/components/call-office-tile";
import { Card } from "@/components/card";
import { agreeToLocation } from "@/components/location-notice";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { numberPlate } from "@/locales/format";
import { UnpaidBanner } from "@/screens/payments/unpaid-banner";
import { SwitchRoleTile } from "@/screens/profile/switch-role-tile";
import { setOnline, useDriverState } from "@/state/driver-duty";
import { useDriverProfile } from "@/state/driver-profile";
import { useOffer, whileOffersInView } from "@/state/offers";
import { useWrite } from "@/state/reads";
import { useUser } from "@/state/user";
import { VerificationCard } from "../verification/verification-card";
import { CurrentTrip } from "./current-trip";
import { DutyNotices } from "./duty-notices";
import { OfferCard } from "./offer-card";
import { OnlineSwitch } from "./online-switch";
import { ScheduledJobs } from "./scheduled-jobs";
import { TodayFigures } from "./today-figures";

export function DriverHomeScreen() {
  const t = useText();
  const user = useUser();
  const { profile, standing, canWork, error, refetch } = useDriverProfile();
  const { online, trip, isAvailable, locationLost } = useDriverState();
  const offer = useOffer(isAvailable);
  useFocusEffect(whileOffersInView);
  const switching = useWrite(setOnline, { refreshes: ["/offers"], quiet: true });
  const toggle = async () => (online || (await agreeToLocation())) && switching.run(!online);

  return (
    <Screen
      brand
      title={(profile?.name || user?.name)?.split(" ")[0] || t("common.roles.driver")}
      subtitle={profile?.vehicle && numberPlate(profile.vehicle.regNo)}
      right={<OnlineSwitch online={online} disabled={!canWork && !online} busy={switching.busy} onPress={toggle} />}
    >
      {offer && <OfferCard key={offer.id} offer={offer} />}
      {canWork && <TodayFigures rating={profile.ratingAvg} />}
      {!standing && <Awaiting query={{ error, refetch }} />}
      <DutyNotices strikes={profile?.strikes} locationLost={locationLost} error={switching.error} />
      <VerificationCard />
      {trip && <CurrentTrip booking={trip} />}
      {isAvailable && !offer && (
        <Card icon={Radar} tone="good" title={t("driver.waitingTitle")} subtitle={t("driver.waitingHint")} />
      )}
      {canWork && !online && !trip && (
        <Card icon={Power} tone="muted" title={t("driver.offlineTitle")} subtitle={t("driver.offlineHint")}>
          <Button icon={Power} label={t("driver.goOnline")} busy={switching.busy} onPress={toggle} />
        </Card>
      )}
      <UnpaidBanner />
      {Boolean(standing) && !canWork && <CallOfficeTile />}
      {standing === "none" && <SwitchRoleTile from="driver" />}
      {canWork && <ScheduledJobs online={online} />}
    </Screen>
  );
}
