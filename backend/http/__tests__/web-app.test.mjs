import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { temporaryFolder } from "../../testing/command-line.mjs";
import { startWorld } from "../../testing/world.mjs";

const PAGE = `<!doctype html><div id="root"></div>${" ".repeat(2000)}`;
const SCRIPT = `_expo/static/js/web/entry-${"a1".repeat(16)}.js`;
const BUILD = {
  "index.html": PAGE,
  "favicon.ico": "icon",
  [SCRIPT]: "start()",
  [`${SCRIPT}.br`]: brotliCompressSync("start()"),
  "build.json": JSON.stringify({ origins: ["https://sentry.example.org"] }),
  "../outside.txt": "not for the web"
};

async function serveBuild(t) {
  const webDir = path.join(temporaryFolder(t), "dist");
  fs.mkdirSync(path.join(webDir, path.dirname(SCRIPT)), { recursive: true });
  for (const [name, content] of Object.entries(BUILD)) fs.writeFileSync(path.join(webDir, name), content);
  const { app } = await startWorld(t, { webDir });
  return (url, headers) => app.inject({ url, headers });
}

test("/ leads to the app, whose own routes all get the page, checked afresh each time", async (t) => {
  const get = await serveBuild(t);
  for (const url of ["/", "/app"]) assert.equal((await get(url)).headers.location, "/app/");
  for (const url of ["/app/", "/app/rider/trip/abc?x=1", "/app/..%2foutside.txt", "/app/%00"]) {
    const { body, headers } = await get(url);
    assert.deepEqual([body, headers["cache-control"]], [PAGE, "no-cache"], url);
  }
  const { etag } = (await get("/app/")).headers;
  assert.equal((await get("/app/", { "if-none-match": etag })).statusCode, 304);
});

test("a script goes out precompressed and is cached for good; one of an older build is missing", async (t) => {
  const get = await serveBuild(t);
  const { headers, rawPayload } = await get(`/app/${SCRIPT}`, { "accept-encoding": "gzip, deflate, br" });
  assert.deepEqual([headers["content-encoding"], rawPayload], ["br", BUILD[`${SCRIPT}.br`]]);
  assert.match(headers["cache-control"], /immutable/);
  assert.equal((await get(`/app/${SCRIPT}`)).body, "start()");
  assert.equal((await get(`/app/${SCRIPT.replace("a1", "b2")}`)).statusCode, 404);
});

test("the icon is kept for a day", async (t) => {
  const get = await serveBuild(t);
  assert.equal((await get("/app/favicon.ico")).headers["cache-control"], "public, max-age=86400");
});

test("the page may call only this server and the build's Sentry, and the API carries no such headers", async (t) => {
  const get = await serveBuild(t);
  const policy = (await get("/app/")).headers["content-security-policy"];
  assert.match(policy, /^default-src 'self';.*connect-src 'self' data: blob: https:\/\/sentry\.example\.org;/);
  assert.equal((await get("/health")).headers["content-security-policy"], undefined);
});
