const { API_URL, GOOGLE_MAPS_KEY, SENTRY_DSN } = process.env;

const NAVY = "#070B14";
const APP_ID = "in.intercitytaxi.app";

module.exports = {
  name: "Gaon Taxi",
  slug: "intercity-taxi",
  scheme: "intercitytaxi",
  version: require("./package.json").version,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: NAVY,
  icon: "./assets/icon.png",
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: NAVY }
  },
  ios: { bundleIdentifier: APP_ID },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: NAVY },
  experiments: { baseUrl: "/app" },
  plugins: [
    "expo-router",
    "expo-secure-store",
    "expo-notifications",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/icon-foreground.png", imageWidth: 220, backgroundColor: NAVY }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location sets the pickup point and shows a driver's car to the rider.",
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true
      }
    ],
    [
      "expo-image-picker",
      { cameraPermission: "The camera takes photos of driver documents and toll slips.", microphonePermission: false }
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_KEY }]
  ],
  extra: { apiUrl: API_URL, mapsKey: GOOGLE_MAPS_KEY, sentryDsn: SENTRY_DSN }
};
