import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { Platform } from "react-native";

import { STRIKES_TO_SUSPEND } from "@rules/cancellation.mjs";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { errorText, useText } from "@/locales";
import { openAppSettings } from "@/services/links";
import { retryAction, usePendingActions } from "@/state/queue";

/** What stands between the driver and their next ride, or may soon. */
export function DutyNotices({ strikes, locationLost, error }) {
  const t = useText();
  const refusedReport = usePendingActions("report").find((action) => action.refusal);
  const isDenied = error?.code === "location_denied";
  return (
    <>
      {(locationLost || isDenied) && (
        <Notice
          tone={isDenied ? "danger" : "caution"}
          icon={MapPinOff}
          title={t("driver.locationTitle")}
          message={t("driver.locationHint")}
        >
          {Platform.OS !== "web" && (
            <Button kind="secondary" label={t("common.openSettings")} onPress={openAppSettings} />
          )}
        </Notice>
      )}
      {error && !isDenied && <Notice tone="danger" message={errorText(error)} />}
      {refusedReport && (
        <Notice tone="caution" title={t("driver.reportUnsent")} message={errorText(refusedReport.refusal)}>
          <Button kind="secondary" label={t("common.tryAgain")} onPress={() => retryAction(refusedReport.id)} />
        </Notice>
      )}
      {strikes > 0 && (
        <Notice tone="caution" message={t("driver.strikes", { count: strikes, most: STRIKES_TO_SUSPEND })} />
      )}
    </>
  );
}
