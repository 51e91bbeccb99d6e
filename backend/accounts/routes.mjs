import { TEXT_LIMITS } from "../../rules/text-limits.mjs";
import { PUBLIC, read, route, write } from "../http/routes.mjs";
import { coordinates, filledText, integer, listOf, object, oneOf, string, text } from "../http/schemas.mjs";
import { addSavedPlace, changeSavedPlace, findSavedPlace, removeSavedPlace, savedPlacesOf } from "./saved-places.mjs";
import { endSession } from "./sessions.mjs";
import { requestCode, verifyCode } from "./sign-in.mjs";
import { language, showUser, updateProfile, userSchema } from "./users.mjs";

const savedPlaceFields = {
  label: filledText(TEXT_LIMITS.label),
  ...coordinates,
  addressText: filledText(TEXT_LIMITS.place)
};
const savedPlaceSchema = object({}, { id: string, userId: string, ...savedPlaceFields });

function signInRoutes(app) {
  route(app, "POST", "/auth/otp/request", {
    summary: "Send a sign-in code by SMS",
    roles: PUBLIC,
    body: object({ phone: string }, { language }),
    reply: object({ resendInSec: integer }),
    answer: (ctx, { body }) => requestCode(ctx, body)
  });

  route(app, "POST", "/auth/otp/verify", {
    summary: "Trade a code for a session",
    roles: PUBLIC,
    body: object({ phone: string, code: text(20) }, { language }),
    reply: object({ token: string, user: userSchema }),
    answer: (ctx, { body }) => verifyCode(ctx, body)
  });

  write(app, "POST", "/auth/logout", {
    summary: "End this session",
    act: (ctx, { token }) => endSession(ctx, token)
  });
}

function savedPlaceRoutes(app) {
  const saving = {
    roles: ["rider"],
    body: object(savedPlaceFields),
    reply: savedPlaceSchema,
    answer: async (ctx, { user }, id) => (await findSavedPlace(ctx, user.id, id)) ?? { id }
  };

  read(app, "/me/places", {
    summary: "List saved places",
    roles: ["rider"],
    reply: listOf(savedPlaceSchema),
    answer: async (ctx, { user }) => ({ items: await savedPlacesOf(ctx, user.id), next: null })
  });

  write(app, "POST", "/me/places", {
    ...saving,
    summary: "Save a place",
    act: (ctx, { user, body }) => addSavedPlace(ctx, user.id, body)
  });

  write(app, "PUT", "/me/places/:id", {
    ...saving,
    summary: "Change a saved place",
    act: (ctx, { user, params, body }) => changeSavedPlace(ctx, user.id, params.id, body)
  });

  write(app, "DELETE", "/me/places/:id", {
    summary: "Remove a saved place",
    roles: ["rider"],
    act: (ctx, { user, params }) => removeSavedPlace(ctx, user.id, params.id)
  });
}

export async function accountRoutes(app) {
  const me = { reply: userSchema, answer: (ctx, { user }) => showUser(ctx, user.id) };

  read(app, "/me", { ...me, summary: "The signed-in user" });

  write(app, "PATCH", "/me", {
    ...me,
    summary: "Change name, language or, before the first booking or application, role",
    body: object({}, { role: oneOf(["rider", "driver", "operator"]), name: filledText(TEXT_LIMITS.name), language }),
    act: (ctx, { user, body }) => updateProfile(ctx, user.id, body)
  });

  signInRoutes(app);
  savedPlaceRoutes(app);
}
