import { router, useLocalSearchParams } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Pencil from "lucide-react-native/icons/pencil";
import Zap from "lucide-react-native/icons/zap";
import { useEffect, useState } from "react";
import { drivingMinutes, LONGEST_ROUTE_KM, SHORTEST_ROUTE_KM } from "@rules/distance.mjs";
import { priceTrip } from "@rules/fare.mjs";
import { MINUTE } from "@rules/india-time.mjs";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { TripMap } from "@/components/map/trip-map";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { StillWhenHidden } from "@/components/still-when-hidden";
import { Text } from "@/components/text";
import { Choice, Tile } from "@/components/tile";
import { useText } from "@/locales";
import { distance, duration, timeInWords } from "@/locales/format";
import { refresh } from "@/state/query-client";
import { changeDraft, useEstimate } from "@/state/trip-draft";
import { useDraftWithPickup } from "../use-pickup";
import { chooseEnd, EndsEditor } from "./ends-editor";
import { useChosenTimeProblem } from "./pickup-times";
import { TimeDialog } from "./time-dialog";
import { VehicleSheet } from "./vehicle-sheet";

export function SetupScreen() {
  const t = useText();
  const trip = useDraftWithPickup();
  const { pickup, drop, scheduledAt, vehicleClass, passengers } = trip;
  const { fares, distanceKm, served, options, chosen, rule } = useEstimate(trip);
  const [isChoosingTime, setChoosingTime] = useState(Boolean(useLocalSearchParams().schedule));
  const timeProblem = useChosenTimeProblem(scheduledAt);
  const missingEnd = ["pickup", "drop"].find((end) => !trip[end]);
  // In the background: the cards do not wait for it, and it brings any fee that is owed for Confirm.
  useEffect(() => void refresh("/fares"), []);

  function setTime(time) {
    changeDraft({ scheduledAt: time });
    setChoosingTime(false);
  }

  function goOn() {
    changeDraft({ pickup });
    router.navigate("/rider/confirm");
  }

  return (
    <>
      <StillWhenHidden>
        <Screen
          back
          scroll={!served}
          title={t("rider.setup.title")}
          subtitle={served && t("rider.setup.drive", { time: duration(drivingMinutes(distanceKm) * MINUTE) })}
          right={distanceKm !== undefined && <Pill label={distance(distanceKm)} tone={served ? "accent" : "danger"} />}
          footer={
            missingEnd ? (
              <Button label={t(`rider.setup.choose.${missingEnd}`)} onPress={() => chooseEnd(missingEnd)} />
            ) : (
              <Button
                label={t("rider.setup.continue", { vehicle: t(`common.vehicle.${vehicleClass}`) })}
                disabled={!chosen || chosen.seats < passengers || Boolean(timeProblem)}
                onPress={goOn}
              />
            )
          }
        >
          <EndsEditor pickup={pickup} drop={drop} />
          <Choice
            label={t("rider.time.when")}
            value={scheduledAt ? "later" : "now"}
            onChange={(value) => (value === "now" ? setTime(undefined) : setChoosingTime(true))}
            options={[
              { value: "now", label: t("rider.time.now"), icon: Zap },
              { value: "later", label: t("rider.time.schedule"), icon: CalendarClock }
            ]}
          />
          {Boolean(scheduledAt) && (
            <Tile onPress={() => setChoosingTime(true)}>
              <Row>
                <Column grow>
                  <Text bold tone={timeProblem ? "danger" : "violet"}>
                    {timeProblem ? t(`errors.${timeProblem}`) : timeInWords(scheduledAt)}
                  </Text>
                </Column>
                <Icon icon={Pencil} />
              </Row>
            </Tile>
          )}
          {served === false && (
            <Notice
              tone="danger"
              title={t("errors.route_not_served")}
              message={t("rider.setup.servedRange", { shortest: SHORTEST_ROUTE_KM, longest: LONGEST_ROUTE_KM })}
            />
          )}
          {served && <VehicleSheet trip={trip} options={options} />}
          {!served && !fares.data && <Awaiting query={fares} />}
          {!served && fares.data && <TripMap pickup={pickup} drop={drop} />}
        </Screen>
      </StillWhenHidden>
      {isChoosingTime && (
        <TimeDialog
          initial={scheduledAt}
          vehicleClass={vehicleClass}
          fareAt={served ? (time) => priceTrip(rule, distanceKm, time).fareEstimate : undefined}
          onChoose={setTime}
          onClose={() => setChoosingTime(false)}
        />
      )}
    </>
  );
}
