// The real SDK, posting to a server of our own on loopback.
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { renderHook, waitFor } from "@testing-library/react-native";
import { reportCrash, startCrashReports, useBookingTag } from "../crash-reports";
import { loadSentry } from "../sentry-sdk";

jest.mock("../sentry-sdk", () => ({ loadSentry: jest.fn(async () => require("sentry-expo")) }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { version: "1.0.0", extra: {} }, executionEnvironment: "bare" },
  ExecutionEnvironment: { Bare: "bare" }
}));

const PATIENCE = { timeout: 30_000 };
const received = [];
const server = http.createServer(async (request, response) => {
  received.push({ url: request.url, body: await text(request) });
  response.end("{}");
});

// The presets replace the phone's networking with mocks that send nothing.
const overLoopback = (url, { method, body }) =>
  new Promise((resolve, reject) => {
    const answer = ({ statusCode }) => resolve({ status: statusCode, headers: new Map() });
    http
      .request(url, { method, agent: false }, (response) => answer(response.resume()))
      .on("error", reject)
      .end(body);
  });

const phoneHandler = jest.fn();
const hermes = { Promise, enablePromiseRejectionTracker: jest.fn() };

async function reportOf(crash) {
  received.length = 0;
  await crash();
  await waitFor(() => expect(received).toHaveLength(1), PATIENCE);
  const [{ url, body }] = received;
  return { url, body, event: JSON.parse(body.split("\n")[2]) };
}

test("without a DSN the SDK is never loaded", async () => {
  await startCrashReports();
  await reportCrash(new Error("Unheard"));
  expect(loadSentry).not.toHaveBeenCalled();
});

describe("with a DSN", () => {
  let sentry;

  beforeAll(async () => {
    await once(server.listen(0, "127.0.0.1"), "listening");
    global.fetch = jest.fn(overLoopback);
    global.HermesInternal = hermes;
    ErrorUtils.setGlobalHandler(phoneHandler);
    sentry = await startCrashReports(`http://key@127.0.0.1:${server.address().port}/42`);
  });

  afterAll(async () => {
    await sentry.close();
    server.close();
  });

  test("an unhandled error is sent with the booking's id, and still reaches the phone's own handler", async () => {
    renderHook(() => useBookingTag("booking-7")).unmount();
    const error = new TypeError("fare is undefined");
    const { url, event } = await reportOf(() => ErrorUtils.getGlobalHandler()(error, true));

    expect(url).toMatch(/^\/api\/42\/envelope\//);
    expect(event.exception.values[0]).toMatchObject({ type: "TypeError", value: "fare is undefined" });
    expect(event.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
    expect(event.tags).toEqual({ bookingId: "booking-7" });
    await waitFor(() => expect(phoneHandler).toHaveBeenCalledWith(error, true), PATIENCE);
  });

  test("a rejection that Hermes finds unhandled is sent, and Hermes' own Promise stays in place", async () => {
    const [{ onUnhandled }] = hermes.enablePromiseRejectionTracker.mock.lastCall;
    const { event } = await reportOf(() => onUnhandled(1, new RangeError("no such seat")));
    expect(event.exception.values[0]).toMatchObject({ type: "RangeError", value: "no such seat" });
    expect(Promise).toBe(hermes.Promise);
  });

  test.each(["tel:+919876543210", "98765 43210", "+91 (98765) 432-10", "९८७६५ ४३२१०", "tel:%2B91%2098765%2043210"])(
    "%s in an error's text is not sent",
    async (phone) => {
      const { body, event } = await reportOf(() => reportCrash(new Error(`Could not open ${phone} at step 3`)));
      expect(event.exception.values[0].value).toMatch(/^Could not open .*\[number\] at step 3$/);
      expect(body).not.toMatch(/98765|९८७६५/);
    }
  );

  test("nor is a number in a breadcrumb, an extra, the user or a thrown object", async () => {
    const phone = "+919876543210";
    sentry.addBreadcrumb({ message: phone });
    sentry.setExtra("typed", phone);
    sentry.setUser({ id: phone });
    const { body } = await reportOf(() => reportCrash({ phone, config: { data: { phone } } }));
    expect(body).not.toContain("9876543210");
  });

  test("when Sentry is unreachable the report is dropped without a word", async () => {
    const spoken = ["error", "warn", "log"].map((level) => jest.spyOn(console, level));
    await once(server.close(), "close");
    global.fetch.mockClear();
    await reportCrash(new Error("Lost"));
    await sentry.flush();
    await expect(global.fetch.mock.results[0].value).rejects.toMatchObject({ code: "ECONNREFUSED" });
    for (const spy of spoken) expect(spy).not.toHaveBeenCalled();
  });
});
