import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../../../rules/india-time.mjs";
import { runSweep } from "../../sweep.mjs";
import { tripRequest } from "../../testing/samples.mjs";
import { grantOperator, revokeOperator } from "../operators.mjs";
import { startProduction } from "./production.mjs";

const PHONE = "9876543210";
const PROXY = "10.0.0.1";

const throughProxy = (client, protocol = "https") => ({
  remoteAddress: PROXY,
  headers: { "x-forwarded-for": client, "x-forwarded-proto": protocol }
});
const booking = tripRequest({ clientRequestId: "one", fareEstimate: 460 });

test("nothing of the demo is there: no fixed code, switches, operator or test processor", async (t) => {
  const { anonymous, ctx, kannel, signIn } = await startProduction(t);
  assert.deepEqual(await anonymous.get("/health"), { ok: true });
  for (const url of ["clock", "network", "simulation", "payments/1"]) {
    await anonymous.refused("not_found", "POST", `/demo/${url}`, {});
  }
  assert.equal((await signIn("9000000001")).user.role, null);
  for (const phone of ["9000000002", "9000000003"]) await signIn(phone);
  assert.ok(new Set(kannel.messages.map(({ text }) => text)).size > 1);
  assert.equal(ctx.processor, null);
});

test("behind a proxy, only what reached it over TLS is served", async (t) => {
  const { app } = await startProduction(t);
  const status = async (request) => (await app.inject({ url: "/me", ...request })).statusCode;
  assert.equal(await status(throughProxy("203.0.113.5")), 401);
  assert.equal(await status(throughProxy("203.0.113.5", "http")), 403);
  assert.equal(await status({ ...throughProxy("203.0.113.5"), remoteAddress: "10.0.0.2" }), 403);
  assert.equal(await status({ remoteAddress: PROXY }), 403);
  assert.equal(await status({ remoteAddress: PROXY, url: "/health" }), 200);
});

test("an API reply carries HSTS and nosniff, and none of the page's or the limiter's headers", async (t) => {
  const { headers } = await (await startProduction(t)).app.inject("/health");
  assert.equal(headers["strict-transport-security"], "max-age=31536000");
  assert.equal(headers["x-content-type-options"], "nosniff");
  assert.deepEqual(
    Object.keys(headers).filter((name) => /policy|ratelimit/.test(name)),
    []
  );
});

test("the sign-in limit counts by address across instances, for an hour", async (t) => {
  const { servers, ctx, clock } = await startProduction(t, { instances: 2, SIGN_IN_HOURLY_LIMIT: "2" });
  let calls = 0;
  const call = (step, client) =>
    servers[++calls % 2].app.inject({
      method: "POST",
      url: `/auth/otp/${step}`,
      payload: { phone: String(9_800_000_000 + calls), code: "000000" },
      ...throughProxy(client)
    });

  for (const client of ["2001:db8::1", "2001:db8::2"]) assert.equal((await call("request", client)).statusCode, 200);
  // The same network, also when the caller writes another address in front of the proxy's.
  const refused = await call("request", "198.51.100.1, 2001:db8::3");
  assert.deepEqual([refused.statusCode, refused.json().error.retryInSec], [429, 1800]);
  assert.equal((await call("request", "203.0.113.6")).statusCode, 200);

  for (let tries = 0; tries < 10; tries++) assert.equal((await call("verify", "203.0.113.6")).statusCode, 400);
  assert.equal((await call("verify", "203.0.113.6")).statusCode, 429);

  clock.now += HOUR;
  await runSweep(ctx);
  assert.deepEqual(await ctx.db.selectFrom("hourlyCounts").selectAll().execute(), []);
  assert.equal((await call("request", "2001:db8::1")).statusCode, 200);
});

test("one user's flood is refused without slowing a neighbour on the same address", async (t) => {
  const { signIn } = await startProduction(t, { LOG_LEVEL: "error" });
  const [noisy, neighbour] = [await signIn(PHONE), await signIn("9876543211")];
  // The limiter's minute runs on the real clock.
  const now = Date.now();
  t.mock.method(Date, "now", () => now);
  for (let calls = 0; calls < 300; calls++) {
    await noisy.get("/me");
    await noisy.refused("forbidden", "GET", "/offers");
  }
  assert.equal((await noisy.refused("rate_limited", "GET", "/me")).retryInSec, 60);
  await neighbour.get("/me");
});

test("the office's number is given as it can be dialled, and only if it is set", async (t) => {
  const healthWith = async (env) => (await startProduction(t, env)).anonymous.get("/health");
  assert.deepEqual(await healthWith({ OFFICE_PHONE: "098765 43210" }), { ok: true, officePhone: "+919876543210" });
  assert.deepEqual(await healthWith({}), { ok: true });
});

test("logs are JSON lines with no phone number, code, token, search or place", async (t) => {
  const { ctx, kannel, lines, signIn, anonymous } = await startProduction(t, { LOG_LEVEL: "debug" });
  const rider = await signIn(PHONE, { role: "rider" });
  await rider.post("/bookings", booking);
  await rider.get("/places?q=Haidargarh");
  await anonymous.send("GET", `/t/${rider.token}`);
  await anonymous.send("GET", `/nowhere/${PHONE}`);
  const code = kannel.codeSentTo(PHONE);
  const err = Object.assign(new Error(`bad value "98765 43210" or ${code}`), { detail: `Key (phone)=(+91${PHONE})` });
  ctx.log.error({ err }, "sweep failed");

  const entries = lines.map((line) => JSON.parse(line)).map(({ pid, hostname, userId, ...entry }) => entry);
  assert.ok(entries.some(({ req, res }) => req?.route === "/bookings" && res.status === 200));
  assert.match(entries.at(-1).err.stack, /^Error: bad value "…" or …\n +at /);
  for (const secret of [PHONE, code, rider.token, "Haidargarh"])
    assert.ok(!JSON.stringify(entries).includes(secret), secret);
});

test("granting and revoking the operator's role take effect at once", async (t) => {
  const { ctx, clock, signIn } = await startProduction(t);
  const before = await signIn(PHONE, { role: "rider" });
  assert.equal(await grantOperator(ctx, "098765-43210"), `+91${PHONE}`);
  await before.refused("unauthorized", "GET", "/me");

  clock.now += HOUR;
  const operator = await signIn(PHONE);
  await grantOperator(ctx, PHONE);
  await operator.get("/operator/drivers");
  await revokeOperator(ctx, PHONE);
  await operator.refused("unauthorized", "GET", "/operator/drivers");

  clock.now += HOUR;
  await (await signIn(PHONE)).refused("forbidden", "GET", "/operator/drivers");
  await assert.rejects(revokeOperator(ctx, PHONE), /not an operator/);
});

test("a number that is malformed, or has trips of its own, is not made an operator", async (t) => {
  const { ctx, signIn } = await startProduction(t);
  const rider = await signIn(PHONE, { role: "rider" });
  await rider.post("/bookings", booking);
  await assert.rejects(grantOperator(ctx, PHONE), /has booked or applied as a rider/);
  await assert.rejects(grantOperator(ctx, "12345"), /not a 10-digit/);
  assert.equal((await rider.get("/me")).role, "rider");
});
