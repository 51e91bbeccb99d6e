// Plays random orders of everything that can happen to a trip's payment, and to the fee that it may carry.
import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { MINUTE } from "../../../rules/india-time.mjs";
import { findBooking, insertBooking, lockBooking } from "../../bookings/store.mjs";
import { newId } from "../../db/ids.mjs";
import { transact } from "../../db/transact.mjs";
import { Refusal } from "../../http/refusal.mjs";
import { startWorld } from "../../testing/world.mjs";
import { lower, refund, waive } from "../adjusting.mjs";
import { receiveWebhook } from "../attempts.mjs";
import { afterTripEnd, chargeCancelFee } from "../booking-hooks.mjs";
import { booksAsCsv } from "../books-csv.mjs";
import { listBooks } from "../books.mjs";
import { confirmPayment } from "../confirming.mjs";
import { chooseMethod, showWithCheckout } from "../paying.mjs";
import { amountDue, findPayment, lockPayment } from "../store.mjs";
import { sweepTasks } from "../sweep.mjs";
import { answerFareApproval } from "../trip-fare.mjs";

const ESTIMATE = 460;
const LIMIT = 552;

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);

// Each step gets the play (see `startPlay`), the id of the payment that it is aimed at, and a number to choose by.
const STEPS = {
  async attempt({ ctx, rider, attempts }, bookingId, choice) {
    await transact(ctx, (ctx) => chooseMethod(ctx, rider, { bookingId, method: choice % 2 ? "upi" : "card" }));
    const { checkout } = await showWithCheckout(ctx, bookingId);
    const reference = checkout?.url?.split("/").at(-1);
    if (reference) attempts.set(reference, bookingId);
  },
  cash: ({ ctx, rider }, bookingId) => transact(ctx, (ctx) => chooseMethod(ctx, rider, { bookingId, method: "cash" })),
  bankPays: (play, _id, choice) => settleAttempt(play, choice, "paid"),
  bankPaysWrongSum: (play, _id, choice) => settleAttempt(play, choice, "paid", 101 + choice * 100),
  bankDeclines: (play, _id, choice) => settleAttempt(play, choice, "failed"),
  // Any webhook so far, so they come late, twice, out of order or never.
  webhook: ({ ctx, webhooks }, _id, choice) =>
    webhooks.length && receiveWebhook(ctx, webhooks[choice % webhooks.length]),
  sweep: ({ sweep }, _id, choice) => sweep(choice * MINUTE),

  async answer(play, _id, choice) {
    const answer = { approved: choice % 3 > 0, amount: choice % 2 ? LIMIT + choice : undefined };
    await transact(play.ctx, async (ctx) => answerFareApproval(ctx, await lockBooking(ctx, play.tripId), answer));
    if (answer.approved) play.approved = Math.max(play.approved, answer.amount ?? play.full);
  },
  async confirm({ ctx, driver, inHand }, id, choice) {
    const amount = choice % 4 ? amountDue(await findPayment(ctx, id)) : LIMIT;
    await confirmPayment(ctx, driver, id, { method: choice % 2 ? "cash" : "upi", amount });
    inHand.set(id, amount);
  },
  operator: ({ ctx }, id, choice) =>
    transact(ctx, async (ctx) =>
      [lower, waive, refund][choice % 3](
        ctx,
        await lockPayment(ctx, id),
        { reason: "Test" },
        { charge: choice, amount: choice }
      )
    )
};

function settleAttempt({ ctx, attempts, webhooks }, choice, result, paise) {
  if (attempts.size) webhooks.push(ctx.processor.settle([...attempts.keys()][choice % attempts.size], result, paise));
}

const WEIGHTS = { attempt: 4, bankPays: 4, webhook: 3, confirm: 2, answer: 2 };
const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
  atFee: fc.constantFrom(false, false, false, true),
  choice: fc.integer({ min: 1, max: 60 }),
  overlapsNext: fc.constantFrom(false, false, true)
});
const anyOrder = fc.record({
  tollTotal: fc.constantFrom(0, 92, 93, 300),
  hasFee: fc.boolean(),
  steps: fc.array(anyStep, { minLength: 3, maxLength: 12, size: "max" })
});

async function startPlay(stage, { tollTotal, hasFee }) {
  const { ctx, template } = stage;
  const rider = { id: newId(), role: "rider" };
  const copy = (ctx, changes) => {
    const id = newId();
    return insertBooking(ctx, { ...template, id, rideId: id, clientRequestId: id, riderId: rider.id, ...changes });
  };
  const ids = await transact(ctx, async (ctx) => {
    await ctx.db
      .insertInto("users")
      .values({ ...rider, language: "hi", createdAt: ctx.now() })
      .execute();
    const fee = hasFee && (await copy(ctx, { status: "cancelled", cancelFee: 50 }));
    if (fee) await chargeCancelFee(ctx, fee);
    const trip = await copy(ctx, { tollTotal });
    await afterTripEnd(ctx, trip);
    return { tripId: trip.id, feeId: fee?.id };
  });
  const told = { attempts: new Map(), webhooks: [], inHand: new Map(), approved: 0, full: ESTIMATE + tollTotal };
  return { ...stage, ...ids, ...told, rider };
}

