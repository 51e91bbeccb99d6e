import { sql } from "kysely";
import { indiaDate } from "../../rules/india-time.mjs";
import { refusals as bookingRefusals } from "../bookings/refusals.mjs";
import { lockBooking, lockBookingFor } from "../bookings/store.mjs";
import { argsFor, prepared } from "../db/prepared.mjs";
import { refusals } from "../http/refusals.mjs";

export const amountDue = (payment) => payment.charge + payment.previousDues;

export const toPaise = (rupees) => rupees * 100;

const byId = (db, arg) => db.selectFrom("payments").selectAll().where("id", "=", arg("id"));
const selectPayment = prepared(byId);
const selectPaymentForUpdate = prepared((db, arg) => byId(db, arg).forNoKeyUpdate());

export const findPayment = async (ctx, id) => (await selectPayment(ctx.db, { id }))[0];

/** The payment of a booking that the caller has locked. */
export async function lockPaymentOf(ctx, { id, cancelFee }) {
  // Paying a trip locks the fees that it carries, so a fee's own changes must take the trip first too.
  const carriedById = cancelFee > 0 && (await findPayment(ctx, id))?.carriedById;
  if (carriedById) await lockBooking(ctx, carriedById);
  return (await selectPaymentForUpdate(ctx.db, { id }))[0];
}

/** Locks a payment and, first, its booking. */
export async function lockPayment(ctx, id) {
  const booking = await lockBooking(ctx, id);
  const payment = booking && (await lockPaymentOf(ctx, booking));
  if (!payment) throw refusals.not_found();
  return { booking, payment };
}

/** Locks the payment of one of the caller's bookings. A booking that has none yet is `invalid_state`. */
export async function lockPaymentFor(ctx, user, id) {
  const booking = await lockBookingFor(ctx, user, id);
  const payment = await lockPaymentOf(ctx, booking);
  if (!payment) throw bookingRefusals.invalid_state();
  return { booking, payment };
}

const TOTAL_KEY = ["day", "kind", "status", "method", "paidTwice"];
const TOTAL_SUMS = ["count", "charge", "refunded"];

const addToTotal = prepared((db) =>
  db
    .insertInto("paymentTotals")
    .values(argsFor([...TOTAL_KEY, ...TOTAL_SUMS]))
    .onConflict((conflict) =>
      conflict
        .columns(TOTAL_KEY)
        .doUpdateSet(
          Object.fromEntries(
            TOTAL_SUMS.map((sum) => [sum, sql`${sql.ref(`paymentTotals.${sum}`)} + ${sql.ref(`excluded.${sum}`)}`])
          )
        )
    )
);

const shareOfTotals = (payment, sign) => ({
  day: indiaDate(payment.createdAt),
  kind: payment.kind,
  status: payment.status,
  method: payment.method,
  paidTwice: payment.paidTwiceAt ? 1 : 0,
  count: sign,
  charge: sign * payment.charge,
  refunded: sign * payment.refunded
});

const keyOf = (share) => TOTAL_KEY.map((column) => share[column]).join();

/** Every change to a payment goes through here, which keeps the daily totals true. */
export async function savePayment(ctx, payment, changes) {
  const saved = { ...payment, ...changes };
  await ctx.db.updateTable("payments").set(changes).where("id", "=", payment.id).execute();

  const shares = [shareOfTotals(payment, -1), shareOfTotals(saved, 1)];
  const moved = keyOf(shares[0]) !== keyOf(shares[1]) || TOTAL_SUMS.some((sum) => shares[0][sum] + shares[1][sum]);
  // Taking the rows in one order keeps two payments that move opposite ways from deadlocking.
  shares.sort((one, other) => keyOf(one).localeCompare(keyOf(other)));
  if (moved) for (const share of shares) await addToTotal(ctx.db, share);
  return saved;
}

const RECORD_COLUMNS = ["paymentId", "kind", "paise", "method", "reference", "actorId", "reason", "createdAt"];

const insertRecord = prepared((db, arg) =>
  db.insertInto("paymentRecords").values({
    ...argsFor(RECORD_COLUMNS),
    position: db
      .selectFrom("paymentRecords")
      .select((eb) => eb.fn.countAll().as("count"))
      .where("paymentId", "=", arg("paymentId"))
  })
);

/** Appends to a locked payment's history. `details` may hold `paise, method, reference, actorId, reason`. */
export async function addRecord(ctx, payment, kind, details) {
  const paise = toPaise(amountDue(payment));
  await insertRecord(ctx.db, { paymentId: payment.id, kind, paise, createdAt: ctx.now(), ...details });
}

const insertPayment = prepared((db) =>
  db
    .insertInto("payments")
    .values(argsFor(["id", "kind", "riderId", "driverId", "createdAt", "charge", "previousDues", "method", "status"]))
    .returningAll()
);

/** Opens a booking's one payment. Its `kind` is "trip" or "fee". */
export async function openPayment(ctx, booking, { kind, charge, previousDues = 0 }) {
  const [payment] = await insertPayment(ctx.db, {
    id: booking.id,
    kind,
    riderId: booking.riderId,
    driverId: booking.driverId,
    createdAt: ctx.now(),
    charge,
    previousDues,
    method: booking.paymentMethod === "cash" ? "cash" : "upi",
    status: "pending"
  });
  await addToTotal(ctx.db, shareOfTotals(payment, 1));
  await addRecord(ctx, payment, "opened");
  return payment;
}

/** Changes what a pending payment asks for, on the record. */
export async function repricePayment(ctx, payment, changes, kind, details) {
  const saved = await savePayment(ctx, payment, changes);
  await addRecord(ctx, saved, kind, details);
  return saved;
}
