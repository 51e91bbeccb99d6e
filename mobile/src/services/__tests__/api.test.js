import Constants from "expo-constants";

import { reply, scriptServer } from "@/testing/scripted-server";
import { api, imageSource, setApiSession } from "../api";
import { serverNow, useClock } from "../clock";
import { linkQuality, useLinkQuality } from "../link-quality";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const HOUR = 3_600_000;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-03-10T04:30:00Z") });
  Constants.expoConfig.extra.apiUrl = "https://taxi.example/";
  useLinkQuality.setState(useLinkQuality.getInitialState());
  useClock.setState({ offsetMs: 0 });
  setApiSession("secret");
});

afterEach(() => {
  jest.useRealTimers();
  global.__DEV__ = true;
});

test("a release build sends nothing to a plain-HTTP server", async () => {
  const server = scriptServer({ "get /me": { id: "u1" } });
  global.__DEV__ = false;
  await expect(api.get("/me")).resolves.toEqual({ id: "u1" });
  Constants.expoConfig.extra.apiUrl = "http://taxi.example";
  await expect(api.get("/me")).rejects.toMatchObject({ code: "insecure_server" });
  expect(server.requests).toHaveLength(1);
});

test("the token goes with our own photos only", () => {
  expect(imageSource("/uploads/1")).toEqual({
    uri: "https://taxi.example/uploads/1",
    headers: { Authorization: "Bearer secret" }
  });
  expect(imageSource("https://other.example/1")).toEqual({ uri: "https://other.example/1" });
});

test("an unchanged poll is answered from memory, but never for the next user", async () => {
  const server = scriptServer({
    "get /offers": ({ headers }) =>
      headers["If-None-Match"] ? reply(304, "") : reply(200, { items: [] }, { etag: "a" })
  });
  const first = await api.get("/offers");
  expect(await api.get("/offers")).toBe(first);
  setApiSession("another");
  await api.get("/offers");
  expect(server.requests.map(({ headers }) => headers["If-None-Match"])).toEqual([undefined, "a", undefined]);
});

test("an answer that outlives its session reaches nobody, and cannot end the next one", async () => {
  const onExpired = jest.fn();
  scriptServer({
    "get /me"() {
      setApiSession("another", onExpired);
      return reply(401, { error: { code: "unauthorized" } });
    }
  });
  await expect(api.get("/me")).rejects.toMatchObject({ code: "session_changed" });
  expect(onExpired).not.toHaveBeenCalled();
});

test("a phone whose clock is an hour wrong learns the server's", async () => {
  scriptServer({ "get /health": reply(200, {}, { date: new Date(Date.now() - HOUR).toUTCString() }) });
  await api.get("/health");
  expect(serverNow()).toBe(Date.now() - HOUR);
});

test.each([
  ["a carrier's page", reply(200, "<p>Recharge now</p>", { "content-type": "text/html" }), "unreachable", "offline"],
  ["a proxy with no server behind it", reply(502, "Bad Gateway"), "unreachable", "offline"],
  ["the server's own 503", reply(503, { error: { code: "sms_failed" } }), "sms_failed", "online"],
  ["a crash", reply(500, ""), "server_error", "online"]
])("%s is told apart", async (_, answer, code, quality) => {
  scriptServer({ "post /ratings": answer });
  await expect(api.post("/ratings", {})).rejects.toMatchObject({ code });
  expect(linkQuality()).toBe(quality);
});

test("the link is weak while half of the last six answers were slow, and one outage alone is not weakness", async () => {
  const server = scriptServer({ "get /health": {} });
  async function qualitiesAfter(count, trouble) {
    Object.assign(server, { isDown: false, delayMs: 0 }, trouble);
    const qualities = [];
    while (qualities.length < count) {
      await Promise.all([api.get("/health").catch(() => {}), jest.advanceTimersByTimeAsync(1000)]);
      qualities.push(linkQuality());
    }
    return qualities.join(" ");
  }
  expect(await qualitiesAfter(3, { delayMs: 800 })).toBe("online online weak");
  expect(await qualitiesAfter(6)).toBe("weak weak weak online online online");
  expect(await qualitiesAfter(4, { isDown: true })).toBe("offline offline offline offline");
  expect(await qualitiesAfter(1)).toBe("online");
});
