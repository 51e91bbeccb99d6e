import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { readAddress, readDemoDatabase, readProductionSettings } from "../config.mjs";

const ROOT = path.resolve(import.meta.dirname, "../..");
const ENOUGH = {
  TLS_PROXY: "127.0.0.1, ::1,10.0.0.0/8",
  KANNEL_URL: "http://127.0.0.1:13013",
  KANNEL_USERNAME: "taxi",
  KANNEL_PASSWORD: "secret",
  SMS_SENDER_ID: "GAONTX",
  DLT_ENTITY_ID: "none"
};

test("the defaults stay on loopback and keep data out of the package", () => {
  const { host, port, trustedProxies, database } = readProductionSettings(ENOUGH);
  assert.deepEqual([host, port, trustedProxies], ["127.0.0.1", 3000, ["127.0.0.1", "::1", "10.0.0.0/8"]]);
  assert.deepEqual(readAddress({ PORT: " " }), { host: "127.0.0.1", port: 3000 });
  assert.ok(path.relative(ROOT, database).startsWith(".."));
  assert.equal(readDemoDatabase({ DATABASE_URL: database }), path.join(path.dirname(database), "demo.sqlite"));
});

const WRONG = {
  PORT: ["http", "65536", "-1", "80.5"],
  TLS_PROXY: ["true", "1", "proxy.example.org", "0.0.0.0/0", "10.0.0.0/99"],
  KANNEL_URL: ["127.0.0.1:13013", "ftp://kannel", "http://taxi:secret@127.0.0.1"],
  DATABASE_URL: ["mysql://taxi:secret@127.0.0.1/taxi", "sqlite:taxi.db", "postgres://taxi:secret@[/taxi"],
  PUBLIC_URL: ["http://taxi.example.org", "taxi.example.org", "https://example.org/taxi"],
  OFFICE_PHONE: ["12345", "the office"],
  DLT_ENTITY_ID: ["12&tpl=1"],
  SMS_HOURLY_LIMIT: ["0", "many"],
  LOG_LEVEL: ["trace"],
  PAYMENT_PROCESSOR: ["no-such-file.mjs"],
  TLS_CERT_FILE: ["no-such-file.pem"]
};

test("a wrong setting is refused by name, and a password in it is not repeated", () => {
  for (const [name, values] of Object.entries(WRONG)) {
    for (const value of values) {
      const isTold = ({ message }) => message.includes(`- ${name}: `) && !message.includes("secret");
      assert.throws(() => readProductionSettings({ ...ENOUGH, [name]: value }), isTold, `${name}=${value}`);
    }
  }
  const notPem = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };
  assert.throws(() => readProductionSettings({ ...ENOUGH, ...notPem }), /not a certificate and its key/);
});

test("the manual names every setting that is read", () => {
  const names = new Set();
  const env = new Proxy({ TLS_CERT_FILE: "missing.pem" }, { get: (values, name) => names.add(name) && values[name] });
  assert.throws(() => readProductionSettings(env));
  const manual = fs.readFileSync(path.join(ROOT, "docs/deploying.md"), "utf8");
  assert.ok(names.size > 15);
  assert.deepEqual(
    [...names].filter((name) => !manual.includes(`| \`${name}\``)),
    []
  );
});
