import Search from "lucide-react-native/icons/search";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Field } from "./field";

export function SearchField({ label, ...field }) {
  return (
    <Field
      hideLabel
      icon={Search}
      label={label}
      placeholder={label}
      maxLength={TEXT_LIMITS.search}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      {...field}
    />
  );
}
