import { refusals } from "../http/refusals.mjs";

const toApplication = (row) => ({ ...row, papers: JSON.parse(row.papers), rejectItems: JSON.parse(row.rejectItems) });

export const applicationsOf = (ctx, driverId) =>
  ctx.db.selectFrom("applications").selectAll().where("driverId", "=", driverId).orderBy("version", "desc");

export async function firstApplication(query) {
  const row = await query.limit(1).executeTakeFirst();
  return row && toApplication(row);
}

/** A query for drivers, with their phones. An erased driver has no application, and is left out. */
export const selectDrivers = (ctx) =>
  ctx.db
    .selectFrom("drivers")
    .selectAll()
    .select((eb) => eb.selectFrom("users").select("phone").whereRef("users.id", "=", "drivers.userId").as("phone"))
    .where("latestId", "is not", null);

/** Gives each row its `latest` application and the last `approved` one, if any. */
export async function withApplications(ctx, rows) {
  if (!rows.length) return [];
  const ids = rows.flatMap(({ latestId, approvedId }) => [latestId, approvedId ?? latestId]);
  const found = await ctx.db.selectFrom("applications").selectAll().where("id", "in", ids).execute();
  const byId = new Map(found.map((row) => [row.id, toApplication(row)]));
  return rows.map((row) => ({ ...row, latest: byId.get(row.latestId), approved: byId.get(row.approvedId) }));
}

export async function findDriver(ctx, userId, { lock = false } = {}) {
  const query = selectDrivers(ctx).where("userId", "=", userId);
  const [driver] = await withApplications(ctx, await (lock ? query.forNoKeyUpdate() : query).execute());
  return driver;
}

export async function requireDriver(ctx, userId, options) {
  const driver = await findDriver(ctx, userId, options);
  if (!driver) throw refusals.not_found();
  return driver;
}
