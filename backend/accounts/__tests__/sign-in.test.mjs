import assert from "node:assert/strict";
import test from "node:test";
import { DAY, HOUR, MINUTE, SECOND } from "../../../rules/india-time.mjs";
import { startWorld } from "../../testing/world.mjs";

const phone = "9876543210";
const request = (world, typed = phone) => world.anonymous.post("/auth/otp/request", { phone: typed });
const verify = (world, code = "123456") => world.anonymous.post("/auth/otp/verify", { phone, code });
const refuseCode = (world, code) =>
  world.anonymous.refused("invalid_code", "POST", "/auth/otp/verify", { phone, code });
const refuseRequest = (world, code) => world.anonymous.refused(code, "POST", "/auth/otp/request", { phone });

test("a new number gets an SMS, a session and no role, and its code works once", async (t) => {
  const world = await startWorld(t);
  assert.deepEqual(await request(world, "+91 ९८७६५-४३२१०"), { resendInSec: 30 });
  assert.match(world.sentSms[0].text, /कोड 123456/);
  assert.doesNotMatch(JSON.stringify(await world.ctx.db.selectFrom("signInCodes").selectAll().execute()), /123456/);
  const { user } = await verify(world, "१२३ ४५६");
  assert.deepEqual([user.phone, user.role], ["+919876543210", null]);
  await refuseCode(world, "123456");
  await world.anonymous.refused("invalid_phone", "POST", "/auth/otp/request", { phone: "98765432101" });
});

test("a code lasts 5 minutes or 5 wrong tries", async (t) => {
  const world = await startWorld(t);
  await request(world);
  await world.advance(5 * MINUTE);
  await refuseCode(world, "123456");

  await request(world);
  for (let tries = 0; tries < 5; tries++) await refuseCode(world, "000000");
  await refuseCode(world, "123456");

  await world.advance(30 * SECOND);
  await request(world);
  for (let tries = 0; tries < 4; tries++) await refuseCode(world, "000000");
  await world.advance(5 * MINUTE - 1);
  assert.ok((await verify(world)).token);
});

test("a number gets a code every 30 seconds, and five an hour", async (t) => {
  const world = await startWorld(t);
  await request(world);
  await world.advance(30 * SECOND - 1);
  assert.equal((await refuseRequest(world, "rate_limited")).status, 429);
  await world.advance(1);
  for (let sent = 1; sent < 5; sent++) {
    await request(world);
    await world.advance(30 * SECOND);
  }
  assert.equal((await refuseRequest(world, "rate_limited")).retryInSec, 3450);
  await world.advance(3450 * SECOND);
  await request(world);
});

test("a code that could not be sent can be asked for again at once", async (t) => {
  const world = await startWorld(t);
  const send = t.mock.method(world.ctx.sms, "send");
  send.mock.mockImplementationOnce(() => Promise.reject(new Error("gateway down")));
  assert.equal((await refuseRequest(world, "sms_failed")).status, 503);
  await refuseCode(world, "123456");
  await request(world);
  assert.ok((await verify(world)).token);
});

test("a session lasts 90 days from its last use, or until sign-out", async (t) => {
  const world = await startWorld(t);
  const [rider, leaver] = [await world.rider(), await world.rider()];
  await leaver.post("/auth/logout");
  await leaver.refused("unauthorized", "GET", "/me");
  for (let times = 0; times < 2; times++) {
    await world.advance(90 * DAY - HOUR);
    await rider.get("/me");
  }
  await world.advance(90 * DAY);
  await rider.refused("unauthorized", "GET", "/me");
  assert.deepEqual(await world.ctx.db.selectFrom("sessions").selectAll().execute(), []);
});

test("a user chooses rider or driver until the first booking or application, and never operator", async (t) => {
  const world = await startWorld(t);
  const user = await world.signIn(phone, { role: "driver" });
  await user.refused("forbidden", "PATCH", "/me", { role: "operator" });
  await user.patch("/me", { role: "rider" });
  await world.book(user);
  await user.refused("role_locked", "PATCH", "/me", { role: "driver" });
  await (await world.applicant()).refused("role_locked", "PATCH", "/me", { role: "rider" });
  await (await world.operator()).refused("forbidden", "PATCH", "/me", { role: "rider" });
  assert.equal((await user.patch("/me", { name: " सुनीता ", language: "en" })).name, "सुनीता");
});

test("a code that could not be sent counts against the number only if it was guessed at", async (t) => {
  const world = await startWorld(t);
  const phone = world.newPhone();
  const request = async () => (await world.anonymous.send("POST", "/auth/otp/request", { phone })).json().error.code;
  const gateway = t.mock.method(world.ctx.sms, "send", () => Promise.reject(new Error("gateway down")));
  assert.deepEqual([await request(), await request()], ["sms_failed", "sms_failed"]);

  gateway.mock.mockImplementation(async () => {
    await world.anonymous.send("POST", "/auth/otp/verify", { phone, code: "000000" });
    throw new Error("gateway timed out");
  });
  assert.deepEqual([await request(), await request()], ["sms_failed", "rate_limited"]);
});
