import Car from "lucide-react-native/icons/car";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { HOUR } from "@rules/india-time.mjs";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { fullDate, numberPlate } from "@/locales/format";
import { useRead } from "@/state/reads";
import { Figure } from "./figure";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { ZoomablePhoto } from "./photo";
import { Pill } from "./pill";
import { Awaiting } from "./placeholder";
import { Sheet } from "./sheet";
import { Heading, Text } from "./text";

/** The mark on a trip's driver. It opens what stands behind it. */
export function VerifiedBadge({ bookingId }) {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  // Read before it is asked for, so that the panel opens at once, and still does when the signal has gone.
  const badge = useRead(`/bookings/${bookingId}/badge`, { staleMs: HOUR });
  return (
    <>
      <Pill tone="good" icon={ShieldCheck} label={t("verification.badge.label")} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t("verification.badge.title")} onClose={() => setOpen(false)}>
          {badge.data ? <Panel {...badge.data} /> : <Awaiting query={badge} />}
        </Sheet>
      )}
    </>
  );
}

function Panel({ name, photoUrl, vehicle, checked, checkedAt, experienceYears, tripCount, ratingAvg }) {
  const t = useText();
  const figures = Object.entries({ experienceYears, tripCount, ratingAvg }).filter(([, value]) => value !== undefined);
  return (
    <>
      <Row even gap={space.block}>
        <Sight url={photoUrl} icon={User} label={t("verification.item.portrait")} caption={name} />
        <Sight
          url={vehicle.photoUrl}
          icon={Car}
          label={t("verification.item.vehiclePhoto")}
          caption={numberPlate(vehicle.regNo)}
        />
      </Row>
      <Row even>
        {figures.map(([figure, value]) => (
          <Figure key={figure} label={t(`verification.badge.${figure}`)} value={value} />
        ))}
      </Row>
      <Column gap={space.tight}>
        <Heading level={3}>{t("verification.badge.checkedOn", { date: fullDate(checkedAt) })}</Heading>
        {checked.map((item) => (
          <Row key={item}>
            <Icon icon={CircleCheck} tone="good" />
            <Text tone="secondary">{t(`verification.item.${item}`)}</Text>
          </Row>
        ))}
      </Column>
      <Text size="small" tone="muted">
        {t("verification.badge.advice")}
      </Text>
    </>
  );
}

function Sight({ caption, ...photo }) {
  return (
    <Column gap={space.tight}>
      <ZoomablePhoto small {...photo} style={styles.photo} />
      <Text bold center numberOfLines={2}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { height: 124 }
});
