import { createHash } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { ensureInstalled } from "./install.mjs";
import { announce, expo, MOBILE, PROGRESS, ROOT } from "./shell.mjs";

const SOURCE_FOLDERS = ["rules", "mobile/app", "mobile/assets", "mobile/public", "mobile/src"];
const NOT_BUNDLED = /[\\/](__tests__|testing)[\\/]/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|ico|svg)$/;
// The page is public, and has no use for these.
const PHONE_ONLY = { API_URL: "", GOOGLE_MAPS_KEY: "" };
const ENCODERS = { br: promisify(zlib.brotliCompress), gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }) };

async function filesIn(folder, recursive = true) {
  const entries = await fs.readdir(folder, { recursive, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

/** Changes whenever anything that goes into the build does. */
async function fingerprintSources() {
  const lists = await Promise.all([
    filesIn(MOBILE, false),
    ...SOURCE_FOLDERS.map((folder) => filesIn(path.join(ROOT, folder)))
  ]);
  const hash = createHash("sha256").update(process.env.SENTRY_DSN ?? "");
  for (const file of lists.flat().sort()) {
    const name = path.relative(ROOT, file);
    if (!NOT_BUNDLED.test(name)) hash.update(name).update(await fs.readFile(file));
  }
  return hash.digest("hex");
}

async function precompress(file) {
  const bytes = await fs.readFile(file);
  for (const [suffix, encode] of Object.entries(ENCODERS)) await fs.writeFile(`${file}.${suffix}`, await encode(bytes));
}

/** The app waits for its fonts, and would ask for them only once its script had come and run. */
async function preloadFonts(output) {
  const fonts = (await filesIn(output)).filter((file) => file.endsWith(".ttf"));
  const addresses = fonts.map((file) => `/app/${path.relative(output, file).replaceAll(path.sep, "/")}`);
  const links = addresses.map((address) => `<link rel="preload" as="font" href="${address}" crossorigin>`);
  const page = path.join(output, "index.html");
  await fs.writeFile(page, (await fs.readFile(page, "utf8")).replace("</head>", `${links.join("")}</head>`));
}

/** Exports the web app into `output`, compressed ahead of time, unless the build there is current. */
export async function ensureWebBuild(output = path.join(MOBILE, "dist")) {
  const recordFile = path.join(output, "build.json");
  const built = await fs.readFile(recordFile).then(JSON.parse, () => null);
  const fingerprint = await fingerprintSources();
  if (built?.fingerprint === fingerprint) return;

  const { SENTRY_DSN } = process.env;
  const origins = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  await ensureInstalled(MOBILE);
  announce("Building the web app. The first time takes about two minutes.");
  await expo(["export", "--platform", "web", "--output-dir", output], { stdio: PROGRESS, env: PHONE_ONLY });
  await preloadFonts(output);
  announce("Compressing it.");
  await Promise.all((await filesIn(output)).filter((file) => COMPRESSIBLE.test(file)).map(precompress));
  await fs.writeFile(recordFile, JSON.stringify({ fingerprint, origins }));
}
