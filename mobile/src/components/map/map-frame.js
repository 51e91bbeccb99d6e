import { useState } from "react";
import { PanResponder, StyleSheet, View } from "react-native";
import { corner, palette } from "@/design/tokens";
import { DrawnMap } from "./drawn-map";
import { panned } from "./projection";
import { TileMap } from "./tile-map";

/**
 * Takes the height that is left over. The drawn map covers Google's until its tiles have loaded, so a missing key
 * or failed tiles leave the markers on a plain ground. `viewFor(frame)` says what to show; `onMove` lets it be dragged.
 */
export function MapFrame({ viewFor, markers, line, places, onMove, style, children }) {
  const [frame, setFrame] = useState(null);
  const [hasTiles, setHasTiles] = useState(false);
  const view = frame && viewFor(frame);
  const content = { view, frame, markers, line };
  // A hidden screen measures 0 in a browser, and the same as before when it is back.
  function measure(event) {
    const { width, height } = event.nativeEvent.layout;
    if (height > 0 && (width !== frame?.width || height !== frame.height)) setFrame({ width, height });
  }
  return (
    <View testID="map" onLayout={measure} style={[styles.frame, style]}>
      {view && <TileMap {...content} onLoaded={() => setHasTiles(true)} onMove={onMove} />}
      {view && !hasTiles && <DrawnMap {...content} places={places} hasControls={Boolean(children)} />}
      {view && !hasTiles && onMove && <DragArea onMove={onMove} />}
      {children}
    </View>
  );
}

function DragArea({ onMove }) {
  const [responder] = useState(() => {
    let last;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        last = { dx: 0, dy: 0 };
      },
      onPanResponderMove(event, { dx, dy }) {
        const step = [dx - last.dx, dy - last.dy];
        last = { dx, dy };
        onMove((view) => panned(view, ...step));
      }
    });
  });
  return <View {...responder.panHandlers} style={styles.dragArea} />;
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 150,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.map,
    overflow: "hidden"
  },
  dragArea: { position: "absolute", inset: 0, touchAction: "none", cursor: "pointer" }
});
