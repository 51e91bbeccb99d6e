import { PAPER_ITEMS } from "../../rules/driver-papers.mjs";
import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { refusals } from "../http/refusals.mjs";
import { read, write } from "../http/routes.mjs";
import { array, cursor, integer, listOf, object, oneOf, reason, text } from "../http/schemas.mjs";
import { submitPapers } from "./applying.mjs";
import { badgeSchema, showBadge } from "./badge.mjs";
import { approveDriver, reinstateDriver, rejectDriver, suspendDriver } from "./decisions.mjs";
import { DRIVER_STATUSES, driverSchema, profileOf, showDriver } from "./driver-view.mjs";
import { eventSchema, historyOf } from "./history.mjs";
import { papersSchema } from "./papers.mjs";
import { countWaiting, listDrivers } from "./queue.mjs";
import { applicationsOf, firstApplication } from "./store.mjs";

const items = { ...array(oneOf(Object.keys(PAPER_ITEMS))), uniqueItems: true };

const DECISIONS = {
  approve: { summary: "Approve the version that was seen", body: object({ version: integer }), decide: approveDriver },
  reject: {
    summary: "Reject the version that was seen, with a reason and the items at fault",
    body: object({ version: integer }, { reason, items }),
    decide: rejectDriver
  },
  suspend: { summary: "Suspend a driver, with a reason", body: object({}, { reason }), decide: suspendDriver },
  reinstate: { summary: "Lift a suspension", decide: reinstateDriver }
};

function operatorRoutes(app) {
  const roles = ["operator"];

  read(app, "/operator/drivers", {
    summary: "List drivers, oldest request first; `waiting` is the pending ones and those with a renewal to review",
    roles,
    query: object({}, { status: oneOf([...DRIVER_STATUSES, "waiting"]), q: text(TEXT_LIMITS.search), cursor }),
    reply: listOf(driverSchema),
    answer: async (ctx, { query }) => {
      const { drivers, next } = await listDrivers(ctx, query);
      return { items: drivers.map(profileOf), next };
    }
  });

  read(app, "/operator/drivers/count", {
    summary: "How many drivers wait for a review",
    roles,
    reply: object({ waiting: integer }),
    answer: countWaiting
  });

  read(app, "/operator/drivers/:id", {
    summary: "A driver for review; `earlier` is the papers that were last decided before these",
    roles,
    reply: { ...driverSchema, properties: { ...driverSchema.properties, earlier: papersSchema } },
    answer: async (ctx, { params }) => {
      const profile = await showDriver(ctx, params.id);
      // A renewal would replace the papers in force, so it is held against those, not against a rejected try.
      const decided = applicationsOf(ctx, params.id)
        .where("version", "<", profile.version)
        .where("review", "in", profile.renewal ? ["approved"] : ["approved", "rejected"]);
      return { ...profile, earlier: (await firstApplication(decided))?.papers };
    }
  });

  read(app, "/operator/drivers/:id/history", {
    summary: "Who decided what about a driver, when and why; newest first",
    roles,
    query: object({}, { cursor }),
    reply: listOf(eventSchema),
    answer: (ctx, { params, query }) => historyOf(ctx, params.id, query.cursor)
  });

  for (const [name, { decide, ...definition }] of Object.entries(DECISIONS)) {
    write(app, "POST", `/operator/drivers/:id/${name}`, {
      ...definition,
      roles,
      reply: driverSchema,
      act: (ctx, { user, params, body }) => decide(ctx, params.id, { ...body, operatorId: user.id }),
      answer: (ctx, { params }) => showDriver(ctx, params.id)
    });
  }
}

export async function driverRoutes(app) {
  write(app, "POST", "/drivers/documents", {
    summary: "Send a whole application, for the first time or again",
    roles: ["driver"],
    body: papersSchema,
    reply: driverSchema,
    act: (ctx, { user, body }) => submitPapers(ctx, user.id, body),
    answer: (ctx, { user }) => showDriver(ctx, user.id)
  });

  read(app, "/drivers/:id", {
    summary: "A driver's profile, for that driver or an operator; 404 until the driver has applied",
    roles: ["driver", "operator"],
    reply: driverSchema,
    answer: (ctx, { user, params }) => {
      if (user.role !== "operator" && user.id !== params.id) throw refusals.not_found();
      return showDriver(ctx, params.id);
    }
  });

  read(app, "/bookings/:id/badge", {
    summary: "What was checked of this trip's driver and vehicle",
    roles: ["rider"],
    reply: badgeSchema,
    answer: (ctx, { user, params }) => showBadge(ctx, user, params.id)
  });

  operatorRoutes(app);
}
