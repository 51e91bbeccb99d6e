import { SMS_TEXTS } from "../notifications/sms-texts.mjs";

const MOST_NAMED = 4;

export const templateKey = ({ template, language }) => `${template}.${language}`;

/** Every text as India's DLT portals take it, with room for the id that the portal gives back. */
export const blankDltTemplates = () =>
  Object.fromEntries(
    Object.entries(SMS_TEXTS).flatMap(([template, texts]) =>
      Object.entries(texts).map(([language, text]) => [
        templateKey({ template, language }),
        { id: "", text: text.replace(/\{\w+\}/g, "{#var#}") }
      ])
    )
  );

function refuseAny(keys, problem) {
  if (keys.length === 0) return;
  const more = keys.length > MOST_NAMED ? ` and ${keys.length - MOST_NAMED} more` : "";
  throw new Error(`${problem}: ${keys.slice(0, MOST_NAMED).join(", ")}${more}.`);
}

/** The ids in a filled-in file. A carrier silently drops a text that differs from the registered one, so none may. */
export function parseDltTemplates(json) {
  // Trimming also drops the byte-order mark that Notepad writes.
  const filled = JSON.parse(json.trim());
  const current = blankDltTemplates();
  const keys = Object.keys(current);
  const idOf = (key) => filled?.[key]?.id?.trim?.() ?? "";
  refuseAny(
    keys.filter((key) => !/^\d+$/.test(idOf(key))),
    "these need an id, as digits in quotes"
  );
  refuseAny(
    keys.filter((key) => filled[key].text !== current[key].text),
    "these texts have changed, and must be registered again"
  );
  return Object.fromEntries(keys.map((key) => [key, idOf(key)]));
}
