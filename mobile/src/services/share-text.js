import { Share } from "react-native";

/** Opens the phone's share sheet, which offers SMS as well as apps. False where there is none. */
export const shareText = (message) =>
  Share.share({ message }).then(
    () => true,
    // A browser reports a sheet that was closed as a failure.
    (error) => error.name === "AbortError"
  );
