import { LogController } from "fastify";
import pino from "pino";

// Six digits are a code and ten a phone number, however they are spaced.
const withoutNumbers = (text) => text?.replace(/\d(?:[ -]?\d){5,}/g, "…");

const serializers = {
  // PostgreSQL's errors repeat the refused row in their other fields.
  err: (error) => ({ code: error.code ?? error.body?.error.code, stack: withoutNumbers(error.stack) }),
  // The pattern, never the URL: that holds share tokens, searches and coordinates.
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode })
};

/** JSON lines, which hold no phone number, code or token. */
export const createLog = (level, destination) =>
  pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);

const POSTS_THAT_KEEP_NOTHING = ["/drivers/:id/location", "/fares/estimate"];

const isRoutine = (request, { statusCode }) =>
  statusCode < 400 && (request.method === "GET" || POSTS_THAT_KEEP_NOTHING.includes(request.routeOptions.url));

/** One line for each write and refusal. Polls and positions, which are nearly all requests, only at `debug`. */
export class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, request, reply) {
    const level = isRoutine(request, reply) ? "debug" : "info";
    if (!request.log.isLevelEnabled(level)) return;
    const line = { req: request, res: reply, userId: request.user?.id, ms: Math.round(reply.elapsedTime) };
    request.log[level]({ ...line, ...(err && { err }) }, "answered");
  }

  // Fastify's own lines for these two quote the URL.
  replyAlreadySent(_error, request) {
    request.log.warn({ req: request }, "reply already sent");
  }

  headersAlreadySent(error, request) {
    this.replyAlreadySent(error, request);
  }
}
