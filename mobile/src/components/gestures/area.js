// On Android this view takes every touch that its children do not, so it must hold what a sheet leaves in sight.
export { GestureHandlerRootView as GestureArea } from "react-native-gesture-handler";