async function playSteps(play, steps) {
  let running = [];
  for (const { name, atFee, choice, overlapsNext } of steps) {
    const step = (async () => STEPS[name](play, (atFee && play.feeId) || play.tripId, choice))();
    running.push(step.catch((error) => assert.ok(error instanceof Refusal, error)));
    if (overlapsNext) continue;
    await Promise.all(running);
    running = [];
  }
  await Promise.all(running);
}

/** Compares the books with what the processor and the driver hold, which the server has no say in. */
async function checkPlay(play, seen) {
  const { ctx, tripId, feeId, attempts, inHand } = play;
  const ids = [tripId, feeId].filter(Boolean);
  const payments = await Promise.all(ids.map((id) => findPayment(ctx, id)));
  const [trip, fee] = payments;
  const ordersOf = (id) =>
    [...attempts].filter(([, paymentId]) => paymentId === id).map(([reference]) => ctx.processor.orders.get(reference));
  const isPaid = ({ status }) => status === "paid";

  for (const payment of payments) {
    const hasWord = {
      null: payment.status === "pending",
      waiver: payment.charge === 0,
      trip: trip.status !== "pending" && trip.previousDues === payment.charge,
      driver: inHand.get(payment.id) === amountDue(payment),
      processor: ordersOf(payment.id).some((order) => isPaid(order) && order.amountPaise === amountDue(payment) * 100)
    };
    assert.ok(hasWord[payment.settledBy], `${payment.status} by ${payment.settledBy}`);
    seen.add(payment.paidTwiceAt ? "twice" : payment.settledBy);
  }

  assert.equal((await findBooking(ctx, tripId)).fareFinal, trip.charge);
  assert.ok(trip.charge <= Math.min(play.full, Math.max(LIMIT, play.approved)), "over the limit, unapproved");
  assert.equal(trip.previousDues, fee?.carriedById ? fee.charge : 0);
  if (trip.charge > LIMIT) seen.add("approved");

  const refunds = await ctx.db.selectFrom("refunds").selectAll().where("paymentId", "in", ids).execute();
  const byHand = refunds.filter(({ attemptId }) => !attemptId);
  assert.ok(refunds.every(({ attemptId, status }) => status === (attemptId ? "done" : "by_hand")));
  const atProcessor = sum(ids.flatMap(ordersOf).filter(isPaid), (order) => order.amountPaise - order.refundedPaise);
  const withDriver = sum([...inHand.values()], (rupees) => rupees * 100) - sum(byHand, ({ paise }) => paise);
  const earned = sum(payments, ({ status, charge, refunded }) => (status === "pending" ? 0 : charge - refunded));
  assert.equal(atProcessor + withDriver, earned * 100, "the books do not balance");
  return { earned, unpaid: sum(payments, ({ status, charge }) => (status === "pending" ? charge : 0)) };
}

async function playOrders(world, count) {
  const { driver, booking } = await world.trip("completed");
  const warnings = [];
  const ctx = { ...world.ctx, log: { warn: (entry) => warnings.push(entry) } };
  async function sweep(after) {
    world.clock.hold(world.now() + after);
    for (const task of sweepTasks) await task.run(ctx);
  }
  const stage = { ctx, sweep, driver: driver.user, template: await findBooking(ctx, booking.id) };
  const expected = { earned: 0, unpaid: ESTIMATE };
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(anyOrder, async ({ steps, ...terms }) => {
      const play = await startPlay(stage, terms);
      await playSteps(play, steps);
      // One sweep finds what was lost and sends the refunds; the next hears that they are done.
      if (play.attempts.size) for (const days of [3, 1]) await sweep(days * 24 * 60 * MINUTE);
      const { earned, unpaid } = await checkPlay(play, seen);
      expected.earned += earned;
      expected.unpaid += unpaid;
      assert.deepEqual(warnings, []);
    }),
    { numRuns: count, seed: 20270310, endOnFailure: true }
  );

  const { totals } = await listBooks(ctx, {});
  assert.deepEqual({ earned: totals.cash + totals.digital, unpaid: totals.unpaid }, expected);
  const exported = parse(await buffer(booksAsCsv(ctx, {})), { bom: true, columns: true });
  assert.equal(
    sum(exported, (row) => row["Fare or fee"] - row.Refunded),
    expected.earned + expected.unpaid
  );
  assert.deepEqual(seen, new Set([null, "waiver", "trip", "driver", "processor", "twice", "approved"]));
  const receipts = await ctx.db.selectFrom("payments").select("receiptNo").where("receiptNo", ">", 0).execute();
  const numbers = new Set(receipts.map(({ receiptNo }) => receiptNo));
  assert.equal(Math.max(...numbers), numbers.size, "receipt numbers have a gap");
}

const world = await startWorld(null);
await playOrders(world, Number(process.argv[2])).finally(world.close);
console.log("The books balance.");
