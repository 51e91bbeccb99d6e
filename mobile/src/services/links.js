import * as Linking from "expo-linking";
import { Platform } from "react-native";

// `canOpenURL` says no on Android 11 and later even when an app is there, so open and see.
const attempt = (open) =>
  open().then(
    () => true,
    () => false
  );

const openUrl = Platform.select({
  web: async (url) => window.open(url, "_blank", "noopener"),
  default: (url) => Linking.openURL(url)
});

const openMaps = Platform.select({
  ios: (point) => Linking.openURL(`https://maps.apple.com/?daddr=${point}&dirflg=d`),
  android: (point) =>
    Linking.openURL(`google.navigation:q=${point}`).catch(() => Linking.openURL(`geo:${point}?q=${point}`)),
  web: (point) => openUrl(`https://www.google.com/maps/dir/?api=1&destination=${point}`)
});

/** False if nothing on the phone would open it. */
export const openPage = (url) => attempt(() => openUrl(url));

export const dial = (phone) => attempt(() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`));

export const navigateTo = ({ lat, lng }) => attempt(() => openMaps(`${lat},${lng}`));

export const openAppSettings = () => attempt(async () => Linking.openSettings());
