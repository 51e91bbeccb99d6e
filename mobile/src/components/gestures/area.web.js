// A browser needs no root for gestures, which keeps their library out of the first download.
export { View as GestureArea } from "react-native";
