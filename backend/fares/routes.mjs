import { read, route, write } from "../http/routes.mjs";
import { array, coordinates, cursor, instant, integer, listOf, number, object, string } from "../http/schemas.mjs";
import { previousDuesOf } from "../payments/dues.mjs";
import { estimateTrip } from "./estimates.mjs";
import { changeFares, listFareChanges, showFareTable } from "./fare-table.mjs";
import { fareSettings, vehicleClass } from "./schemas.mjs";

const ruleSchema = object({ vehicleClass, ...fareSettings, updatedAt: instant });
const tableSchema = object({ roadFactor: number, rules: array(ruleSchema) }, { previousDues: integer });
const optionSchema = object({
  vehicleClass,
  seats: integer,
  fareEstimate: integer,
  breakdown: array(object({ kind: string, amount: number }))
});
const changeSchema = object(
  { id: string, changes: array(object({ name: string, from: number, to: number })), createdAt: instant },
  { vehicleClass, operatorName: string, operatorPhone: string }
);

const withDues = async (ctx, user, answer) =>
  Object.assign(answer, { previousDues: await previousDuesOf(ctx, user.id) });

export async function fareRoutes(app) {
  read(app, "/fares", {
    summary: "The fare table",
    reply: tableSchema,
    answer: async (ctx, { user }) => withDues(ctx, user, await showFareTable(ctx))
  });

  route(app, "POST", "/fares/estimate", {
    summary: "Price a trip in every class",
    body: object({ pickup: object(coordinates), drop: object(coordinates) }, { scheduledAt: instant }),
    reply: object({ distanceKm: number, options: array(optionSchema), previousDues: integer }),
    answer: async (ctx, { user, body }) => withDues(ctx, user, await estimateTrip(ctx, body)),
    // It fits one packet as it is, and is not polled.
    options: { compress: false }
  });

  write(app, "PUT", "/operator/fares/:vehicleClass", {
    summary: "Set one class's fares",
    roles: ["operator"],
    params: { vehicleClass },
    body: object(fareSettings),
    reply: ruleSchema,
    act: (ctx, { user, params, body: { clientRequestId: _, ...settings } }) =>
      changeFares(ctx, user, { ...params, settings }),
    answer: async (ctx, { params }) =>
      (await showFareTable(ctx)).rules.find((rule) => rule.vehicleClass === params.vehicleClass)
  });

  write(app, "PUT", "/operator/road-factor", {
    summary: "Set the ratio of road distance to straight-line distance",
    roles: ["operator"],
    body: object({ roadFactor: number }),
    reply: tableSchema,
    act: (ctx, { user, body }) => changeFares(ctx, user, { settings: { roadFactor: body.roadFactor } }),
    answer: showFareTable
  });

  read(app, "/operator/fare-changes", {
    summary: "Who changed which fare, newest first",
    roles: ["operator"],
    query: object({}, { cursor }),
    reply: listOf(changeSchema),
    answer: (ctx, { query }) => listFareChanges(ctx, query.cursor)
  });
}
