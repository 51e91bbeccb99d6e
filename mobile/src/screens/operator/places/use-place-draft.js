import { useState } from "react";
import { parseDegrees } from "@rules/place-fields.mjs";
import { useConfirm } from "@/components/confirm";
import { errorText, useText } from "@/locales";
import { placeName } from "@/locales/format";
import { showMessage } from "@/state/notify";
import { useSavePlace } from "@/state/operator-places";

export const EXAMPLE_DEGREES = { lat: "26.9313", lng: "81.1984" };
const REQUIRED = ["name", "district", "state"];
const BLANK = { name: "", nameHi: "", block: "", district: "", state: "", kind: "village", lat: "", lng: "" };

const textsOf = (place) =>
  Object.fromEntries(Object.entries(BLANK).map(([field, blank]) => [field, String(place[field] ?? blank)]));

function problemsOf(texts, t) {
  const empty = REQUIRED.filter((field) => !texts[field].trim()).map((field) => [field, t("places.required")]);
  const unreadable = Object.entries(EXAMPLE_DEGREES)
    .filter(([field]) => Number.isNaN(parseDegrees(texts[field])))
    .map(([field, example]) => [field, t("places.notDegrees", { example })]);
  return Object.fromEntries([...empty, ...unreadable]);
}

/** The place being added or corrected, if any. `open({})` starts a new one and `open(null)` closes the form. */
export function usePlaceDraft() {
  const t = useText();
  const confirm = useConfirm();
  const [draft, setDraft] = useState(null);
  const saving = useSavePlace();
  const problems = draft ? problemsOf(draft.texts, t) : {};

  async function open(place) {
    const isChanged = draft && JSON.stringify(draft.texts) !== JSON.stringify(textsOf(draft.place));
    const question = {
      title: t("places.discard.title"),
      message: t("places.discard.message"),
      confirmLabel: t("places.discard.confirm"),
      danger: true
    };
    if (isChanged && !(await confirm(question))) return;
    saving.reset();
    setDraft(place && { place, texts: textsOf(place), tried: false });
  }

  function change(field, text) {
    saving.reset();
    setDraft((current) => ({ ...current, texts: { ...current.texts, [field]: text } }));
  }

  async function save() {
    setDraft((current) => ({ ...current, tried: true }));
    if (Object.keys(problems).length > 0) return;
    const { texts, place } = draft;
    const saved = await saving.run(place.id, { ...texts, lat: parseDegrees(texts.lat), lng: parseDegrees(texts.lng) });
    if (!saved) return;
    showMessage(t("places.saved", { name: placeName(saved) }));
    setDraft((current) => (current?.place === place ? null : current));
  }

  return {
    place: draft?.place,
    texts: draft?.texts,
    problems: draft?.tried ? problems : {},
    failure: saving.error && errorText(saving.error),
    busy: saving.busy,
    open,
    change,
    save
  };
}
