// The stored form of one user's PendingAction queue, and every change to it as a pure function.

export const EMPTY_QUEUE = { actions: [], serverIds: {}, photoUrls: {} };

const REMEMBERED = 100;
// An action that keeps crashing the server, or the app, lets unrelated ones pass, or it would hold up the phone for good.
const CRASHES_BEFORE_YIELDING = 10;

const remember = (known, key, value) => Object.fromEntries([...Object.entries(known), [key, value]].slice(-REMEMBERED));
const subjectOf = (action) => action.payload.bookingId ?? action.id;
const dependsOn = (action, earlier) => Object.values(action.payload).includes(earlier.id);
const follows = (action, earlier) => subjectOf(action) === subjectOf(earlier) || dependsOn(action, earlier);

function withServerIds(action, serverIds) {
  const resolve = (value) => (typeof value === "string" && Object.hasOwn(serverIds, value) ? serverIds[value] : value);
  const fields = Object.entries(action.payload).map(([name, value]) => [name, resolve(value)]);
  return { ...action, payload: Object.fromEntries(fields) };
}

export const findAction = (queue, id) => queue.actions.find((action) => action.id === id);

export const withAction = (queue, action) => ({
  ...queue,
  actions: [...queue.actions, withServerIds(action, queue.serverIds)]
});

export const withChange = (queue, id, change) => ({
  ...queue,
  actions: queue.actions.map((action) => (action.id === id ? { ...action, ...change(action) } : action))
});

export const withPhotoUrl = (queue, photoId, url) => ({ ...queue, photoUrls: remember(queue.photoUrls, photoId, url) });

/** Removes an action that the server took, and gives those that named it the id of the record that it made. */
export function withSent(queue, id, createdId) {
  const serverIds = createdId ? remember(queue.serverIds, id, createdId) : queue.serverIds;
  const actions = queue.actions.filter((action) => action.id !== id).map((action) => withServerIds(action, serverIds));
  return { ...queue, actions, serverIds };
}

/** Removes an action that never took effect, with everything that needed its record. */
export function without(queue, id) {
  const rest = { ...queue, actions: queue.actions.filter((action) => action.id !== id) };
  return rest.actions
    .filter((action) => dependsOn(action, { id }))
    .reduce((left, next) => without(left, next.id), rest);
}

/** A booking that the server never had and the cancellation behind it leave nothing to send. */
export function withoutUndone(queue, types) {
  const undoing = queue.actions.filter((action) => types[action.type].undoes);
  return queue.actions
    .filter((action) => action.attempts === 0 && undoing.some((later) => dependsOn(later, action)))
    .reduce((left, action) => without(left, action.id), queue);
}

/** Turns a refused step and the steps behind it into one report for the operator, in the same place in line. */
export function withReport(queue, id, reportId) {
  const refused = findAction(queue, id);
  if (!refused?.refusal) return queue;
  const steps = queue.actions.slice(queue.actions.indexOf(refused)).filter((action) => follows(action, refused));
  const photos = steps.flatMap((step, at) => {
    const [photo] = Object.values(step.payload.photos ?? {});
    return photo && step.refusal?.code !== "photo_missing" ? [[at, photo]] : [];
  });
  const payload = {
    bookingId: refused.payload.bookingId,
    code: refused.refusal.code,
    steps: steps.map(({ type, createdAt, payload: { amount, method } }) => ({ type, createdAt, amount, method })),
    photos: Object.fromEntries(photos)
  };
  const report = { id: reportId, type: "report", payload, createdAt: refused.createdAt, attempts: 0 };
  const actions = queue.actions.flatMap((action) =>
    action === refused ? report : steps.includes(action) ? [] : action
  );
  return { ...queue, actions };
}

/** The actions that are not waiting behind one for which `isStopped` holds, oldest first. */
export function flowingActions(actions, isStopped) {
  const stopped = [];
  return actions.filter((action) => {
    const waits = isStopped(action) || stopped.some((earlier) => follows(action, earlier));
    if (waits) stopped.push(action);
    return !waits;
  });
}

export function nextAction(queue, types, now) {
  const needsUser = (action) =>
    action.refusal || (action.attempts === 0 && types[action.type].isOverdue?.(action, now));
  const keepsCrashing = (action) => action.crashes >= CRASHES_BEFORE_YIELDING;
  return (
    flowingActions(queue.actions, (action) => needsUser(action) || keepsCrashing(action))[0] ??
    flowingActions(queue.actions, needsUser)[0]
  );
}
