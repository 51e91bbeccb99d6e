import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { palette } from "@/design/tokens";
import { MarkerBadge } from "./marker-badge";
import { regionOf, viewOf } from "./projection";

const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google's map. Without a key it is never mounted, because that crashes Android. */
export function TileMap(props) {
  return Constants.expoConfig?.extra?.mapsKey ? <GoogleMap {...props} /> : null;
}

function GoogleMap({ view, frame, markers, line, onLoaded, onMove }) {
  const map = useRef(null);
  const { lat, lng, kmPerPx } = view;
  useEffect(() => {
    map.current.animateToRegion(regionOf({ lat, lng, kmPerPx }, frame), 300);
  }, [lat, lng, kmPerPx, frame]);
  return (
    <MapView
      ref={map}
      testID="tile-map"
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="dark"
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(view, frame)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={onLoaded}
      onRegionChangeComplete={(region, { isGesture }) => isGesture && onMove?.(viewOf(region, frame))}
    >
      {line && <Polyline coordinates={line.map(coordinate)} strokeColor={palette.accent} strokeWidth={3} />}
      {markers.map((marker) => (
        <Marker key={marker.kind} coordinate={coordinate(marker)} title={marker.label} anchor={{ x: 0.5, y: 0.5 }}>
          <MarkerBadge kind={marker.kind} />
        </Marker>
      ))}
    </MapView>
  );
}
