import { Refusal } from "./refusal.mjs";
import { refusals } from "./refusals.mjs";

// A full, locked or unreachable database, as SQLite, the socket and PostgreSQL name it.
const OUTAGE_CODE = /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOST)|08|53|57P|40P01)/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

function invalidInput({ validation: [problem], validationContext, message }) {
  if (validationContext === "params") return refusals.not_found();
  const path = [...problem.instancePath.split("/"), problem.params.missingProperty].filter(Boolean);
  return refusals.invalid_request({ message, field: path.join(".") || undefined });
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error);
  if (error.statusCode === 404 || error.statusCode === 414) return refusals.not_found();
  if (error.statusCode === 413) return refusals.too_large();
  if (error.statusCode === 429) return refusals.rate_limited();
  if (error.statusCode >= 400 && error.statusCode < 500) return refusals.invalid_request({ message: error.message });
  if (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)) return refusals.unavailable();
  return refusals.server_error();
}

export function answerError(error, request, reply) {
  const { status, body } = refusalFor(error);
  if (status >= 500 && !(error instanceof Refusal)) request.log.error({ err: error }, "request failed");
  if (body.error.retryInSec) reply.header("retry-after", body.error.retryInSec);
  reply.code(status).type("application/json").send(body);
}
