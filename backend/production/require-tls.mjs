import { refusals } from "../http/refusals.mjs";

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

const neverLeftThisMachine = ({ socket, headers }) =>
  LOOPBACK.test(socket.remoteAddress) && !headers["x-forwarded-proto"];

/** Refuses what reached the proxy as plain HTTP, or came round it. A load balancer may still ask for /health. */
export function requireTls(app) {
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("strict-transport-security", "max-age=31536000");
    if (request.protocol === "https" || neverLeftThisMachine(request) || request.url === "/health") return done();
    done(refusals.forbidden({ message: "Use HTTPS." }));
  });
}
