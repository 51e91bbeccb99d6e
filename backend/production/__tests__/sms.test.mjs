import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { HOUR } from "../../../rules/india-time.mjs";
import { readProductionSettings } from "../../config.mjs";
import { temporaryFolder } from "../../testing/command-line.mjs";
import { startKannelMock } from "../../testing/kannel-mock.mjs";
import { blankDltTemplates, parseDltTemplates } from "../dlt-templates.mjs";
import { createKannel } from "../kannel.mjs";
import { startProduction } from "./production.mjs";

const notice = {
  to: "+919876543210",
  text: "Driver Ram",
  template: "driver_assigned",
  language: "en",
  validityMin: 60
};
const askForCode = (phone) => ["POST", "/auth/otp/request", { phone }];

function filledTemplates() {
  const templates = blankDltTemplates();
  Object.values(templates).forEach((template, index) => (template.id = `120716000000000${1000 + index}`));
  return templates;
}

test("a Hindi code goes to Kannel as Unicode, with its DLT ids, and signs in", async (t) => {
  const file = path.join(temporaryFolder(t), "dlt.json");
  fs.writeFileSync(file, JSON.stringify(filledTemplates()));
  const { kannel, signIn } = await startProduction(t, { DLT_ENTITY_ID: "1201159", DLT_TEMPLATES_FILE: file });
  await signIn("9876543210");
  assert.deepEqual(kannel.messages, [
    {
      username: "taxi",
      password: kannel.env.KANNEL_PASSWORD,
      from: "GAONTX",
      to: "+919876543210",
      text: blankDltTemplates()["sign_in_code.hi"].text.replace("{#var#}", kannel.codeSentTo("9876543210")),
      charset: "UTF-8",
      coding: "2",
      validity: "5",
      "meta-data": "?smpp?pe=1201159&tpl=1207160000000001000"
    }
  ]);
});

test("English stays in the cheaper alphabet unless a name in it is Hindi, and a name cannot add a field", async (t) => {
  const { ctx, kannel } = await startProduction(t);
  const texts = ["Driver Ram &to=1 +5%", "Driver राम"];
  for (const text of texts) await ctx.sms.send({ ...notice, text });
  assert.deepEqual(
    kannel.messages.map(({ text, coding, to }) => [text, coding, to]),
    [
      [texts[0], undefined, notice.to],
      [texts[1], "2", notice.to]
    ]
  );
});

test("with the carrier's link down a code fails at once and can be asked for again, while a notice waits", async (t) => {
  const { ctx, kannel, anonymous, signIn } = await startProduction(t);
  kannel.state = "link-down";
  assert.equal((await anonymous.refused("sms_failed", ...askForCode("9876543210"))).status, 503);
  await assert.doesNotReject(ctx.sms.send(notice));
  kannel.state = "up";
  assert.ok((await signIn("9876543210")).token);
});

test("a refusing, silent or absent gateway is a failure that names neither password nor text", async (t) => {
  const mock = await startKannelMock();
  t.after(mock.close);
  const { kannel } = readProductionSettings({ ...mock.env, TLS_PROXY: "127.0.0.1" });
  await assert.rejects(createKannel({ ...kannel, password: "wrong" }).send(notice), {
    message: "Kannel refused the message (HTTP 403)",
    mayArrive: false
  });
  mock.state = "silent";
  await assert.rejects(createKannel(kannel, 20).send(notice), {
    message: "Kannel did not answer (TimeoutError)",
    mayArrive: true
  });
  mock.close();
  await assert.rejects(createKannel(kannel).send(notice), {
    message: /^Kannel did not answer \(\w+\)$/,
    mayArrive: false
  });
});

test("the hourly cap holds across instances, keeps a fifth for notices, and starts again next hour", async (t) => {
  const { servers, kannel, clock, anonymous } = await startProduction(t, { instances: 2, SMS_HOURLY_LIMIT: "10" });
  const asks = Array.from({ length: 12 }, (_, index) =>
    servers[index % 2].app.inject({
      method: "POST",
      url: "/auth/otp/request",
      payload: { phone: `98000000${10 + index}` }
    })
  );
  const statuses = (await Promise.all(asks)).map(({ statusCode }) => statusCode);
  assert.deepEqual(statuses.sort(), [...Array(8).fill(200), ...Array(4).fill(503)]);

  for (const { ctx } of servers) await ctx.sms.send(notice);
  await assert.rejects(servers[0].ctx.sms.send(notice), /SMS_HOURLY_LIMIT/);
  assert.equal(kannel.messages.length, 10);

  clock.now += HOUR;
  await anonymous.post("/auth/otp/request", { phone: "9876543210" });
});

test("messages that the gateway refused do not use up the cap", async (t) => {
  const { ctx } = await startProduction(t, { SMS_HOURLY_LIMIT: "1", KANNEL_PASSWORD: "wrong" });
  for (let tries = 0; tries < 3; tries++) await assert.rejects(ctx.sms.send(notice), /HTTP 403/);
});

test("a templates file must have every id, as a string, for the text as it is now", () => {
  const parse = (change) => parseDltTemplates(JSON.stringify({ ...filledTemplates(), ...change }));
  const { text } = blankDltTemplates()["no_driver.en"];
  assert.equal(
    parseDltTemplates(`\uFEFF${JSON.stringify(filledTemplates())}`)["sign_in_code.en"],
    "1207160000000001001"
  );
  assert.equal(parse({ "no_driver.en": { id: " 42 ", text } })["no_driver.en"], "42");
  assert.throws(() => parse({ "no_driver.en": undefined }), /need an id.*: no_driver\.en\.$/);
  // As a JSON number, a 19-digit id would lose its last digits.
  assert.throws(() => parse({ "no_driver.en": { id: 42, text } }), /digits in quotes: no_driver\.en/);
  assert.throws(() => parse({ "no_driver.en": { id: "42", text: "Old words" } }), /registered again: no_driver\.en/);
  assert.throws(() => parseDltTemplates("null"), /sign_in_code\.hi.* and \d+ more/);
});
