import { useFocusEffect } from "expo-router";
import Power from "lucide-react-native/icons/power";

import { Button } from "@/components/button";
import { CallOfficeTile } from "@/components/call-office-tile";
import { Card } from "@/components/card";
import { agreeToLocation } from "@/components/location-notice";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { useIsCramped } from "@/components/screen-size";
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
import { OfferAnswers, OfferCard } from "./offer-card";
import { OnlineSwitch } from "./online-switch";
import { ScheduledJobs } from "./scheduled-jobs";
import { TodayFigures } from "./today-figures";
import { WaitingCard } from "./waiting-card";

export function DriverHomeScreen() {
  const t = useText();
  const user = useUser();
  const { profile, standing, canWork, error, refetch } = useDriverProfile();
  const { online, trip, isAvailable, locationLost } = useDriverState();
  const offer = useOffer(isAvailable);
  useFocusEffect(whileOffersInView);
  const switching = useWrite(setOnline, { refreshes: ["/offers"], quiet: true });
  const toggle = async () => (online || (await agreeToLocation())) && switching.run(!online);
  // On a cramped screen the offer can be taller than the room for it, so its buttons stay in the footer.
  const isCramped = useIsCramped();
  const answers = offer && <OfferAnswers key={offer.id} offer={offer} />;

  return (
    <Screen
      brand
      title={(profile?.name || user?.name)?.split(" ")[0] || t("common.roles.driver")}
      subtitle={profile?.vehicle && numberPlate(profile.vehicle.regNo)}
      right={<OnlineSwitch online={online} disabled={!canWork && !online} busy={switching.busy} onPress={toggle} />}
      footer={isCramped && answers}
    >
      {offer && (
        <OfferCard key={offer.id} offer={offer}>
          {!isCramped && answers}
        </OfferCard>
      )}
      {trip && <CurrentTrip booking={trip} />}
      {canWork && <TodayFigures rating={profile.ratingAvg} />}
      {!standing && <Awaiting query={{ error, refetch }} />}
      <DutyNotices strikes={profile?.strikes} locationLost={locationLost} error={switching.error} />
      <VerificationCard />
      {isAvailable && !offer && <WaitingCard />}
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
