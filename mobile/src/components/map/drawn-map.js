import { useEffect, useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { palette, space, tint } from "@/design/tokens";
import { distance } from "@/locales/format";
import { Text } from "../text";
import { BADGE_SIZE, MarkerBadge } from "./marker-badge";
import { isLabelAbove, LINE_HEIGHT, MARKER_WIDTH, placeTexts, withLabelIfItFits } from "./place-texts";
import { project, scaleBar } from "./projection";

const GLIDE_MS = 900;
// The grid hangs from a fixed point, so that it moves with the land when the map is dragged.
const gridOrigin = (view) => ({ lat: Math.round(view.lat), lng: Math.round(view.lng) });

/** The map without tiles: markers, the straight line, a scale and the places around, at their true positions. */
export function DrawnMap({ view, frame, markers: labelled, line, places, hasControls }) {
  const markers = labelled.map((marker) => withLabelIfItFits(marker, view, frame));
  const at = (point) => project(point, view, frame);
  const scale = scaleBar(view);
  const { scaleBox, labels } = placeTexts({ places, markers, line, view, frame, hasControls });
  const [from, to] = line?.map(at) ?? [];
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width={frame.width} height={frame.height}>
        <Path d={gridPath(at(gridOrigin(view)), scale.px, frame)} stroke={tint("accent", 0.06)} />
        {labels.map(({ key, x, y, isVillage }) => (
          <Circle key={key} cx={x} cy={y} r={isVillage ? 2 : 3.5} fill={palette.muted} />
        ))}
        {line && <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} {...dottedLine} />}
      </Svg>
      {labels.map(({ key, name, x, y, isVillage }) => (
        <MapText
          key={key}
          tone={isVillage ? "muted" : "secondary"}
          style={[styles.placed, { left: x + 7, top: y - 9 }]}
        >
          {name}
        </MapText>
      ))}
      {markers.map((marker) => (
        <Marker key={marker.kind} {...marker} {...at(marker)} labelAbove={isLabelAbove(marker, view)} />
      ))}
      {scaleBox && <Scale {...scale} box={scaleBox} />}
    </View>
  );
}

function Scale({ km, px, box }) {
  const side = box.left === 0 ? { left: space.block } : { right: space.block };
  return (
    <View style={[styles.scale, side, { top: box.top + space.tight }]}>
      <View style={[styles.scaleBar, { width: px }]} />
      <MapText tone="muted">{distance(km)}</MapText>
    </View>
  );
}

function gridPath(origin, step, { width, height }) {
  const lines = (start, length) =>
    Array.from({ length: Math.ceil(length / step) + 2 }, (_, index) => ((start % step) + index * step).toFixed(1));
  return [
    ...lines(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...lines(origin.y, height).map((y) => `M0 ${y}H${width}`)
  ].join("");
}

function MapText({ style, ...props }) {
  return <Text size="small" numberOfLines={1} allowFontScaling={false} {...props} style={[styles.text, style]} />;
}

function Marker({ kind, label, labelAbove, lat, lng, x, y }) {
  const [position] = useState(() => new Animated.ValueXY({ x, y }));
  const lastPlace = useRef({ lat, lng });
  useEffect(() => {
    // When only the map has changed its size or scale, the car must stay on its line.
    const hasMoved = lastPlace.current.lat !== lat || lastPlace.current.lng !== lng;
    lastPlace.current = { lat, lng };
    if (kind !== "driver" || !hasMoved) return position.setValue({ x, y });
    const glide = Animated.timing(position, { toValue: { x, y }, duration: GLIDE_MS, useNativeDriver: false });
    glide.start();
    return glide.stop;
  }, [kind, position, lat, lng, x, y]);
  return (
    <Animated.View testID={`marker-${kind}`} style={[styles.marker, { transform: position.getTranslateTransform() }]}>
      <MarkerBadge kind={kind} />
      {Boolean(label) && (
        <MapText bold style={labelAbove && styles.above}>
          {label}
        </MapText>
      )}
    </Animated.View>
  );
}

const dottedLine = { stroke: palette.accent, strokeWidth: 3, strokeLinecap: "round", strokeDasharray: [1, 8] };

const styles = StyleSheet.create({
  ground: { position: "absolute", inset: 0, backgroundColor: palette.map, pointerEvents: "none", userSelect: "none" },
  text: { fontSize: 13, lineHeight: LINE_HEIGHT },
  above: { position: "absolute", top: -LINE_HEIGHT },
  placed: { position: "absolute" },
  marker: {
    position: "absolute",
    left: -MARKER_WIDTH / 2,
    top: -BADGE_SIZE / 2,
    width: MARKER_WIDTH,
    alignItems: "center"
  },
  scale: { position: "absolute", flexDirection: "row", alignItems: "center", gap: 6 },
  scaleBar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: palette.muted }
});
