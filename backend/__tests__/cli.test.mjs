import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import https from "node:https";
import path from "node:path";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { runCommand, startServer, temporaryFolder } from "../testing/command-line.mjs";
import { createTestDatabase } from "../testing/database.mjs";
import { startKannelMock } from "../testing/kannel-mock.mjs";

const asModule = (source) => `data:text/javascript,${encodeURIComponent(source)}`;

async function prepareProduction(t) {
  const [kannel, database] = [await startKannelMock(), await createTestDatabase({ onDisk: true })];
  const servers = [];
  t.after(async () => {
    for (const { value } of await Promise.allSettled(servers)) await value?.stop("SIGKILL");
    kannel.close();
    await database.drop();
  });
  const env = { ...kannel.env, TLS_PROXY: "127.0.0.1", DATABASE_URL: database.location };
  function serve(changes, nodeFlags) {
    const server = startServer("serve", { ...env, ...changes }, nodeFlags);
    servers.push(server);
    return server;
  }
  return { kannel, env, serve };
}

test("serve lists everything that is missing in one message, and makes no database", async (t) => {
  const DATA_DIR = temporaryFolder(t);
  const { status, stderr } = await runCommand(["serve"], { DATA_DIR });
  assert.equal(status, 1);
  assert.match(stderr, /^Cannot start.*No TLS.*KANNEL_URL.*KANNEL_USERNAME.*KANNEL_PASSWORD.*SMS_SENDER_ID.*DLT_/s);
  assert.doesNotMatch(stderr, /\n +at /);
  assert.deepEqual(fs.readdirSync(DATA_DIR), []);
});

test("serve loads nothing from the demo's folder", async (t) => {
  const { serve } = await prepareProduction(t);
  const hook = `export function load(url, context, next) {
    if (url.includes("/backend/demo/")) throw new Error("loaded the demo");
    return next(url, context);
  }`;
  const guard = [
    "--import",
    asModule(`import { register } from "node:module"; register(${JSON.stringify(asModule(hook))});`)
  ];
  assert.equal((await fetch(`${(await serve({}, guard)).url}/health`)).status, 200);
  await assert.rejects(startServer("fake", {}, guard), /loaded the demo/);
});

test("serve refuses a demo's database and the test processor", async (t) => {
  const { serve } = await prepareProduction(t);
  const DATA_DIR = temporaryFolder(t);
  const granted = await runCommand(["grant-operator", "--demo", "98765", "43210"], { DATA_DIR });
  assert.match(granted.stdout, /demo\.sqlite\n\+919876543210 is an operator/);
  const renamed = path.join(DATA_DIR, "taxi.sqlite");
  fs.copyFileSync(path.join(DATA_DIR, "demo.sqlite"), renamed);
  await assert.rejects(serve({ DATABASE_URL: renamed }), /is a demo's database/);
  const PAYMENT_PROCESSOR = path.resolve(import.meta.dirname, "../demo/test-processor.mjs");
  await assert.rejects(serve({ PAYMENT_PROCESSOR }), /test-processor\.mjs/);
});

test(
  "serve speaks TLS with its own certificate",
  { skip: spawnSync("openssl").error && "needs openssl" },
  async (t) => {
    const [{ serve }, cwd] = [await prepareProduction(t), temporaryFolder(t)];
    const make =
      "req -x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
    spawnSync("openssl", make.split(" "), { cwd });
    const [TLS_CERT_FILE, TLS_KEY_FILE] = [path.join(cwd, "cert"), path.join(cwd, "key")];
    const { url } = await serve({ TLS_PROXY: "", TLS_CERT_FILE, TLS_KEY_FILE });
    const [response] = await once(https.get(`${url}/health`, { ca: fs.readFileSync(TLS_CERT_FILE) }), "response");
    assert.equal(response.resume().statusCode, 200);
    await assert.rejects(fetch(`${url.replace("https", "http")}/health`));
  }
);

test("on SIGTERM serve finishes the request in hand, then exits cleanly", async (t) => {
  const { kannel, serve } = await prepareProduction(t);
  const server = await serve();
  kannel.state = "silent";
  const inHand = fetch(`${server.url}/auth/otp/request`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ phone: "9876543210" })
  });
  const [, heldReply] = await once(kannel.server, "request");
  const stopped = server.stop();
  while (
    await fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false
    )
  )
    await setTimeout(20);
  heldReply.writeHead(202).end("0: Accepted for delivery");
  assert.equal((await inHand).status, 200);
  assert.equal(await stopped, 0);
  for (const line of server.output.trim().split("\n")) assert.ok(JSON.parse(line).msg);
});

test("instances that start together on an empty database all migrate and serve", async (t) => {
  const { serve } = await prepareProduction(t);
  const servers = await Promise.all([serve(), serve(), serve()]);
  for (const { url } of servers) assert.equal((await fetch(`${url}/health`)).status, 200);
});

test("fake stays on loopback, and a port in use is explained", async (t) => {
  const fake = await startServer("fake", { HOST: "127.0.0.2" });
  t.after(() => fake.stop());
  const { hostname, port } = new URL(fake.url);
  assert.equal(hostname, "127.0.0.1");
  const { status, stderr } = await runCommand(["fake"], { PORT: port });
  assert.deepEqual([status, stderr], [1, `Port ${port} is in use. Stop what is using it, or set PORT to another.\n`]);
});

test("commands take their settings from a file, and import places into that database", async (t) => {
  const folder = temporaryFolder(t);
  const [settings, places] = [path.join(folder, "taxi.env"), path.join(folder, "places.csv")];
  fs.writeFileSync(settings, `# The district's server\nDATA_DIR="${folder}/data"\n`);
  fs.writeFileSync(places, "name,district,state,lat,lng\nKakrahiya Haat,Barabanki,Uttar Pradesh,26.61,81.37\n");
  const { status, stdout, stderr } = await runCommand([
    "--settings",
    settings,
    "import-places",
    places,
    "--kind",
    "market"
  ]);
  assert.equal(status, 0, stderr);
  assert.ok(stdout.startsWith(`Database: ${path.join(folder, "data", "taxi.sqlite")}\n`), stdout);
});
