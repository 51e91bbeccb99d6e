import { showUser, userSchema } from "../accounts/users.mjs";
import { write } from "../http/routes.mjs";
import { keepAccount, requestDeletion } from "./requests.mjs";

export async function deletionRoutes(app) {
  const me = { reply: userSchema, answer: (ctx, { user }) => showUser(ctx, user.id) };

  write(app, "POST", "/me/deletion", {
    ...me,
    summary: "Ask for the account to be erased; cancels upcoming bookings and ends every session",
    act: (ctx, { user }) => requestDeletion(ctx, user)
  });

  write(app, "DELETE", "/me/deletion", {
    ...me,
    summary: "Keep an account that is due to be erased",
    act: (ctx, { user }) => keepAccount(ctx, user)
  });
}
