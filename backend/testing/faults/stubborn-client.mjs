import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

const PAUSE_MS = 100;
const SHARE_SENT_TWICE = 0.1;

/** Calls as the app's queue does: any instance, again and again with one `clientRequestId`, until it is answered. */
export function createStubbornClient({ cluster, random, signal, tally }, token) {
  async function attempt(method, path, body) {
    const urls = cluster.urls();
    if (urls.length === 0) return null;
    const isJson = body && !(body instanceof FormData);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { "content-type": "application/json" })
    };
    try {
      const url = urls[Math.floor(random() * urls.length)] + path;
      const response = await fetch(url, { method, headers, body: isJson ? JSON.stringify(body) : body });
      return { status: response.status, body: await response.json() };
    } catch {
      tally.brokenRequests++;
      return null;
    }
  }

  async function insist(method, path, body) {
    for (;;) {
      signal.throwIfAborted();
      const answer = await attempt(method, path, body);
      if (answer?.status === 503) tally.unavailable++;
      else if (answer?.status >= 500) throw new Error(`${method} ${path} answered ${answer.status}`);
      else if (answer && answer.status !== 429) return answer.body;
      await setTimeout(PAUSE_MS);
    }
  }

  /** Gives the record. A refusal throws, unless its code is among `expected`: then it gives null. */
  async function call(method, path, body, expected = []) {
    const answer = await insist(method, path, body);
    if (!answer.error) return answer;
    if (expected.includes(answer.error.code)) return null;
    throw new Error(`${method} ${path} was refused: ${JSON.stringify(answer.error)}`);
  }

  async function write(method, path, body, expected) {
    const copies = random() < SHARE_SENT_TWICE ? 2 : 1;
    const answers = await Promise.all(Array.from({ length: copies }, () => call(method, path, body, expected)));
    tally.writes++;
    return answers.find(Boolean) ?? null;
  }

  return {
    call,
    get: (path) => call("GET", path),
    post: (path, body, expected) => write("POST", path, { clientRequestId: randomUUID(), ...body }, expected),
    upload(bytes) {
      const form = new FormData();
      form.append("file", new Blob([bytes]), "photo");
      return write("POST", `/uploads?clientRequestId=${randomUUID()}`, form);
    },
    pause: () => setTimeout(PAUSE_MS, null, { signal })
  };
}
