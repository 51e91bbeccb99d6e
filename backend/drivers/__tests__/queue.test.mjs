import assert from "node:assert/strict";
import { test } from "node:test";
import { concernsOf } from "../../../rules/driver-papers.mjs";
import { MINUTE } from "../../../rules/india-time.mjs";
import { seedApplicants } from "../../demo/sample-drivers.mjs";
import { openDesk } from "./desk.mjs";

const namesOf = async (operator, query) =>
  (await operator.get(`/operator/drivers?${new URLSearchParams(query)}`)).items.map(({ name }) => name);

test("the queue is oldest first; a correction keeps its place, and a try after a decision joins the end", async (t) => {
  const { world, operator, approve, reject, resend } = await openDesk(t);
  const drivers = {};
  for (const name of ["A", "B", "C", "D"]) drivers[name] = await world.applicant({ name });
  await approve(drivers.A);
  await reject(drivers.B);
  assert.deepEqual(await namesOf(operator, { status: "rejected" }), ["B"]);
  await resend(drivers.B);
  await resend(drivers.A, { upiId: "new@bank" });
  await resend(drivers.C, { experienceYears: 3 });

  assert.deepEqual(await namesOf(operator, { status: "waiting" }), ["C", "D", "B", "A"]);
  assert.deepEqual(await namesOf(operator, { status: "pending" }), ["C", "D", "B"]);
  assert.deepEqual(await namesOf(operator, { status: "approved" }), ["A"]);
  assert.deepEqual(await operator.get("/operator/drivers/count"), { waiting: 4 });
});

test("search finds a name in either script, and a phone, licence or plate as people type it", async (t) => {
  const { world, operator, resend } = await openDesk(t);
  const ramesh = await world.applicant({ name: "रमेश यादव", licenceNo: "DL0420110149646" });
  await resend(ramesh, { vehicle: { regNo: "MP09AB1234" } });
  await world.applicant({ name: "Imran Khan" });
  const phone = ramesh.phone.slice(3);
  const searches = {
    "रमेश यादव": ["रमेश", "Ramesh", "yadav ramesh", phone, `+91 ${phone}`, `0${phone}`, "dl-04 2011", "mp 09 ab", "१२३४"],
    "Imran Khan": ["imran", "KHAN", "इमरान", "Imr", "up 41 at"]
  };
  for (const [name, typed] of Object.entries(searches)) {
    for (const q of typed) assert.deepEqual(await namesOf(operator, { q }), [name], q);
  }
  for (const q of ["%", "_", "\\", "Suresh", "' or 1=1"]) assert.deepEqual(await namesOf(operator, { q }), [], q);
});

test("paging meets every driver once, even while the queue is worked", async (t) => {
  const { world, operator, approve } = await openDesk(t);
  const drivers = [];
  while (drivers.length < 23) drivers.push(await world.applicant());
  const first = await operator.get("/operator/drivers?status=pending");
  await approve(drivers[0]);
  const second = await operator.get(`/operator/drivers?status=pending&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ userId }) => userId),
    drivers.map(({ id }) => id)
  );
  assert.ok(!second.next);
});

test("the demo's applicants are seeded once, with photos and things to notice", async (t) => {
  const { world, operator } = await openDesk(t);
  await seedApplicants(world.ctx);
  await seedApplicants(world.ctx);
  const { items } = await operator.get("/operator/drivers?status=pending");
  assert.deepEqual(
    items.map((papers) => concernsOf(papers, world.now()).map(({ kind }) => kind)),
    [
      [],
      ["expiring", "missing"],
      ["odd_licence", "private_plate", "many_seats", "no_expiry", "missing", "missing", "missing"]
    ]
  );
  assert.equal((await operator.send("GET", items[0].permitPhotoUrl)).statusCode, 200);
});

test("an applicant who asks for deletion leaves the queue, and has their place again if they stay", async (t) => {
  const { world, operator } = await openDesk(t);
  const [leaving] = [await world.applicant({ name: "A" }), await world.applicant({ name: "B" })];
  await leaving.post("/me/deletion");
  for (const query of [{}, { status: "waiting" }, { status: "pending" }]) {
    assert.deepEqual(await namesOf(operator, query), ["B"]);
  }
  assert.deepEqual(await operator.get("/operator/drivers/count"), { waiting: 1 });

  await world.advance(MINUTE);
  await (await world.signIn(leaving.phone)).send("DELETE", "/me/deletion");
  assert.deepEqual(await namesOf(operator, { status: "waiting" }), ["A", "B"]);
});
