import User from "lucide-react-native/icons/user";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Row } from "@/components/layout";
import { Photo } from "@/components/photo";
import { Text } from "@/components/text";
import { VerifiedBadge } from "@/components/verified-badge";
import { corner, palette, size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { numberPlate } from "@/locales/format";

export function DriverCard({ booking: { id, driver, vehicleClass } }) {
  const t = useText();
  const rating = driver.ratingAvg && t("rider.live.rating", { stars: driver.ratingAvg.toFixed(1) });
  return (
    <Card
      gap={space.close}
      dense
      left={<Photo small url={driver.photoUrl} label={t("rider.live.photoOf")} icon={User} style={styles.portrait} />}
      title={driver.name ?? t("common.roles.driver")}
      subtitle={[t(`common.vehicle.${vehicleClass}`), rating].filter(Boolean).join(" · ")}
    >
      <Row wrap style={styles.lower}>
        {Boolean(driver.regNo) && (
          <Text size="title" tone="page" center style={styles.plate}>
            {numberPlate(driver.regNo)}
          </Text>
        )}
        {driver.verified && <VerifiedBadge bookingId={id} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  portrait: { width: size.button, height: size.button, borderRadius: corner.round },
  lower: { justifyContent: "space-between" },
  // Black on yellow, as a taxi's plate is.
  plate: {
    top: 0,
    paddingTop: 6,
    paddingBottom: 2,
    paddingHorizontal: space.block,
    borderRadius: space.close,
    backgroundColor: palette.caution
  }
});
