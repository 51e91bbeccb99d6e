import assert from "node:assert/strict";
import test from "node:test";
import { tripRequest } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

const JSON_TYPE = { "content-type": "application/json" };

test("a malformed, oversized or misdirected request gets the contract's refusal", async (t) => {
  const rider = await (await startWorld(t)).rider();
  const cases = [
    [400, "invalid_request", "PATCH", "/me", "{", JSON_TYPE],
    [400, "invalid_request", "PATCH", "/me", "[]", JSON_TYPE],
    [400, "invalid_request", "PATCH", "/me", '{"__proto__":{"role":"operator"}}', JSON_TYPE],
    [400, "invalid_request", "PATCH", "/me", "[".repeat(30_000) + "]".repeat(30_000), JSON_TYPE],
    [400, "invalid_request", "PATCH", "/me", "name=x", { "content-type": "text/plain" }],
    [413, "too_large", "PATCH", "/me", JSON.stringify({ name: "x".repeat(64 * 1024) }), JSON_TYPE],
    [400, "invalid_request", "GET", "/bookings?cursor=a.b.c"],
    [400, "invalid_request", "GET", "/bookings/%E0%A4"],
    [404, "not_found", "GET", "/bookings/%00"],
    [404, "not_found", "GET", `/bookings/${"x".repeat(500)}`],
    [404, "not_found", "GET", "/nowhere"]
  ];
  for (const [status, code, ...request] of cases) {
    const response = await rider.send(...request);
    assert.deepEqual([response.statusCode, response.json().error.code], [status, code], request[1]);
  }
  assert.equal((await rider.send("PATCH", "/me", "", JSON_TYPE)).json().name, "Test Rider");
});

test("a booking sent together with a deletion or a change of role never outlives it", async (t) => {
  const world = await startWorld(t);
  const trip = tripRequest({ clientRequestId: "one", fareEstimate: 460 });
  for (const change of [
    ["POST", "/me/deletion"],
    ["PATCH", "/me", { role: "driver" }]
  ]) {
    const rider = await world.rider();
    const responses = await Promise.all([rider.send(...change), rider.send("POST", "/bookings", trip)]);
    assert.equal(responses.filter(({ statusCode }) => statusCode === 200).length, 1, change[1]);
  }
});
