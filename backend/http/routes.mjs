import { userOfToken } from "../accounts/sessions.mjs";
import { refusals } from "./refusals.mjs";
import { actOnce } from "./replays.mjs";
import { filledText, id, object } from "./schemas.mjs";

/** As `roles`: no session is needed. With `roles` left out, any signed-in user may call. */
export const PUBLIC = "public";

const NOTHING = object({});

/** In the body or, for a request that has no JSON body, in the query. */
const REQUEST_ID = object({}, { clientRequestId: filledText(100) });

const replayKeyOf = ({ user, method, routeOptions, params, body, query }) => ({
  userId: user.id,
  clientRequestId: body?.clientRequestId ?? query.clientRequestId,
  route: [method, routeOptions.url, ...Object.values(params)].join(" ")
});

const findCaller = (ctx) => async (request) => {
  request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  request.user = request.token && (await userOfToken(ctx, request.token));
};

// A stage after `findCaller`, so that the rate limit between them also counts those who are turned away.
function admit(roles) {
  return ({ user }, _reply, _payload, done) => {
    if (!user) return done(refusals.unauthorized());
    done(roles && !roles.includes(user.role) ? refusals.forbidden() : null);
  };
}

function defaultToEmptyBody(request, _reply, done) {
  request.body ??= {};
  done();
}

/**
 * Adds a route with its guard and schemas. `answer(ctx, request, reply)` gives the body; `reply: null` is for one
 * that is not JSON. `options` go to Fastify as they are.
 */
export function route(app, method, url, { summary, roles, params, query, body, reply = NOTHING, answer, options }) {
  const ids = Object.fromEntries([...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]));
  app.route({
    method,
    url,
    onRequest: roles === PUBLIC ? [] : [findCaller(app.ctx)],
    preParsing: roles === PUBLIC ? [] : [admit(roles)],
    preValidation: body ? [defaultToEmptyBody] : [],
    schema: {
      summary,
      "x-roles": roles ?? "signed-in",
      ...(roles !== PUBLIC && { security: [{ session: [] }] }),
      ...(url.includes(":") && { params: object({ ...ids, ...params }) }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(reply && { response: { 200: reply } })
    },
    handler: async (request, response) => (await answer(app.ctx, request, response)) ?? {},
    ...options
  });
}

export const read = (app, url, definition) => route(app, "GET", url, definition);

/**
 * Adds a signed-in write that is safe to repeat. `act(ctx, request)` runs in a transaction and returns the id of its
 * record; `answer(ctx, request, id)` runs after the commit, and again for each repeat. With `findsOwnRepeats`, no replay
 * record is kept: `act` runs for a repeat too, and may return anything.
 */
export function write(app, method, url, { body = NOTHING, findsOwnRepeats, act, answer, ...definition }) {
  route(app, method, url, {
    ...definition,
    query: REQUEST_ID,
    body: { ...body, properties: { ...REQUEST_ID.properties, ...body.properties } },
    answer: async (ctx, request) => {
      const key = findsOwnRepeats ? { userId: request.user.id } : replayKeyOf(request);
      const recordId = await actOnce(ctx, key, (ctx, account) => {
        // Judged under the user's lock: their previous write may have changed the account since this one was let in.
        if (definition.roles && account.role !== request.user.role) throw refusals.forbidden();
        if (definition.roles && account.deletionRequestedAt) throw refusals.deletion_pending();
        return act(ctx, request);
      });
      return answer?.(ctx, request, recordId);
    }
  });
}
