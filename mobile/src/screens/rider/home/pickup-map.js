import { router, useFocusEffect } from "expo-router";
import History from "lucide-react-native/icons/history";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Pencil from "lucide-react-native/icons/pencil";
import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { Icon, IconDisc } from "@/components/icon";
import { Row } from "@/components/layout";
import { TripMap } from "@/components/map/trip-map";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { Touchable } from "@/components/touchable";
import { END_LOOKS } from "@/components/trip-ends";
import { corner, palette, size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { shortPlace } from "@/locales/format";
import { useLocate } from "@/screens/place-picker/use-locate";
import { useKnownBookings } from "@/state/bookings";
import { refreshHere } from "@/state/here";
import { choosePickup } from "@/state/trip-draft";
import { usePickup } from "../use-pickup";

const typePickup = () => router.navigate("/rider/pickup");

/** The map around the pickup, or the ways to set one. */
export function PickupMap() {
  const t = useText();
  const { pickup, isLocating } = usePickup();
  const locate = useLocate(() => choosePickup(undefined));
  const problem = locate.error && t(`rider.place.gpsProblem.${locate.error.code}`);
  useFocusEffect(useCallback(() => void refreshHere(), []));

  if (!pickup) return <AskForPickup isLocating={isLocating || locate.busy} problem={problem} onLocate={locate.run} />;

  return (
    <TripMap pickup={pickup} style={styles.map}>
      <Row style={styles.controls}>
        <Touchable onPress={typePickup} style={styles.change}>
          <Icon icon={Pencil} tone="good" size={16} />
          <Text bold size="small">
            {t("rider.home.changePickup")}
          </Text>
        </Touchable>
        <IconButton
          icon={LocateFixed}
          label={t("rider.place.useGps")}
          disabled={locate.busy}
          onPress={() => locate.run()}
          style={styles.raised}
        />
      </Row>
      {Boolean(problem) && (
        <Text center role="alert" size="small" tone="caution" style={[styles.raised, styles.problem]}>
          {problem}
        </Text>
      )}
    </TripMap>
  );
}

function AskForPickup({ isLocating, problem, onLocate }) {
  const t = useText();
  // Offered, never assumed: the rider may still be where that trip ended.
  const lastPickup = useKnownBookings()[0]?.pickup;
  return (
    <Card gap={space.close} style={styles.asking}>
      {!lastPickup && (
        <Row style={styles.middle}>
          <IconDisc {...END_LOOKS.pickup} size={56} />
        </Row>
      )}
      <Text center size="title">
        {t("rider.whereFrom")}
      </Text>
      {lastPickup && (
        <Tile
          icon={History}
          tone="good"
          title={shortPlace(lastPickup)}
          subtitle={t("rider.home.lastPickup")}
          onPress={() => choosePickup(lastPickup)}
        />
      )}
      {Boolean(problem) && (
        <Text center role="alert" size="small" tone="caution">
          {problem}
        </Text>
      )}
      <Button
        kind="secondary"
        icon={LocateFixed}
        label={t(isLocating ? "rider.place.locating" : "rider.place.useGps")}
        busy={isLocating}
        onPress={() => onLocate()}
      />
      <Button kind="quiet" icon={Pencil} label={t("rider.home.typePickup")} onPress={typePickup} />
    </Card>
  );
}

const styles = StyleSheet.create({
  asking: { flexGrow: 1, justifyContent: "center" },
  middle: { justifyContent: "center" },
  map: { minHeight: 220 },
  controls: { position: "absolute", right: space.close, top: space.close },
  problem: { marginTop: "auto", padding: space.close },
  raised: { backgroundColor: palette.raised },
  change: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.close,
    paddingHorizontal: space.block,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised
  }
});
