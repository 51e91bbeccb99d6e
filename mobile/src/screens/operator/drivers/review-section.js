import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { ZoomablePhoto } from "@/components/photo";
import { Pill } from "@/components/pill";
import { useIsWide } from "@/components/screen-size";
import { Text } from "@/components/text";
import { size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { expiryText, fieldLabel, fieldText, itemName, photoOf } from "@/screens/papers/paper-texts";

const CONCERN_TONES = { expired: "danger", private_plate: "danger", no_expiry: "secondary" };

export function ConcernPill({ item, kind, daysLeft }) {
  const t = useText();
  const tone = CONCERN_TONES[kind] ?? "caution";
  const label =
    daysLeft === undefined ? t(`verification.concern.${kind}`, { item: itemName(item) }) : expiryText(item, daysLeft);
  return <Pill tone={tone} icon={tone === "secondary" ? Info : TriangleAlert} label={label} />;
}

/** One photo beside what was typed about it. With `earlier` papers, it also shows what each was before. */
export function ReviewSection({ section, papers, earlier = papers, concerns }) {
  const t = useText();
  const isWide = useIsWide();
  const [photo, earlierPhoto] = [photoOf(papers, section), photoOf(earlier, section)];
  const label = itemName(section.name);
  const hasChanged =
    photo !== earlierPhoto || section.fields.some((field) => fieldText(papers, field) !== fieldText(earlier, field));
  return (
    <Card icon={section.icon} title={t(`verification.section.${section.name}`)} highlight={hasChanged && "violet"}>
      {hasChanged && <Pill tone="violet" icon={Pencil} label={t("verification.review.changed")} />}
      <View style={[styles.body, isWide && styles.beside]}>
        {Boolean(photo) && <ZoomablePhoto url={photo} label={label} style={isWide ? styles.widePhoto : styles.photo} />}
        <Column grow={isWide} gap={space.close}>
          <Row wrap gap={0} style={styles.facts}>
            {section.fields.map((field) => (
              <Fact key={field} field={field} value={fieldText(papers, field)} before={fieldText(earlier, field)} />
            ))}
          </Row>
          {Boolean(earlierPhoto) && earlierPhoto !== photo && (
            <Row gap={space.block}>
              <ZoomablePhoto
                small
                url={earlierPhoto}
                label={t("verification.review.earlierPhoto")}
                style={styles.earlierPhoto}
              />
              <Text size="small" tone="violet">
                {t("verification.review.earlierPhoto")}
              </Text>
            </Row>
          )}
          {concerns.map((concern) => (
            <ConcernPill key={concern.kind} {...concern} />
          ))}
        </Column>
      </View>
    </Card>
  );
}

function Fact({ field, value, before }) {
  const t = useText();
  const none = t("verification.notAdded");
  return (
    <Column gap={0} style={styles.fact}>
      <Text size="small" tone="muted">
        {fieldLabel(field)}
      </Text>
      <Text selectable bold={value !== null} tone={value === null ? "secondary" : "primary"}>
        {value ?? none}
      </Text>
      {before !== value && (
        <Text size="small" tone="violet">
          {t("verification.review.was", { value: before ?? none })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.block },
  beside: { flexDirection: "row", gap: space.gutter },
  photo: { height: 190 },
  widePhoto: { width: "54%", height: 230 },
  facts: { alignItems: "flex-start", columnGap: space.section, rowGap: space.close },
  fact: { maxWidth: "100%" },
  earlierPhoto: { width: size.button, height: size.button }
});
