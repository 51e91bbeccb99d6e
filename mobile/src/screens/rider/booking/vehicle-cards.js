import Bus from "lucide-react-native/icons/bus";
import Car from "lucide-react-native/icons/car";
import CarFront from "lucide-react-native/icons/car-front";
import Van from "lucide-react-native/icons/van";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { IconDisc } from "@/components/icon";
import { Column } from "@/components/layout";
import { useIsTiny } from "@/components/screen-size";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { changeDraft } from "@/state/trip-draft";

const ICONS = { hatchback: CarFront, sedan: Car, suv: Van, large: Bus };

/** One card for each class. They share any height over their own that `minHeight` gives them. */
export function VehicleCards({ trip, options, minHeight, onLayout }) {
  const t = useText();
  return (
    <Column
      role="radiogroup"
      aria-label={t("rider.setup.vehicles")}
      gap={6}
      style={[styles.cards, { minHeight }]}
      onLayout={onLayout}
    >
      {options.map(({ vehicleClass, seats, fareEstimate }) => (
        <VehicleCard
          key={vehicleClass}
          vehicleClass={vehicleClass}
          seats={seats}
          fare={fareEstimate}
          passengers={trip.passengers}
          selected={vehicleClass === trip.vehicleClass}
        />
      ))}
    </Column>
  );
}

const VehicleCard = memo(function VehicleCard({ vehicleClass, seats, fare, passengers, selected }) {
  const t = useText();
  const isTiny = useIsTiny();
  const isTooSmall = seats < passengers;
  return (
    <Tile
      left={!isTiny && <IconDisc icon={ICONS[vehicleClass]} tone={selected ? "accent" : "violet"} size={40} />}
      title={t(`common.vehicle.${vehicleClass}`)}
      subtitle={isTooSmall ? t("rider.setup.tooSmall", { seats, passengers }) : t("common.seats", { count: seats })}
      right={<Text size="title">{rupees(fare)}</Text>}
      selected={selected}
      disabled={isTooSmall}
      onPress={() => changeDraft({ vehicleClass })}
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  card: { flexGrow: 1, paddingVertical: space.tight }
});
