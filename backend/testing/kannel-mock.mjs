import { once } from "node:events";
import http from "node:http";

const PASSWORD = "p&ss w+rd";

/** Answers as Kannel 1.4.5 was seen to. `state` is "up", "link-down" or "silent". `env` points `serve` at it. */
export async function startKannelMock() {
  const server = http.createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://kannel");
    if (mock.state === "silent") return;
    if (pathname !== "/cgi-bin/sendsms") return response.writeHead(404).end("Unknown request.");
    if (searchParams.get("password") !== PASSWORD)
      return response.writeHead(403).end("Authorization failed for sendsms");
    mock.messages.push(Object.fromEntries(searchParams));
    response.writeHead(202).end(mock.state === "up" ? "0: Accepted for delivery" : "3: Queued for later delivery");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const mock = {
    server,
    state: "up",
    messages: [],
    env: {
      KANNEL_URL: `http://127.0.0.1:${server.address().port}`,
      KANNEL_USERNAME: "taxi",
      KANNEL_PASSWORD: PASSWORD,
      SMS_SENDER_ID: "GAONTX",
      DLT_ENTITY_ID: "none"
    },
    codeSentTo: (phone) => mock.messages.findLast(({ to }) => to.endsWith(phone)).text.match(/\d{6}/)[0],
    close() {
      server.close();
      server.closeAllConnections();
    }
  };
  return mock;
}
