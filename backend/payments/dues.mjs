import { sql } from "kysely";
import { prepared } from "../db/prepared.mjs";
import { lockPayment, repricePayment, savePayment } from "./store.mjs";

// A cancellation fee is "loose" until the rider's next trip ends. That trip's payment then carries it.
const looseFees = (db, arg) =>
  db
    .selectFrom("payments")
    .selectAll()
    .where("riderId", "=", arg("riderId"))
    .where("status", "=", sql.lit("pending"))
    .where("carriedById", "is", null)
    // Written so that no planner prefers the index on `kind` to the rider's.
    .where("kind", "!=", sql.lit("trip"));

const selectLooseFees = prepared(looseFees);
const selectLooseFeesForUpdate = prepared((db, arg) => looseFees(db, arg).orderBy("createdAt").forNoKeyUpdate());

const selectCarriedFees = prepared((db, arg) =>
  db.selectFrom("payments").selectAll().where("carriedById", "=", arg("id")).orderBy("id").forNoKeyUpdate()
);

export const sumOfFees = (fees) => fees.reduce((sum, fee) => sum + fee.charge, 0);

/** The cancellation fees that the rider's next trip will carry. */
export const previousDuesOf = async (ctx, riderId) => sumOfFees(await selectLooseFees(ctx.db, { riderId }));

export const lockLooseFees = (ctx, riderId) => selectLooseFeesForUpdate(ctx.db, { riderId });

export const lockCarriedFees = async (ctx, payment) => (payment.previousDues ? selectCarriedFees(ctx.db, payment) : []);

/** Takes a fee off the unpaid trip that carries it, if one does, all but `keeping` rupees. Gives the fee. */
export async function unloadFee(ctx, fee, keeping = 0) {
  if (!fee.carriedById) return fee;
  const { payment: trip } = await lockPayment(ctx, fee.carriedById);
  const previousDues = trip.previousDues - fee.charge + keeping;
  await repricePayment(ctx, trip, { previousDues }, "dues_changed", { reference: fee.id });
  return keeping ? fee : savePayment(ctx, fee, { carriedById: null });
}
