import RefreshCw from "lucide-react-native/icons/refresh-cw";
import User from "lucide-react-native/icons/user";
import { StyleSheet } from "react-native";
import { instantOf, MINUTE } from "@rules/india-time.mjs";
import { Row } from "@/components/layout";
import { Photo } from "@/components/photo";
import { Pill } from "@/components/pill";
import { Text } from "@/components/text";
import { corner, size } from "@/design/tokens";
import { useText } from "@/locales";
import { duration } from "@/locales/format";
import { STANDING_LOOKS } from "@/screens/papers/standing-looks";
import { standingOf } from "@/state/driver-profile";

export function Portrait({ driver }) {
  return <Photo small url={driver.photoUrl} icon={User} style={styles.portrait} />;
}

/** A driver's status, and how long their papers have waited. */
export function StatusLine({ driver, now }) {
  const t = useText();
  const standing = standingOf(driver, now);
  return (
    <Row wrap>
      <Pill {...STANDING_LOOKS[standing]} label={t(`verification.status.${standing}`)} />
      {driver.review === "waiting" && standing !== "pending" && (
        <Pill icon={RefreshCw} label={t("verification.status.renewal")} />
      )}
      {Boolean(driver.waitingSince) && (
        <Text size="small" tone="secondary">
          {t("verification.queue.waited", {
            duration: duration(Math.max(MINUTE, now - instantOf(driver.waitingSince)))
          })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  portrait: { width: size.target, height: size.target, borderRadius: corner.round }
});
