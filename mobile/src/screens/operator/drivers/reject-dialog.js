import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { PAPER_ITEMS } from "@rules/driver-papers.mjs";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { Row } from "@/components/layout";
import { Chips, Pill } from "@/components/pill";
import { Problem } from "@/components/problem";
import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { COMMON_REASONS, itemName, reasonText } from "@/screens/papers/paper-texts";

const OWN_WORDS = "own_words";

export function RejectDialog({ busy, error, onReject, onClose }) {
  const t = useText();
  const [chosen, setChosen] = useState(null);
  const [words, setWords] = useState("");
  const [items, setItems] = useState([]);
  const [tried, setTried] = useState(false);
  const reason = chosen === OWN_WORDS ? words.trim() : chosen;
  const problem = tried && !reason ? t("verification.reject.needsReason") : error && errorText(error);
  const shortName = (value) => t(`verification.reject.short.${value}`);
  const toggle = (item) => setItems(items.includes(item) ? items.filter((each) => each !== item) : [...items, item]);

  function choose(value) {
    const ticked = items.filter((item) => !COMMON_REASONS[chosen]?.includes(item));
    setItems([...new Set([...ticked, ...(COMMON_REASONS[value] ?? [])])]);
    setChosen(value);
  }

  const actions = (
    <>
      {Boolean(problem) && <Problem>{problem}</Problem>}
      <Button
        kind="danger"
        label={t("verification.reject.confirm")}
        busy={busy}
        onPress={() => (reason ? onReject({ reason, items }) : setTried(true))}
      />
      <Button kind="secondary" label={t("common.goBack")} onPress={onClose} />
    </>
  );

  return (
    <Dialog title={t("verification.reject.title")} actions={actions} onClose={onClose}>
      {chosen ? (
        <Tile
          title={shortName(chosen)}
          right={
            <Text bold size="small" tone="accent">
              {t("verification.reject.change")}
            </Text>
          }
          onPress={() => choose(null)}
        >
          {chosen !== OWN_WORDS && (
            <Text size="small" tone="secondary">
              {t("verification.reject.preview", { reason: reasonText(chosen) })}
            </Text>
          )}
        </Tile>
      ) : (
        <Chips
          wrap
          label={t("common.reason")}
          onChange={choose}
          options={[...Object.keys(COMMON_REASONS), OWN_WORDS].map((value) => ({ value, label: shortName(value) }))}
        />
      )}
      {chosen === OWN_WORDS && (
        <Field
          multiline
          autoFocus
          label={t("common.reason")}
          hint={t("verification.reject.asWritten")}
          value={words}
          onChangeText={setWords}
          maxLength={TEXT_LIMITS.note}
        />
      )}
      {Boolean(chosen) && (
        <>
          <Heading level={3}>{t("verification.reject.items")}</Heading>
          <Row wrap gap={0} role="group" aria-label={t("verification.reject.items")} style={styles.items}>
            {Object.keys(PAPER_ITEMS).map((item) => (
              <Pill
                key={item}
                role="checkbox"
                aria-checked={items.includes(item)}
                icon={items.includes(item) && Check}
                tone={items.includes(item) ? "accent" : "secondary"}
                label={itemName(item)}
                onPress={() => toggle(item)}
              />
            ))}
          </Row>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  items: { columnGap: space.close }
});
