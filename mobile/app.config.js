const { withEntitlementsPlist } = require("expo/config-plugins");

const { version } = require("./package.json");

const { API_URL, APP_ID = "in.intercitytaxi.app", BUILD_NUMBER = "1", GOOGLE_MAPS_KEY, SENTRY_DSN } = process.env;

const NAVY = "#070B14";

// Android words its own permission prompts; iOS shows these.
const SYSTEM_TEXTS = {
  en: {
    name: "Gaon Taxi",
    location:
      "Your location sets your pickup point. While a driver is online, it finds nearby rides and shows the car to the rider.",
    camera: "Drivers use the camera to photograph themselves, their papers, their vehicle and toll slips."
  },
  hi: {
    name: "गाँव टैक्सी",
    location:
      "आपकी लोकेशन से बैठने की जगह तय होती है। ड्राइवर के ऑनलाइन रहने पर इससे पास की सवारी मिलती है और सवारी को गाड़ी दिखती है।",
    camera: "ड्राइवर कैमरे से अपनी, अपने काग़ज़ों, गाड़ी और टोल की पर्ची की फ़ोटो लेते हैं।"
  }
};

const localeOf = ({ name, location, camera }) => ({
  android: { app_name: name },
  ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: location, NSCameraUsageDescription: camera }
});

// expo-notifications asks for remote push, and ours are all local. Listed first, this runs last.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

module.exports = {
  name: SYSTEM_TEXTS.en.name,
  slug: "intercity-taxi",
  scheme: "intercitytaxi",
  version,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: NAVY,
  icon: "./assets/icon.png",
  locales: { en: localeOf(SYSTEM_TEXTS.en), hi: localeOf(SYSTEM_TEXTS.hi) },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
      monochromeImage: "./assets/icon-monochrome.png"
    },
    // A backup would copy trips and papers off the phone, and could bring back a stale queue.
    allowBackup: false,
    // Without exact alarms, Android 12 and later may hold a job's reminder back by up to an hour.
    permissions: ["VIBRATE", "SCHEDULE_EXACT_ALARM"],
    // WRITE_EXTERNAL_STORAGE stays: on Android 9 and older, expo-image-picker opens no camera without it.
    blockedPermissions: ["READ_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"].map((name) => `android.permission.${name}`)
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }
    }
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: NAVY },
  experiments: { baseUrl: "/app" },
  plugins: [
    withoutRemotePush,
    "expo-router",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#3D63F0" }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 220, backgroundColor: NAVY }],
    [
      "expo-location",
      {
        // A driver's tracking starts with the app in front and shows itself, so "while using" is enough.
        locationWhenInUsePermission: SYSTEM_TEXTS.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification.png",
        isIosBackgroundLocationEnabled: true
      }
    ],
    [
      "expo-image-picker",
      { cameraPermission: SYSTEM_TEXTS.en.camera, photosPermission: false, microphonePermission: false }
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_KEY }]
  ],
  extra: { apiUrl: API_URL, mapsKey: GOOGLE_MAPS_KEY, sentryDsn: SENTRY_DSN }
};
