import { StyleSheet } from "react-native";
import { Column } from "@/components/layout";
import { Photo } from "@/components/photo";
import { useIsCramped } from "@/components/screen-size";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { fieldLabel, fieldText, isGiven, photoOf, SECTIONS } from "@/screens/papers/paper-texts";

function summaryOf(papers, { fields }) {
  const given = fields.filter((field) => fieldText(papers, field));
  // A date alone would not say what it is the date of.
  const label = (field) => (field.endsWith("ExpiresOn") ? `${fieldLabel(field)}: ` : "");
  return given.map((field) => label(field) + fieldText(papers, field)).join(" · ");
}

/** The driver's own papers, a line each. With `onEdit(item)` each line leads to its place in the form. */
export function PaperList({ papers, onEdit }) {
  return (
    <Column gap={space.close}>
      {SECTIONS.map((section) => (
        <Paper key={section.name} papers={papers} section={section} onPress={onEdit && (() => onEdit(section.name))} />
      ))}
    </Column>
  );
}

function Paper({ papers, section, onPress }) {
  const t = useText();
  const hasSome = isGiven(papers, section);
  const summary = hasSome ? summaryOf(papers, section) : t("verification.notAdded");
  // Beside the picture of a cramped screen, a number would break into pieces that cannot be checked.
  const isBeneath = useIsCramped() && hasSome && Boolean(summary);
  return (
    <Tile
      left={<Photo small url={photoOf(papers, section)} icon={section.icon} style={styles.thumbnail} />}
      title={t(`verification.section.${section.name}`)}
      subtitle={!isBeneath && summary}
      onPress={onPress}
    >
      {isBeneath && (
        <Text size="small" tone="muted">
          {summary}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.disc, height: size.disc }
});
