import { crc32 } from "node:zlib";
import compress from "@fastify/compress";
import etag from "@fastify/etag";
import { answerError } from "./errors.mjs";
import { keepInStep } from "./in-step.mjs";
import { refusals } from "./refusals.mjs";
import { compileValidator } from "./validation.mjs";

export const JSON_LIMIT = 64 * 1024;

/** What holds for every route: validation, the shape of a refusal, and few bytes on the wire. */
export async function applyConventions(app) {
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw refusals.not_found();
  });
  app.decorateRequest("token", null).decorateRequest("user", null);

  // Many clients name JSON as the type of a request that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeContentTypeParser(["application/json", "text/plain"]);
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    parseJson(request, body || "{}", done)
  );

  app.addHook("onRequest", keepInStep);
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "private, no-cache").header("x-content-type-options", "nosniff");
    done();
  });
  await app.register(etag, { hashFn: (payload) => `${payload.length}-${crc32(payload).toString(36)}` });
  // Most replies are about a kilobyte, and setting up zlib's default 256 KB of tables costs more than deflating them.
  const zlibOptions = { windowBits: 12, memLevel: 4, chunkSize: 2048 };
  await app.register(compress, { encodings: ["gzip"], threshold: 400, zlibOptions, globalDecompression: false });
}
