// Modules that our libraries import for features that the app does not use. Metro and Jest both resolve them to an
// empty module, so the tests run what the phone runs. Remove a line before using its feature.
module.exports = [
  "expo-symbols", // expo-router's native tabs, with a 1 MB icon font
  "@expo/ui/jetpack-compose", // expo-router's native toolbars
  "react-native-svg/css", // a logo inside a QR code, with a whole CSS parser
  "@sentry/replay", // session replay
  "@sentry-internal/tracing", // performance tracing
  "localforage", // Sentry's store of unsent reports
  "bignumber.js" // i18n-js's number formats
];
