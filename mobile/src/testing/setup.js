// Stand-ins for the native modules that jest-expo does not mock, or that would keep Jest from exiting.
import "react-native-gesture-handler/jestSetup";
import "./phone-mocks";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
// Jest has no `import()`.
jest.mock("@/components/gestures/import-parts", () => ({
  importParts: async () => require("@/components/gestures/parts")
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} }))
}));

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key)
  };
});

jest.mock("react-native-maps", () => {
  const { View } = require("react-native");
  const { Component } = require("react");
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return <View {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View, PROVIDER_GOOGLE: "google" };
});

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() }
}));
