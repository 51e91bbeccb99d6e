import { Redirect, useIsFocused } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import QrCode from "lucide-react-native/icons/qr-code";
import { memo, useState } from "react";
import { CANCEL_FEE } from "@rules/cancellation.mjs";
import { FREE_WAITING } from "@rules/final-fare.mjs";
import { MINUTE } from "@rules/india-time.mjs";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { MOST_PASSENGERS } from "@rules/vehicles.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { Notice } from "@/components/notice";
import { goBack, Screen } from "@/components/screen";
import { Stepper } from "@/components/stepper";
import { Text } from "@/components/text";
import { Choice } from "@/components/tile";
import { TripEnds } from "@/components/trip-ends";
import { useWhenSettled } from "@/components/use-when-settled";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees, timeInWords } from "@/locales/format";
import { changeDraft, useHeldEstimate, useTripDraft } from "@/state/trip-draft";
import { BookButton } from "./book-button";
import { FareLines } from "./fare-lines";
import { PassengerFields } from "./passenger-fields";
import { useChosenTimeProblem } from "./pickup-times";

// The router would first run this module, and all that it imports, after the tap on Book.
const prepareTripScreen = () => require("../trip/trip-screen");

export function ConfirmScreen() {
  const draft = useTripDraft();
  // The screen keeps showing the trip while it leaves, though the draft is gone by then.
  const [booked, setBooked] = useState(null);
  useWhenSettled(prepareTripScreen);
  return <TripTerms trip={booked ?? draft} onBooked={setBooked} />;
}

function HomeIfInFront() {
  return useIsFocused() && <Redirect href="/rider" />;
}

const TripTerms = memo(function TripTerms({ trip, onBooked }) {
  const t = useText();
  const { fares, distanceKm, options, chosen, rule } = useHeldEstimate(trip);
  const timeProblem = useChosenTimeProblem(trip.scheduledAt);
  if (!chosen) return <HomeIfInFront />;

  const vehicle = t(`common.vehicle.${trip.vehicleClass}`);
  const bigger = trip.passengers > chosen.seats && options.find((option) => option.seats >= trip.passengers);

  return (
    <Screen
      back
      title={t("rider.confirm.title")}
      subtitle={`${vehicle} · ${t("common.seats", { count: chosen.seats })}`}
      footer={
        timeProblem ? (
          <Notice tone="danger" title={t(`errors.${timeProblem}`)}>
            <Button kind="secondary" label={t("rider.time.change")} onPress={goBack} />
          </Notice>
        ) : bigger ? (
          <Button
            kind="secondary"
            label={t("rider.confirm.switchTo", {
              vehicle: t(`common.vehicle.${bigger.vehicleClass}`),
              fare: rupees(bigger.fareEstimate)
            })}
            onPress={() => changeDraft({ vehicleClass: bigger.vehicleClass })}
          />
        ) : (
          <BookButton trip={trip} fareEstimate={chosen.fareEstimate} distanceKm={distanceKm} onBooked={onBooked} />
        )
      }
    >
      <Card dense gap={space.close}>
        <TripEnds pickup={trip.pickup} drop={trip.drop} />
        {Boolean(trip.scheduledAt) && (
          <Text bold tone="violet">
            {timeInWords(trip.scheduledAt)}
          </Text>
        )}
      </Card>
      <FareLines option={chosen} rule={rule} distanceKm={distanceKm} previousDues={fares.data.previousDues} />
      <Choice
        label={t("rider.confirm.payBy")}
        value={trip.paymentMethod}
        onChange={(paymentMethod) => changeDraft({ paymentMethod })}
        options={[
          { value: "cash", label: t("common.method.cash"), icon: Banknote },
          { value: "digital", label: t("common.method.digital"), icon: QrCode }
        ]}
      />
      <Stepper
        label={t("rider.confirm.passengers")}
        value={trip.passengers}
        max={MOST_PASSENGERS}
        onChange={(passengers) => changeDraft({ passengers })}
      />
      {bigger && <Notice tone="caution" message={t("rider.confirm.tooMany", { vehicle, seats: chosen.seats })} />}
      <Field
        label={t("rider.confirm.note")}
        placeholder={t("rider.confirm.noteExample")}
        value={trip.note}
        onChangeText={(note) => changeDraft({ note })}
        maxLength={TEXT_LIMITS.note}
      />
      <PassengerFields trip={trip} />
      <Text size="small" tone="muted">
        {t("rider.confirm.smallPrint", {
          minutes: FREE_WAITING / MINUTE,
          rate: rupees(rule.waitPerMin),
          fee: rupees(CANCEL_FEE)
        })}
      </Text>
    </Screen>
  );
});
