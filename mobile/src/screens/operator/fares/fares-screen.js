import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FARE_LIMITS } from "@rules/fare.mjs";
import { VEHICLE_CLASSES } from "@rules/vehicles.mjs";
import { Button, IconButton } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Field } from "@/components/field";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Chips } from "@/components/pill";
import { Awaiting } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { useFareSaving } from "@/state/fare-editing";
import { showMessage } from "@/state/notify";
import { useFares } from "@/state/reads";
import { readDraft, ROAD_FACTOR, settingsOf } from "./fare-draft";
import { FarePreview, partName, settingSign } from "./fare-preview";

const PARTS = [...VEHICLE_CLASSES, ROAD_FACTOR];
// With the road factor, one class stands for all in the preview.
const SAMPLE_CLASS = "sedan";

export function FaresScreen() {
  const t = useText();
  const fares = useFares();
  const [part, setPart] = useState(PARTS[0]);
  // By part, so that looking at another class loses nothing.
  const [typed, setTyped] = useState({});
  const [step, setStep] = useState("typing");

  const vehicleClass = part === ROAD_FACTOR ? SAMPLE_CLASS : part;
  const saved = fares.data && {
    ...fares.data.rules.find((rule) => rule.vehicleClass === vehicleClass),
    roadFactor: fares.data.roadFactor
  };
  const draft = saved && readDraft(part, saved, typed[part]);

  function finish() {
    setTyped({ ...typed, [part]: undefined });
    setStep("typing");
    showMessage(t("operator.fares.saved"));
  }

  const review = () => setStep(draft.invalid.length > 0 ? "correcting" : "reviewing");
  const openChanges = () => router.push("/operator/fare-changes");
  return (
    <Screen
      brand
      title={t("common.tabs.fares")}
      subtitle={t("operator.fares.subtitle")}
      right={<IconButton icon={History} label={t("operator.fares.changes")} onPress={openChanges} />}
      footer={draft?.changed && <Button label={t("operator.fares.review")} onPress={review} />}
    >
      <Chips
        wrap
        label={t("common.tabs.fares")}
        options={PARTS.map((value) => ({ value, label: partName(value) }))}
        value={part}
        onChange={setPart}
      />
      {!draft && <Awaiting query={fares} />}
      {draft && (
        <>
          <Settings
            part={part}
            texts={{ ...saved, ...typed[part] }}
            invalid={step === "correcting" ? draft.invalid : []}
            onType={(name, text) => setTyped({ ...typed, [part]: { ...typed[part], [name]: text } })}
            onSubmit={draft.changed ? review : undefined}
          />
          {draft.invalid.length === 0 && (
            <Tile>
              <FarePreview saved={saved} values={draft.values} />
            </Tile>
          )}
        </>
      )}
      {step === "reviewing" && (
        <Review part={part} saved={saved} values={draft.values} onSaved={finish} onClose={() => setStep("typing")} />
      )}
    </Screen>
  );
}

function Settings({ part, texts, invalid, onType, onSubmit }) {
  const t = useText();
  return (
    <Row wrap gap={space.block} style={styles.settings}>
      {settingsOf(part).map((name) => {
        const { min, max, decimals } = FARE_LIMITS[name];
        const limits = t(decimals ? "operator.fares.limits" : "operator.fares.wholeLimits", { min, max, decimals });
        return (
          <View key={name} style={styles.setting}>
            <Field
              label={t(`operator.fares.settings.${name}`)}
              prefix={settingSign(name)}
              inputMode="decimal"
              maxLength={12}
              selectTextOnFocus
              value={String(texts[name])}
              onChangeText={(text) => onType(name, text)}
              onSubmitEditing={onSubmit}
              error={invalid.includes(name) && limits}
              hint={name === ROAD_FACTOR && t("operator.fares.roadFactorHint")}
            />
          </View>
        );
      })}
    </Row>
  );
}

function Review({ part, saved, values, onSaved, onClose }) {
  const t = useText();
  const saving = useFareSaving();
  const save = async () => (await saving.run(part === ROAD_FACTOR ? null : part, values)) && onSaved();
  return (
    <Dialog
      title={t("operator.fares.question", { part: partName(part) })}
      onClose={onClose}
      actions={
        <>
          <Button label={t("common.save")} busy={saving.busy} onPress={save} />
          <Button kind="secondary" label={t("common.goBack")} onPress={onClose} />
        </>
      }
    >
      <FarePreview saved={saved} values={values} />
      <Text size="small" tone="muted">
        {t("operator.fares.effect")}
      </Text>
      {saving.error && <Notice tone="danger" message={errorText(saving.error)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  settings: { alignItems: "flex-start" },
  setting: { flexGrow: 1, flexBasis: "40%" }
});
