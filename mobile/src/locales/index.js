import { I18n } from "i18n-js";
import { useSession } from "@/state/session";
import { en } from "./en";
import { hi } from "./hi";

const FIRST_LANGUAGE = "hi";

/** Every subject brings the texts of its own error codes; they are looked up together, under `errors`. */
function withErrors(subjects) {
  return { ...subjects, errors: Object.assign({}, ...Object.values(subjects).map((subject) => subject.errors)) };
}

const i18n = new I18n();
// Given to the constructor, every text would be copied by a deep merge at each start.
i18n.translations = { hi: withErrors(hi), en: withErrors(en) };

const translators = {
  hi: (key, values) => i18n.t(key, { ...values, locale: "hi" }),
  en: (key, values) => i18n.t(key, { ...values, locale: "en" })
};

const languageOf = (session) => session.language ?? FIRST_LANGUAGE;

export const currentLanguage = () => languageOf(useSession.getState());
export const useLanguage = () => useSession(languageOf);

/** Gives `t(key, values)`, and renders the component again when the language changes. */
export const useText = () => translators[useLanguage()];

/** `t` for code outside components. */
export const translate = (key, values) => translators[currentLanguage()](key, values);

/** What to tell the user about a refusal or a failure. The server's details fill the text's placeholders. */
export function errorText(error) {
  return translate(`errors.${error?.code}`, { ...error?.details, defaults: [{ scope: "errors.unknown" }] });
}
