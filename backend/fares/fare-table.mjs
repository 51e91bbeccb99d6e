import { FARE_LIMITS, isFareSettingValid } from "../../rules/fare.mjs";
import { VEHICLE_CLASSES } from "../../rules/vehicles.mjs";
import { newId } from "../db/ids.mjs";
import { pageOf } from "../db/paging.mjs";
import { prepared } from "../db/prepared.mjs";
import { refusals } from "../http/refusals.mjs";
import { iso } from "../http/schemas.mjs";

const findRules = prepared((db) => db.selectFrom("fareRules").selectAll());

/** `{ roadFactor, rules }`. Every row holds the one road factor, so that pricing is a single read. */
export async function fareTable(ctx) {
  const rows = await findRules(ctx.db);
  const rules = VEHICLE_CLASSES.map((vehicleClass) => rows.find((row) => row.vehicleClass === vehicleClass));
  return { roadFactor: rules[0].roadFactor, rules };
}

export async function showFareTable(ctx) {
  const { roadFactor, rules } = await fareTable(ctx);
  return { roadFactor, rules: rules.map((rule) => ({ ...rule, updatedAt: iso(rule.updatedAt) })) };
}

function requireSensible(name, value) {
  if (isFareSettingValid(name, value)) return;
  const { min, max, decimals } = FARE_LIMITS[name];
  const message = `${name} must be from ${min} to ${max}, with at most ${decimals} decimals.`;
  throw refusals.invalid_request({ field: name, message });
}

/** Changes settings of one class, or of all with no `vehicleClass`, and records who changed what. */
export async function changeFares(ctx, operator, { vehicleClass, settings }) {
  for (const [name, value] of Object.entries(settings)) requireSensible(name, value);
  const classes = vehicleClass ? [vehicleClass] : VEHICLE_CLASSES;
  const ofClasses = (eb) => eb("vehicleClass", "in", classes);
  const [before] = await ctx.db.selectFrom("fareRules").selectAll().where(ofClasses).forUpdate().execute();
  const changes = Object.entries(settings)
    .map(([name, to]) => ({ name, from: before[name], to }))
    .filter(({ from, to }) => from !== to);
  if (changes.length === 0) return;

  const now = ctx.now();
  await ctx.db
    .updateTable("fareRules")
    .set({ ...settings, updatedAt: now })
    .where(ofClasses)
    .execute();
  await ctx.db
    .insertInto("fareChanges")
    .values({ id: newId(), operatorId: operator.id, vehicleClass, changes: JSON.stringify(changes), createdAt: now })
    .execute();
}

export async function listFareChanges(ctx, cursor) {
  const changes = ctx.db
    .selectFrom("fareChanges")
    .innerJoin("users", "users.id", "fareChanges.operatorId")
    .selectAll("fareChanges")
    .select(["users.name as operatorName", "users.phone as operatorPhone"]);
  const { rows, next } = await pageOf(changes, { by: ["fareChanges.id"], direction: "desc", cursor });
  const items = rows.map((row) => ({ ...row, changes: JSON.parse(row.changes), createdAt: iso(row.createdAt) }));
  return { items, next };
}
