import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { MapFrame } from "../map-frame";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const VIEW = { lat: 26.6, lng: 81.36, kmPerPx: 0.09 };
const hidden = { includeHiddenElements: true };

function showMap(mapsKey, onMove) {
  Constants.expoConfig.extra.mapsKey = mapsKey;
  const places = [{ name: "Subeha", kind: "town", lat: 26.66, lng: 81.3 }];
  render(<MapFrame viewFor={() => VIEW} markers={[{ kind: "pickup", ...VIEW }]} places={places} onMove={onMove} />);
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 328, height: 250 } } });
}

test("without a key Google's map is never mounted, and the drawn one shows the marker and the places around", () => {
  showMap(undefined);
  expect(screen.queryByTestId("tile-map", hidden)).toBeNull();
  expect(screen.getByTestId("marker-pickup", hidden)).toBeTruthy();
  expect(screen.getByText("Subeha", hidden)).toBeTruthy();
});

test("with a key the markers stay on the plain ground until tiles have loaded", () => {
  showMap("key");
  expect(screen.getByTestId("marker-pickup", hidden)).toBeTruthy();
  fireEvent(screen.getByTestId("tile-map"), "mapLoaded");
  expect(screen.queryByTestId("marker-pickup", hidden)).toBeNull();
});

test("only the user's own drag of Google's map moves the pin", () => {
  const onMove = jest.fn();
  showMap("key", onMove);
  const region = { latitude: 27, longitude: 81, latitudeDelta: 0.1, longitudeDelta: 0.1 };
  fireEvent(screen.getByTestId("tile-map"), "regionChangeComplete", region, { isGesture: false });
  fireEvent(screen.getByTestId("tile-map"), "regionChangeComplete", region, { isGesture: true });
  expect(onMove.mock.calls).toEqual([[expect.objectContaining({ lat: 27, lng: 81 })]]);
});
