import multipart from "@fastify/multipart";
import { refusals as general } from "../http/refusals.mjs";
import { actOnce } from "../http/replays.mjs";
import { read, route } from "../http/routes.mjs";
import { filledText, object, oneOf, string } from "../http/schemas.mjs";
import { cleanImage } from "./images.mjs";
import { refusals } from "./refusals.mjs";
import { readUpload, saveUpload, urlOfUpload } from "./store.mjs";

const LIMITS = { fileSize: 8 * 1024 * 1024, files: 1, fields: 4, fieldSize: 100 };

async function receiveForm(request) {
  const form = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === "file") form[part.fieldname] = await part.toBuffer();
      else if (part.fieldname === "clientRequestId") form.clientRequestId = part.value;
    }
  } catch (error) {
    // Anything else is a body that is not multipart, is cut off, or has too many parts.
    throw error.code === "FST_REQ_FILE_TOO_LARGE" ? general.too_large() : refusals.invalid_image({ field: "file" });
  }
  if (!form.file) throw refusals.invalid_image({ field: "file" });
  return form;
}

export async function uploadRoutes(app) {
  const repeatKey = object({}, { clientRequestId: filledText(100) });
  await app.register(multipart, { limits: LIMITS });

  // Not a `write`: decoding takes too long to hold a transaction for.
  route(app, "POST", "/uploads", {
    summary: "Store a photo: multipart, with one JPEG, PNG or WebP of up to 8 MB in `file`",
    query: repeatKey,
    reply: object({ url: string }),
    answer: async (ctx, request) => {
      const { user, query } = request;
      if (user.deletionRequestedAt) throw general.deletion_pending();
      const { file, clientRequestId = query.clientRequestId } = await receiveForm(request);
      if (!request.validateInput({ clientRequestId }, repeatKey, "body")) {
        throw general.invalid_request({ field: "clientRequestId" });
      }
      const image = await cleanImage(file);
      const key = { userId: user.id, clientRequestId, route: "POST /uploads" };
      return { url: urlOfUpload(await actOnce(ctx, key, (ctx) => saveUpload(ctx, user.id, image))) };
    }
  });

  read(app, "/uploads/:id", {
    summary: "A photo as JPEG, for its uploader, an operator, or a rider whose trip shows it",
    query: object({}, { size: oneOf(["small", "large"]) }),
    reply: null,
    answer: async (ctx, { user, params, query }, reply) => {
      const jpeg = await readUpload(ctx, user, params.id, query.size ?? "large");
      // A photo never changes, but a browser must not hand it to the next person who signs in.
      reply.type("image/jpeg").header("cache-control", "private, max-age=86400, immutable");
      reply.header("vary", [reply.getHeader("vary"), "authorization"].filter(Boolean).join(", "));
      return jpeg;
    }
  });
}
