import { PUBLIC, read } from "./routes.mjs";
import { array, boolean, object, string } from "./schemas.mjs";

const demo = object({ code: string, simulatedDriver: string, signIns: array(object({ role: string, phone: string })) });

export async function healthRoutes(app) {
  read(app, "/health", {
    summary: "Answers 200 while the database does, with the office's number if one is set",
    roles: PUBLIC,
    reply: object({ ok: boolean }, { officePhone: string, demo }),
    answer: async (ctx) => {
      await ctx.db.selectFrom("fareRules").select("vehicleClass").limit(1).execute();
      return { ok: true, officePhone: ctx.officePhone, demo: ctx.demo };
    }
  });
}
