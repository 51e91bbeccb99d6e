import axios from "axios";

/**
 * Answers the app's requests from `routes`, keyed like "get /fares": a body, or a function of the request that gives
 * one or `reply(...)`. Set `isDown` or `delayMs` to spoil the link.
 */
export function scriptServer(routes) {
  const server = {
    routes,
    isDown: false,
    delayMs: 0,
    requests: [],
    sent: (route) => server.requests.filter((request) => request.route === route)
  };
  axios.defaults.adapter = async (config) => {
    const route = `${config.method} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers, at: Date.now() };
    server.requests.push(request);
    if (server.delayMs) await new Promise((resolve) => setTimeout(resolve, server.delayMs));
    if (server.isDown) throw new Error("Network Error");
    const handler = server.routes[route] ?? reply(404, { error: { code: "not_found" } });
    const answer = typeof handler === "function" ? await handler(request) : handler;
    // Through JSON, so that no two answers share an object, as on a real link.
    return { ...JSON.parse(JSON.stringify(answer.isReply ? answer : reply(200, answer))), config };
  };
  return server;
}

export const reply = (status, data, headers = {}) => ({ isReply: true, status, data, headers });
