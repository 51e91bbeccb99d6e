import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";
import { LONGEST_PLACE_NAME, PLACE_KINDS } from "@rules/place-fields.mjs";
import { Button } from "@/components/button";
import { Field } from "@/components/field";
import { Column, Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Chips } from "@/components/pill";
import { useIsCramped } from "@/components/screen-size";
import { useText } from "@/locales";
import { EXAMPLE_DEGREES } from "./use-place-draft";

export function PlaceFields({ draft }) {
  const t = useText();
  const isCramped = useIsCramped();
  const field = (name, props) => (
    <Field
      label={t(`places.fields.${name}`)}
      value={draft.texts[name]}
      onChangeText={(text) => draft.change(name, text)}
      onSubmitEditing={draft.save}
      error={draft.problems[name]}
      maxLength={LONGEST_PLACE_NAME}
      autoCorrect={false}
      {...props}
    />
  );
  const degrees = (name) => field(name, { inputMode: "decimal", placeholder: EXAMPLE_DEGREES[name] });
  const pair = (first, second) => (
    <Row even style={styles.pair}>
      <Column>{first}</Column>
      <Column>{second}</Column>
    </Row>
  );
  return (
    <>
      {field("name")}
      {field("nameHi")}
      <Chips
        wrap
        label={t("places.fields.kind")}
        options={PLACE_KINDS.map((kind) => ({ value: kind, label: t(`places.kinds.${kind}`) }))}
        value={draft.texts.kind}
        onChange={(kind) => draft.change("kind", kind)}
      />
      {pair(degrees("lat"), degrees("lng"))}
      {isCramped ? (
        <>
          {field("district")}
          {field("state")}
        </>
      ) : (
        pair(field("district"), field("state"))
      )}
      {field("block")}
    </>
  );
}

export function SavePlace({ draft }) {
  const t = useText();
  return (
    <>
      {Boolean(draft.failure) && <Notice tone="danger" message={draft.failure} />}
      <Button icon={Check} label={t("common.save")} busy={draft.busy} onPress={draft.save} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" }
});
