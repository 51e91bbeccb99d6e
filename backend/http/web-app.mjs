import fs from "node:fs/promises";
import path from "node:path";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { refusals } from "./refusals.mjs";

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\./;

function cachingOf(file) {
  if (HASHED_NAME.test(file)) return "public, max-age=31536000, immutable";
  // A browser would ask for the icon again at every change of screen.
  return file === "favicon.ico" ? "public, max-age=86400" : "no-cache";
}

/** The other hosts that the build was told to call, as scripts/web-build.mjs records them. */
async function originsCalledBy(webDir, files) {
  if (!files.has("build.json")) return [];
  return JSON.parse(await fs.readFile(path.join(webDir, "build.json"), "utf8")).origins;
}

const securityHeaders = (origins) => ({
  // Production sets it on every reply; the demo is plain HTTP.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A photo is a blob or a data URI until it is uploaded.
      imgSrc: ["'self'", "data:", "blob:"],
      connectSrc: ["'self'", "data:", "blob:", ...origins],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"]
    }
  }
});

/** Serves the web build in `webDir`, if there is one, under /app/. Its headers stay off the rest of the server. */
export async function webAppRoutes(app, { webDir }) {
  if (!webDir) return;
  const entries = await fs.readdir(webDir, { recursive: true });
  const files = new Set(entries.filter(path.extname).map((file) => file.replaceAll(path.sep, "/")));

  await app.register(helmet, securityHeaders(await originsCalledBy(webDir, files)));
  await app.register(staticFiles, {
    root: path.resolve(webDir),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    acceptRanges: false
  });

  const hidden = { schema: { hide: true }, compress: false };
  for (const url of ["/", "/app"]) app.get(url, hidden, (_request, reply) => reply.redirect("/app/"));

  app.get("/app/*", hidden, (request, reply) => {
    const asked = request.params["*"];
    // A script of an older build must fail as missing, not be answered with the page.
    if (!files.has(asked) && /^(_expo|assets)\//.test(asked)) throw refusals.not_found();
    const file = files.has(asked) ? asked : "index.html";
    return reply.header("cache-control", cachingOf(file)).sendFile(file);
  });
}
