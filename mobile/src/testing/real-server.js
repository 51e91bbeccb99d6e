import { fork } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import axios from "axios";

/** Starts the real backend and sends the app's requests to it. `driver(method, url, body)` acts as its one driver. */
export async function startRealServer() {
  const child = fork(path.join(__dirname, "world-process.mjs"), { execArgv: [] });
  const [{ url, driverToken }] = await once(child, "message");

  async function overHttp(config) {
    const address = url + axios.getUri({ ...config, baseURL: "" });
    const request = http.request(address, { method: config.method, headers: config.headers.toJSON(), agent: false });
    const [response] = await once(request.end(config.data), "response");
    return { status: response.statusCode, headers: response.headers, data: await text(response), config };
  }
  axios.defaults.adapter = overHttp;

  return {
    async driver(method, route, data) {
      const response = await axios({ method, url: route, data, headers: { authorization: `Bearer ${driverToken}` } });
      expect(response).toMatchObject({ status: 200 });
      return response.data;
    },
    async stop() {
      child.disconnect();
      await once(child, "exit");
    }
  };
}
