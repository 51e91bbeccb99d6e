import { PAPER_LIMITS, PHOTO_FIELDS } from "@rules/driver-papers.mjs";
import { parseTypedDate } from "@rules/typed-date.mjs";
import { Field } from "@/components/field";
import { PhotoField } from "@/components/photo-field";
import { useText } from "@/locales";
import { fullDate } from "@/locales/format";
import { fieldLabel, itemName } from "@/screens/papers/paper-texts";

export function TypedField({ form, field, optional, ...input }) {
  const t = useText();
  const label = fieldLabel(field);
  return (
    <Field
      label={optional ? t("verification.optional", { label }) : label}
      value={form.draft.typed[field] ?? ""}
      onChangeText={(text) => form.type({ [field]: text })}
      error={form.errorOf(field)}
      autoCorrect={false}
      {...input}
    />
  );
}

export function NumberField(props) {
  return <TypedField autoCapitalize="characters" autoComplete="off" maxLength={PAPER_LIMITS.typedNumber} {...props} />;
}

/** Typed, not picked: the date is printed on the paper, and is often a hundred calendar pages away. */
export function ExpiryField({ form, paper }) {
  const t = useText();
  const field = `${paper}ExpiresOn`;
  const date = parseTypedDate(form.draft.typed[field] ?? "");
  return (
    <TypedField
      optional
      form={form}
      field={field}
      aria-label={t("verification.form.expiryOf", { paper: itemName(paper) })}
      inputMode="decimal"
      maxLength={20}
      hint={date ? fullDate(date) : t("verification.form.dateHint")}
    />
  );
}

export function ItemPhoto({ form, item }) {
  const t = useText();
  return (
    <PhotoField
      slot={item}
      front={item === "portrait"}
      label={itemName(item)}
      hint={t(`verification.photoHint.${item}`)}
      photo={form.draft.photos[item]}
      rejected={form.unfixed.includes(item)}
      onChange={(photo) => form.setPhoto(item, photo)}
      error={form.errorOf(PHOTO_FIELDS[item])}
    />
  );
}
