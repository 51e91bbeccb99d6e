import { useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useGestureParts } from "@/components/gestures";
import { GestureArea } from "@/components/gestures/area";
import { TripMap } from "@/components/map/trip-map";
import { HANDLE_HEIGHT, SheetGround } from "@/components/sheet-look";
import { space } from "@/design/tokens";
import { VehicleCards } from "./vehicle-cards";

const LOWERED_HEIGHT = 84;
const SMALLEST_MAP = 100;
// The library never moves a sheet to position 0, so one as tall as its room would stay out of sight.
const TOP_GAP = 1;

/**
 * The four vehicle cards, on a sheet that can be pulled down to see more of the route. Starting that sheet takes
 * longer than all the rest of the screen, so the cards show first on a fixed panel and move over when it is in place.
 */
export function VehicleSheet({ trip, options }) {
  const [room, setRoom] = useState(0);
  const [isHidden, setHidden] = useState(false);
  const [cardsHeight, setCardsHeight] = useState(0);
  // Where the sheet rests: "raised", "lowered", or null until it is in place.
  const [rest, setRest] = useState(null);
  // Cards that have been touched stay on the panel: moving them would lose the tap, the scroll or the focus.
  const [isPanelTouched, setPanelTouched] = useState(false);

  const isMeasured = room > 0 && cardsHeight > 0;
  const mapOver = (sheetHeight) => room - sheetHeight - space.close;
  const takesAllRoom = isMeasured && mapOver(cardsHeight + HANDLE_HEIGHT) < SMALLEST_MAP;
  const raisedHeight = takesAllRoom ? room - TOP_GAP : cardsHeight + HANDLE_HEIGHT;

  const parts = useGestureParts();
  const canShowMap = isMeasured && mapOver(LOWERED_HEIGHT) >= SMALLEST_MAP;
  const hasSheet = useDeferredValue(Boolean(parts) && canShowMap) && !isHidden && !isPanelTouched;
  if (rest && !hasSheet) setRest(null);
  const mapHeight = mapOver(rest === "lowered" ? LOWERED_HEIGHT : raisedHeight);

  // In a browser a screen behind another measures 0, and a sheet that has seen that comes back lowered.
  function measureRoom({ nativeEvent: { layout } }) {
    setHidden(layout.height === 0);
    if (layout.height > 0) setRoom(layout.height);
    else setPanelTouched(false);
  }

  function measureCards({ nativeEvent: { layout } }) {
    if (layout.height > 0 && !takesAllRoom) setCardsHeight(layout.height);
  }

  const cards = (
    <VehicleCards
      trip={trip}
      options={options}
      minHeight={takesAllRoom ? raisedHeight - HANDLE_HEIGHT : undefined}
      onLayout={measureCards}
    />
  );
  return (
    <GestureArea style={styles.room} onLayout={measureRoom}>
      {isMeasured && mapHeight >= SMALLEST_MAP && (
        <View style={[styles.map, { height: mapHeight }]}>
          <TripMap pickup={trip.pickup} drop={trip.drop} style={styles.fitted} />
        </View>
      )}
      {hasSheet && (
        <parts.LowerableSheet room={room} heights={[LOWERED_HEIGHT, raisedHeight]} onRest={setRest}>
          {rest && cards}
        </parts.LowerableSheet>
      )}
      {!rest && <Panel onTouched={() => setPanelTouched(true)}>{cards}</Panel>}
    </GestureArea>
  );
}

function Panel({ onTouched, children }) {
  return (
    <View testID="vehicle-panel" onTouchStart={onTouched} onFocus={onTouched} style={styles.panel}>
      <SheetGround style={StyleSheet.absoluteFill} />
      <ScrollView showsVerticalScrollIndicator={false}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: -space.gutter, overflow: "hidden" },
  map: { marginHorizontal: space.gutter },
  fitted: { minHeight: 0 },
  panel: { position: "absolute", left: 0, right: 0, bottom: 0, maxHeight: "100%", paddingTop: HANDLE_HEIGHT }
});
