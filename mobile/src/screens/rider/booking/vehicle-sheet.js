import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import Bus from "lucide-react-native/icons/bus";
import Car from "lucide-react-native/icons/car";
import CarFront from "lucide-react-native/icons/car-front";
import Van from "lucide-react-native/icons/van";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/icon";
import { Column } from "@/components/layout";
import { TripMap } from "@/components/map/trip-map";
import { sheetLook } from "@/components/sheet";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { changeDraft } from "@/state/trip-draft";

const ICONS = { hatchback: CarFront, sedan: Car, suv: Van, large: Bus };
const HANDLE_HEIGHT = 20;
const LOWERED_HEIGHT = 84;
const SMALLEST_MAP = 110;

/** The four vehicle cards, on a sheet that can be pulled down to see more of the route. */
export function VehicleSheet({ trip, options }) {
  const t = useText();
  const [room, setRoom] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  const [isLowered, setLowered] = useState(false);
  const raisedHeight = Math.max(LOWERED_HEIGHT + 1, Math.min(room, cardsHeight + HANDLE_HEIGHT));
  const mapHeight = room - (isLowered ? LOWERED_HEIGHT : raisedHeight) - space.close;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setRoom(nativeEvent.layout.height)}
    >
      {cardsHeight > 0 && mapHeight >= SMALLEST_MAP && (
        <View style={[styles.map, { height: mapHeight }]}>
          <TripMap pickup={trip.pickup} drop={trip.drop} style={styles.fitted} />
        </View>
      )}
      <BottomSheet
        {...sheetLook}
        index={1}
        snapPoints={[LOWERED_HEIGHT, raisedHeight]}
        enableDynamicSizing={false}
        animateOnMount={false}
        onChange={(index) => setLowered(index === 0)}
      >
        <BottomSheetScrollView showsVerticalScrollIndicator={false}>
          <Column
            role="radiogroup"
            aria-label={t("rider.setup.vehicles")}
            gap={6}
            style={styles.cards}
            onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setCardsHeight(nativeEvent.layout.height)}
          >
            {options.map((option) => (
              <VehicleCard key={option.vehicleClass} {...option} trip={trip} />
            ))}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function VehicleCard({ vehicleClass, seats, fareEstimate, trip: { passengers, vehicleClass: chosenClass } }) {
  const t = useText();
  const selected = vehicleClass === chosenClass;
  const isTooSmall = seats < passengers;
  return (
    <Tile
      left={<IconDisc icon={ICONS[vehicleClass]} tone={selected ? "accent" : "violet"} size={40} />}
      title={t(`common.vehicle.${vehicleClass}`)}
      subtitle={isTooSmall ? t("rider.setup.tooSmall", { seats, passengers }) : t("common.seats", { count: seats })}
      right={<Text size="title">{rupees(fareEstimate)}</Text>}
      selected={selected}
      disabled={isTooSmall}
      onPress={() => changeDraft({ vehicleClass })}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: -space.gutter, overflow: "hidden" },
  map: { marginHorizontal: space.gutter },
  fitted: { minHeight: 0 },
  cards: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  card: { paddingVertical: space.tight }
});
