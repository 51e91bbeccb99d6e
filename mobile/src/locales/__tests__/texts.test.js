import fs from "node:fs";
import path from "node:path";
import { en } from "../en";
import { hi } from "../hi";
import { errorText, translate } from "../index";
import { useSession } from "@/state/session";

const MOBILE = path.resolve(__dirname, "../../..");
const BACKEND = path.resolve(MOBILE, "../backend");

const filesUnder = (folder, pattern) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file) && !file.includes("__tests__"))
    .map((file) => path.join(folder, file));

const flatten = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

const shapeOf = (texts) =>
  flatten(texts)
    .map(([key, text]) => [key, ...new Set(text.match(/%\{\w+\}/g)?.sort())].join(" "))
    .sort();

const errorCodesOf = (texts) => Object.values(texts).flatMap((subject) => Object.keys(subject.errors ?? {}));

test("Hindi and English have the same keys and placeholders", () => {
  expect(shapeOf(hi)).toEqual(shapeOf(en));
});

test("no text is empty, and Hindi uses the digits 0–9", () => {
  expect([...flatten(hi), ...flatten(en)].filter(([, text]) => !text.trim() || /[०-९]/.test(text))).toEqual([]);
});

test("every refusal of the backend has a text", () => {
  const codes = filesUnder(BACKEND, /refusals\.mjs$/).flatMap((file) => Object.keys(require(file).refusals));
  expect(codes).toContain("invalid_phone");
  expect(codes.filter((code) => !errorCodesOf(en).includes(code))).toEqual([]);
});

test("no error code has two texts", () => {
  expect(errorCodesOf(en).filter((code, at, codes) => codes.indexOf(code) !== at)).toEqual([]);
});

test("every key that the code names has a text", () => {
  const keyLiteral = new RegExp(`"((?:errors|${Object.keys(en).join("|")})\\.[\\w.]+)"`, "g");
  const keys = ["app", "src"]
    .flatMap((folder) => filesUnder(path.join(MOBILE, folder), /\.m?js$/))
    .flatMap((file) => [...fs.readFileSync(file, "utf8").matchAll(keyLiteral)])
    .map(([, key]) => key)
    // These are only places in which a notice is looked for.
    .filter((key) => !key.endsWith(".notices"));
  expect(keys).toContain("common.offline");
  expect(keys.filter((key) => translate(key, { defaultValue: "" }) === "")).toEqual([]);
});

test("an error that the app does not know still gets a message, in the user's language", () => {
  useSession.setState({ language: "en" });
  expect(errorText({ code: "from_a_newer_server" })).toBe(en.common.errors.unknown);
  useSession.setState({ language: "hi" });
  expect(errorText(new TypeError("fault"))).toBe(hi.common.errors.unknown);
});
