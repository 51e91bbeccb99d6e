import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { priceTrip } from "@rules/fare.mjs";
import { instantOf } from "@rules/india-time.mjs";
import { AT_RISK_LEAD, OFFERS_LEAD } from "@rules/schedule.mjs";
import { BookingStatus } from "@/components/booking-status";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { Heading, Text } from "@/components/text";
import { space } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { dayAndTime, timeInWords } from "@/locales/format";
import { useBookingChange } from "@/state/booking-changes";
import { TimeDialog } from "../booking/time-dialog";
import { CancelButton } from "./cancel-button";
import { CancelOrCall } from "./cancel-or-call";
import { CashAsk } from "./cash-ask";
import { DriverCard } from "./driver-card";
import { useSearchStage } from "./next-step";
import { StartCode } from "./start-code";
import { Timeline } from "./timeline";
import { TripSummary } from "./trip-summary";

export function UpcomingTrip({ booking }) {
  const t = useText();
  const { driver, scheduledAt, freeCancelUntil } = booking;
  const stage = useSearchStage(booking);
  const pickupAt = instantOf(scheduledAt);
  const steps = driver
    ? { tracking: pickupAt - OFFERS_LEAD, pickup: pickupAt }
    : { offers: pickupAt - OFFERS_LEAD, warning: pickupAt - AT_RISK_LEAD, pickup: pickupAt };
  return (
    <Screen
      back
      title={t("rider.upcoming.title")}
      footer={
        driver ? (
          <CancelOrCall booking={booking} />
        ) : (
          <Row even>
            <CancelButton booking={booking} />
            <ChangeTime booking={booking} />
          </Row>
        )
      }
    >
      <Card icon={CalendarClock} tone="violet" title={timeInWords(scheduledAt)} gap={space.close}>
        <BookingStatus booking={booking} />
        <Text size="small" tone="secondary">
          {freeCancelUntil
            ? t("rider.cancel.freeUntil", { when: dayAndTime(freeCancelUntil) })
            : t("rider.cancel.free")}
        </Text>
      </Card>
      {!driver && stage === "atRisk" && <Notice tone="caution" message={t("rider.upcoming.next.atRisk")} />}
      {Boolean(booking.replacesId) && (
        <Notice message={t(driver ? "rider.upcoming.replaced" : "rider.searching.replacing")} />
      )}
      <CashAsk booking={booking} />
      {driver && <DriverCard booking={booking} />}
      <TripSummary booking={booking} hideTime />
      {driver && <StartCode booking={booking} />}
      <Column gap={space.close}>
        <Heading>{t("rider.upcoming.whatNext")}</Heading>
        <Timeline
          steps={Object.entries(steps).map(([name, at]) => ({ at, text: t(`rider.upcoming.steps.${name}`) }))}
        />
      </Column>
    </Screen>
  );
}

function ChangeTime({ booking }) {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const changing = useBookingChange(booking, "reschedule", { quiet: true });
  const fareAt = (time) => priceTrip(booking.fareRule, booking.distanceKm, time).fareEstimate;

  function close() {
    changing.reset();
    setOpen(false);
  }

  async function change(time) {
    if (await changing.run({ scheduledAt: new Date(time).toISOString(), fareEstimate: fareAt(time) })) close();
  }

  return (
    <>
      <Button label={t("rider.time.change")} onPress={() => setOpen(true)} />
      {isOpen && (
        <TimeDialog
          initial={instantOf(booking.scheduledAt)}
          vehicleClass={booking.vehicleClass}
          fareAt={fareAt}
          busy={changing.busy}
          problem={changing.error && errorText(changing.error)}
          onChoose={change}
          onClose={close}
        />
      )}
    </>
  );
}
