import { useIsFocused } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { View } from "react-native";

import { OFFER_DURATION } from "@rules/booking-states.mjs";
import { SECOND } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Countdown } from "@/components/countdown";
import { Column, Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { useRevealed } from "@/components/scroller";
import { Text } from "@/components/text";
import { TripEnds } from "@/components/trip-ends";
import { useText } from "@/locales";
import { dayAndTime, distance, rupees, timeInWords } from "@/locales/format";
import { openTrip } from "@/screens/driver/navigation";
import { showMessage } from "@/state/notify";
import { acceptOffer, declineOffer } from "@/state/offers";
import { useWrite } from "@/state/reads";

export function OfferCard({ offer, children }) {
  const t = useText();
  const view = useRevealed(useIsFocused());
  const summary = [
    t(offer.scheduledAt ? "driver.offerLater" : "driver.offerNow"),
    t(`common.method.${offer.paymentMethod}`),
    t("common.passengers", { count: offer.passengers })
  ];

  return (
    <View ref={view}>
      <Card highlight="accent">
        <Row>
          <Column grow gap={0}>
            <Text size="small" tone="secondary" role="alert">
              {summary.join(" · ")}
            </Text>
            <Text size="display">{rupees(offer.fareEstimate)}</Text>
          </Column>
          <Countdown until={offer.expiresAt} totalSec={OFFER_DURATION / SECOND} />
        </Row>
        {Boolean(offer.scheduledAt) && (
          <Notice tone="violet" icon={CalendarClock} title={timeInWords(offer.scheduledAt)} />
        )}
        <TripEnds
          pickup={offer.pickup}
          drop={offer.drop}
          pickupNote={t(offer.pickupKm > 0 ? "driver.away" : "driver.rightHere", {
            distance: distance(offer.pickupKm)
          })}
          dropNote={t("driver.tripLength", { distance: distance(offer.distanceKm) })}
        />
        {children}
      </Card>
    </View>
  );
}

export function OfferAnswers({ offer }) {
  const t = useText();
  const declining = useWrite(declineOffer);
  const accepting = useWrite(async () => {
    const booking = await acceptOffer(offer);
    if (booking.scheduledAt) showMessage(t("driver.jobAccepted", { when: dayAndTime(booking.scheduledAt) }));
    else openTrip(booking);
  });
  return (
    <Row even>
      <Button
        kind="secondary"
        label={t("driver.decline")}
        busy={declining.busy}
        disabled={accepting.busy}
        onPress={() => declining.run(offer)}
      />
      <Button label={t("driver.accept")} busy={accepting.busy} disabled={declining.busy} onPress={accepting.run} />
    </Row>
  );
}
