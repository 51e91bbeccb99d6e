import { StyleSheet } from "react-native";
import { Column } from "@/components/layout";
import { Photo } from "@/components/photo";
import { Tile } from "@/components/tile";
import { size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { fieldLabel, fieldText, isGiven, photoOf, SECTIONS } from "@/screens/papers/paper-texts";
import { stepOfItem } from "@/state/application-form";

function summaryOf(papers, { fields }) {
  const given = fields.filter((field) => fieldText(papers, field));
  // A date alone would not say what it is the date of.
  const label = (field) => (field.endsWith("ExpiresOn") ? `${fieldLabel(field)}: ` : "");
  return given.map((field) => label(field) + fieldText(papers, field)).join(" · ");
}

/** The driver's own papers, a line each. With `onEdit(step)` each line leads to its step of the form. */
export function PaperList({ papers, onEdit }) {
  const t = useText();
  return (
    <Column gap={space.close}>
      {SECTIONS.map((section) => (
        <Tile
          key={section.name}
          left={<Photo small url={photoOf(papers, section)} icon={section.icon} style={styles.thumbnail} />}
          title={t(`verification.section.${section.name}`)}
          subtitle={isGiven(papers, section) ? summaryOf(papers, section) : t("verification.notAdded")}
          onPress={onEdit && (() => onEdit(stepOfItem(section.name)))}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.button, height: size.button }
});
