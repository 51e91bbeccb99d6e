import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import tls from "node:tls";
import envPaths from "env-paths";
import { parsePhone } from "../rules/phone.mjs";
import { parseDltTemplates } from "./production/dlt-templates.mjs";

const DEFAULT_PORT = 3000;
const LOOPBACK = "127.0.0.1";
const LOG_LEVELS = ["error", "warn", "info", "debug"];

export const WEB_DIR = path.resolve(import.meta.dirname, "../mobile/dist");

/** Reads settings, and keeps what is wrong with them, so that everything can be told at once. */
function createReader(env) {
  const problems = [];
  const optional = (name, parse = String) => {
    try {
      return env[name]?.trim() ? parse(env[name].trim()) : undefined;
    } catch (error) {
      problems.push(`${name}: ${error.message}`);
    }
  };
  return {
    problems,
    optional,
    has: (name) => Boolean(env[name]?.trim()),
    required(name, purpose, parse) {
      if (!env[name]?.trim()) problems.push(`${name} is not set: ${purpose}`);
      return optional(name, parse);
    },
    finish(settings) {
      if (problems.length === 0) return settings;
      const list = problems.map((problem) => `  - ${problem}`).join("\n");
      throw new Error(`Cannot start until these settings are right:\n${list}\nSee docs/deploying.md.`);
    }
  };
}

const satisfying = (isValid, expected) => (text) => {
  if (!isValid(text)) throw new Error(`must be ${expected}.`);
  return text;
};

const wholeNumber = (least, most) => (text) =>
  Number(satisfying(() => /^\d+$/.test(text) && text >= least && text <= most, `from ${least} to ${most}`)(text));

const isUrl = (text, pattern) => URL.canParse(text) && pattern.test(text);

const origin = (text) =>
  new URL(satisfying(() => isUrl(text, /^https:\/\/[^/?#]+\/?$/i), "like https://taxi.example.org")(text)).origin;

const mobileNumber = (text) => parsePhone(satisfying(parsePhone, "an Indian mobile number")(text));

function isAddressRange(text) {
  const [, address = "", bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return bits >= 1 && bits <= { 4: 32, 6: 128 }[net.isIP(address)];
}

const addressRanges = (text) =>
  text.split(/[\s,]+/).map(satisfying(isAddressRange, "the proxy's IP addresses or ranges, such as 127.0.0.1"));

const readPort = (read, fallback = DEFAULT_PORT) => read.optional("PORT", wholeNumber(0, 65535)) ?? fallback;

const readDataDir = (read) =>
  read.optional("DATA_DIR", path.resolve) ?? envPaths("intercity-taxi", { suffix: "" }).data;

function databaseLocation(text) {
  if (isUrl(text, /^postgres(ql)?:\/\//)) return text;
  const isPath = () => !/^[a-z]\w+:/i.test(text);
  return path.resolve(satisfying(isPath, "a postgres:// URL, or the path of a SQLite file")(text));
}

const readDatabase = (read) =>
  read.optional("DATABASE_URL", databaseLocation) ?? path.join(readDataDir(read), "taxi.sqlite");

function readTls(read) {
  const trustedProxies = read.optional("TLS_PROXY", addressRanges);
  if (!read.has("TLS_CERT_FILE") && !read.has("TLS_KEY_FILE")) {
    if (!read.has("TLS_PROXY")) {
      read.problems.push(
        "No TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY to the address of a proxy that ends it."
      );
    }
    return { trustedProxies };
  }
  const cert = read.required("TLS_CERT_FILE", "the certificate chain, in PEM.", fs.readFileSync);
  const key = read.required("TLS_KEY_FILE", "the certificate's private key, in PEM.", fs.readFileSync);
  try {
    if (cert && key) tls.createSecureContext({ cert, key });
  } catch (error) {
    read.problems.push(`TLS_CERT_FILE and TLS_KEY_FILE are not a certificate and its key (${error.reason}).`);
  }
  return { trustedProxies, https: { cert, key } };
}

function readDlt(read) {
  const entityId = read.required(
    "DLT_ENTITY_ID",
    'your DLT entity id, or "none" if the carrier adds the DLT ids itself.',
    satisfying((text) => /^(\d+|none)$/.test(text), 'digits, or "none"')
  );
  if (entityId === "none") return undefined;
  const templateIds = read.required(
    "DLT_TEMPLATES_FILE",
    "the output of `intercity-taxi sms-texts`, with each text's DLT id filled in.",
    (file) => parseDltTemplates(fs.readFileSync(file, "utf8"))
  );
  return { entityId, templateIds };
}

const readKannel = (read) => ({
  url: read.required(
    "KANNEL_URL",
    "the SMS gateway, such as http://127.0.0.1:13013.",
    satisfying((text) => isUrl(text, /^https?:\/\/[^@]+$/i), "an http or https address, with no password in it")
  ),
  username: read.required("KANNEL_USERNAME", "the gateway's sendsms user."),
  password: read.required("KANNEL_PASSWORD", "that user's password."),
  senderId: read.required("SMS_SENDER_ID", "the registered name that messages come from."),
  dlt: readDlt(read)
});

function readWith(env, readSettings) {
  const read = createReader(env);
  return read.finish(readSettings(read));
}

/** Where the demo listens. */
export const readAddress = (env = process.env) =>
  readWith(env, (read) => ({ host: read.optional("HOST") ?? LOOPBACK, port: readPort(read) }));

/** The demo never follows DATABASE_URL, which may be real. */
export const readDemoDatabase = (env = process.env) =>
  readWith(env, (read) => path.join(readDataDir(read), "demo.sqlite"));

export const readProductionDatabase = (env = process.env) => readWith(env, readDatabase);

export const readProductionSettings = (env = process.env) =>
  readWith(env, (read) => {
    const { https, trustedProxies } = readTls(read);
    return {
      https,
      trustedProxies,
      kannel: readKannel(read),
      host: read.optional("HOST") ?? (https ? "0.0.0.0" : LOOPBACK),
      port: readPort(read, https && 443),
      database: readDatabase(read),
      publicUrl: read.optional("PUBLIC_URL", origin),
      officePhone: read.optional("OFFICE_PHONE", mobileNumber),
      paymentProcessor: read.optional("PAYMENT_PROCESSOR", fs.realpathSync),
      smsHourlyLimit: read.optional("SMS_HOURLY_LIMIT", wholeNumber(1, 1e9)) ?? 1000,
      signInHourlyLimit: read.optional("SIGN_IN_HOURLY_LIMIT", wholeNumber(1, 1e9)) ?? 300,
      logLevel:
        read.optional(
          "LOG_LEVEL",
          satisfying((text) => LOG_LEVELS.includes(text), `one of ${LOG_LEVELS.join(", ")}`)
        ) ?? "info"
    };
  });
