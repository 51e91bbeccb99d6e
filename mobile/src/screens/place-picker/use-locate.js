import { agreeToLocation } from "@/components/location-notice";
import { findHere } from "@/state/here";
import { useWrite } from "@/state/reads";

/** `run()` explains, asks and reads the GPS, then calls `onFound`. A refusal or a failure is left in `error`. */
export function useLocate(onFound) {
  return useWrite(
    async () => {
      if (await agreeToLocation()) onFound(await findHere());
    },
    { quiet: true }
  );
}
